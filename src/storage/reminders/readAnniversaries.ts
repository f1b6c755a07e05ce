import sql from 'sql-template-tag';
import {shiftDay, yearOf, type Day} from '../../domain/dates';
import type {Anniversary} from '../../reminders/Outlook';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import {ARTIST_NAME} from '../stats/namesSql';
import {isRememberedOn} from '../stats/readOnThisDay';

const MEMORABLE_SHOWS = sql`concerts INDEXED BY memorableConcerts WHERE (rating >= 4 OR coverPhotoId IS NOT NULL)`;

/**
 * Anniversaries of shows rated 4 or more, or with photos, up to the end of next year: all of today's, which may
 * have gone off already, and at least the next `wanted`.
 */
export async function readAnniversaries(
  diary: Diary,
  wanted: number,
): Promise<Anniversary[]> {
  const today = diary.today();
  const thisYear = await readRestOfYear(diary, today, wanted);
  const stillWanted = wanted - thisYear.filter(({day}) => day > today).length;
  if (stillWanted <= 0) {
    return thisYear;
  }
  const newYear = `${Number(yearOf(today)) + 1}-01-01`;
  return [...thisYear, ...(await readRestOfYear(diary, newYear, stillWanted))];
}

function readRestOfYear(
  diary: Diary,
  from: Day,
  wanted: number,
): Promise<Anniversary[]> {
  const year = yearOf(from);
  const endOfFebruary = shiftDay(`${year}-03-01`, -1);
  // A festival day is one group, and max() picks its best rated set. The index is in this very order.
  return diary.db
    .query(sql`SELECT id, type, max(coalesce(rating, 0) || sortKey) AS best,
      ${ARTIST_NAME} AS artist, ${year} - substr(date, 1, 4) AS years,
      CASE substr(date, 6) WHEN '02-29' THEN ${endOfFebruary} ELSE ${year} || substr(date, 5) END AS day
    FROM ${MEMORABLE_SHOWS} AND substr(date, 6) >= ${from.slice('yyyy-'.length)}
      AND length(date) = length('yyyy-mm-dd') AND date < ${year} AND ${attended('concerts', diary.today())}
    GROUP BY substr(date, 6), CASE type WHEN 'festivalSet' THEN date ELSE id END
    ORDER BY substr(date, 6), CASE type WHEN 'festivalSet' THEN date ELSE id END
    LIMIT ${wanted} + (SELECT count(*) FROM ${MEMORABLE_SHOWS} AND ${isRememberedOn(from)})`);
}
