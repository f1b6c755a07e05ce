import {compact, uniq} from 'es-toolkit/array';
import sql, {type Sql} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Festival} from '../../domain/plans/festival';
import {venueFromId} from '../../domain/venue';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import {readVenues} from '../venues';

export interface FestivalSummary extends Festival {
  setCount: number;
  plannedCount: number;
  seenCount: number;
  /** Null until some set has a time. */
  firstTimedDay: Day | null;
}

type FestivalRow = Omit<FestivalSummary, 'venue' | 'stages'> & {stages: string};

/** Latest first. */
export function readFestivals(diary: Diary): Promise<FestivalSummary[]> {
  return readWhere(diary, sql`1`);
}

export async function readFestival(
  diary: Diary,
  id: string,
): Promise<FestivalSummary | null> {
  const [festival] = await readWhere(diary, sql`id = ${id}`);
  return festival ?? null;
}

async function readWhere(
  diary: Diary,
  condition: Sql,
): Promise<FestivalSummary[]> {
  const rows = await diary.db.query<FestivalRow>(sql`SELECT
      id, name, startDate, endDate, venueId, priceMinor, currency, stages,
      (SELECT count(*) FROM festivalSets WHERE festivalId = festivals.id) AS setCount,
      (SELECT day FROM festivalSets WHERE festivalId = festivals.id AND start IS NOT NULL ORDER BY day LIMIT 1) AS firstTimedDay,
      (SELECT count(*) FROM festivalSets WHERE festivalId = festivals.id AND planned = 1 AND NOT dropped) AS plannedCount,
      (SELECT count(*) FROM concerts WHERE festivalId = festivals.id AND ${attended('concerts', diary.today())}) AS seenCount
    FROM festivals WHERE ${condition} ORDER BY startDate DESC, id`);
  const venues = await readVenues(
    diary.db,
    uniq(compact(rows.map(row => row.venueId))),
  );
  return rows.map(row => ({
    ...row,
    stages: JSON.parse(row.stages),
    venue:
      row.venueId === null
        ? null
        : (venues.find(({id}) => id === row.venueId) ??
          venueFromId(row.venueId)),
  }));
}
