import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {getISODay} from 'date-fns/getISODay';
import {subMonths} from 'date-fns/subMonths';
import {range, sumBy} from 'es-toolkit/math';
import {
  dayOf,
  momentOf,
  precisionOf,
  shiftDay,
  yearOf,
  type ConcertDate,
  type Day,
} from './dates';
import type {Formatter} from './format';

/** What the dates in it start with: "2026", "2026-12" or "2026-12-12". A show dated "2026" is in no month. */
export type Period = ConcertDate;

export const ALL_TIME: Period = '';

export function periodBefore(period: Period): Period | null {
  if (period === ALL_TIME) {
    return null;
  }
  if (precisionOf(period) === 'day') {
    return shiftDay(period, -1);
  }
  const months = precisionOf(period) === 'year' ? 12 : 1;
  return dayOf(subMonths(momentOf(period), months)).slice(0, period.length);
}

export function periodLabel(period: Period, format: Formatter): string {
  return period === ALL_TIME ? 'All time' : format.date(period);
}

/** The number of shows in each month, or on each day, that has any. */
export type ShowCounts = Record<Period, number>;

export function showsWithin(counts: ShowCounts, period: Period): number {
  return sumBy(Object.keys(counts), date =>
    date.startsWith(period) ? (counts[date] ?? 0) : 0,
  );
}

/** Every year from the first show's to the last show's, quiet ones too. */
export function yearsOf(counts: ShowCounts): Period[] {
  const years = Object.keys(counts).map(date => Number(yearOf(date)));
  return years.length > 0
    ? range(Math.min(...years), Math.max(...years) + 1).map(String)
    : [];
}

export function monthsOf(year: Period): Period[] {
  return partsOf(year, 12);
}

/** A month's days as a calendar lays them out, with null for the gaps before the 1st. Weeks start on Monday. */
export function calendarOf(month: Period): (Day | null)[] {
  const first = momentOf(month);
  return [
    ...range(getISODay(first) - 1).map(() => null),
    ...partsOf(month, getDaysInMonth(first)),
  ];
}

function partsOf(period: Period, count: number): Period[] {
  return range(1, count + 1).map(
    part => `${period}-${String(part).padStart(2, '0')}`,
  );
}
