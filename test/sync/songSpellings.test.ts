import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {MIN_BULK_RECORDS} from '../../src/storage/records/commit';
import {readKnownSongs} from '../../src/storage/suggestions';
import {syncAll, twoDevices} from '../devices';
import {addShows, manyShows, openDiary, songs} from '../diary';

const CAREFUL = {date: '2020-05-01', setlist: songs('Bros')};
const SLOPPY = {date: '2024-05-01', setlist: songs('bros')};

const titlesIn = ({diary}) => readKnownSongs(diary.db, 'Wolf Alice');

test('synced devices spell a song the same way', async () => {
  const {phone, tablet} = await twoDevices([]);
  await addShows(phone.diary, [SLOPPY]);
  await addShows(tablet.diary, [CAREFUL]);

  await syncAll(phone, tablet);

  expect([await titlesIn(phone), await titlesIn(tablet)]).toEqual([
    ['Bros'],
    ['Bros'],
  ]);
});

test.each([
  ['a few', []],
  ['many', manyShows(MIN_BULK_RECORDS)],
])(
  'among %s shows saved together, the earliest spells a song',
  async (_, others) => {
    const phone = await openDiary({shows: [...others, CAREFUL, SLOPPY]});

    expect(await titlesIn(phone)).toEqual(['Bros']);
  },
);

test('rating a show leaves its songs’ spelling alone', async () => {
  const {diary, ids} = await openDiary({shows: [SLOPPY, CAREFUL]});

  await diary.write(change => change.set('concert', ids[0], {rating: 5}));

  expect(await titlesIn({diary})).toEqual(['Bros']);
});

test('a spelling goes with the only show that had it', async () => {
  const {diary, ids} = await openDiary({shows: [CAREFUL, SLOPPY]});

  await deleteConcert(diary, ids[0]);

  expect(await titlesIn({diary})).toEqual(['bros']);
});
