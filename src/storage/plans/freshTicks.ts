import sql from 'sql-template-tag';
import type {Candidate, Goal} from '../../domain/plans/goals';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {deleteRows, putRows} from '../sql';
import {joinDoneShow} from './readGoals';

/** A tick that has yet to be celebrated. */
export interface FreshTick extends Pick<Goal, 'id' | 'kind'> {
  label: string;
}

export function stageFreshTicks(
  change: Change,
  ticks: Map<Goal, Candidate>,
): void {
  ticks.forEach((show, goal) =>
    change.set(goal.kind, goal.id, {doneConcertId: show.id}),
  );
  change.runLocally(
    putRows(
      'freshTicks',
      [...ticks.keys()].map(({id}) => ({id})),
    ),
  );
}

export function readFreshTicks(diary: Diary): Promise<FreshTick[]> {
  return diary.db
    .query(sql`SELECT goals.id, kind, label FROM goals ${joinDoneShow('goals', diary.today())}
    WHERE goals.id IN (SELECT id FROM freshTicks) AND done.id IS NOT NULL ORDER BY kind, label`);
}

export function clearFreshTicks(diary: Diary, ids: string[]): Promise<void> {
  return diary.write(change =>
    change.runLocally(deleteRows('freshTicks', ids)),
  );
}
