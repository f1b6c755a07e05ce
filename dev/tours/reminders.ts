import {dayOf, shiftDay} from '../../src/domain/dates';
import type {Conditions} from '../preview/conditions';
import type {Tour} from '../scripts/screens';

const DAYS_TO_NEXT_SHOW = 8;

export const tour: Tour = async (app, snap) => {
  const showDay = shiftDay(dayOf(new Date()), DAYS_TO_NEXT_SHOW);
  const reopenWith = async (conditions: Partial<Conditions>): Promise<void> => {
    await app.page.evaluate(
      json => localStorage.setItem('conditions', json),
      JSON.stringify(conditions),
    );
    await app.open();
  };

  await app.open('/?sample');
  await reopenWith({moment: `${showDay}T16:45`});
  await snap('tonight');
  await app.tap(/^Tonight/);
  await app.page.getByRole('switch').scrollIntoViewIfNeeded();
  await snap('toggle');

  await reopenWith({moment: `${showDay}T19:40`, denied: ['notifications']});
  await app.tap(/^Tonight/);
  await app.button('Open system settings').scrollIntoViewIfNeeded();
  await snap('refused');

  await app.tap('Back');
  await app.openTab('Settings');
  await app.button(/^Widgets/).scrollIntoViewIfNeeded();
  await snap('settings');
  await app.tap(/^Widgets/);
  await snap('widgets');
};
