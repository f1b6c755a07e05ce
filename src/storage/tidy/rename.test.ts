import {allShows, openDiary, songs, support} from '../../../test/diary';
import {artistIdOf, companionIdOf, songIdOf, venueIdOf} from '../../domain/ids';
import {venueNamed} from '../../domain/venue';
import {readRecords} from '../records/readRecords';
import {rename} from './rename';

const FIX_ARTIST = {
  kind: 'artist',
  id: artistIdOf('Wolf Alise'),
  name: 'Wolf Alice',
  mayMerge: true,
};
const PARADISO = venueNamed('Paradiso', {city: 'Amsterdam'});
const PARADISSO = venueNamed('Paradisso', {city: 'Amsterdam'});
const FIX_VENUE = {
  kind: 'venue',
  id: venueIdOf(PARADISSO),
  name: 'Paradiso',
  mayMerge: true,
};
const FIX_SONG = {
  kind: 'song',
  id: songIdOf(artistIdOf('Wolf Alice'), 'Bross'),
  name: 'Bros',
  mayMerge: true,
};

async function showsAfter(request, shows) {
  const {diary} = await openDiary({shows});
  await rename(diary, request);
  return allShows(diary);
}

test('a name that is taken changes nothing until the merge is allowed', async () => {
  const shows = await showsAfter({...FIX_ARTIST, mayMerge: false}, [
    {artist: 'Wolf Alise', date: '2020'},
    {},
  ]);

  expect(shows.map(show => show.artist)).toEqual(['Wolf Alise', 'Wolf Alice']);
});

test('a blank name is refused', async () => {
  await expect(showsAfter({...FIX_ARTIST, name: '  '}, [])).rejects.toThrow(
    'Type a name.',
  );
});

test('a full free diary can still be tidied', async () => {
  const {diary} = await openDiary({
    tier: 'free',
    shows: Array(12).fill({artist: 'Wolf Alise'}),
  });

  expect(await rename(diary, FIX_ARTIST)).toMatchObject({status: 'saved'});
});

describe('an artist', () => {
  test('takes their support slots and setlists along', async () => {
    const [show] = await showsAfter(FIX_ARTIST, [
      {artist: 'Pulp', acts: [support('Wolf Alise', songs('Bros'))]},
    ]);

    expect(show.acts).toEqual([support('Wolf Alice', songs('Bros'))]);
  });

  test('can be respelled without leaving the bill', async () => {
    const [show] = await showsAfter(
      {kind: 'artist', id: artistIdOf('bjork'), name: 'Björk'},
      [{acts: [support('bjork')]}],
    );

    expect(show.acts).toEqual([support('Björk')]);
  });

  test('on one bill under both names headlines with the songs of both', async () => {
    const [show] = await showsAfter(FIX_ARTIST, [
      {
        artist: 'Wolf Alise',
        setlist: songs('Bros'),
        acts: [support('Wolf Alice', songs('Silk'))],
      },
    ]);

    expect(show).toMatchObject({
      artist: 'Wolf Alice',
      acts: [],
      setlist: songs('Bros', 'Silk'),
    });
  });

  test('takes no graduation from an unused name', async () => {
    const {diary} = await openDiary({shows: [{artist: 'Wolf Alise'}]});
    await diary.write(change =>
      change.set('artist', artistIdOf('Wolf Alice'), {markedGraduated: true}),
    );

    const {id} = await rename(diary, FIX_ARTIST);

    expect(await readRecords(diary.db, [id])).toMatchObject([
      {fields: {markedGraduated: null}},
    ]);
  });

  test('keeps a manual graduation through a merge', async () => {
    const {diary} = await openDiary({shows: [{artist: 'Wolf Alise'}, {}]});
    await diary.write(change =>
      change.set('artist', FIX_ARTIST.id, {markedGraduated: true}),
    );

    const {id} = await rename(diary, FIX_ARTIST);

    expect(await readRecords(diary.db, [id])).toMatchObject([
      {fields: {markedGraduated: true}},
    ]);
  });
});

describe('a venue', () => {
  test('fills the blanks of the one that it joins, and overwrites nothing', async () => {
    const shows = await showsAfter(FIX_VENUE, [
      {venue: {...PARADISSO, capacity: 900, lat: 52.4, lng: 4.9}},
      {venue: {...PARADISO, capacity: 1500}},
    ]);

    const venue = {name: 'Paradiso', capacity: 1500, lat: 52.4};
    expect(shows).toMatchObject([{venue}, {venue}]);
  });

  test('given its old name back keeps the details that it has now', async () => {
    const {diary} = await openDiary({
      shows: [{venue: {...PARADISSO, capacity: 900}}],
    });
    const {id} = await rename(diary, {
      ...FIX_VENUE,
      venueChanges: {capacity: 1500},
    });

    await rename(diary, {kind: 'venue', id, name: 'Paradisso'});

    expect(await allShows(diary)).toMatchObject([
      {venue: {name: 'Paradisso', capacity: 1500}},
    ]);
  });
});

test('a song is retitled for its own artist alone', async () => {
  const [show] = await showsAfter(FIX_SONG, [
    {setlist: songs('Bross', 'Silk'), acts: [support('Squid', songs('Bross'))]},
  ]);

  expect(show).toMatchObject({
    setlist: songs('Bros', 'Silk'),
    acts: [support('Squid', songs('Bross'))],
  });
});

test('a companion on a show under both names is there once', async () => {
  const request = {
    kind: 'companion',
    id: companionIdOf('Tommy'),
    name: 'Tom',
    mayMerge: true,
  };

  expect(
    await showsAfter(request, [{companions: ['Tom', 'Tommy']}]),
  ).toMatchObject([{companions: ['Tom']}]);
});

test.each([
  [
    'festivalSet',
    FIX_ARTIST,
    {festivalId: 'f', artistId: FIX_ARTIST.id},
    {artistId: artistIdOf('Wolf Alice')},
  ],
  [
    'songWish',
    FIX_ARTIST,
    {title: 'Bros', artistId: FIX_ARTIST.id},
    {artistId: artistIdOf('Wolf Alice')},
  ],
  [
    'songWish',
    FIX_SONG,
    {title: 'Bross', artistId: artistIdOf('Wolf Alice')},
    {title: 'Bros'},
  ],
  [
    'bucketItem',
    FIX_ARTIST,
    {kind: 'artist', label: 'Wolf Alise', refId: FIX_ARTIST.id},
    {label: 'Wolf Alice', refId: artistIdOf('Wolf Alice')},
  ],
  [
    'bucketItem',
    FIX_VENUE,
    {kind: 'venue', label: 'Paradisso', refId: FIX_VENUE.id},
    {label: 'Paradiso', refId: venueIdOf(PARADISO)},
  ],
  [
    'festival',
    FIX_VENUE,
    {
      name: 'Fest',
      startDate: '2026-08-01',
      endDate: '2026-08-02',
      venueId: FIX_VENUE.id,
    },
    {venueId: venueIdOf(PARADISO)},
  ],
])(
  'a %s follows the name that it refers to (%#)',
  async (kind, request, before, after) => {
    const {diary} = await openDiary({
      shows: [
        {
          acts: [support('Wolf Alise')],
          venue: PARADISSO,
          setlist: songs('Bross'),
        },
      ],
    });
    await diary.write(change => change.set(kind, 'plan', before));

    await rename(diary, request);

    expect(await readRecords(diary.db, ['plan'])).toMatchObject([
      {fields: after},
    ]);
  },
);

test('two venues that move to one new name keep the details of both', async () => {
  const withNoCity = venueNamed('Paradiso', {capacity: 1500});

  const shows = await showsAfter(
    {
      ...FIX_VENUE,
      twinId: venueIdOf(withNoCity),
      venueChanges: {city: 'Amsterdam'},
    },
    [{date: '2019', venue: {...PARADISSO, country: 'NL'}}, {venue: withNoCity}],
  );

  const venue = {...PARADISO, country: 'NL', capacity: 1500};
  expect(shows).toMatchObject([{venue}, {venue}]);
});
