import {openDiary, songs, support} from '../../../test/diary';
import {readSongFirsts} from './readSongFirsts';

/** The hearings at the first show given, act by act. */
async function hearingsAt(...shows) {
  const {diary, ids} = await openDiary({shows});
  return Object.values(await readSongFirsts(diary, ids[0]));
}

test('only earlier shows count towards a song’s number', async () => {
  const withBros = date => ({date, setlist: songs('Bros')});

  expect(
    await hearingsAt(
      {date: '2022', setlist: songs('Bros', 'Silk')},
      ...['2020', '2021', '2023'].map(withBros),
    ),
  ).toEqual([[3, 1]]);
});

test('a song played twice in a night is a first time only once', async () => {
  expect(await hearingsAt({setlist: songs('Bros', 'Bros')})).toEqual([[1, 2]]);
});

test('a song in a screening was not heard live', async () => {
  expect(
    await hearingsAt(
      {setlist: songs('Bros')},
      {date: '2020', type: 'screening', setlist: songs('Bros')},
    ),
  ).toEqual([[1]]);
});

test('one title played by two acts is two songs', async () => {
  expect(
    await hearingsAt({
      setlist: songs('Heroes'),
      acts: [support('Squid', songs('Heroes'))],
    }),
  ).toEqual([[1], [1]]);
});

test('an upcoming show has no song firsts', async () => {
  expect(
    await hearingsAt({date: '2027-06-01', setlist: songs('Bros')}),
  ).toEqual([]);
});
