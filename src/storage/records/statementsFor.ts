import {groupBy} from 'es-toolkit/array';
import sql, {raw} from 'sql-template-tag';
import type {Fields, RecordKind} from '../../domain/records';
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
import {forIds, putRows, type TableRow} from '../sql';
import type {Outcome} from './Change';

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

/** The SQL that stores a change: its records, and their rows in the tables that queries read. */
export function statementsFor({
  saved,
  removed,
  localStatements,
}: Outcome): Statement[] {
  const staleRecords = groupBy(
    [...saved, ...removed],
    record => PROJECTIONS[record.kind].table,
  );
  const freshRows: Record<string, TableRow[]> = {
    records: saved.map(({id, kind, fields, stamps}) => ({
      id,
      kind,
      fields: JSON.stringify(fields),
      stamps: JSON.stringify(stamps),
    })),
  };
  for (const {id, kind, fields} of saved) {
    for (const [table, rows] of Object.entries(project(kind, id, fields))) {
      (freshRows[table] ??= []).push(...rows);
    }
  }

  return [
    ...deleteRows('records', removed),
    ...Object.entries(staleRecords).flatMap(([table, records]) =>
      deleteRows(table, records),
    ),
    ...Object.entries(freshRows).flatMap(([table, rows]) =>
      putRows(table, rows),
    ),
    ...localStatements,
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

function deleteRows(table: string, records: {id: string}[]): Statement[] {
  return forIds(
    records.map(record => record.id),
    list => sql`DELETE FROM ${raw(table)} WHERE id IN ${list}`,
  );
}
