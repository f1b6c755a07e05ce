import {addYears} from 'date-fns/addYears';
import {range} from 'es-toolkit/math';
import {dayOf, momentOf, type Day} from '../../domain/dates';
import type {DateWindow} from '../../services/calendar';

export const USUAL_YEARS_BACK = 10;
export const YEARS_AHEAD = 2;

/** A year at a time, newest first. iOS silently cuts a longer request to four years. */
export function scanWindows(today: Day, yearsBack: number): DateWindow[] {
  const dayIn = (years: number): Day => dayOf(addYears(momentOf(today), years));
  return range(YEARS_AHEAD, -yearsBack, -1).map(years => ({
    from: dayIn(years - 1),
    until: dayIn(years),
  }));
}
