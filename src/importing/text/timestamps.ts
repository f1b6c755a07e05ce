import {memoize} from 'es-toolkit/function';
import {attempt} from 'es-toolkit/util';
import {
  clockTimeOf,
  dayOf,
  isConcertDate,
  type ClockTime,
  type Day,
} from '../../domain/dates';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d))?/;

/** The wall clock of an ISO timestamp. One in UTC is moved to the venue's zone if that is known, and otherwise to the phone's. */
export function readTimestamp(
  text: string = '',
  zone?: string,
): {
  date?: Day;
  time?: ClockTime;
} {
  const [, date, time] = TIMESTAMP.exec(text) ?? [];
  if (!date || !isConcertDate(date)) {
    return {};
  }
  const moment = new Date(`${date}T${time}:00Z`);
  if (!text.endsWith('Z') || Number.isNaN(moment.getTime())) {
    return {date, time};
  }
  const parts = zone && clockIn(zone)?.formatToParts(moment);
  if (!parts) {
    return {date: dayOf(moment), time: clockTimeOf(moment)};
  }
  const {year, month, day, hour, minute} = Object.fromEntries(
    parts.map(({type, value}) => [type, value]),
  );
  return {date: `${year}-${month}-${day}`, time: `${hour}:${minute}`};
}

/** Null for a zone that the phone does not know. */
const clockIn = memoize(
  (timeZone: string) =>
    attempt(
      () =>
        new Intl.DateTimeFormat('en-GB', {
          timeZone,
          year: 'numeric',
          month: '2-digit',
          day: '2-digit',
          hour: '2-digit',
          minute: '2-digit',
        }),
    )[1],
);
