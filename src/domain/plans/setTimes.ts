import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import {
  clockTimeOf,
  dayOf,
  minutesIntoNight,
  nightOf,
  type ClockTime,
  type Day,
} from '../dates';
import type {Formatter} from '../format';

const MAX_SET_HOURS = 16;
/** How long a set with no end time is taken to last. */
const USUAL_SET_MINUTES = 60;

export interface SetTimes {
  day: Day | null;
  start: ClockTime | null;
  end: ClockTime | null;
  /** For a set with no end time: how soon after its start the next on its stage begins. */
  minutesToNext?: number | null;
}

/** A set's place in time, in `wallMinute`s. */
export interface Slot<Set> {
  set: Set;
  from: number;
  to: number;
}

/** Minutes on one line that runs through every day. It follows the wall clock, so a clock change moves nothing. */
export function wallMinute(festivalDay: Day, time: ClockTime): number {
  return (
    Date.parse(festivalDay) / millisecondsInMinute + minutesIntoNight(time)
  );
}

export function festivalDayAt(moment: Date): Day {
  return nightOf(dayOf(moment), clockTimeOf(moment));
}

export function wallMinuteAt(moment: Date): number {
  return wallMinute(festivalDayAt(moment), clockTimeOf(moment));
}

/** The sets that have a time, earliest first. */
export function slotsOf<Set extends SetTimes>(sets: Set[]): Slot<Set>[] {
  const slots: Slot<Set>[] = [];
  for (const set of sets) {
    if (set.day && set.start) {
      const from = wallMinute(set.day, set.start);
      const length = set.end
        ? minutesBetween(set.start, set.end)
        : Math.min(USUAL_SET_MINUTES, set.minutesToNext ?? Infinity);
      slots.push({set, from, to: from + length});
    }
  }
  return slots.sort((first, second) => first.from - second.from);
}

export function problemWithTimes({day, start, end}: SetTimes): string | null {
  if (!start) {
    return end && 'Add a start time too.';
  }
  if (!day) {
    return 'A set with a time needs a day.';
  }
  const isBackwards =
    end && (end === start || minutesBetween(start, end) > MAX_SET_HOURS * 60);
  return isBackwards
    ? `A set must end after it starts, and within ${MAX_SET_HOURS} hours.`
    : null;
}

/** "19:00–20:00", or null for a set with no time. */
export function timesLabel(
  {start, end}: SetTimes,
  format: Formatter,
): string | null {
  return start && format.time(start) + (end ? `–${format.time(end)}` : '');
}

function minutesBetween(start: ClockTime, end: ClockTime): number {
  return (
    (minutesIntoNight(end) - minutesIntoNight(start) + minutesInDay) %
    minutesInDay
  );
}
