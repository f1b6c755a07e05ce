import sql from 'sql-template-tag';
import {openDiary} from '../../test/diary';
import {momentOf} from '../domain/dates';
import {readRecords} from './records/readRecords';
import {saveSettings} from './settings';

async function diaryWithVenue() {
  const {diary, services} = await openDiary();
  await diary.write(change =>
    change.set('venue', 'v', {name: 'Paradiso', capacity: 1500, city: null}),
  );
  const stored = async () => (await readRecords(diary.db, ['v']))[0];
  return {diary, services, stored};
}

test('a field that was never given a value has no stamp', async () => {
  const {stored} = await diaryWithVenue();

  expect(Object.keys((await stored()).stamps)).toEqual(['name', 'capacity']);
});

test('only the fields that changed get a new stamp', async () => {
  const {diary, stored} = await diaryWithVenue();
  const before = (await stored()).stamps;

  await diary.write(change =>
    change.set('venue', 'v', {name: 'Paradiso', capacity: 1600}),
  );

  const after = (await stored()).stamps;
  expect(
    Object.keys(after).filter(name => after[name] !== before[name]),
  ).toEqual(['capacity']);
});

test('an edit gets a later stamp even when the clock has gone back', async () => {
  const {diary, services, stored} = await diaryWithVenue();
  const before = (await stored()).stamps.capacity;
  services.clock.set(momentOf('2001-01-01'));

  await diary.write(change => change.set('venue', 'v', {capacity: null}));

  expect((await stored()).stamps.capacity > before).toBe(true);
});

test('filling sets blank fields and leaves the others', async () => {
  const {diary, stored} = await diaryWithVenue();

  await diary.write(change =>
    change.fill('venue', 'v', {capacity: 9, city: 'Amsterdam'}),
  );

  expect((await stored()).fields).toEqual({
    name: 'Paradiso',
    capacity: 1500,
    city: 'Amsterdam',
  });
});

test('a field that this app does not know survives an edit', async () => {
  const {diary, stored} = await diaryWithVenue();
  await diary.write(change => change.set('venue', 'v', {stepFree: true}));

  await diary.write(change => change.set('venue', 'v', {capacity: 1600}));

  expect((await stored()).fields.stepFree).toBe(true);
});

test('a write that fails halfway changes nothing', async () => {
  const {diary, services, stored} = await diaryWithVenue();
  const before = await stored();
  services.databaseFile.failOn = /INTO venues/;

  await expect(
    diary.write(change => change.set('venue', 'v', {capacity: 1})),
  ).rejects.toThrow('full');

  expect(await stored()).toEqual(before);
});

test('writes begun together each see the one before', async () => {
  const {diary, stored} = await diaryWithVenue();
  const addSeat = () =>
    diary.write(async change => {
      const {capacity} = (await change.read('venue', ['v'])).get('v');
      change.set('venue', 'v', {capacity: capacity + 1});
    });

  await Promise.all([addSeat(), addSeat()]);

  expect((await stored()).fields.capacity).toBe(1502);
});

test('a write that changes nothing tells no listener', async () => {
  const {diary} = await diaryWithVenue();
  const listener = jest.fn();
  diary.onChange(listener);

  await diary.write(change => change.set('venue', 'v', {capacity: 1500}));

  expect(listener).not.toHaveBeenCalled();
});

test('saving a setting is announced', async () => {
  const {diary} = await openDiary();
  const listener = jest.fn();
  diary.onSettingsChange(listener);

  await saveSettings(diary, {theme: 'dark'});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('erasing, even twice, keeps every table, index, view and trigger', async () => {
  const {diary} = await openDiary({shows: [{}]});
  const readSchema = () =>
    diary.db.query(sql`SELECT name, sql FROM sqlite_master ORDER BY name`);
  const schema = await readSchema();

  await diary.erase();
  await diary.erase();

  expect(await readSchema()).toEqual(schema);
});
