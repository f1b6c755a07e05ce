import {mapKeys, mapValues} from 'es-toolkit/object';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {readBackupFile} from '../../src/state/backup/readBackupFile';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {readBucketList} from '../../src/storage/plans/bucketList';
import {readSettings, saveSettings} from '../../src/storage/settings';
import {
  exported,
  exportedJson,
  filledTables,
  openBackup,
  openDiaryWithPhoto,
  PHOTO,
  restore,
} from '../backups';
import {allShows, manyShows, openDiary, TODAY} from '../diary';
import {UNREADABLE_PHOTO} from '../fakes/photos';
import {addGoal} from '../plans';

const aBackup = async (show = {artist: 'Björk'}) =>
  String(await exported(await openDiary({shows: [show]}), 'json'));
const aZip = async () => exported(await openDiaryWithPhoto(), 'zip');

test('the preview tells new shows from changed ones and from those already here', async () => {
  const phone = await openDiary({shows: manyShows(4)});
  const [deleted, edited] = phone.ids;
  const writeNote = moodNote =>
    phone.diary.write(change => change.set('concert', edited, {moodNote}));
  await writeNote('Then');
  const file = await exported(phone, 'json');
  await deleteConcert(phone.diary, deleted);
  await writeNote('Now');

  const {preview} = await openBackup(phone, file);

  expect(preview.shows).toEqual({added: 1, updated: 1, unchanged: 2});
});

test('restoring twice changes nothing the second time', async () => {
  const [phone, zip] = [await openDiary(), await aZip()];
  await restore(phone, zip);
  const before = await filledTables(phone);

  await restore(phone, zip);

  expect(await filledTables(phone)).toEqual(before);
});

test.each([
  ['is cut short', text => text.slice(0, -40), /damaged or incomplete/],
  [
    'is newer',
    text => text.replace('"version": 1', '"version": 2'),
    /newer version/,
  ],
  [
    'has an impossible date',
    text => text.replaceAll('2026-11-22', '2026-13-45'),
    /damaged at “records\[\d\]\.fields\.date”/,
  ],
  [
    'has a number for a name',
    text => text.replaceAll('"Björk"', '311'),
    /damaged at .*name/,
  ],
  [
    'has lost its records',
    text => text.replace('"records"', '"recods"'),
    /damaged at “records”/,
  ],
  [
    'has lost a line',
    text => text.replace(/.*"kind":"artist".*/, '').replace(/,\s*]/, ']'),
    /should hold 1 “artist”/,
  ],
  [
    'has a misspelt kind',
    text => text.replace('"kind":"concert"', '"kind":"Concert"'),
    /should hold 1 “concert”/,
  ],
  ['was saved again as Latin-1', text => Buffer.from(text, 'latin1'), /UTF-8/],
  ['is another app’s', () => '{"shows": []}', /isn’t a Loud Years backup/],
  ['is empty', () => '', /isn’t a Loud Years backup/],
  [
    'is a zip of something else',
    () => zipSync({'notes.txt': strToU8('Hello')}),
    /isn’t a Loud Years backup/,
  ],
  [
    'is half a zip',
    text => zipSync({'diary.json': strToU8(text)}).slice(0, 200),
    /zip is damaged/,
  ],
  [
    'holds two backups',
    text => zipSync({'a.json': strToU8(text), 'b.json': strToU8(text)}),
    /more than one/,
  ],
])(
  'a file that %s is refused, and leaves nothing behind',
  async (_, spoil, message) => {
    const phone = await openDiary({shows: [{}]});
    const before = await filledTables(phone);

    await expect(restore(phone, spoil(await aBackup()))).rejects.toThrow(
      message,
    );

    expect(await filledTables(phone)).toEqual(before);
    expect(phone.services.filePicker.copies.size).toBe(0);
  },
);

test('a file over the limit is refused by its size', async () => {
  const phone = await openDiary();
  const file = phone.services.filePicker.keep('film.mov', new Uint8Array(4));

  await expect(
    readBackupFile(phone, {...file, size: 2 ** 30}, {}),
  ).rejects.toThrow(/over 250 MB/);
});

test.each([
  ['with a byte order mark', text => `\uFEFF${text}`],
  ['as UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['indented', text => JSON.stringify(JSON.parse(text), null, 2)],
])('a backup saved again %s restores the same', async (_, save) => {
  const phone = await openDiary();

  await restore(phone, save(await aBackup()));

  expect(await allShows(phone.diary)).toMatchObject([{artist: 'Björk'}]);
});

test('a backup that a Mac unzipped and zipped again keeps its photos', async () => {
  const phone = await openDiary();
  const inFolder = mapKeys(
    unzipSync(await aZip()),
    (_, name) => `backup/${name}`,
  );

  await restore(
    phone,
    zipSync({'__MACOSX/backup/._diary.json': strToU8('x'), ...inFolder}),
  );

  expect([...phone.services.photoFiles.stored.values()]).toEqual([PHOTO]);
});

test('a photo that cannot be opened is counted, and its show is restored', async () => {
  const phone = await openDiary();
  const files = mapValues(unzipSync(await aZip()), (bytes, name) =>
    name.endsWith('.jpg') ? strToU8(UNREADABLE_PHOTO) : bytes,
  );

  expect(await restore(phone, zipSync(files))).toEqual({
    unreadablePhotoCount: 1,
  });
  expect(await allShows(phone.diary)).toHaveLength(1);
});

test('a restore that runs out of storage leaves no show and no photo', async () => {
  const phone = await openDiary();
  phone.services.databaseFile.failOn = /INTO concerts/;

  await expect(restore(phone, await aZip())).rejects.toThrow(/full/);

  expect(await allShows(phone.diary)).toEqual([]);
  expect(phone.services.photoFiles.stored.size).toBe(0);
});

test('a cancelled restore leaves no show and no photo', async () => {
  const phone = await openDiary();
  const backup = await openBackup(phone, await aZip());
  const work = new AbortController();

  await expect(
    backup.restore({signal: work.signal, onProgress: () => work.abort()}),
  ).rejects.toMatchObject({code: 'cancelled'});

  expect(await allShows(phone.diary)).toEqual([]);
  expect(phone.services.photoFiles.stored.size).toBe(0);
});

test('a backup grants no subscription or trial, and switches nothing on', async () => {
  const json = await exportedJson(await openDiary());
  Object.assign(json.settings, {
    isSubscriber: true,
    trialEndsAt: '2099-01-01T00:00:00.000Z',
    syncEnabled: true,
    searchArtistsOnline: true,
  });
  const phone = await openDiary({tier: 'free'});
  const before = await readSettings(phone.diary);

  await restore(phone, JSON.stringify(json));

  expect(await readSettings(phone.diary)).toEqual(before);
});

test('a backup’s preferences fill in for those not chosen here', async () => {
  const [old, phone] = [await openDiary(), await openDiary()];
  await saveSettings(old.diary, {currency: 'SEK', theme: 'dark'});
  await saveSettings(phone.diary, {theme: 'light'});

  await restore(phone, await exported(old, 'json'));

  expect(await readSettings(phone.diary)).toMatchObject({
    currency: 'SEK',
    theme: 'light',
  });
});

test('a restored show ticks a goal that was waiting for it', async () => {
  const phone = await openDiary();
  await addGoal(phone.diary, 'Pulp');

  await restore(
    phone,
    await aBackup({artist: 'Pulp', date: TODAY, markedSeen: true}),
  );

  expect(await readBucketList(phone.diary)).toMatchObject([{done: true}]);
});
