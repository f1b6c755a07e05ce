import {Sync} from '../../src/sync/Sync';
import {openDevice, syncAll, twoDevices} from '../devices';
import {addShows, manyShows} from '../diary';
import {answerWith, loseReply, offline} from '../fakes/sync';

test('one edit takes two requests', async () => {
  const {phone, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.sync.syncNow();
  phone.connection.routes = [];

  await phone.edit(id, {rating: 5});
  await phone.sync.syncNow();

  expect(phone.connection.routes).toEqual([
    'GET /sync/pull',
    'POST /sync/push',
  ]);
});

test.each([
  ['no connection', offline, 'unreachable'],
  ['a lost reply', loseReply, 'unreachable'],
  ['a Wi-Fi sign-in page', answerWith(200), 'unreachable'],
  ['401', answerWith(401), 'signedOut'],
  ['503', answerWith(503), 'serverTrouble'],
])(
  '%s pauses sync and keeps the change in the outbox',
  async (_, interference, reason) => {
    const {phone, id} = await twoDevices();
    await phone.edit(id, {rating: 5});
    phone.connection.once('POST /sync/push', interference);

    await phone.sync.syncNow();

    expect(await phone.sync.status()).toMatchObject({
      state: 'paused',
      problem: {reason},
      waiting: {records: 1},
    });
  },
);

test('a sync that succeeds ends the pause and notes the time', async () => {
  const {phone, id} = await twoDevices();
  await phone.edit(id, {rating: 5});
  phone.connection.once('POST', loseReply);
  await phone.sync.syncNow();
  phone.passDays(1);

  await phone.sync.syncNow();

  expect(await phone.sync.status()).toEqual({
    state: 'idle',
    progress: null,
    problem: null,
    lastSyncedAt: phone.services.clock.now().toISOString(),
    waiting: {records: 0, photos: 0},
  });
});

test('an edit made during a push is sent too', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {rating: 1});
  phone.connection.once('POST /sync/push', async deliver => {
    await phone.edit(id, {rating: 5});
    return deliver();
  });

  await syncAll(phone, tablet);

  expect((await tablet.show(id)).rating).toBe(5);
});

test('a device that is beaten to a push pulls, merges and pushes again', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {rating: 5});
  await tablet.edit(id, {moodNote: 'Loud'});
  phone.connection.once('POST /sync/push', deliver =>
    tablet.sync.syncNow().then(deliver),
  );

  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(await tablet.show(id)).toMatchObject({rating: 5, moodNote: 'Loud'});
});

test('a restored server gets back the shows and photos that it lost', async () => {
  const {server, phone, tablet} = await twoDevices();
  const restoreServer = server.backUp();
  const [id] = await addShows(phone.diary, [{artist: 'Björk'}]);
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.sync.syncNow();
  restoreServer();
  // These take the very positions that the phone's cursor covers.
  await addShows(tablet.diary, [{artist: 'Pulp'}]);

  await syncAll(tablet, phone);

  expect(await phone.artists()).toEqual(['Björk', 'Pulp', 'Wolf Alice']);
  expect(await tablet.artists()).toEqual(await phone.artists());
  expect(tablet.photoFiles()).toEqual(['file:///a.jpg']);
});

test('a record that cannot be opened pauses sync, and is never skipped', async () => {
  const {server, phone, tablet, stored, id} = await twoDevices();
  await phone.edit(id, {rating: 5});
  await phone.sync.syncNow();
  const repair = server.backUp();
  const [[, artist], [showKey, show]] = stored().records;
  stored().records.set(showKey, {...show, sealed: artist.sealed});

  await tablet.sync.syncNow();
  expect((await tablet.sync.status()).problem.reason).toBe('unreadable');

  repair();
  await tablet.sync.syncNow();
  expect((await tablet.show(id)).rating).toBe(5);
});

test('a page that could not be saved is pulled again', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {rating: 5});
  await phone.sync.syncNow();
  tablet.services.databaseFile.failOn = /INTO concerts/;
  await tablet.sync.syncNow();
  expect((await tablet.sync.status()).problem.reason).toBe('deviceTrouble');

  tablet.services.databaseFile.failOn = null;
  await tablet.sync.syncNow();

  expect((await tablet.show(id)).rating).toBe(5);
});

test('a first push that was interrupted resumes at the next launch', async () => {
  const {phone} = await twoDevices([]);
  await addShows(phone.diary, manyShows(300));
  phone.connection.once('POST /sync/push', offline, 1);
  await phone.sync.syncNow();
  const relaunched = new Sync(phone.diary, phone.connection);
  expect((await relaunched.status()).waiting.records).toBe(100);

  await relaunched.syncNow();

  expect((await relaunched.status()).waiting.records).toBe(0);
});

test('a first pull shows its progress, and resumes where it was interrupted', async () => {
  const {server, phone} = await twoDevices(manyShows(300));
  const laptop = await openDevice(server);
  await laptop.sync.join(await phone.sync.recoveryCode());
  let midway;
  laptop.connection.once(
    'GET /sync/pull',
    async (...request) => {
      midway = await laptop.sync.status();
      return offline(...request);
    },
    1,
  );
  await laptop.sync.syncNow();
  laptop.connection.routes = [];

  await laptop.sync.syncNow();

  expect(midway).toMatchObject({
    state: 'syncing',
    progress: {step: 'receiving', done: 500, total: 600},
  });
  expect(laptop.connection.routes).toEqual(['GET /sync/pull']);
  expect(await laptop.artists()).toHaveLength(300);
});
