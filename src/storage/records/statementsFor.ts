import {chunk, compact, groupBy} from 'es-toolkit/array';
import {mapInSlices} from '../../domain/mapInSlices';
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
import {addRows, deleteRows, putRows, type TableRow} from '../sql';
import type {Outcome, RecordsOutcome} from './Change';
import {recordStatements} from './recordStatements';
import {isTombstone} from './tombstones';

/** A big import's SQL is written a part at a time, so that the screen keeps drawing. */
const RECORDS_PER_PART = 200;

/** By id. Shows share their songs, so each is written once, in its latest spelling. */
type SongRows = Map<string, TableRow>;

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
export async function statementsFor({
  saved,
  removed,
  newIds,
  localStatements,
  now,
}: Outcome): Promise<Statement[]> {
  const parts = [
    ...chunk(removed, RECORDS_PER_PART).map(records => ({
      saved: [],
      removed: records,
      now,
    })),
    ...chunk(saved, RECORDS_PER_PART).map(records => ({
      saved: records,
      removed: [],
      now,
    })),
  ];
  const songs: SongRows = new Map();
  const statements = await mapInSlices(parts, part =>
    statementsForPart(part, newIds, songs),
  );
  const songsInKeyOrder = compact(
    [...songs.keys()].sort().map(id => songs.get(id)),
  );
  return [
    ...statements.flat(),
    ...putRows('songs', songsInKeyOrder),
    ...localStatements,
  ];
}

function statementsForPart(
  outcome: RecordsOutcome,
  newIds: Set<string>,
  songs: SongRows,
): Statement[] {
  const saved = outcome.saved.filter(isOfKnownKind);
  const staleRecords = groupBy(
    [...saved.filter(({id}) => !newIds.has(id)), ...outcome.removed],
    record => PROJECTIONS[record.kind].table,
  );
  const live = saved.filter(record => !isTombstone(record));
  const freshRows: Record<string, TableRow[]> = {};
  for (const {id, kind, fields} of live) {
    for (const [table, rows] of Object.entries(project(kind, id, fields))) {
      if (table === 'songs') {
        rows.forEach(song => songs.set(String(song.id), song));
      } else {
        (freshRows[table] ??= []).push(...rows);
      }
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
      addRows(table, rows),
    ),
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
