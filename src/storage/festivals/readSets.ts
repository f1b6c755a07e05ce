import sql, {type Sql} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import {matchKeyInId} from '../../domain/ids';
import type {FestivalSet} from '../../domain/plans/festival';
import type {Diary} from '../Diary';
import {allOf} from '../sql';

interface SetRow extends Omit<FestivalSet, 'artist' | 'planned' | 'dropped'> {
  artist: string | null;
  planned: number;
  dropped: number;
}

export interface SetFilter {
  festivalId?: string;
  day?: Day;
  /** Only the sets that are planned or seen. */
  isMine?: boolean;
}

/** In the order of their artists' names. `slotsOf` puts them in the order of play. */
export function readSets(
  diary: Diary,
  {festivalId, day, isMine}: SetFilter = {},
): Promise<FestivalSet[]> {
  return readWhere(
    diary,
    allOf([
      festivalId !== undefined && sql`sets.festivalId = ${festivalId}`,
      day !== undefined && sql`day = ${day}`,
      isMine && sql`(planned OR seen.id IS NOT NULL)`,
    ]),
  );
}

export async function readSet(
  diary: Diary,
  id: string,
): Promise<FestivalSet | null> {
  const [set] = await readWhere(diary, sql`sets.id = ${id}`);
  return set ?? null;
}

async function readWhere({db}: Diary, condition: Sql): Promise<FestivalSet[]> {
  const rows =
    await db.query<SetRow>(sql`SELECT sets.id, sets.festivalId, sets.artistId, artists.name AS artist,
      stage, day, start, "end", planned, dropped, seen.id AS concertId,
      CASE WHEN "end" IS NULL THEN (SELECT min(startMinute) - sets.startMinute FROM festivalSets
        WHERE festivalId = sets.festivalId AND day = sets.day AND stage = sets.stage AND startMinute > sets.startMinute)
      END AS minutesToNext
    FROM festivalSets AS sets
    LEFT JOIN concerts AS seen ON seen.id = sets.concertId AND seen.attendedAfter IS NOT NULL
    LEFT JOIN artists ON artists.id = sets.artistId
    WHERE ${condition} ORDER BY sets.artistId, day, start`);
  return rows.map(row => ({
    ...row,
    artist: row.artist ?? matchKeyInId(row.artistId),
    planned: Boolean(row.planned),
    dropped: Boolean(row.dropped),
  }));
}
