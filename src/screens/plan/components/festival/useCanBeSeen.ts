import type {FestivalSet} from '../../../../domain/plans/festival';
import {useToday} from '../../../../ui/useToday';
import {usePlanner} from './PlannerContext';

/** A seen set counts as attended at once, so marking waits for its day. One that is marked already can always be unmarked. */
export function useCanBeSeen(): (set: FestivalSet) => boolean {
  const {startDate} = usePlanner().festival;
  const today = useToday();
  return ({concertId, day}) =>
    concertId !== null || (day ?? startDate) <= today;
}
