import sql from 'sql-template-tag';
import {launchApp, meanwhile} from '../../../test/app';
import {TODAY} from '../../../test/diary';
import {momentOf} from '../../domain/dates';

const tallyDayOf = diary => diary.db.query(sql`SELECT day FROM tallyDay`);

test('a launch brings the tallies to today', async () => {
  const {diary} = await launchApp();

  expect(await tallyDayOf(diary)).toEqual([{day: TODAY}]);
});

test('midnight moves the tallies on', async () => {
  const {diary, services} = await launchApp();

  await meanwhile(() => services.clock.set(momentOf('2027-01-08')));

  expect(await tallyDayOf(diary)).toEqual([{day: '2027-01-08'}]);
});
