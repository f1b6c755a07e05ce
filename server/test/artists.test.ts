import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ArtistsRepository} from '../src/artists/artists.repository';
import {loadArtistFile} from '../src/artists/loadArtistFile';
import {Database} from '../src/database';
import {callerOf, withRealServer} from '../../test/servers';

const server = withRealServer();
const {artists, call} = callerOf(server);

async function load(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'artists-'));
  const database = new Database(server.databaseUrl);
  try {
    await writeFile(join(folder, 'list'), content);
    return await loadArtistFile(
      new ArtistsRepository(database),
      join(folder, 'list'),
    );
  } finally {
    await database.close();
    await rm(folder, {recursive: true});
  }
}

test('a list saved on Windows loads like a clean one', async () => {
  await load('\uFEFFZinc Owls\r\n\r\n  Zinc Pier \r\nzinc pier');

  expect((await artists('zinc')).map(name => name.toLowerCase())).toEqual([
    'zinc owls',
    'zinc pier',
  ]);
});

test('a dump with a JSON object on each line gives a listed artist its id', async () => {
  await load('{"id":"abc","name":"BJORK","sort-name":"Bjork","tags":[]}');
  await load('Björk');

  expect((await call('GET /artists?q=bjork')).body).toEqual([
    {id: 'abc', name: 'Björk', imageUrl: null},
  ]);
});

test('an exact name comes first, then well-known acts, and ten at most', async () => {
  await load(
    [
      'Arctic',
      ...Array.from({length: 20}, (_, index) => `Arctic ${index}`),
    ].join('\n'),
  );

  const names = await artists('arctic');

  expect(names.slice(0, 2)).toEqual(['Arctic', 'Arctic Monkeys']);
  expect(names).toHaveLength(10);
});

test('a name too long for a diary is counted and left out', async () => {
  expect(await load(`Short\n${'x'.repeat(201)}`)).toEqual({
    loaded: 1,
    tooLong: 1,
  });
});

test.each([
  ['Line 2 is not an artist', 'Fine\n{"name":'],
  ['Line 1 is not an artist', '{"title":"No name"}'],
  ['Line 1 is not UTF-8', Buffer.from('Björk', 'latin1')],
  ['Line 1 is not UTF-8', Buffer.from('Bjork', 'utf16le')],
])('a bad file is told “%s”', async (message, content) => {
  await expect(load(content)).rejects.toThrow(message);
});
