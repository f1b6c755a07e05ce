import {queryOnce} from '../../dev/server/databases';
import {readConfig} from '../src/config';
import {
  aKey,
  aRecord,
  aSecret,
  callerOf,
  listen,
  signUp,
  withRealServer,
} from '../../test/servers';

const server = withRealServer();

let second;
const startSecond = async (...options) => {
  second = await listen(server.databaseUrl, ...options);
  return second;
};
afterEach(async () => {
  await second?.stop();
  second = undefined;
});

test('two servers on one database serve the same device', async () => {
  const device = await signUp(server);
  const record = aRecord();

  await callerOf(await startSecond(), device.token).push([record]);

  expect((await device.pull()).body.records).toEqual([record]);
});

test('tokens and join secrets are stored only as hashes', async () => {
  const {token, joinSecret} = await signUp(server);

  const rows = await queryOnce(
    server.databaseUrl,
    `SELECT FROM devices JOIN identities ON identities.id = identity_id
     WHERE token_hash = sha256($1) AND join_secret_hash = sha256($2)`,
    [token, joinSecret],
  );

  expect(rows).toHaveLength(1);
});

test('the log names routes, and holds no token, key or search text', async () => {
  const lines = [];
  const log = line => lines.push(String(line).replace(/ \d+ ms$/, ''));
  await startSecond({}, {log, warn: log, error: log});
  lines.length = 0;

  const device = await signUp(second);
  await device.artists('Radiohead');
  await device.call(`GET /media/${aKey()}`);
  await device.call('GET /artist?q=Radiohead');

  expect(lines).toEqual([
    'POST /identities 201',
    'GET /artists 200',
    'GET /media/:id 404',
    'GET (no route) 404',
  ]);
});

test.each([
  ['LOOKUPS_PER_MINUTE', 'GET /artists?q=wolf', undefined],
  ['JOINS_PER_MINUTE', 'POST /devices', {joinSecret: aSecret()}],
  ['SYNC_PER_MINUTE', 'GET /sync/pull', undefined],
])('%s limits %s', async (setting, route, body) => {
  const {call} = callerOf(await startSecond({[setting]: '1'}));

  expect((await call(route, body)).status).not.toBe(429);
  expect((await call(route, body)).status).toBe(429);
});

test('broken JSON is refused clearly', async () => {
  const reply = await fetch(`${server.url}/identities`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: '{"join',
  });

  expect([reply.status, (await reply.json()).message]).toEqual([
    400,
    'The request’s body could not be read.',
  ]);
});

test('health fails while the database cannot be reached', async () => {
  second = await listen(server.databaseUrl.replace('scratch', 'missing'));

  expect((await callerOf(second).call('GET /health')).status).toBe(503);
});

test('the server will not start without its database’s address', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});
