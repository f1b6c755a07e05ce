import {manyShows, openDiary, support} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {readEarnedBadges} from './readBadges';

/** The badge labels of the last show given. */
async function lastShowBadges(shows) {
  const {diary, ids} = await openDiary({shows});
  const badges = await readEarnedBadges(diary, [ids.at(-1)]);
  return (badges[ids.at(-1)] ?? []).map(badge => badge.label);
}

const inCountry = (country, date) => ({
  date,
  venue: venueNamed(`Club ${date}`, {country}),
});

test.each([
  [10, '10th show'],
  [25, '25th show'],
  [200, '200th show'],
])('show number %i is a milestone', async (count, label) => {
  expect(await lastShowBadges(manyShows(count))).toContain(label);
});

test('shows are numbered by date, not by the order of entry', async () => {
  expect(await lastShowBadges([...manyShows(3), {date: '1999'}])).toContain(
    '1st show',
  );
});

test('a cancelled show takes no number', async () => {
  expect(
    await lastShowBadges([{date: '2019', cancelled: true}, {date: '2020'}]),
  ).toContain('1st show');
});

test('an upcoming show has earned nothing yet', async () => {
  expect(await lastShowBadges([{date: '2027-06-01'}])).toEqual([]);
});

test('the fifth sighting counts one as a support act', async () => {
  const opening = {
    artist: 'Alt-J',
    date: '2015',
    acts: [support('Wolf Alice')],
  };

  expect(
    await lastShowBadges([
      opening,
      ...['2016', '2017', '2018', '2019'].map(date => ({date})),
    ]),
  ).toEqual(['5th time']);
});

test('a screening is not a sighting', async () => {
  expect(
    await lastShowBadges([{date: '2019', type: 'screening'}, {date: '2020'}]),
  ).toEqual(['First time']);
});

test.each([
  ['2020-05-01', ['Reunion']],
  ['2020-04-30', []],
])('after 2010-05-01, a show on %s earns %j', async (date, labels) => {
  expect(await lastShowBadges([{date: '2010-05-01'}, {date}])).toEqual(labels);
});

test('the first show abroad is a new country', async () => {
  expect(
    await lastShowBadges([inCountry('GB', '2018'), inCountry('NL', '2019')]),
  ).toEqual(['New country']);
});

test('the country where the diary began is not new', async () => {
  expect(await lastShowBadges([inCountry('GB', '2018')])).not.toContain(
    'New country',
  );
});

test('a second venue in a country is not a new country', async () => {
  expect(
    await lastShowBadges([
      inCountry('GB', '2018'),
      inCountry('NL', '2019'),
      inCountry('NL', '2020'),
    ]),
  ).toEqual([]);
});

test('the arena show of an act first seen as support earns "Saw them first"', async () => {
  expect(
    await lastShowBadges([
      {artist: 'Alt-J', date: '2015', acts: [support('Wolf Alice')]},
      {date: '2020', venue: venueNamed('The O2', {capacity: 20000})},
    ]),
  ).toEqual(['Saw them first']);
});

test('only the show that ticked a bucket item earns "Bucket list"', async () => {
  const {diary, ids} = await openDiary({shows: manyShows(2)});
  await diary.write(change =>
    change.set('bucketItem', 'item', {
      kind: 'artist',
      label: 'Band 2',
      doneConcertId: ids[1],
    }),
  );

  const badges = await readEarnedBadges(diary, ids);

  expect(
    ids.filter(id => badges[id].some(badge => badge.kind === 'bucketList')),
  ).toEqual([ids[1]]);
});
