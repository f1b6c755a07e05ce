import {groupBy} from 'es-toolkit/array';
import type {DiaryRecord, Fields, RecordKind} from '../../domain/records';
import type {Statement} from '../../services/database';
import {concertProjection} from '../projections/concert';
import {
  artistProjection,
  companionProjection,
  venueProjection,
} from '../projections/named';
import {
  bucketItemProjection,
  festivalProjection,
  festivalSetProjection,
  matchResultProjection,
  songWishProjection,
} from '../projections/plans';
import type {Projection, RowsByTable} from '../projections/Projection';
import {deleteRows, putRows, type TableRow} from '../sql';
import type {Outcome} from './Change';
import {recordStatements} from './recordStatements';
import {isTombstone} from './tombstones';

const PROJECTIONS: {[Kind in RecordKind]: Projection<Kind>} = {
  concert: concertProjection,
  artist: artistProjection,
  venue: venueProjection,
  companion: companionProjection,
  bucketItem: bucketItemProjection,
  songWish: songWishProjection,
  matchResult: matchResultProjection,
  festival: festivalProjection,
  festivalSet: festivalSetProjection,
};

/** A record of a kind that only a newer app knows is stored and synced, and shown nowhere. */
export function isOfKnownKind({kind}: DiaryRecord): boolean {
  return Object.hasOwn(PROJECTIONS, kind);
}

/** The SQL that stores a change: its records, and their rows in the tables that queries read. */
export function statementsFor(outcome: Outcome): Statement[] {
  const saved = outcome.saved.filter(isOfKnownKind);
  const staleRecords = groupBy(
    [...saved, ...outcome.removed],
    record => PROJECTIONS[record.kind].table,
  );
  const live = saved.filter(record => !isTombstone(record));
  const freshRows: Record<string, TableRow[]> = {};
  for (const {id, kind, fields} of live) {
    for (const [table, rows] of Object.entries(project(kind, id, fields))) {
      (freshRows[table] ??= []).push(...rows);
    }
  }

  return [
    ...recordStatements(outcome),
    ...Object.entries(staleRecords).flatMap(([table, records]) =>
      deleteRows(
        table,
        records.map(({id}) => id),
      ),
    ),
    ...Object.entries(freshRows).flatMap(([table, rows]) =>
      putRows(table, rows),
    ),
    ...outcome.localStatements,
  ];
}

function project<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: Fields<Kind>,
): RowsByTable {
  const {table, row, otherRows} = PROJECTIONS[kind];
  const mainRow = row(fields, id);
  return mainRow
    ? {[table]: [{id, ...mainRow}], ...otherRows?.(fields, id)}
    : {};
}
