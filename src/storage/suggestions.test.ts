import {openDiary} from '../../test/diary';
import {deleteConcert} from './concerts/saveConcert';
import {suggestNames} from './suggestions';

test('a name with a word that starts as typed comes before one that only contains it', async () => {
  const {diary} = await openDiary({
    shows: [
      {artist: 'Metallica'},
      {artist: 'Metallica'},
      {artist: 'Lily Allen'},
    ],
  });

  expect(await suggestNames(diary.db, 'artists', 'all')).toEqual([
    'Lily Allen',
    'Metallica',
  ]);
});

test('the most frequent companion comes first', async () => {
  const {diary} = await openDiary({
    shows: [{companions: ['Ana', 'Zed']}, {companions: ['Zed']}],
  });

  expect(await suggestNames(diary.db, 'companions', '')).toEqual([
    'Zed',
    'Ana',
  ]);
});

test('a name that no show uses any more is not suggested', async () => {
  const {diary, ids} = await openDiary({shows: [{artist: 'Radiohaed'}]});

  await deleteConcert(diary, ids[0]);

  expect(await suggestNames(diary.db, 'artists', 'radio')).toEqual([]);
});
