import {partition} from 'es-toolkit/array';
import {isEmptyObject, isNil} from 'es-toolkit/predicate';
import type {DiaryRecord} from '../../domain/records';
import {PHOTO_FIELD} from '../../domain/stamps';
import type {Statement} from '../../services/database';
import {deleteRows, putRows, type TableRow} from '../sql';
import type {RecordsOutcome} from './Change';
import {isTombstone, valuesOf} from './tombstones';

/** The SQL that stores a change's records and tombstones. */
export function recordStatements({
  saved,
  removed,
  now,
}: RecordsOutcome): Statement[] {
  const [tombstones, live] = partition(saved, isTombstone);
  const onceDeleted = live.filter(record => 'deletedAt' in record.fields);

  return [
    ...deleteRows('records', idsOf([...removed, ...tombstones])),
    ...putRows('records', live.map(rowOf)),

    ...deleteRows('tombstones', idsOf(onceDeleted)),
    ...putRows(
      'tombstones',
      tombstones.map(record => ({
        ...rowOf(record),
        // By this device's clock: the one that wrote `deletedAt` may be years out.
        keptSince: isEmptyObject(valuesOf(record)) ? null : now,
      })),
    ),

    ...deleteRows(
      'hiddenPhotos',
      idsOf([...removed, ...onceDeleted]),
      'concertId',
    ),
    ...putRows('hiddenPhotos', saved.flatMap(hiddenPhotosOf)),
  ];
}

/** Records are sent in the order in which they were edited, so an artist goes before its show. */
export function outboxStatements({
  saved,
  removed,
}: RecordsOutcome): Statement[] {
  return [
    ...deleteRows('outbox', idsOf(removed)),
    ...putRows(
      'outbox',
      saved.map(({id}) => ({id})),
    ),
  ];
}

function idsOf(records: DiaryRecord[]): string[] {
  return records.map(({id}) => id);
}

function rowOf({id, kind, fields, stamps}: DiaryRecord): TableRow {
  return {
    id,
    kind,
    fields: JSON.stringify(fields),
    stamps: JSON.stringify(stamps),
  };
}

function hiddenPhotosOf(record: DiaryRecord): TableRow[] {
  return Object.keys(record.fields)
    .filter(name => name.startsWith(PHOTO_FIELD))
    .map(name => ({
      concertId: record.id,
      id: name.slice(PHOTO_FIELD.length),
      isKept: !isNil(record.fields[name]),
    }))
    .filter(photo => !photo.isKept || isTombstone(record));
}
