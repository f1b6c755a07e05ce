import {chunk, compact, groupBy} from 'es-toolkit/array';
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
import {addRows, deleteRows, type TableRow} from '../sql';
import type {Outcome} from './Change';
import {recordStatements} from './recordStatements';
import {isTombstone} from './tombstones';

/** The SQL is made as the database asks for it, so a big change neither freezes the screen nor fills the memory. */
const RECORDS_PER_PART = 200;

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
export function* statementsFor({
  saved,
  removed,
  newIds,
  now,
}: Outcome): Generator<Statement> {
  for (const part of chunk(removed, RECORDS_PER_PART)) {
    yield* recordStatements({saved: [], removed: part, now});
    yield* deleteRowsOf(part);
  }

  // Shows share their songs, so each is written once.
  const songsById = new Map<string, TableRow>();
  for (const part of chunk(saved, RECORDS_PER_PART)) {
    const known = part.filter(isOfKnownKind);
    const {songs = [], ...ownRows} = rowsOf(known);
    songs.forEach(song => songsById.set(String(song.id), song));

    yield* recordStatements({saved: part, removed: [], now});
    yield* deleteRowsOf(known.filter(({id}) => !newIds.has(id)));
    yield* addAll(ownRows);
  }
  for (const ids of chunk([...songsById.keys()].sort(), RECORDS_PER_PART)) {
    yield* addRows('songs', compact(ids.map(id => songsById.get(id))));
  }
}

/** Puts stored records back in the tables that queries read. */
export function addRowsOf(records: DiaryRecord[]): Statement[] {
  return addAll(rowsOf(records));
}

function addAll(rowsByTable: RowsByTable): Statement[] {
  return Object.entries(rowsByTable).flatMap(([table, rows]) =>
    addRows(table, rows),
  );
}

/** Their rows in other tables go by cascade. */
function deleteRowsOf(records: DiaryRecord[]): Statement[] {
  const byTable = groupBy(records, record => PROJECTIONS[record.kind].table);
  return Object.entries(byTable).flatMap(([table, ofTable]) =>
    deleteRows(
      table,
      ofTable.map(({id}) => id),
    ),
  );
}

function rowsOf(records: DiaryRecord[]): RowsByTable {
  const live = records.filter(record => !isTombstone(record));
  const rowsByTable: RowsByTable = {};
  for (const {id, kind, fields} of live) {
    for (const [table, rows] of Object.entries(project(kind, id, fields))) {
      (rowsByTable[table] ??= []).push(...rows);
    }
  }
  return rowsByTable;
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
