import {mapValues} from 'es-toolkit/object';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {readConcert} from '../../src/storage/concerts/readConcerts';
import {
  deleteConcert,
  saveConcert,
} from '../../src/storage/concerts/saveConcert';
import {readBucketList} from '../../src/storage/plans/bucketList';
import {readSettings, saveSettings} from '../../src/storage/settings';
import {readOtherVersions} from '../../src/storage/sync/otherVersions';
import {
  aBackup,
  aZip,
  exported,
  exportedJson,
  filledTables,
  openBackup,
  openDiaryWithPhoto,
  PHOTO,
  restore,
  wipe,
} from '../backups';
import {allShows, manyShows, openDiary, TODAY} from '../diary';
import {UNREADABLE_PHOTO} from '../fakes/photos';
import {addGoal} from '../plans';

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

test('a note that was edited in the file is offered as another version', async () => {
  const phone = await openDiary({shows: [{moodNote: 'Loud'}]});
  const text = String(await exported(phone, 'json'));

  await restore(phone, text.replaceAll('"Loud"', '"Very loud"'));

  expect(await readOtherVersions(phone.diary, phone.ids[0])).toMatchObject([
    {value: 'Very loud'},
  ]);
});

test.each([
  ['deleted', phone => deleteConcert(phone.diary, phone.ids[0])],
  ['erased with all data', phone => wipe(phone)],
])(
  'a show that is %s after the preview is restored all the same',
  async (_, remove) => {
    const phone = await openDiary({shows: [{}]});
    const backup = await openBackup(phone, await exported(phone, 'json'));
    await remove(phone);

    await backup.restore({});

    expect(await allShows(phone.diary)).toHaveLength(1);
  },
);

test('a show that is deleted while the restore waits its turn is restored all the same', async () => {
  const phone = await openDiary({shows: [{}]});
  const backup = await openBackup(phone, await exported(phone, 'json'));
  const deleteAtLastMoment = () =>
    phone.diary.write(change => change.remove('concert', phone.ids[0]));

  await backup.restore({onProgress: deleteAtLastMoment});

  expect(await allShows(phone.diary)).toHaveLength(1);
});

test('a show that is deleted after the preview comes back with its photo', async () => {
  const phone = await openDiaryWithPhoto();
  const backup = await openBackup(phone, await exported(phone, 'zip'));
  await deleteConcert(phone.diary, phone.ids[0]);

  await backup.restore({});

  expect([...phone.services.photoFiles.stored.values()]).toEqual([PHOTO]);
});

describe('a photo whose file goes after the preview', () => {
  async function previewThenLosePhoto() {
    const phone = await openDiaryWithPhoto();
    const zip = await exported(phone, 'zip');
    const backup = await openBackup(phone, zip);
    const {photoFiles} = phone.services;
    await photoFiles.removeAll();
    const failNextCopy = cause =>
      jest.spyOn(photoFiles, 'write').mockRejectedValueOnce(new Error(cause));
    return {phone, zip, backup, photoFiles, failNextCopy};
  }

  test('is reported if there is no room to copy it', async () => {
    const {backup, failNextCopy} = await previewThenLosePhoto();
    failNextCopy('ENOSPC');

    expect(await backup.restore({})).toMatchObject({hasUncopiedPhotos: true});
  });

  test('is counted if it cannot be opened', async () => {
    const {backup, failNextCopy} = await previewThenLosePhoto();
    failNextCopy('Could not decode the image.');

    expect(await backup.restore({})).toMatchObject({unreadablePhotoCount: 1});
  });

  test('comes back with a second restore once there is room', async () => {
    const {phone, zip, backup, photoFiles, failNextCopy} =
      await previewThenLosePhoto();
    failNextCopy('ENOSPC');
    await backup.restore({});

    await restore(phone, zip);

    expect([...photoFiles.stored.values()]).toEqual([PHOTO]);
  });
});

test('a photo that is taken off its show after the preview leaves no file', async () => {
  const phone = await openDiaryWithPhoto();
  const backup = await openBackup(phone, await exported(phone, 'zip'));
  const original = await readConcert(phone.diary, phone.ids[0]);
  await saveConcert(phone.diary, {
    id: original.id,
    original,
    draft: {...original, photos: []},
  });

  await backup.restore({});

  expect(phone.services.photoFiles.stored.size).toBe(0);
});

test('restoring twice changes nothing the second time', async () => {
  const [phone, zip] = [await openDiary(), await aZip()];
  await restore(phone, zip);
  const before = await filledTables(phone);

  await restore(phone, zip);

  expect(await filledTables(phone)).toEqual(before);
});

test('a photo that cannot be opened is counted, and its show is restored', async () => {
  const phone = await openDiary();
  const files = mapValues(unzipSync(await aZip()), (bytes, name) =>
    name.endsWith('.jpg') ? strToU8(UNREADABLE_PHOTO) : bytes,
  );

  expect(await restore(phone, zipSync(files))).toEqual({
    unreadablePhotoCount: 1,
    hasUncopiedPhotos: false,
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

  expect(await readSettings(phone.diary)).toEqual({
    ...before,
    lastBackupAt: expect.any(String),
  });
});

test('on a phone that has made no backup, the restored one counts as the last', async () => {
  const json = await exportedJson(await openDiary());
  const phone = await openDiary();

  await restore(
    phone,
    JSON.stringify({...json, exportedAt: '2026-05-01T09:00:00.000Z'}),
  );

  expect((await readSettings(phone.diary)).lastBackupAt).toBe(
    '2026-05-01T09:00:00.000Z',
  );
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
