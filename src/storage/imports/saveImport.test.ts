import {allShows, manyShows, openDiary} from '../../../test/diary';
import {saveConcert} from '../concerts/saveConcert';
import {readReviewedEvents} from './reviewedEvents';
import {saveImport} from './saveImport';
import {readRecentImports, undoImport} from './undoImport';

const LOW = {artist: 'Low', date: '2018-11-03'};
const save = (diary, request) =>
  saveImport(diary, {
    name: 'gigs.csv',
    source: 'history',
    familiarity: 'casual',
    add: [],
    merge: [],
    eventKeys: [],
    ...request,
  });

test('one bad show saves none', async () => {
  const {diary} = await openDiary();

  await expect(save(diary, {add: [LOW, {artist: 'Suede'}]})).rejects.toThrow(
    'Choose a date',
  );

  expect(await allShows(diary)).toEqual([]);
  expect(await readRecentImports(diary.db)).toEqual([]);
});

test('the free limit holds', async () => {
  const {diary} = await openDiary({tier: 'free'});

  await expect(save(diary, {add: manyShows(11)})).rejects.toMatchObject({
    code: 'freeLimit',
  });
});

test('a merge fills blanks and overwrites nothing', async () => {
  const {diary} = await openDiary({shows: [{...LOW, rating: 5}]});

  await save(diary, {merge: [{...LOW, rating: 2, moodNote: 'Loud'}]});

  expect(await allShows(diary)).toMatchObject([
    {rating: 5, moodNote: 'Loud', familiarity: 'fan', source: 'manual'},
  ]);
});

test('undo deletes only the shows that were added', async () => {
  const {diary} = await openDiary({shows: [LOW]});
  const {id} = await save(diary, {add: manyShows(3), merge: [LOW]});

  await undoImport(diary, id);

  expect(await allShows(diary)).toMatchObject([LOW]);
});

test('undo takes back a merge, but not an edit made since', async () => {
  const {diary} = await openDiary({shows: [LOW]});
  const {id} = await save(diary, {
    merge: [{...LOW, rating: 2, companions: ['Ana'], moodNote: 'Loud'}],
  });
  const [merged] = await allShows(diary);
  await saveConcert(diary, {
    id: merged.id,
    original: merged,
    draft: {...merged, rating: 4},
  });

  await undoImport(diary, id);

  expect(await allShows(diary)).toMatchObject([
    {rating: 4, companions: [], moodNote: null},
  ]);
});

test('undo leaves a corrected price its currency', async () => {
  const {diary} = await openDiary({shows: [LOW]});
  const {id} = await save(diary, {
    merge: [{...LOW, priceMinor: 2000, currency: 'EUR'}],
  });
  const [merged] = await allShows(diary);
  await saveConcert(diary, {
    id: merged.id,
    original: merged,
    draft: {...merged, priceMinor: 2500},
  });

  await undoImport(diary, id);

  expect(await allShows(diary)).toMatchObject([
    {priceMinor: 2500, currency: 'EUR'},
  ]);
});

test('undo offers a scan’s events again', async () => {
  const {diary} = await openDiary();
  const {id} = await save(diary, {add: [LOW], eventKeys: ['2018-11-03 1']});

  await undoImport(diary, id);

  expect((await readReviewedEvents(diary.db)).size).toBe(0);
});
