import {chunk} from 'es-toolkit/array';
import sql, {raw} from 'sql-template-tag';
import {mapInSlices} from '../../domain/mapInSlices';
import type {DiaryRecord, RecordKind} from '../../domain/records';
import type {Database} from '../../services/database';
import {queryByIds} from '../sql';

const RECORDS_PER_READ = 200;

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

/** Visits each record along with the diary's own record or tombstone of that id. Only a few are read at a time. */
export async function forEachWithStored(
  db: Database,
  records: DiaryRecord[],
  visit: (record: DiaryRecord, stored: DiaryRecord | undefined) => void,
): Promise<void> {
  for (const part of chunk(records, RECORDS_PER_READ)) {
    const stored = await readRecordsAndTombstones(
      db,
      part.map(({id}) => id),
    );
    const storedById = new Map(stored.map(record => [record.id, record]));
    part.forEach(record => visit(record, storedById.get(record.id)));
  }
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
