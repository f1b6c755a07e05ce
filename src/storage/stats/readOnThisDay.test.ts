import {openDiary} from '../../../test/diary';
import {momentOf} from '../../domain/dates';
import {readOnThisDay} from './readOnThisDay';

async function memoriesOn(day, shows) {
  const {diary, services} = await openDiary({shows});
  services.clock.set(momentOf(day, '12:00'));
  return readOnThisDay(diary);
}

test('a festival day is one memory, named for its best set', async () => {
  const set = (artist, rating) => ({
    artist,
    rating,
    type: 'festivalSet',
    date: '2024-08-21',
  });

  expect(
    await memoriesOn('2027-08-21', [
      set('Low', 3),
      set('Squid', 5),
      set('Pulp', null),
    ]),
  ).toMatchObject([{yearsAgo: 3, show: {artist: 'Squid'}, otherShows: 2}]);
});

test.each([
  ['2027-02-28', 1],
  ['2027-03-01', 0],
  ['2028-02-28', 0],
  ['2028-02-29', 1],
])('on %s a show of 29 February gives %i memories', async (day, count) => {
  expect(await memoriesOn(day, [{date: '2024-02-29'}])).toHaveLength(count);
});

test.each([
  ['a cancelled show', {date: '2020-01-01', cancelled: true}],
  ['a show with only a year', {date: '2020'}],
  ['a show with only a month', {date: '2020-01'}],
  ['a set seen today', {date: '2027-01-01', markedSeen: true}],
])('%s has no anniversary', async (_, show) => {
  expect(await memoriesOn('2027-01-01', [show])).toEqual([]);
});
