import {pick} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import {BACKUP_FORMAT, BACKUP_VERSION} from '../../importing/backup/format';
import type {Statement} from '../../services/database';
import type {Watcher} from '../../services/files';
import {readAllLookups} from '../concerts/lookups';
import {readConcerts} from '../concerts/readConcerts';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';
import {readSettings} from '../settings';
import {
  concertEntityOf,
  readOtherEntities,
  readSetlistSongs,
  readSongsOfArtists,
} from './entities';
import {pagesOfIds, SHOW_IDS_BY_DATE} from './pagesOfIds';
import {stepOf} from './watching';

/** A list that is too long to hold in memory, and so is read for a page of ids at a time. */
interface LongList {
  name: string;
  selectIds: Statement;
  readLines(ids: string[]): Promise<string[]>;
}

/** The backup's JSON, a part at a time. Each item of a list has a line to itself, which `parseBackupJson` makes use of. */
export async function* backupText(
  diary: Diary,
  watcher: Watcher,
): AsyncGenerator<string> {
  const headLines = Object.entries(await readHead(diary)).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
  );
  yield `{\n${headLines.join(',\n')}`;

  for (const [name, items] of Object.entries(await readOtherEntities(diary))) {
    yield* listText(name, [linesOf(items)]);
  }
  const lists = await longListsOf(diary);
  for (const [index, list] of lists.entries()) {
    const step = stepOf(
      watcher,
      index / lists.length,
      (index + 1) / lists.length,
    );
    yield* listText(list.name, pagesOf(diary, list, step));
  }
  yield '\n}\n';
}

async function readHead(diary: Diary): Promise<object> {
  const counts = await diary.db.query<{kind: string; count: number}>(
    sql`SELECT kind, count(*) AS count FROM records GROUP BY kind`,
  );
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: diary.services.clock.now().toISOString(),
    note: 'Restoring reads the records at the end. The other lists show the same diary to people and other programs.',
    settings: pick(await readSettings(diary), [
      'syncEnabled',
      'currency',
      'notifyAnniversaries',
      'isSubscriber',
      'trialEndsAt',
      'theme',
    ]),
    recordCounts: Object.fromEntries(
      counts.map(({kind, count}) => [kind, count]),
    ),
  };
}

async function longListsOf(diary: Diary): Promise<LongList[]> {
  const lookups = await readAllLookups(diary.db);
  return [
    {
      name: 'concerts',
      selectIds: SHOW_IDS_BY_DATE,
      readLines: async ids =>
        linesOf((await readConcerts(diary, ids, lookups)).map(concertEntityOf)),
    },
    {
      name: 'setlistSongs',
      selectIds: sql`SELECT id FROM concerts ORDER BY id`,
      readLines: async ids => linesOf(await readSetlistSongs(diary, ids)),
    },
    {
      name: 'songs',
      selectIds: sql`SELECT DISTINCT artistId AS id FROM songs ORDER BY artistId`,
      readLines: async ids => linesOf(await readSongsOfArtists(diary, ids)),
    },
    {
      name: 'records',
      selectIds: sql`SELECT id FROM records ORDER BY id`,
      readLines: async ids => linesOf(await readRecords(diary.db, ids)),
    },
  ];
}

function linesOf(items: object[]): string[] {
  return items.map(item => JSON.stringify(item));
}

async function* pagesOf(
  diary: Diary,
  {selectIds, readLines}: LongList,
  watcher: Watcher,
): AsyncGenerator<string[]> {
  for await (const ids of pagesOfIds(diary, selectIds, watcher)) {
    yield await readLines(ids);
  }
}

async function* listText(
  name: string,
  pages: AsyncIterable<string[]> | Iterable<string[]>,
): AsyncGenerator<string> {
  yield `,\n"${name}": [`;
  let separator = '\n';
  for await (const lines of pages) {
    if (lines.length > 0) {
      yield separator + lines.join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]';
}
