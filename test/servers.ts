import {randomBytes} from 'node:crypto';
import {makeScratchDatabase} from '../dev/server/databases';
import {MemoryServer} from './fakes/server/MemoryServer';
import {readConfig} from '../server/src/config';
import {createApp} from '../server/src/createApp';

export const MEGABYTE = 1024 * 1024;
export const QUOTA_MB = 20;

/** The real server on a database that exists already. */
export async function listen(
  databaseUrl: string,
  settings = {},
  logger = false,
) {
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    QUOTA_MB: String(QUOTA_MB),
    JOINS_PER_MINUTE: '1000',
    ...settings,
  });
  const app = await createApp(config, {logger});
  await app.listen(0, '127.0.0.1');
  return {url: await app.getUrl(), http: fetch, stop: () => app.close()};
}

/** The real server and a new database, for the tests of one file or block. */
export function withRealServer() {
  const server = {};
  let database;
  beforeAll(async () => {
    database = await makeScratchDatabase();
    Object.assign(server, await listen(database.url), {
      databaseUrl: database.url,
    });
  });
  afterAll(async () => {
    await server.stop?.();
    await database?.drop();
  });
  return server;
}

/** The contract: the same tests, against the real server and against its stand-in. */
export function describeBothServers(tests: (server) => void) {
  describe('the real server', () => tests(withRealServer()));
  describe('the stand-in', () => tests(new MemoryServer(QUOTA_MB * MEGABYTE)));
}

export const aSecret = () => randomBytes(32).toString('hex');
export const aKey = () => randomBytes(16).toString('hex');
export const aRecord = (bytes = 30, key = aKey()) => ({
  key,
  sealed: randomBytes(bytes).toString('base64'),
});
export const manyRecords = (count: number, bytes?: number) =>
  Array.from({length: count}, () => aRecord(bytes));

export function callerOf(server, token?: string) {
  async function call(route: string, content?: unknown) {
    const [method, path] = route.split(' ');
    const isBytes = content instanceof Uint8Array;
    const reply = await server.http(server.url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(content && {
          'content-type': isBytes
            ? 'application/octet-stream'
            : 'application/json',
        }),
      },
      body: isBytes ? content : JSON.stringify(content),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    token,
    call,
    push: (records, cursor = '0') => call('POST /sync/push', {cursor, records}),
    pull: (since = '0') => call(`GET /sync/pull?since=${since}`),
    artists: async (text: string) =>
      (await call(`GET /artists?q=${encodeURIComponent(text)}`)).body.map(
        ({name}) => name,
      ),
  };
}

export async function signUp(
  server,
  joinSecret = aSecret(),
  route = 'POST /identities',
) {
  const {body} = await callerOf(server).call(route, {joinSecret});
  return {
    ...callerOf(server, body.token),
    joinSecret,
    addDevice: () => signUp(server, joinSecret, 'POST /devices'),
  };
}
