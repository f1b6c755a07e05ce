import {openDiary, songs, support} from '../../../test/diary';
import {artistIdOf} from '../../domain/ids';
import {venueNamed} from '../../domain/venue';
import {catchUpTallies} from './catchUpTallies';
import {readRanking} from './readRanking';

async function ranked(shows, query, slice = {limit: 10}) {
  const {diary} = await openDiary({shows});
  await catchUpTallies(diary);
  const rows = await readRanking(
    diary,
    {kind: 'artist', scope: {}, ...query},
    slice,
  );
  return rows.map(row => row.name);
}

const SHOWS = [
  {artist: 'Yard Act', date: '2019'},
  {artist: 'Squid', date: '2020'},
  {artist: 'Squid', date: '2021'},
  {artist: 'Björk', date: '2022'},
  {artist: 'Low', date: '2023'},
];

test.each([
  ['most', ['Squid', 'Björk', 'Low', 'Yard Act']],
  ['name', ['Björk', 'Low', 'Squid', 'Yard Act']],
  ['latest', ['Low', 'Björk', 'Squid', 'Yard Act']],
  ['earliest', ['Yard Act', 'Squid', 'Björk', 'Low']],
])('artists can be sorted by %s', async (order, names) => {
  expect(await ranked(SHOWS, {order})).toEqual(names);
});

test('a later page carries on where the last one ended', async () => {
  expect(await ranked(SHOWS, {}, {limit: 2, offset: 2})).toEqual([
    'Low',
    'Yard Act',
  ]);
});

test.each([
  ['BJORK', ['Björk']],
  ['act yard', ['Yard Act']],
  ['%', []],
  ['artist', []],
])('searching for %j finds %j', async (search, names) => {
  expect(await ranked(SHOWS, {search})).toEqual(names);
});

test('an artist’s songs leave out those of others on the bill', async () => {
  const show = {
    setlist: songs('Bros'),
    acts: [support('Squid', songs('Narrator'))],
  };

  expect(
    await ranked([show], {
      kind: 'song',
      scope: {artistId: artistIdOf('Squid')},
    }),
  ).toEqual(['Narrator']);
});

test('a venue with no country does not make a second city', async () => {
  const shows = [
    {venue: venueNamed('KOKO', {city: 'London', country: 'GB'})},
    {venue: venueNamed('Scala', {city: 'london'})},
  ];

  expect(await ranked(shows, {kind: 'city'})).toEqual(['London']);
});

test('countries are listed by name', async () => {
  expect(
    await ranked([{venue: venueNamed('Paradiso', {country: 'NL'})}], {
      kind: 'country',
    }),
  ).toEqual(['Netherlands']);
});
