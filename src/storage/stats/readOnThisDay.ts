import {groupBy, maxBy} from 'es-toolkit/array';
import sql, {join, type Sql} from 'sql-template-tag';
import type {ConcertSummary} from '../../domain/concert';
import {shiftDay, yearOf, type Day} from '../../domain/dates';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {attended} from '../sql';

const MAX_SHOWS = 200;

/** One past day out, on its anniversary. */
export interface Memory {
  yearsAgo: number;
  /** The best rated of that day's shows. */
  show: ConcertSummary;
  otherShows: number;
}

/** The nearest year comes first. */
export async function readOnThisDay(diary: Diary): Promise<Memory[]> {
  const today = diary.today();
  const shows = await readSummaries(diary, {
    where: sql`${isRememberedOn(today)} AND date < ${yearOf(today)}
      AND ${attended('concerts', today)}`,
    order: 'newestFirst',
    limit: MAX_SHOWS,
  });
  return Object.values(groupBy(shows, show => show.date)).flatMap(sameDay => {
    const show = maxBy(sameDay, ({rating}) => rating ?? 0);
    return show
      ? {
          yearsAgo: Number(yearOf(today)) - Number(yearOf(show.date)),
          show,
          otherShows: sameDay.length - 1,
        }
      : [];
  });
}

/** A condition on a show's date. In a year with no 29 February, that day is remembered on the 28th. */
export function isRememberedOn(day: Day): Sql {
  const date = day.slice('yyyy-'.length);
  const dates = shiftDay(day, 1).endsWith('03-01') ? [date, '02-29'] : [date];
  return sql`substr(date, 6) IN (${join(dates)})`;
}
