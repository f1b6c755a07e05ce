import {test as base, expect} from '@playwright/test';
import {Driver} from '../../dev/scripts/Driver';

/** Gives each test the app on a fresh install, and fails it if the app throws. */
export const test = base.extend<{app: Driver}>({
  app: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(new Driver(page));
    expect(errors).toEqual([]);
  },
});

export {expect};
