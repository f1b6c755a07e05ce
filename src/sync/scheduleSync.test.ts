import {twoDevices} from '../../test/devices';
import {addShows, manyShows} from '../../test/diary';
import {neverAnswer, offline} from '../../test/fakes/sync';
import {scheduleSync} from './scheduleSync';

let stop;
afterEach(() => {
  stop();
  jest.useRealTimers();
});

/** A phone whose sync at launch has begun. */
async function launch(interference = null) {
  const {phone, tablet, id} = await twoDevices();
  phone.connection.interference = interference;
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const syncNow = jest.spyOn(phone.sync, 'syncNow');
  stop = scheduleSync(phone.sync, phone.diary, phone.services);
  await jest.advanceTimersByTimeAsync(0);

  /** Lets time pass, and says how many syncs began in it. */
  const syncsIn = async (seconds: number) => {
    await Promise.all(syncNow.mock.results.map(({value}) => value));
    const before = syncNow.mock.calls.length;
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    await Promise.all(syncNow.mock.results.map(({value}) => value));
    return syncNow.mock.calls.length - before;
  };
  return {phone, tablet, id, syncsIn};
}

test('a device with nothing to do stays quiet', async () => {
  const {syncsIn} = await launch();

  expect(await syncsIn(3600)).toBe(0);
});

test('a burst of edits goes as one sync', async () => {
  const {phone, id, syncsIn} = await launch();
  await syncsIn(1);

  await phone.edit(id, {rating: 4});
  await phone.edit(id, {rating: 5});

  expect(await syncsIn(60)).toBe(1);
  expect((await phone.sync.status()).waiting.records).toBe(0);
});

test('coming forward fetches another device’s edit, which sets off no further sync', async () => {
  const {phone, tablet, id, syncsIn} = await launch();
  await syncsIn(1);
  await tablet.edit(id, {rating: 5});
  await tablet.sync.syncNow();

  phone.services.lifecycle.comeForward();
  await syncsIn(0);

  expect((await phone.show(id)).rating).toBe(5);
  expect(await syncsIn(60)).toBe(0);
});

test('switching on starts a sync', async () => {
  const {phone, syncsIn} = await launch();
  await phone.sync.switchOff();

  await phone.sync.switchOn();

  expect(await syncsIn(0)).toBe(1);
});

test('retries wait twice as long each time', async () => {
  const {syncsIn} = await launch(offline);

  expect([
    await syncsIn(5),
    await syncsIn(10),
    await syncsIn(20),
    await syncsIn(40),
  ]).toEqual([1, 1, 1, 1]);
});

test('retries never wait over 15 minutes', async () => {
  const {syncsIn} = await launch(offline);
  await syncsIn(10 * 3600);

  expect(await syncsIn(15 * 60)).toBeGreaterThan(0);
});

test('an edit does not hurry a retry', async () => {
  const {phone, id, syncsIn} = await launch(offline);
  await syncsIn(75);

  await phone.edit(id, {rating: 5});

  expect(await syncsIn(10)).toBe(0);
});

test('reconnecting retries at once', async () => {
  const {phone, syncsIn} = await launch(offline);
  await syncsIn(75);

  phone.services.network.setOnline(true);

  expect(await syncsIn(0)).toBe(1);
});

test('with the switch off, a waiting photo is not retried', async () => {
  const {phone, id, syncsIn} = await launch();
  await phone.sync.switchOff();
  await phone.addPhoto(id, 'file:///a.jpg');
  await syncsIn(10);

  expect(await syncsIn(3600)).toBe(0);
});

test('ten seconds without an answer pauses sync', async () => {
  const {phone} = await launch(neverAnswer);

  await jest.advanceTimersByTimeAsync(9999);
  expect((await phone.sync.status()).state).toBe('syncing');

  await jest.advanceTimersByTimeAsync(1);
  expect(await phone.sync.status()).toMatchObject({
    state: 'paused',
    problem: {reason: 'slow'},
  });
});

test('after a slow attempt, the retry sends smaller pages', async () => {
  const {phone, syncsIn} = await launch(neverAnswer);
  await addShows(phone.diary, manyShows(100));
  await jest.advanceTimersByTimeAsync(10_000);
  phone.connection.once('POST /sync/push', offline, 1);

  await syncsIn(5);

  expect((await phone.sync.status()).waiting.records).toBe(200 - 125);
});

test('a stopped scheduler starts nothing', async () => {
  const {syncsIn} = await launch(offline);

  stop();

  expect(await syncsIn(3600)).toBe(0);
});
