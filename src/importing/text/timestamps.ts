import {
  clockTimeOf,
  dayOf,
  isConcertDate,
  type ClockTime,
  type Day,
} from '../../domain/dates';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d))?/;

/** The wall clock of an ISO timestamp. One in UTC says nothing of the venue's zone, so the phone's stands in. */
export function readTimestamp(text: string = ''): {
  date?: Day;
  time?: ClockTime;
} {
  const [, date, time] = TIMESTAMP.exec(text) ?? [];
  if (!date || !isConcertDate(date)) {
    return {};
  }
  const moment = new Date(`${date}T${time}:00Z`);
  return text.endsWith('Z') && !Number.isNaN(moment.getTime())
    ? {date: dayOf(moment), time: clockTimeOf(moment)}
    : {date, time};
}
