import {dayOf, shiftDay} from '../../src/domain/dates';
import {expect, test} from './fixtures';

test.use({viewport: {width: 1280, height: 900}, isMobile: false});

test('the panel shows the live status on show day, and a tap on it opens the show', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/?sample');

  await page
    .getByLabel('Date and time')
    .fill(`${shiftDay(dayOf(new Date()), 8)}T17:00`);
  await page
    .getByRole('group', {name: 'Notifications on screen'})
    .getByRole('button', {name: /Tonight: /})
    .click();

  await expect(phone.getByRole('switch', {name: 'Live status'})).toBeChecked();
});
