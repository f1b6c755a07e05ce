import {dayOf, momentOf, shiftDay} from '../../src/domain/dates';
import {COMING_FESTIVAL, DAYS_TO_FESTIVAL} from '../sample/sampleFestivals';
import type {Tour} from '../scripts/screens';

const NEWER_TIMES =
  'Main\n19:00-19:15 Sorry\n19:20-19:35 Squid\n19:40-20:30 Big Thief\n20:30-21:75 Wet Leg\n22:15-23:45 Wolf Alice';

export const tour: Tour = async (app, snap) => {
  await app.open('/?sample');
  await app.choose('Festivals');
  await app.tap(/^Green Man/);
  await snap('in-diary');

  const secondDay = shiftDay(dayOf(new Date()), DAYS_TO_FESTIVAL + 1);
  await app.page.clock.setSystemTime(momentOf(secondDay, '20:20'));
  await app.open('/?sample');
  await app.tap(/^Ticked off/);
  await app.openTab('Plan');
  await app.tap(new RegExp(`^${COMING_FESTIVAL}`));
  await app
    .button(/min clash/)
    .first()
    .waitFor();
  await snap('timetable');
  await app.tap(/min clash/);
  await snap('set');
  await app.tap('Dismiss');
  await app.choose('My plan');
  await snap('my-plan');
  await app.choose('Line-up');
  await snap('line-up');
  await app.type('Search the line-up', 'stereolab');
  await app.page.getByRole('checkbox', {name: 'Seen Stereolab'}).click();
  await snap('familiarity');
  await app.choose('Fan');
  await app.tap(/^Ticked off/);

  await app.tap('Festival options');
  await app.tap('Add a set');
  await snap('set-form');
  await app.tap('Close');
  await app.tap('Festival options');
  await app.tap('Edit dates, venue and price');
  await snap('form');
  await app.tap('Close');
  await app.tap('Festival options');
  await app.tap('Paste or import a timetable');
  await app.type('Timetable or line-up', NEWER_TIMES);
  await snap('paste');
  await app.tap('Preview');
  await snap('preview');
  await app.page.getByRole('switch').click();
  await app.tap(/^Import/);
  await app.choose('My plan');
  await snap('gone');
  await app.choose('Timetable');
  await snap('short-sets');
  await app.tap('Festival options');
  await app.tap('Delete festival');
  await app.button('Delete').waitFor();
  await snap('delete');
};
