import sql from 'sql-template-tag';
import type {Period, ShowCounts} from '../../domain/period';
import type {Scope} from '../../domain/scope';
import type {Diary} from '../Diary';
import {showsIn} from './scopeSql';

/** A show whose date is rougher than `unit` comes under the date that it has, such as "2003". */
export async function readCalendar(
  diary: Diary,
  scope: Scope,
  unit: 'month' | 'day',
): Promise<ShowCounts> {
  const rows = await diary.db.query<{period: Period; shows: number}>(
    sql`SELECT ${unit === 'month' ? sql`month` : sql`date`} AS period, count(*) AS shows
      FROM concerts WHERE ${showsIn(scope, diary.today())} GROUP BY period`,
  );
  return Object.fromEntries(rows.map(row => [row.period, row.shows]));
}
