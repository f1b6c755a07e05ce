import {openDevice} from '../../test/devices';
import {MemoryServer} from '../../test/fakes/server/MemoryServer';
import {answerWith, neverAnswer, offline} from '../../test/fakes/sync';
import {saveSettings} from '../storage/settings';
import {lookUpArtists} from './lookUpArtists';

async function deviceThatSearchesOnline() {
  const {diary, connection, sync} = await openDevice(new MemoryServer());
  await saveSettings(diary, {searchArtistsOnline: true});
  return {
    connection,
    sync,
    lookUp: typed => lookUpArtists(diary, connection, typed),
  };
}

afterEach(() => jest.useRealTimers());

test('nothing typed is sent until the user asks to search online', async () => {
  const {diary, connection} = await openDevice(new MemoryServer());

  await lookUpArtists(diary, connection, 'Radio');

  expect(connection.routes).toEqual([]);
});

test('the server’s artists are suggested without sync', async () => {
  const {lookUp} = await deviceThatSearchesOnline();

  expect(await lookUp(' wolf  a')).toMatchObject([{name: 'Wolf Alice'}]);
});

test('a search does not carry the sync token', async () => {
  const {connection, sync, lookUp} = await deviceThatSearchesOnline();
  await sync.switchOn();
  connection.interference = jest.fn(deliver => deliver());

  await lookUp('Radio');

  expect(connection.interference.mock.calls[0][1].headers).toEqual({});
});

test.each([
  ['no connection', offline],
  ['a failing server', answerWith(500)],
  ['four seconds of silence', neverAnswer],
])('%s gives no suggestions and no error', async (_, interference) => {
  const {connection, lookUp} = await deviceThatSearchesOnline();
  connection.interference = interference;
  jest.useFakeTimers();

  const matches = lookUp('Radio');
  await jest.advanceTimersByTimeAsync(4000);

  expect(await matches).toEqual([]);
});
