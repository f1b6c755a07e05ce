import {groupBy} from 'es-toolkit/array';
import {attendanceOf} from '../concertFields';
import {dayOf, type ConcertDate, type Day} from '../dates';
import type {Fields} from '../records';
import {attendedAfter, statusOn} from '../status';
import {isSameTarget, targetsOfShow, type Target} from './targets';

/** A bucket item or a song wish, as far as ticking it goes. */
export interface Goal extends Target {
  id: string;
  kind: 'bucketItem' | 'songWish';
  /** Null while it is open. */
  doneConcertId: string | null;
  createdAt: string | null;
}

/** A show that might meet a goal. */
export interface Candidate {
  id: string;
  fields: Fields<'concert'>;
  festivalName: string | null;
}

export function addedOn({createdAt}: Goal): Day {
  return dayOf(new Date(createdAt ?? 0));
}

export function dateOf({fields}: Candidate): ConcertDate {
  return fields.date ?? '';
}

export function isAttended(show: Candidate, today: Day): boolean {
  const after = attendedAfter(attendanceOf(show.fields));
  return statusOn(today, after) === 'attended';
}

export function meets(
  {fields, festivalName}: Candidate,
  goal: Target,
): boolean {
  return targetsOfShow(fields, festivalName).some(target =>
    isSameTarget(target, goal),
  );
}

/** The earliest show that meets each goal. `counts` can rule a show out for one goal. */
export function earliestShows<Wanted extends Target>(
  goals: Wanted[],
  shows: Candidate[],
  counts: (show: Candidate, goal: Wanted) => boolean = () => true,
): Map<Wanted, Candidate> {
  const earliest = new Map<Wanted, Candidate>();
  if (goals.length === 0) {
    return earliest;
  }
  const goalsByKey = groupBy(goals, goal => goal.targetKey);
  for (const show of shows) {
    for (const target of targetsOfShow(show.fields, show.festivalName)) {
      for (const goal of goalsByKey[target.targetKey] ?? []) {
        const rival = earliest.get(goal);
        const isEarlier = !rival || dateOf(show) < dateOf(rival);
        if (isEarlier && isSameTarget(target, goal) && counts(show, goal)) {
          earliest.set(goal, show);
        }
      }
    }
  }
  return earliest;
}
