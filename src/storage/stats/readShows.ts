import sql, {type Sql} from 'sql-template-tag';
import type {BillEntry} from '../../domain/concertFields';
import type {Scope} from '../../domain/scope';
import {readSummaries, type SortedSummary} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {allOf, limitTo, queryByIds} from '../sql';
import {isCountable, showRowsIn, subjectConditions} from './scopeSql';
import type {Slice} from './Slice';

export interface ScopedShow extends SortedSummary {
  /** The billing of the scope's artist, if it has one. */
  role?: BillEntry['role'];
}

/** The shows behind a figure, newest first. */
export async function readShows(
  diary: Diary,
  scope: Scope,
  {limit, offset = 0}: Slice,
): Promise<ScopedShow[]> {
  const shows = await readNewest(
    diary,
    sql`id IN (SELECT id FROM ${showRowsIn(scope, diary.today())}
      ORDER BY sortKey DESC ${limitTo(limit, offset)})`,
    limit,
  );
  if (!scope.artistId) {
    return shows;
  }
  const billings = await queryByIds<{
    concertId: string;
    role: BillEntry['role'];
  }>(
    diary.db,
    shows.map(show => show.id),
    list =>
      sql`SELECT concertId, role FROM acts WHERE concertId IN ${list} AND artistId = ${scope.artistId}`,
  );
  const roles = new Map(billings.map(act => [act.concertId, act.role]));
  return shows.map(show => ({...show, role: roles.get(show.id)}));
}

/** A subject's shows that are in none of its figures: upcoming, cancelled, or an artist's screenings. */
export function readUncountedShows(
  diary: Diary,
  scope: Scope,
  limit: number,
): Promise<ScopedShow[]> {
  return readNewest(
    diary,
    allOf([
      ...subjectConditions(scope),
      sql`(${isCountable(scope, diary.today())}) IS NOT 1`,
    ]),
    limit,
  );
}

function readNewest(
  diary: Diary,
  where: Sql,
  limit: number,
): Promise<SortedSummary[]> {
  return readSummaries(diary, {where, order: 'newestFirst', limit});
}
