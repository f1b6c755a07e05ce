import sql, {raw} from 'sql-template-tag';
import {mapInSlices} from '../../domain/mapInSlices';
import type {DiaryRecord, RecordKind} from '../../domain/records';
import type {Database} from '../../services/database';
import {queryByIds} from '../sql';

export interface RecordRow {
  id: string;
  kind: RecordKind;
  fields: string;
  stamps: string;
}

export function recordFromRow({
  id,
  kind,
  fields,
  stamps,
}: RecordRow): DiaryRecord {
  return {id, kind, fields: JSON.parse(fields), stamps: JSON.parse(stamps)};
}

/** Those of the records that are in the diary. */
export function readRecords(
  db: Database,
  ids: string[],
): Promise<DiaryRecord[]> {
  return readFrom('records', db, ids);
}

export function readRecordsAndTombstones(
  db: Database,
  ids: string[],
): Promise<DiaryRecord[]> {
  return readFrom('recordsAndTombstones', db, ids);
}

async function readFrom(
  table: string,
  db: Database,
  ids: string[],
): Promise<DiaryRecord[]> {
  const rows = await queryByIds<RecordRow>(
    db,
    ids,
    list =>
      sql`SELECT id, kind, fields, stamps FROM ${raw(table)} WHERE id IN ${list}`,
  );
  return mapInSlices(rows, recordFromRow);
}
