import {chunk} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import type {Statement} from '../../services/database';
import type {Watcher} from '../../services/files';
import type {Diary} from '../Diary';
import {stopIfCancelled} from './watching';

/** Small enough that the screen can draw and take a tap between pages. */
const PAGE_SIZE = 200;

export const SHOW_IDS_BY_DATE: Statement = sql`SELECT id FROM concerts ORDER BY sortKey`;

/** The ids that a query selects, a page at a time. */
export async function* pagesOfIds(
  {db}: Diary,
  selectIds: Statement,
  watcher: Watcher,
): AsyncGenerator<string[]> {
  const rows = await db.query<{id: string}>(selectIds);
  const pages = chunk(
    rows.map(({id}) => id),
    PAGE_SIZE,
  );
  for (const [index, ids] of pages.entries()) {
    stopIfCancelled(watcher);
    yield ids;
    watcher.onProgress?.((index + 1) / pages.length);
  }
}
