import {hasDayCome, type FestivalSet} from '../../../../domain/plans/festival';
import {useToday} from '../../../../ui/useToday';
import {usePlanner} from './PlannerContext';

/** A set that is marked already can always be unmarked. */
export function useCanBeSeen(): (set: FestivalSet) => boolean {
  const {festival} = usePlanner();
  const today = useToday();
  return ({concertId, day}) =>
    concertId !== null || hasDayCome(festival, day, today);
}
