import sql from 'sql-template-tag';
import type {Diary} from '../Diary';
import {attended, queryCount} from '../sql';

export function readTotalShows(diary: Diary): Promise<number> {
  return queryCount(
    diary.db,
    sql`SELECT count(*) AS count FROM concerts WHERE ${attended('concerts', diary.today())}`,
  );
}
