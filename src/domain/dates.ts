import {millisecondsInDay} from 'date-fns/constants';
import {differenceInYears} from 'date-fns/differenceInYears';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day, "2026-12-12". It is never an instant, so travel does not move it. */
export type Day = string;
/** A day, or only a month ("2003-06") or a year ("2003"). All three sort correctly as text. */
export type ConcertDate = string;
/** A wall-clock time, "19:30". */
export type ClockTime = string;

export type DatePrecision = 'day' | 'month' | 'year';

/** Times before this hour belong to the night before. */
const NIGHT_ENDS_AT_HOUR = 6;

export function precisionOf(date: ConcertDate): DatePrecision {
  if (date.length === 'yyyy'.length) {
    return 'year';
  }
  return date.length === 'yyyy-mm'.length ? 'month' : 'day';
}

export function isConcertDate(text: string): boolean {
  return /^(19|20)\d\d(-\d\d){0,2}$/.test(text) && isValid(parseISO(text));
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function dayOf(moment: Date): Day {
  return formatISO(moment, {representation: 'date'});
}

export function clockTimeOf(moment: Date): ClockTime {
  return lightFormat(moment, 'HH:mm');
}

/** The moment in the device's zone. A month or a year gives its first day. */
export function momentOf(date: ConcertDate, time: ClockTime = '00:00'): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7) || 1) - 1,
    Number(date.slice(8) || 1),
    Number(time.slice(0, 2)),
    Number(time.slice(3)),
  );
}

export function yearOf(date: ConcertDate): string {
  return date.slice(0, 'yyyy'.length);
}

/** "2026-12", or the year alone when the month is not known. */
export function monthOf(date: ConcertDate): ConcertDate {
  return date.slice(0, 'yyyy-mm'.length);
}

// A date with no time parses as UTC, where every day is equally long.

export function shiftDay(day: Day, days: number): Day {
  const shifted = new Date(Date.parse(day) + days * millisecondsInDay);
  return shifted.toISOString().slice(0, 'yyyy-mm-dd'.length);
}

export function daysBetween(from: ConcertDate, to: ConcertDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function wholeYearsBetween(from: ConcertDate, to: ConcertDate): number {
  return differenceInYears(momentOf(to), momentOf(from));
}

/** Minutes since the midnight that began the day, counting on past the next one: 00:30 comes after 23:00. */
export function minutesIntoNight(time: ClockTime): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return (hour < NIGHT_ENDS_AT_HOUR ? hour + 24 : hour) * 60 + minute;
}

export function isInSmallHours(time: ClockTime): boolean {
  return parseInt(time, 10) < NIGHT_ENDS_AT_HOUR;
}

/** The day whose night a time falls in: 00:30 on Sunday is still Saturday. */
export function nightOf(day: Day, time: ClockTime): Day {
  return isInSmallHours(time) ? shiftDay(day, -1) : day;
}

/** What the clock shows this many minutes after a midnight. */
export function clockTimeAt(minutes: number): ClockTime {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function isDay(text: string): boolean {
  return precisionOf(text) === 'day' && isConcertDate(text);
}
