import type {Concert, ConcertDraft, ConcertStatus} from './concert';
import {daysBetween, precisionOf, type Day} from './dates';

export type Attendance = Pick<
  ConcertDraft,
  'date' | 'cancelled' | 'markedSeen'
>;

/** Sorts before every day. */
const ALWAYS = '0';

/**
 * A show is attended on every day that sorts after this, and never if it is null.
 * Storing this in place of a status means that nothing has to be rewritten at midnight.
 */
export function attendedAfter(concert: Attendance): string | null {
  if (concert.cancelled) {
    return null;
  }
  return concert.markedSeen ? ALWAYS : concert.date;
}

export function statusOn(today: Day, after: string | null): ConcertStatus {
  if (after === null) {
    return 'cancelled';
  }
  return after < today ? 'attended' : 'upcoming';
}

/** "Attended", "Cancelled", or how far off the show is: "Tonight", "In 8 days". */
export function statusLabel(
  today: Day,
  {date, status}: Pick<Concert, 'date' | 'status'>,
): string {
  if (status !== 'upcoming') {
    return status === 'attended' ? 'Attended' : 'Cancelled';
  }
  if (precisionOf(date) !== 'day') {
    return 'Upcoming';
  }
  const days = daysBetween(today, date);
  return ['Tonight', 'Tomorrow'][days] ?? `In ${days} days`;
}
