import {syncAll, twoDevices} from '../devices';
import {MemoryServer} from '../fakes/server/MemoryServer';
import {offline} from '../fakes/sync';

test('a photo reaches the other device', async () => {
  const {phone, tablet, id} = await twoDevices();

  await phone.addPhoto(id, 'file:///a.jpg');
  await syncAll(phone, tablet);

  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
  expect((await tablet.sync.status()).waiting).toEqual({records: 0, photos: 0});
});

test('a removed photo leaves the server and the other device', async () => {
  const {phone, tablet, stored, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await syncAll(phone, tablet);

  await tablet.edit(id, {photos: []});
  await syncAll(tablet, phone);

  expect([phone.photoFiles(), [...stored().photos]]).toEqual([[], []]);
  expect((await phone.sync.status()).waiting.photos).toBe(0);
});

test('reordering photos does not bring back one removed elsewhere', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.addPhoto(id, 'file:///b.jpg');
  await syncAll(phone, tablet);
  const [first, second] = (await phone.show(id)).photos;
  await phone.edit(id, {photos: [first]});
  await tablet.edit(id, {photos: [second, first]});

  await syncAll(phone, tablet);

  expect((await tablet.show(id)).photos).toEqual([first]);
});

test('a photo that no record here names is left on the server', async () => {
  const {phone, stored, id} = await twoDevices();
  stored().photos.set('f'.repeat(32), new Uint8Array([1]));

  await phone.addPhoto(id, 'file:///a.jpg');
  await syncAll(phone);

  expect(stored().photos.size).toBe(2);
});

test('a photo whose show arrived first waits, and is fetched later', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  phone.connection.once('PUT /media', offline);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  expect(await tablet.sync.status()).toMatchObject({
    state: 'idle',
    waiting: {photos: 1},
  });

  await syncAll(phone, tablet);

  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
});

test('a damaged photo pauses sync without holding up the others', async () => {
  const {phone, tablet, stored, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.addPhoto(id, 'file:///b.jpg');
  await phone.sync.syncNow();
  [...stored().photos.values()][0].fill(0);

  await tablet.sync.syncNow();

  expect(tablet.photoFiles()).toHaveLength(1);
  expect((await tablet.sync.status()).problem.reason).toBe('unreadable');
});

test('a full quota pauses photos, while edits still get through', async () => {
  const {phone, tablet, id} = await twoDevices([{}], new MemoryServer(5000));
  await phone.addPhoto(id, `file:///${'large'.repeat(1000)}`);
  await phone.sync.syncNow();

  await phone.edit(id, {rating: 5});
  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(await phone.sync.status()).toMatchObject({
    problem: {reason: 'quotaFull'},
    waiting: {photos: 1},
  });
  expect((await tablet.show(id)).rating).toBe(5);
});

test('a photo that the server lost, with no record lost, is uploaded again', async () => {
  const {phone, stored, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.sync.syncNow();
  stored().photos.clear();

  phone.passDays(1);
  await phone.sync.syncNow();

  expect(stored().photos.size).toBe(1);
});
