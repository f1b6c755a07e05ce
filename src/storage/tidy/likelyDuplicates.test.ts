import {openDiary, songs} from '../../../test/diary';
import {artistIdOf} from '../../domain/ids';
import {venueNamed} from '../../domain/venue';
import {keepApart, readLikelyDuplicates} from './likelyDuplicates';

async function suggestions(kind, shows) {
  const {diary} = await openDiary({shows});
  return readLikelyDuplicates(diary.db, kind);
}

test.each([
  ['The National', 'National', 1],
  ['Fontaines D.C.', 'Fontaines DC', 1],
  ['Belle & Sebastian', 'Belle and Sebastian', 1],
  ['Radiohead', 'Raidohead', 1],
  ['Blur', 'Blue', 0],
  ['!!!', '???', 0],
  ['Maroon 5', 'Maroon 6', 0],
])('%s and %s give %i suggestions', async (first, second, count) => {
  expect(
    await suggestions('artist', [{artist: first}, {artist: second}]),
  ).toHaveLength(count);
});

test('a slip in the first letter is found among other names', async () => {
  const shows = [
    'Kasabian',
    'Casabian',
    'Doves',
    'Elbow',
    'Foals',
    'Gossip',
    'Haim',
  ].map(artist => ({artist}));

  expect(await suggestions('artist', shows)).toHaveLength(1);
});

test.each([
  ['Leeds', 0],
  [null, 1],
])(
  'an Academy in Bristol and one in %s give %i suggestions',
  async (otherCity, count) => {
    const shows = ['Bristol', otherCity].map(city => ({
      venue: venueNamed('Academy', {city}),
    }));

    expect(await suggestions('venue', shows)).toHaveLength(count);
  },
);

test.each([
  ['Brixton Academy', 'O2 Academy Brixton', 1],
  ['Wembley Arena', 'The SSE Arena, Wembley', 1],
  ['Shepherd’s Bush Empire', 'O2 Shepherds Bush Empire', 1],
  ['Glasgow Barrowland', 'Barrowland, Glasgow', 1],
  ['Union Chapel', 'The Union Chapel', 1],
  ['O2 Academy Brixton', 'O2 Academy Islington', 0],
  ['Brixton Academy', 'Islington Academy', 0],
  ['Royal Albert Hall', 'Royal Festival Hall', 0],
  ['Manchester Academy', 'Manchester Academy 2', 0],
  ['Alexandra Palace', 'Alexandra Palace Theatre', 0],
  ['The Park', 'Hyde Park', 0],
])(
  'in one city, %s and %s give %i suggestions',
  async (first, second, count) => {
    const shows = [first, second].map(name => ({
      venue: venueNamed(name, {city: 'London'}),
    }));

    expect(await suggestions('venue', shows)).toHaveLength(count);
  },
);

test('a reworded venue in another city is not suggested', async () => {
  const shows = [
    {venue: venueNamed('Royal Albert Hall', {city: 'London'})},
    {venue: venueNamed('Albert Hall', {city: 'Manchester'})},
  ];

  expect(await suggestions('venue', shows)).toEqual([]);
});

test('songs are compared within one artist, the commoner first', async () => {
  const shows = [
    {setlist: songs('Bros (acoustic)')},
    {setlist: songs('Bros')},
    {setlist: songs('Bros')},
    {artist: 'Panda Bear', setlist: songs('Bros')},
  ];

  expect(await suggestions('song', shows)).toMatchObject([
    [{name: 'Bros', shows: 2}, {name: 'Bros (acoustic)'}],
  ]);
});

test('a pair that was kept apart is not suggested again', async () => {
  const {diary} = await openDiary({
    shows: [{artist: 'Suede'}, {artist: 'Swede'}],
  });

  await keepApart(diary, [artistIdOf('Swede'), artistIdOf('Suede')]);

  expect(await readLikelyDuplicates(diary.db, 'artist')).toEqual([]);
});
