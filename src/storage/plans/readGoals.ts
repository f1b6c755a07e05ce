import {uniq, uniqBy} from 'es-toolkit/array';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Candidate, Goal} from '../../domain/plans/goals';
import type {Target} from '../../domain/plans/targets';
import type {Database} from '../../services/database';
import {attended, queryByIds} from '../sql';

/** Joins, as `done`, the show that ticked a row of `table`. A tick whose show is gone or not attended reads as open. */
export function joinDoneShow(table: string, today: Day): Sql {
  return sql`LEFT JOIN concerts AS done ON done.id = ${raw(table)}.doneConcertId AND ${attended('done', today)}`;
}

function goalsWhere(condition: Sql, today: Day): Sql {
  return sql`SELECT goals.id, kind, targetKey, cityKey, createdAt, done.id AS doneConcertId
    FROM goals ${joinDoneShow('goals', today)} WHERE ${condition}`;
}

export function readAllGoals(db: Database, today: Day): Promise<Goal[]> {
  return db.query(goalsWhere(sql`1`, today));
}

/** The goals that one show has ticked, and those that wait for any of these targets. */
export async function readGoalsAround(
  db: Database,
  today: Day,
  concertId: string,
  targets: Target[],
): Promise<Goal[]> {
  const goals = await queryByIds<Goal>(
    db,
    uniq(targets.map(target => target.targetKey)),
    keys =>
      goalsWhere(
        sql`targetKey IN ${keys} OR goals.doneConcertId = ${concertId}`,
        today,
      ),
  );
  return uniqBy(goals, goal => goal.id);
}

/** The shows that meet a condition on the `concerts` table, oldest first. */
export async function readCandidates(
  db: Database,
  condition: Sql,
): Promise<Candidate[]> {
  const rows = await db.query<Omit<Candidate, 'fields'> & {fields: string}>(
    sql`SELECT concerts.id, records.fields, festivals.name AS festivalName
      FROM concerts JOIN records ON records.id = concerts.id
      LEFT JOIN festivals ON festivals.id = concerts.festivalId
      WHERE ${condition} ORDER BY sortKey`,
  );
  return rows.map(row => ({...row, fields: JSON.parse(row.fields)}));
}
