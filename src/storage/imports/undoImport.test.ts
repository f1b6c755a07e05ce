import {addShows, allShows, openDiary} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {saveConcert} from '../concerts/saveConcert';
import {readFestivals} from '../festivals/readFestivals';
import {saveFestival} from '../festivals/saveFestival';
import {saveImport} from './saveImport';
import {undoImport} from './undoImport';

const LOW = {artist: 'Low', date: '2019-08-16'};
const AT_GREEN_MAN = {...LOW, type: 'festivalSet', festival: 'Green Man'};
const paradiso = (capacity = null) => venueNamed('Paradiso', {capacity});

async function imported(request, shows = []) {
  const {diary} = await openDiary({shows});
  const {id} = await saveImport(diary, {
    name: 'gigs.csv',
    source: 'history',
    add: [],
    merge: [],
    eventKeys: [],
    ...request,
  });
  return {diary, undo: () => undoImport(diary, id)};
}

async function writeNoteOnFirstShow(diary) {
  const [original] = await allShows(diary);
  const draft = {...original, moodNote: 'Mine'};
  await saveConcert(diary, {id: original.id, original, draft});
}

test('an added show that was edited since stays', async () => {
  const {diary, undo} = await imported({
    add: [LOW, {artist: 'Suede', date: '2020'}],
  });
  await writeNoteOnFirstShow(diary);

  await undo();

  expect(await allShows(diary)).toMatchObject([{...LOW, moodNote: 'Mine'}]);
});

test('a show that stays keeps its festival', async () => {
  const {diary, undo} = await imported({add: [AT_GREEN_MAN]});
  await writeNoteOnFirstShow(diary);

  await undo();

  expect(await readFestivals(diary)).toMatchObject([{seenCount: 1}]);
});

test('an added festival that was edited since stays', async () => {
  const {diary, undo} = await imported({add: [AT_GREEN_MAN]});
  const [festival] = await readFestivals(diary);
  const price = {priceMinor: 19500, currency: 'GBP'};
  await saveFestival(diary, festival.id, {...festival, ...price});

  await undo();

  expect(await readFestivals(diary)).toMatchObject([price]);
});

test('a known venue loses the details that the import filled in', async () => {
  const {diary, undo} = await imported(
    {add: [{...LOW, venue: paradiso(90_000)}]},
    [{venue: paradiso()}],
  );

  await undo();

  expect(await allShows(diary)).toMatchObject([{venue: {capacity: null}}]);
});

test('an added venue does not pass its details on to the next show there', async () => {
  const {diary, undo} = await imported({
    add: [{...LOW, venue: paradiso(90_000)}],
  });

  await undo();
  await addShows(diary, [{venue: paradiso(1500)}]);

  expect(await allShows(diary)).toMatchObject([{venue: {capacity: 1500}}]);
});

test('an added venue that has gained another show keeps its details', async () => {
  const {diary, undo} = await imported({
    add: [{...LOW, venue: paradiso(1500)}],
  });
  await addShows(diary, [{venue: paradiso()}]);

  await undo();

  expect(await allShows(diary)).toMatchObject([{venue: {capacity: 1500}}]);
});
