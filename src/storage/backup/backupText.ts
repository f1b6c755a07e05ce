import {countBy} from 'es-toolkit/array';
import {pick} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import {BACKUP_FORMAT, BACKUP_VERSION} from '../../importing/backup/format';
import {concertsFrom} from '../concerts/readConcerts';
import type {Watcher} from '../../services/files';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';
import {readSettings} from '../settings';
import {
  entitiesOfConcerts,
  readOtherEntities,
  type EntityLists,
} from './entities';
import {forEachPage} from './forEachPage';

/** The backup's JSON in parts, so that no one string or object has to hold a large diary. */
export async function readBackupText(
  diary: Diary,
  watcher: Watcher,
): Promise<string[]> {
  const pagesByList = new Map<string, string[]>();
  const addPage = (lists: EntityLists): void => {
    for (const [name, items] of Object.entries(lists)) {
      const pages = pagesByList.get(name) ?? [];
      if (items.length > 0) {
        const lines = items.map(item => JSON.stringify(item)).join(',\n');
        pages.push((pages.length > 0 ? ',\n' : '\n') + lines);
      }
      pagesByList.set(name, pages);
    }
  };

  const kinds: string[] = [];

  // Empty pages put the lists in order, and into the file even if the diary has nothing for them.
  addPage({
    ...entitiesOfConcerts([]),
    ...(await readOtherEntities(diary)),
    records: [],
  });
  await forEachPage(
    diary,
    sql`SELECT id FROM records ORDER BY id`,
    watcher,
    async ids => {
      const records = await readRecords(diary.db, ids);
      kinds.push(...records.map(({kind}) => kind));
      addPage({
        ...entitiesOfConcerts(await concertsFrom(diary, records)),
        records,
      });
    },
  );

  const head = {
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
    recordCounts: countBy(kinds, kind => kind),
  };
  const headLines = Object.entries(head).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
  );
  return [
    `{\n${headLines.join(',\n')}`,
    ...[...pagesByList].flatMap(([name, pages]) => [
      `,\n"${name}": [`,
      ...pages,
      '\n]',
    ]),
    '\n}\n',
  ];
}
