import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {readRecentlyDeleted} from '../../src/storage/sync/recentlyDeleted';
import {makeRecoveryCode} from '../../src/sync/recoveryCode';
import {openDevice, syncAll, twoDevices} from '../devices';
import {MemoryServer} from '../fakes/server/MemoryServer';
import {answerWith, neverAnswer, offline} from '../fakes/sync';

test('a new install sends nothing, even with an old code in the keychain', async () => {
  const {server, phone} = await twoDevices();
  const {sync, connection} = await openDevice(server, {shows: [{}]});
  connection.secretStore.secret = phone.connection.secretStore.secret;

  await sync.syncNow();

  expect(connection.routes).toEqual([]);
  expect(await sync.recoveryCode()).toBeNull();
});

test('joining merges both diaries', async () => {
  const {server, phone} = await twoDevices([{artist: 'Björk'}]);
  const laptop = await openDevice(server, {shows: [{artist: 'Pulp'}]});

  await laptop.sync.join(await phone.sync.recoveryCode());
  await syncAll(laptop, phone);

  expect(await laptop.artists()).toEqual(['Björk', 'Pulp']);
  expect(await phone.artists()).toEqual(['Björk', 'Pulp']);
});

test('a code that the server does not know joins nothing', async () => {
  const {sync, connection} = await openDevice(new MemoryServer());

  await expect(sync.join(makeRecoveryCode(connection))).rejects.toThrow(
    'No synced diary',
  );

  expect((await sync.status()).state).toBe('unlinked');
});

test('switching on for the first time fails clearly offline', async () => {
  const {sync, connection} = await openDevice(new MemoryServer());
  connection.interference = offline;

  await expect(sync.switchOn()).rejects.toThrow('can’t be reached');

  expect((await sync.status()).state).toBe('unlinked');
});

test('with the switch off, changes wait and nothing is sent', async () => {
  const {phone, id} = await twoDevices();
  await phone.sync.switchOff();
  phone.connection.routes = [];

  await phone.edit(id, {rating: 5});
  await phone.sync.syncNow();

  expect(phone.connection.routes).toEqual([]);
  expect(await phone.sync.status()).toMatchObject({
    state: 'off',
    waiting: {records: 1},
  });
});

test('a deletion made with the switch off is sent once it is on again', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.sync.switchOff();
  await deleteConcert(phone.diary, id);

  await phone.sync.switchOn();
  await syncAll(phone, tablet);

  expect(await tablet.artists()).toEqual([]);
});

test('switching off cuts short a sync in flight', async () => {
  const {phone} = await twoDevices();
  const inFlight = new Promise(resolve => {
    phone.connection.interference = (deliver, request) => {
      resolve(request.signal);
      return neverAnswer(deliver, request);
    };
  });
  phone.sync.syncNow();
  const signal = await inFlight;

  const switchedOff = phone.sync.switchOff();

  expect(signal.aborted).toBe(true);
  await switchedOff;
  expect(await phone.sync.status()).toMatchObject({
    state: 'off',
    problem: null,
  });
});

test('what a device deletes after leaving stays on the others', async () => {
  const {phone, tablet, id} = await twoDevices();

  await phone.sync.leave();
  await deleteConcert(phone.diary, id);
  await syncAll(phone, tablet);

  expect(await tablet.artists()).toEqual(['Wolf Alice']);
});

test('leaving works offline, keeps the diary and forgets the keys', async () => {
  const {phone} = await twoDevices();
  phone.connection.interference = offline;

  await phone.sync.leave();

  expect(await phone.artists()).toEqual(['Wolf Alice']);
  expect(phone.connection.secretStore.secret).toBeNull();
});

test('leaving empties Recently deleted, photos too', async () => {
  const {phone, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await deleteConcert(phone.diary, id);

  await phone.sync.leave();

  expect(await readRecentlyDeleted(phone.diary)).toEqual([]);
  expect(phone.photoFiles()).toEqual([]);
});

test('after an erase, another device pauses and makes no new identity', async () => {
  const {server, phone, tablet} = await twoDevices();

  await phone.sync.eraseCloudCopy();
  await tablet.sync.syncNow();

  expect(await tablet.sync.status()).toMatchObject({
    state: 'paused',
    problem: {reason: 'signedOut'},
  });
  expect(server.identities.size).toBe(0);
});

test.each([
  ['offline', offline],
  ['a Wi-Fi sign-in page', answerWith(200)],
  ['a proxy’s 404', answerWith(404)],
])(
  'an erase that meets %s fails, and keeps the keys to try again',
  async (_, interference) => {
    const {phone} = await twoDevices();
    phone.connection.interference = interference;

    await expect(phone.sync.eraseCloudCopy()).rejects.toThrow('sync server');

    expect(await phone.sync.recoveryCode()).not.toBeNull();
  },
);

test('reconnecting, when asked, uploads the diary again under the same code', async () => {
  const {server, phone, tablet} = await twoDevices();
  const code = await phone.sync.recoveryCode();
  await phone.sync.eraseCloudCopy();
  const laptop = await openDevice(server);

  await tablet.sync.reconnect();
  await laptop.sync.join(code);
  await syncAll(tablet, laptop);

  expect(await laptop.artists()).toEqual(['Wolf Alice']);
});

test('a device that lost its keychain pauses until the code is entered', async () => {
  const {phone, tablet, id} = await twoDevices();
  phone.connection.secretStore.secret = null;
  await deleteConcert(phone.diary, id);
  await phone.sync.syncNow();
  expect((await phone.sync.status()).problem.reason).toBe('noKeys');

  await phone.sync.join(await tablet.sync.recoveryCode());
  await syncAll(phone, tablet);

  expect(await tablet.artists()).toEqual([]);
});
