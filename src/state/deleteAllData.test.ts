import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sql from 'sql-template-tag';
import {SqliteOnDisk} from '../../bench/SqliteOnDisk';
import {
  exported,
  filledTables,
  openDiaryWithPhoto,
  wipe,
} from '../../test/backups';
import {syncAll, twoDevices} from '../../test/devices';
import {addShows, manyShows, openDiary} from '../../test/diary';
import {fakeCoreServices} from '../../test/fakes/coreServices';
import {offline} from '../../test/fakes/sync';
import {RECORD_KINDS} from '../domain/records';
import {Diary} from '../storage/Diary';
import {
  readSettings,
  readTier,
  saveSettings,
  startTrial,
} from '../storage/settings';

test('every table is emptied, even one that it has never heard of', async () => {
  const phone = await openDiaryWithPhoto();
  await phone.diary.db.batch([
    sql`CREATE TABLE addedLater (concertId TEXT REFERENCES concerts)`,
    sql`INSERT INTO addedLater VALUES (${phone.ids[0]})`,
  ]);

  await wipe(phone);

  expect(Object.keys(await filledTables(phone))).toEqual(['settings']);
});

test('no word of the diary stays in the database’s files', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'loud-years-'));
  const services = fakeCoreServices(new SqliteOnDisk(join(folder, 'diary.db')));
  const diary = await Diary.open(services);
  await addShows(
    diary,
    manyShows(10).map(show => ({
      ...show,
      moodNote: 'unforgettable '.repeat(500),
    })),
  );
  const hasRemains = () =>
    readdirSync(folder).some(name =>
      readFileSync(join(folder, name)).includes('unforgettable'),
    );
  const hadRemains = hasRemains();

  await wipe({diary, services});

  expect([hadRemains, hasRemains()]).toEqual([true, false]);
  rmSync(folder, {recursive: true});
});

test('photos and exported files are removed', async () => {
  const phone = await openDiaryWithPhoto();
  await exported(phone, 'zip');

  await wipe(phone);

  expect(phone.services.photoFiles.stored.size).toBe(0);
  expect(phone.services.filePicker.copies.size).toBe(0);
});

test('preferences return to their defaults', async () => {
  const phone = await openDiary();
  await saveSettings(phone.diary, {currency: 'SEK', searchArtistsOnline: true});

  await wipe(phone);

  expect(await readSettings(phone.diary)).toMatchObject({
    currency: 'GBP',
    searchArtistsOnline: false,
  });
});

test('it grants no second trial', async () => {
  const phone = await openDiary({tier: 'free'});
  await startTrial(phone.diary);

  await wipe(phone);

  await expect(startTrial(phone.diary)).rejects.toThrow(/already had/);
});

test('a subscriber stays one', async () => {
  const phone = await openDiary();

  await wipe(phone);

  expect(await readTier(phone.diary)).toBe('subscriber');
});

test('listeners hear that every kind of record changed', async () => {
  const phone = await openDiary();
  const listener = jest.fn();
  phone.diary.onChange(listener);

  await wipe(phone);

  expect(listener).toHaveBeenCalledWith(RECORD_KINDS);
});

describe('with sync on', () => {
  test.each(['device', 'everywhere'])(
    'the keys are removed (%s)',
    async reach => {
      const {phone} = await twoDevices();

      await wipe(phone, reach);

      expect(phone.connection.secretStore.secret).toBeNull();
    },
  );

  test('deleting from this device deletes nothing from another', async () => {
    const {phone, tablet} = await twoDevices();

    await wipe(phone, 'device');
    await syncAll(phone, tablet);

    expect([await phone.artists(), await tablet.artists()]).toEqual([
      [],
      ['Wolf Alice'],
    ]);
  });

  test('deleting everywhere empties the server', async () => {
    const {phone, server} = await twoDevices();

    await wipe(phone, 'everywhere');

    expect(server.identities.size).toBe(0);
  });

  test('deleting everywhere while offline deletes nothing', async () => {
    const {phone} = await twoDevices();
    phone.connection.interference = offline;

    await expect(wipe(phone, 'everywhere')).rejects.toThrow(/can’t be reached/);

    expect(await phone.artists()).toEqual(['Wolf Alice']);
  });
});
