import sql from 'sql-template-tag';
import {momentOf} from '../../src/domain/dates';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {stageNewConcert} from '../../src/storage/concerts/stageConcert';
import {readRecordsAndTombstones} from '../../src/storage/records/readRecords';
import {saveSettings} from '../../src/storage/settings';
import {
  readRecentlyDeleted,
  restoreConcert,
} from '../../src/storage/sync/recentlyDeleted';
import {syncAll, twoDevices} from '../devices';
import {offline} from '../fakes/sync';
import {aDraft, manyShows, openDiary} from '../diary';

async function deletedOnPhone() {
  const devices = await twoDevices([{moodNote: 'Unforgettable'}]);
  const {phone, tablet, id} = devices;
  await phone.addPhoto(id, 'file:///a.jpg');
  await deleteConcert(phone.diary, id);
  await syncAll(phone, tablet);
  return devices;
}

test('a deleted show leaves both diaries for Recently deleted', async () => {
  const {tablet, id} = await deletedOnPhone();

  expect(await tablet.show(id)).toBeNull();
  expect(await tablet.artists()).toEqual([]);
  expect(await readRecentlyDeleted(tablet.diary)).toMatchObject([
    {id, artist: 'Wolf Alice', daysLeft: 30},
  ]);
});

test('a later edit from elsewhere merges into a deleted show, which stays deleted', async () => {
  const {phone, tablet, id} = await twoDevices();
  await deleteConcert(phone.diary, id);
  await tablet.edit(id, {moodNote: 'Written meanwhile'});

  await syncAll(phone, tablet);

  expect(await tablet.show(id)).toBeNull();
  expect(await readRecentlyDeleted(phone.diary)).toMatchObject([
    {moodNote: 'Written meanwhile'},
  ]);
});

test('restoring brings a show back everywhere, with its note and photo', async () => {
  const {phone, tablet, id} = await deletedOnPhone();
  tablet.passDays(29);

  await restoreConcert(tablet.diary, id);
  await syncAll(tablet, phone);

  expect((await phone.show(id)).moodNote).toBe('Unforgettable');
  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
  expect(await readRecentlyDeleted(phone.diary)).toEqual([]);
});

test('after 30 days its values and photos are gone from the devices and the server', async () => {
  const {phone, tablet, stored, id} = await deletedOnPhone();

  phone.passDays(30);
  await syncAll(phone, tablet);

  expect(
    JSON.stringify(await readRecordsAndTombstones(tablet.diary.db, [id])),
  ).not.toMatch(/Unforgettable|wolf/);
  expect([
    phone.photoFiles(),
    tablet.photoFiles(),
    [...stored().photos],
  ]).toEqual([[], [], []]);
  await expect(restoreConcert(tablet.diary, id)).rejects.toThrow(
    'no longer be restored',
  );
});

test.each([
  ['is switched off', ({phone}) => phone.sync.switchOff()],
  ['has lost its cloud copy', ({tablet}) => tablet.sync.eraseCloudCopy()],
  ['has lost its keys', ({phone}) => phone.connection.secretStore.clear()],
  ['has no server', ({phone}) => (phone.connection.serverUrl = null)],
])(
  'after 30 days its values and photos are gone from a device whose sync %s',
  async (_, cutOff) => {
    const {phone, tablet, id} = await deletedOnPhone();
    await cutOff({phone, tablet});
    phone.passDays(30);

    await phone.sync.syncNow();

    expect(
      JSON.stringify(await readRecordsAndTombstones(phone.diary.db, [id])),
    ).not.toMatch(/Unforgettable/);
    expect(phone.photoFiles()).toEqual([]);
  },
);

test('a show restored offline survives the other device clearing it', async () => {
  const {phone, tablet, id} = await deletedOnPhone();
  await restoreConcert(tablet.diary, id);
  phone.passDays(40);

  await syncAll(phone, tablet);

  expect((await phone.show(id)).moodNote).toBe('Unforgettable');
  expect(phone.photoFiles()).toEqual(['file:///a.jpg']);
});

test('a deletion from a clock that is years behind still gets its 30 days', async () => {
  const {phone, tablet, id} = await twoDevices();
  phone.services.clock.set(momentOf('2001-01-01'));

  await deleteConcert(phone.diary, id);
  await syncAll(phone, tablet);

  expect(await readRecentlyDeleted(tablet.diary)).toMatchObject([
    {daysLeft: 30},
  ]);
});

test('a show made again under a deleted id takes none of the old values', async () => {
  const {phone, tablet, id} = await deletedOnPhone();

  const [{before}] = await phone.diary.write(change => {
    stageNewConcert(change, id, aDraft(), new Date());
    return change.transitions('concert');
  });
  await syncAll(phone, tablet);

  expect(before).toBeNull();
  expect(await tablet.show(id)).toMatchObject({moodNote: null, photos: []});
  expect(phone.photoFiles()).toEqual([]);
});

test('clearing a field of a deleted show leaves it restorable', async () => {
  const {phone, id} = await deletedOnPhone();

  await phone.diary.write(change =>
    change.set('concert', id, {festivalId: null}),
  );

  expect(await readRecentlyDeleted(phone.diary)).toMatchObject([
    {moodNote: 'Unforgettable'},
  ]);
});

test('a tick made while its show was deleted elsewhere finds no show', async () => {
  const {phone, tablet, id} = await twoDevices();
  await deleteConcert(phone.diary, id);
  await tablet.diary.write(change =>
    change.set('bucketItem', 'wish', {
      kind: 'artist',
      label: 'Wolf Alice',
      doneConcertId: id,
    }),
  );

  await syncAll(phone, tablet);

  expect(
    await phone.diary.db.query(
      sql`SELECT label, concerts.id FROM bucketItems LEFT JOIN concerts ON concerts.id = doneConcertId`,
    ),
  ).toEqual([{label: 'Wolf Alice', id: null}]);
});

test('a full free diary can still restore a show', async () => {
  const {phone, id} = await twoDevices(manyShows(11));
  await saveSettings(phone.diary, {isSubscriber: false});
  await deleteConcert(phone.diary, id);

  await restoreConcert(phone.diary, id);

  expect(await phone.artists()).toHaveLength(11);
});

test('a device with no recovery code erases at once', async () => {
  const {diary, ids} = await openDiary({shows: [{}]});

  await deleteConcert(diary, ids[0]);

  expect(await readRecordsAndTombstones(diary.db, ids)).toEqual([]);
});

/** The phone holds the only copy of the photo, and has not heard that its show is back. */
async function restoredOnTabletAMonthAgo() {
  const {phone, tablet, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await deleteConcert(phone.diary, id);
  phone.connection.once('PUT /media', offline);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  await restoreConcert(tablet.diary, id);
  await tablet.sync.syncNow();
  phone.passDays(31);
  return {phone, tablet};
}

test('a photo that was never uploaded survives if its show was restored elsewhere', async () => {
  const {phone, tablet} = await restoredOnTabletAMonthAgo();

  await syncAll(phone, tablet);

  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
});

test('a photo that was never uploaded survives a keychain error', async () => {
  const {phone, tablet} = await restoredOnTabletAMonthAgo();
  jest
    .spyOn(phone.connection.secretStore, 'read')
    .mockRejectedValueOnce(new Error('The keystore is busy.'));
  await phone.sync.syncNow();

  await syncAll(phone, tablet);

  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
});
