import {millisecondsInHour} from 'date-fns/constants';
import {compact, sortBy} from 'es-toolkit/array';
import type {Concert, ConcertSummary} from '../domain/concert';
import {
  isInSmallHours,
  momentOf,
  shiftDay,
  type ClockTime,
  type Day,
} from '../domain/dates';
import type {Formatter} from '../domain/format';
import {linkTo} from '../domain/links';
import {joinKnown} from '../domain/words';
import type {LiveStatus} from '../services/reminders';
import type {ComingShow} from './Outlook';

const HOURS_BEFORE_DOORS = 6;
const USUAL_DOORS = '19:00';
const MIDNIGHT = '00:00';
export const LIVE_UNTIL = '03:00';

export interface Span {
  from: number;
  until: number;
}

/** A stretch of the window in which the status does not change. */
export interface LivePhase extends Span {
  status: LiveStatus;
}

/** A time in the small hours falls on the next calendar day. */
export function momentInNight(day: Day, time: ClockTime): number {
  const calendarDay = isInSmallHours(time) ? shiftDay(day, 1) : day;
  return momentOf(calendarDay, time).getTime();
}

export function liveWindowOf({
  date,
  doorsTime,
  setTime,
}: Pick<ConcertSummary, 'date' | 'doorsTime' | 'setTime'>): Span {
  const doors = momentInNight(date, doorsTime ?? setTime ?? USUAL_DOORS);
  return {
    from: doors - HOURS_BEFORE_DOORS * millisecondsInHour,
    until: momentInNight(date, LIVE_UNTIL),
  };
}

/** True if it entered the diary once its day had ended, with neither its doors nor its set still to come. */
export function wasLoggedAfterwards({
  date,
  doorsTime,
  setTime,
  createdAt,
}: Pick<Concert, 'date' | 'doorsTime' | 'setTime' | 'createdAt'>): boolean {
  const moments = compact([MIDNIGHT, doorsTime, setTime]).map(time =>
    momentInNight(date, time),
  );
  return Date.parse(createdAt) >= Math.max(...moments);
}

export function placeOf({venueName, city}: ConcertSummary): string {
  return joinKnown([venueName, city], ', ');
}

/** The status counts down to the doors, then to the set, and then stays up without a countdown. */
export function livePhasesOf(show: ComingShow, format: Formatter): LivePhase[] {
  if (!show.hasLiveStatus) {
    return [];
  }
  const window = liveWindowOf(show);
  const events = compact([
    show.doorsTime !== null && {label: 'Doors', time: show.doorsTime},
    show.setTime !== null && {
      label: show.type === 'screening' ? 'Starts' : 'On stage',
      time: show.setTime,
    },
  ]);
  const countdowns = events.map(({label, time}) => ({
    label,
    to: momentInNight(show.date, time),
  }));
  const status = {
    artist: show.artist,
    place: placeOf(show),
    times: joinKnown(
      events.map(({label, time}) => `${label} ${format.time(time)}`),
    ),
    endsAt: window.until,
    link: linkTo('concert', show.id),
  };

  const phases: LivePhase[] = [];
  for (const countdown of [...sortBy(countdowns, ['to']), null]) {
    const from = phases.at(-1)?.until ?? window.from;
    const until = Math.min(countdown?.to ?? Infinity, window.until);
    if (from < until) {
      phases.push({from, until, status: {...status, countdown}});
    }
  }
  return phases;
}

/** Null outside the show's window. */
export function liveStatusAt(
  now: number,
  show: ComingShow,
  format: Formatter,
): LiveStatus | null {
  if (now < liveWindowOf(show).from) {
    return null;
  }
  const phase = livePhasesOf(show, format).find(({until}) => now < until);
  return phase?.status ?? null;
}
