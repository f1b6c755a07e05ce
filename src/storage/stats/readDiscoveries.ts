import sql, {type Sql} from 'sql-template-tag';
import type {ConcertDate, Day} from '../../domain/dates';
import type {Period} from '../../domain/period';
import type {Diary} from '../Diary';
import {allOf, attended, limitTo, queryByIds} from '../sql';
import {keyIn} from './namesSql';
import {inPeriod} from './scopeSql';
import type {Slice} from './Slice';

/** An artist whose first sighting was as a support act. */
export interface Discovery {
  artistId: string;
  name: string;
  firstSeenAsSupport: ConcertDate;
  firstShowId: string;
  openedFor: string | null;
  firstVenue: string | null;
  /** The first arena or stadium concert that they went on to headline. */
  graduationShowId: string | null;
  headlinedLargeAt: ConcertDate | null;
  graduationVenue: string | null;
  /** By that show, or by the user's own say. */
  isGraduated: boolean;
}

export interface DiscoveryFilter {
  /** When they were first seen. */
  period?: Period;
  artistId?: string;
  graduatedOnly?: boolean;
}

/** The latest find comes first. */
export async function readDiscoveries(
  diary: Diary,
  {period, artistId, graduatedOnly}: DiscoveryFilter,
  {limit, offset = 0}: Slice,
): Promise<Discovery[]> {
  const today = diary.today();
  const whichActs = allOf([
    artistId !== undefined && sql`artistId = ${artistId}`,
  ]);
  const isGraduated = sql`(debut.artistId IN (SELECT id FROM artists WHERE markedGraduated)
    OR ${graduationShow(today)} IS NOT NULL)`;

  const rows = await diary.db.query<
    Omit<Discovery, 'isGraduated'> & {isGraduated: number}
  >(sql`SELECT
      debut.artistId, coalesce(artists.name, ${keyIn('debut.artistId')}) AS name, debut.date AS firstSeenAsSupport,
      debut.concertId AS firstShowId, headliner.name AS openedFor, firstVenue.name AS firstVenue,
      bigShow.id AS graduationShowId, bigShow.date AS headlinedLargeAt, bigVenue.name AS graduationVenue,
      ${isGraduated} AS isGraduated
    FROM (SELECT * FROM ${supportDebuts(whichActs, today)}
      WHERE ${allOf([inPeriod('date', period), graduatedOnly && isGraduated])}
      ORDER BY sortKey DESC, artistId ${limitTo(limit, offset)}) AS debut
    LEFT JOIN artists ON artists.id = debut.artistId
    LEFT JOIN concerts AS firstShow ON firstShow.id = debut.concertId
    LEFT JOIN artists AS headliner ON headliner.id = firstShow.artistId
    LEFT JOIN venues AS firstVenue ON firstVenue.id = firstShow.venueId
    LEFT JOIN concerts AS bigShow ON bigShow.id = ${graduationShow(today)}
    LEFT JOIN venues AS bigVenue ON bigVenue.id = bigShow.venueId
    ORDER BY debut.sortKey DESC, debut.artistId`);
  return rows.map(row => ({...row, isGraduated: Boolean(row.isGraduated)}));
}

/** The graduation shows of those who headlined any of these shows. */
export async function readGraduationShows(
  diary: Diary,
  concertIds: string[],
): Promise<Set<string>> {
  const today = diary.today();
  const rows = await queryByIds<{id: string | null}>(
    diary.db,
    concertIds,
    list => {
      const headliners = sql`artistId IN (SELECT artistId FROM acts WHERE concertId IN ${list} AND role <> 'support')`;
      return sql`SELECT ${graduationShow(today)} AS id FROM ${supportDebuts(headliners, today)}`;
    },
  );
  return new Set(rows.flatMap(row => row.id ?? []));
}

/** A table called `debut`. Beside min(), SQLite takes the other columns from the row that holds the minimum. */
function supportDebuts(whichActs: Sql, today: Day): Sql {
  return sql`(SELECT artistId, concertId, date, min(sortKey) AS sortKey FROM acts
    WHERE ${whichActs} AND ${attended('acts', today)} GROUP BY artistId HAVING role = 'support') AS debut`;
}

/** The id of the show that graduated the artist of `debut`, or null. */
function graduationShow(today: Day): Sql {
  return sql`(SELECT acts.concertId FROM acts
    CROSS JOIN concerts ON concerts.id = acts.concertId CROSS JOIN venues ON venues.id = concerts.venueId
    WHERE acts.artistId = debut.artistId AND acts.date > debut.date AND acts.role <> 'support'
      AND ${attended('acts', today)} AND concerts.type = 'concert' AND venues.tier IN ('arena', 'stadium')
    ORDER BY acts.sortKey LIMIT 1)`;
}
