import {allShows, openDiary} from '../../../test/diary';
import {
  addFestival,
  aSet,
  FRIDAY,
  GREEN_MAN,
  SATURDAY,
  SUNDAY,
  waitUntil,
} from '../../../test/plans';
import {clashesIn} from '../../domain/plans/myPlan';
import {saveSettings} from '../settings';
import {readSets} from './readSets';
import {saveFestival} from './saveFestival';
import {importTimetable, planSet, saveSet} from './saveSets';
import {markSetSeen} from './seenSets';

/** The last of the sets, by artist and then time, is planned. */
async function planAmong(...drafts) {
  const {diary} = await openDiary();
  const {festivalId, sets} = await addFestival(diary, drafts);
  const {id} = sets.at(-1);
  await planSet(diary, id, true);
  const importAndRead = async (newer, isWhole = true) => {
    await importTimetable(diary, {festivalId, sets: newer, isWhole});
    return readSets(diary, {festivalId});
  };
  return {diary, festivalId, id, importAndRead};
}

test('a newer timetable moves a set and keeps it planned', async () => {
  const {id, importAndRead} = await planAmong(aSet('Squid', '19:00-20:00'));
  const moved = aSet('Squid', '15:00-16:00', {day: SUNDAY, stage: 'Far Out'});

  expect(await importAndRead([moved])).toMatchObject([
    {...moved, id, planned: true},
  ]);
});

test('of the acts that have gone, only the planned stay, flagged', async () => {
  const {importAndRead} = await planAmong(
    aSet('Mogwai', '21:00'),
    aSet('Squid', '19:00'),
  );

  expect(await importAndRead([aSet('Bicep', '19:00')])).toMatchObject([
    {artist: 'Bicep', dropped: false},
    {artist: 'Squid', dropped: true},
  ]);
});

test('an act whose line could not be read has not gone', async () => {
  const {diary, festivalId} = await planAmong(aSet('Squid', '19:00'));

  await importTimetable(diary, {
    festivalId,
    sets: [],
    isWhole: true,
    unreadText: '19:75 SQUID',
  });

  expect(await readSets(diary)).toMatchObject([{dropped: false}]);
});

test('a stage’s new running order flags a planned act that it lacks', async () => {
  const {importAndRead} = await planAmong(
    aSet('Mogwai', '21:00'),
    aSet('Squid', '19:00'),
  );

  const sets = await importAndRead(
    [aSet('Bicep', '19:00'), aSet('Mogwai', '21:00')],
    false,
  );

  expect(sets.at(-1)).toMatchObject({artist: 'Squid', dropped: true});
});

test('pasting one secret set takes nothing off its stage', async () => {
  const {importAndRead} = await planAmong(
    aSet('Mogwai', '21:00'),
    aSet('Squid', '19:00'),
  );

  expect(await importAndRead([aSet('Pulp', '17:00')], false)).toHaveLength(3);
});

test('a set with no end clashes only until the next on its stage begins', async () => {
  const {diary} = await planAmong(
    aSet('Bicep', '19:20-21:00', {stage: 'Far Out'}),
    aSet('Mogwai', '19:30'),
    aSet('Squid', '19:00'),
  );
  await planSet(diary, (await readSets(diary))[0].id, true);

  const clashes = clashesIn(await readSets(diary, {isMine: true}));

  expect([...clashes.values()].flat()).toMatchObject([
    {minutes: 10},
    {minutes: 10},
  ]);
});

test('an act that comes back loses its flag', async () => {
  const {importAndRead} = await planAmong(aSet('Squid', '19:00'));
  await importAndRead([aSet('Bicep', '19:00')]);

  expect(await importAndRead([aSet('Squid', '19:00')])).toMatchObject([
    {planned: true, dropped: false},
  ]);
});

test('an act that plays twice keeps the right set planned when both move', async () => {
  const {importAndRead} = await planAmong(
    aSet('Squid', '19:00'),
    aSet('Squid', '14:00', {day: SUNDAY}),
  );

  expect(
    await importAndRead([
      aSet('Squid', '16:00', {day: SUNDAY}),
      aSet('Squid', '18:00'),
    ]),
  ).toMatchObject([
    {day: FRIDAY, planned: false},
    {day: SUNDAY, start: '16:00', planned: true},
  ]);
});

test('pasting Saturday leaves Friday alone, even for an act on both', async () => {
  const {importAndRead} = await planAmong(aSet('Squid', '19:00'));

  expect(
    await importAndRead([aSet('Squid', '19:00', {day: SATURDAY})], false),
  ).toMatchObject([
    {day: FRIDAY, planned: true, dropped: false},
    {day: SATURDAY},
  ]);
});

test('times fill in an act that was planned from the line-up', async () => {
  const {importAndRead} = await planAmong(aSet('Squid'));

  expect(await importAndRead([aSet('SQUID', '19:00')], false)).toMatchObject([
    {artist: 'Squid', start: '19:00', planned: true},
  ]);
});

test('a bare line-up does not wipe known times', async () => {
  const {importAndRead} = await planAmong(aSet('Squid', '19:00-20:00'));

  expect(await importAndRead([aSet('Squid')], false)).toMatchObject([
    aSet('Squid', '19:00-20:00'),
  ]);
});

test('a set that was seen survives a timetable without it', async () => {
  const {diary, id, importAndRead} = await planAmong(aSet('Squid', '19:00'));
  waitUntil(diary, SUNDAY);
  await markSetSeen(diary, {setId: id, familiarity: 'fan'});

  expect(await importAndRead([])).toMatchObject([{id, dropped: false}]);
});

test('a stage keeps its first spelling', async () => {
  const {importAndRead} = await planAmong(aSet('Squid', '19:00'));

  expect(
    await importAndRead([aSet('Squid', '20:00', {stage: 'MOUNTAIN'})]),
  ).toMatchObject([{stage: 'Mountain'}]);
});

test('correcting a seen set corrects its show', async () => {
  const {diary, festivalId, id} = await planAmong(aSet('Squid', '19:00'));
  waitUntil(diary, SUNDAY);
  await markSetSeen(diary, {setId: id, familiarity: 'fan'});

  await saveSet(diary, {
    festivalId,
    id,
    draft: aSet('Squid', '20:00', {day: SUNDAY}),
  });

  expect(await allShows(diary)).toMatchObject([
    {date: SUNDAY, setTime: '20:00'},
  ]);
});

test('a seen set cannot be moved to a day still to come', async () => {
  const {diary, festivalId, id} = await planAmong(aSet('Squid', '19:00'));
  waitUntil(diary, FRIDAY);
  await markSetSeen(diary, {setId: id, familiarity: 'fan'});
  const draft = aSet('Squid', '19:00', {day: SATURDAY});

  await expect(saveSet(diary, {festivalId, id, draft})).rejects.toThrow(
    /day still to come/,
  );
});

test('dates that would leave a set outside the festival are refused', async () => {
  const {diary, festivalId} = await planAmong(aSet('Squid', '19:00'));

  await expect(
    saveFestival(diary, festivalId, {...GREEN_MAN, startDate: SATURDAY}),
  ).rejects.toThrow(/a day that has sets/);
});

test('the free tier cannot change a plan', async () => {
  const {diary, id} = await planAmong(aSet('Squid'));
  await saveSettings(diary, {isSubscriber: false});

  await expect(planSet(diary, id, false)).rejects.toMatchObject({
    code: 'freeLimit',
  });
});
