import sql from 'sql-template-tag';
import type {Period, ShowCounts} from '../../domain/period';
import type {Scope} from '../../domain/scope';
import type {Diary} from '../Diary';
import {countsIn} from './countsSql';
import {showsIn} from './scopeSql';

/** A show whose date is rougher than `unit` comes under the date that it has, such as "2003". */
export async function readCalendar(
  diary: Diary,
  scope: Scope,
  unit: 'month' | 'day',
): Promise<ShowCounts> {
  const today = diary.today();
  const rows = await diary.db.query<{period: Period; count: number}>(
    unit === 'month'
      ? sql`SELECT subjectId AS period, count FROM (${countsIn('showsInMonth', scope, today)})`
      : sql`SELECT date AS period, count(*) AS count FROM concerts WHERE ${showsIn(scope, today)} GROUP BY date`,
  );
  return Object.fromEntries(rows.map(row => [row.period, row.count]));
}
