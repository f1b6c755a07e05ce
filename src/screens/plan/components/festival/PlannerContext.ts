import {createContext, use} from 'react';
import type {ActHistory} from '../../../../domain/plans/actHistory';
import type {Festival} from '../../../../domain/plans/festival';
import type {Clashes} from '../../../../domain/plans/myPlan';
import type {SetActions} from './useSetActions';

/** What every view of one festival shares. */
interface PlannerState {
  festival: Festival;
  clashes: Clashes;
  /** By artist id. */
  histories: Record<string, ActHistory>;
  actions: SetActions;
}

export const PlannerContext = createContext<PlannerState | null>(null);

export function usePlanner(): PlannerState {
  const planner = use(PlannerContext);
  if (!planner) {
    throw new Error('usePlanner needs a Planner above it.');
  }
  return planner;
}
