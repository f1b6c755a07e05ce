import sql, {raw} from 'sql-template-tag';
import {
  addShows,
  aDraft,
  allShows,
  manyShows,
  openDiary,
  songs,
  support,
} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {readConcert} from './readConcerts';
import {deleteConcert, saveConcert} from './saveConcert';

const FULL_SHOW = aDraft({
  artist: "Robert'); DROP TABLE concerts;--",
  setlist: [{title: '7', isEncore: true, isCover: true}, ...songs('7')],
  acts: [
    support('東京事変', songs('群青日和')),
    {name: '!!!', role: 'coHeadliner', setlist: []},
  ],
  venue: venueNamed('Paradiso', {
    city: 'Amsterdam',
    country: 'NL',
    lat: 52.3622,
    lng: 0,
    capacity: 1500,
  }),
  doorsTime: '19:00',
  setTime: '21:15',
  rating: 5,
  moodNote: 'Line one\nLine two 🎸',
  priceMinor: 0,
  currency: 'EUR',
  companions: ['Ana', 'Zoë'],
  photos: [
    {id: 'z', cropJson: null},
    {id: 'a', cropJson: '{"zoom":2}'},
  ],
});

async function editable(show = {}, setup = {}) {
  const {diary, ids} = await openDiary({shows: [show], ...setup});
  const original = await readConcert(diary, ids[0]);
  const edit = changes =>
    saveConcert(diary, {
      id: original.id,
      original,
      draft: {...original, ...changes},
    });
  return {
    diary,
    id: original.id,
    edit,
    saved: () => readConcert(diary, original.id),
  };
}

test('a show reads back as it was saved', async () => {
  const {saved} = await editable(FULL_SHOW);

  expect(await saved()).toMatchObject(FULL_SHOW);
});

test('another spelling of a known artist is the same artist', async () => {
  const {diary} = await openDiary({shows: [{artist: 'Björk'}]});

  await addShows(diary, [{artist: ' BJORK '}]);

  expect((await allShows(diary)).map(show => show.artist)).toEqual([
    'Björk',
    'Björk',
  ]);
});

test('venues of one name in two cities are two venues', async () => {
  const shows = ['Leeds', 'Bristol'].map(city => ({
    venue: venueNamed('O2 Academy', {city}),
  }));
  const {diary} = await openDiary({shows});

  const [first, second] = await allShows(diary);

  expect(first.venueId).not.toBe(second.venueId);
});

test('an invalid show is refused with the reason', async () => {
  const {diary} = await openDiary();

  await expect(addShows(diary, [{date: '2026-02-30'}])).rejects.toThrow(
    'Use a real date',
  );
});

describe('editing', () => {
  test('can correct an artist’s spelling', async () => {
    const {edit, saved} = await editable({artist: 'bjork'});

    await edit({artist: 'Björk'});

    expect((await saved()).artist).toBe('Björk');
  });

  test('takes the setlist along to a new main artist', async () => {
    const {edit, saved} = await editable({
      artist: 'Radiohaed',
      setlist: songs('Creep'),
    });

    await edit({artist: 'Radiohead'});

    expect((await saved()).setlist).toEqual(songs('Creep'));
  });

  test('can clear every optional field', async () => {
    const {edit, saved} = await editable(FULL_SHOW);

    await edit(aDraft());

    expect(await saved()).toMatchObject(aDraft());
  });

  test('keeps what changed elsewhere while the form was open', async () => {
    const {edit, saved} = await editable();
    await edit({rating: 5});

    await edit({moodNote: 'Loud.'});

    expect(await saved()).toMatchObject({rating: 5, moodNote: 'Loud.'});
  });

  test('does not ask again about a duplicate that was kept', async () => {
    const {edit} = await editable({}, {shows: [{}, {}]});

    expect(await edit({rating: 3})).toEqual({status: 'saved'});
  });

  test('a deleted show is refused', async () => {
    const {diary, id, edit} = await editable();
    await deleteConcert(diary, id);

    await expect(edit({rating: 3})).rejects.toMatchObject({code: 'missing'});
  });
});

test.each([
  'concerts',
  'acts',
  'setlistSongs',
  'concertCompanions',
  'photos',
  'concertWords',
])('deleting a show empties %s', async table => {
  const {diary, id} = await editable(FULL_SHOW);

  await deleteConcert(diary, id);

  expect(await diary.db.query(sql`SELECT * FROM ${raw(table)}`)).toEqual([]);
});

describe('on the free tier', () => {
  test('the tenth show is saved', async () => {
    const {diary} = await openDiary({tier: 'free', shows: manyShows(9)});

    expect(await saveConcert(diary, {id: 'tenth', draft: aDraft()})).toEqual({
      status: 'saved',
    });
  });

  test('the eleventh is refused', async () => {
    const {diary} = await openDiary({tier: 'free', shows: manyShows(10)});

    await expect(
      saveConcert(diary, {id: 'eleventh', draft: aDraft()}),
    ).rejects.toMatchObject({code: 'freeLimit'});
  });

  test('a batch that would pass the limit saves nothing', async () => {
    const {diary} = await openDiary({tier: 'free'});

    await expect(addShows(diary, manyShows(11))).rejects.toMatchObject({
      code: 'freeLimit',
    });

    expect(await allShows(diary)).toEqual([]);
  });

  test('a diary past the limit can still be edited', async () => {
    const {edit} = await editable({}, {tier: 'free', shows: manyShows(12)});

    expect(await edit({rating: 3})).toEqual({status: 'saved'});
  });
});

test('a set that was marked as seen cannot be edited into the future', async () => {
  const {edit} = await editable({type: 'festivalSet', markedSeen: true});

  await expect(edit({date: '2099-06-01'})).rejects.toThrow('still to come');
});
