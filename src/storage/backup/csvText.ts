import sql from 'sql-template-tag';
import {CSV_HEADER, csvRowsOf} from '../../importing/backup/showsCsv';
import type {Watcher} from '../../services/files';
import {readAllLookups} from '../concerts/lookups';
import {readConcerts} from '../concerts/readConcerts';
import type {Diary} from '../Diary';
import {pagesOfIds, SHOW_IDS_BY_DATE} from './pagesOfIds';

/** The spreadsheet of every show, a part at a time. */
export async function* csvText(
  diary: Diary,
  watcher: Watcher,
): AsyncGenerator<string> {
  const festivals = await diary.db.query<{id: string; name: string}>(
    sql`SELECT id, name FROM festivals`,
  );
  const festivalNames = new Map(festivals.map(({id, name}) => [id, name]));
  const lookups = await readAllLookups(diary.db);
  yield CSV_HEADER;
  for await (const ids of pagesOfIds(diary, SHOW_IDS_BY_DATE, watcher)) {
    yield csvRowsOf(await readConcerts(diary, ids, lookups), festivalNames);
  }
}
