import {chunk} from 'es-toolkit/array';
import type {Statement} from '../../services/database';
import type {Watcher} from '../../services/files';
import type {Diary} from '../Diary';
import {stopIfCancelled} from './stopIfCancelled';

/** Small enough that the screen can draw and take a tap between pages. */
const PAGE_SIZE = 200;

/** Hands `visit` the ids that a query selects, a page at a time. */
export async function forEachPage(
  {db}: Diary,
  selectIds: Statement,
  watcher: Watcher,
  visit: (ids: string[]) => Promise<void>,
): Promise<void> {
  const rows = await db.query<{id: string}>(selectIds);
  const pages = chunk(
    rows.map(({id}) => id),
    PAGE_SIZE,
  );
  for (const [index, ids] of pages.entries()) {
    stopIfCancelled(watcher);
    await visit(ids);
    watcher.onProgress?.((index + 1) / pages.length);
  }
}
