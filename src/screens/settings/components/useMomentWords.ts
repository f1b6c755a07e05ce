import {clockTimeOf, dayOf, daysBetween} from '../../../domain/dates';
import {useFormat} from '../../../ui/useFormat';
import {useToday} from '../../../ui/useToday';

/** Writes an ISO instant as "today at 14:05" or "3 Jan 2027 at 09:30". */
export function useMomentWords(): (instant: string) => string {
  const format = useFormat();
  const today = useToday();
  return instant => {
    const moment = new Date(instant);
    const day = dayOf(moment);
    const dayWords =
      ['today', 'yesterday'][daysBetween(day, today)] ?? format.date(day);
    return `${dayWords} at ${format.time(clockTimeOf(moment))}`;
  };
}
