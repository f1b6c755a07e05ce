import {allShows, openDiary} from '../../../test/diary';
import {candidatesIn} from '../../../test/importing';
import {readFestivals} from '../festivals/readFestivals';
import {saveImport} from './saveImport';
import {undoImport} from './undoImport';

async function importRows(diary, ...rows) {
  const candidates = await candidatesIn(
    'a.csv',
    ['Date,Artist,Festival,Venue', ...rows].join('\n'),
  );
  return saveImport(diary, {
    name: 'a.csv',
    source: 'history',
    familiarity: 'fan',
    add: candidates.map(({show}) => show),
    merge: [],
    eventKeys: [],
  });
}

const FRIDAY = '2019-08-16,Low,Green Man,Glanusk Park';
const SUNDAY = '2019-08-18,Suede,green man festival,Glanusk Park';

let diary;
beforeEach(async () => {
  ({diary} = await openDiary());
});

test('rows that name a festival become its sets', async () => {
  await importRows(diary, SUNDAY, FRIDAY);

  expect(await readFestivals(diary)).toMatchObject([
    {
      name: 'Green Man',
      startDate: '2019-08-16',
      endDate: '2019-08-18',
      venue: {name: 'Glanusk Park'},
      seenCount: 2,
    },
  ]);
});

test('each year is a festival of its own', async () => {
  await importRows(diary, FRIDAY, '2022-08-19,Low,Green Man,');

  expect(await readFestivals(diary)).toMatchObject([
    {startDate: '2022-08-19'},
    {startDate: '2019-08-16'},
  ]);
});

test('a venue can name a festival, but a Festival Hall does not', async () => {
  await importRows(
    diary,
    '2019-07-05,Low,,Roskilde Festival',
    '2019-11-05,Low,,Royal Festival Hall',
  );

  expect(await readFestivals(diary)).toMatchObject([
    {name: 'Roskilde Festival'},
  ]);
});

test('a set joins a festival that the diary has', async () => {
  await importRows(diary, FRIDAY, SUNDAY);

  await importRows(diary, '2019-08-17,Ash,Green Man 2019,');

  expect(await readFestivals(diary)).toMatchObject([{seenCount: 3}]);
});

test('a set with no day keeps its festival as a note', async () => {
  await importRows(diary, '2019,Low,Green Man,Glanusk Park');

  expect(await allShows(diary)).toMatchObject([
    {festivalId: null, moodNote: 'Green Man'},
  ]);
});

test('undo removes the festival that the import made', async () => {
  const {id} = await importRows(diary, FRIDAY, SUNDAY);

  await undoImport(diary, id);

  expect(await readFestivals(diary)).toEqual([]);
});

test('undo keeps a festival that has gained another show', async () => {
  const {id} = await importRows(diary, FRIDAY);
  await importRows(diary, '2019-08-16,Ash,Green Man,');

  await undoImport(diary, id);

  expect(await readFestivals(diary)).toMatchObject([{seenCount: 1}]);
});
