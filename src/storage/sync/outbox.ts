import sql from 'sql-template-tag';
import type {DiaryRecord} from '../../domain/records';
import type {Database} from '../../services/database';
import type {Diary} from '../Diary';
import {readRecordsAndTombstones} from '../records/readRecords';
import {limitTo, queryCount} from '../sql';
import {stageCursor} from './link';

export interface OutboxEntry {
  revision: number;
  record: DiaryRecord;
}

export function countOutbox(db: Database): Promise<number> {
  return queryCount(db, sql`SELECT count(*) AS count FROM outbox`);
}

/** The records that have waited longest, in order of revision. */
export async function readOutbox(
  db: Database,
  limit: number,
): Promise<OutboxEntry[]> {
  const rows = await db.query<{revision: number; id: string}>(
    sql`SELECT revision, id FROM outbox ORDER BY revision ${limitTo(limit)}`,
  );
  const stored = await readRecordsAndTombstones(
    db,
    rows.map(({id}) => id),
  );
  const records = new Map(stored.map(record => [record.id, record]));
  return rows.flatMap(({revision, id}) => {
    const record = records.get(id);
    return record ? {revision, record} : [];
  });
}

/** The server has taken every entry up to `revision`. One edited since has a later revision, and stays. */
export function acknowledge(
  diary: Diary,
  revision: number,
  cursor: string,
): Promise<void> {
  return diary.write(change => {
    change.runLocally([sql`DELETE FROM outbox WHERE revision <= ${revision}`]);
    stageCursor(change, cursor);
  });
}
