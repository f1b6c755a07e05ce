import {manyShows, openDiary} from '../../../test/diary';
import {momentOf} from '../../domain/dates';
import {readContenders, readRanking} from './contenders';
import {recordMatch, undoMatch} from './matches';

async function playRematch() {
  const {
    diary,
    services,
    ids: [first, second],
  } = await openDiary({shows: manyShows(2)});
  await recordMatch(diary, 'bestShows', {winnerId: first, loserId: second});
  services.clock.set(momentOf('2026-01-01'));
  await recordMatch(diary, 'bestShows', {winnerId: second, loserId: first});
  return diary;
}

test('results replay in the order played, even if the clock went back', async () => {
  const diary = await playRematch();

  expect(await readRanking(diary, 'bestShows')).toMatchObject([
    {title: 'Band 2', elo: 1001, matches: 2},
    {title: 'Band 1', elo: 999, matches: 2},
  ]);
});

test('undo takes back the latest result', async () => {
  const diary = await playRematch();

  await undoMatch(diary, 'bestShows');

  expect(await readRanking(diary, 'bestShows')).toMatchObject([
    {title: 'Band 1', elo: 1016},
    {elo: 984},
  ]);
});

test.each([
  ['topRated', 16],
  ['2019', 10],
  ['all', 40],
])('the shortlist %s holds %d attended shows', async (shortlist, count) => {
  const rated = manyShows(40, '2019-12-22').map((show, index) => ({
    ...show,
    rating: (index % 5) + 1,
  }));
  const {diary} = await openDiary({
    shows: [...rated, {date: '2030', rating: 5}],
  });

  expect(await readContenders(diary, 'bestShows', shortlist)).toHaveLength(
    count,
  );
});
