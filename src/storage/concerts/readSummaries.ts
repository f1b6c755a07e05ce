import sql, {raw, type Sql} from 'sql-template-tag';
import type {ConcertSummary} from '../../domain/concert';
import {statusOn} from '../../domain/status';
import type {Diary} from '../Diary';
import {limitTo} from '../sql';
import {ARTIST_NAME} from '../stats/namesSql';

export interface SortedSummary extends ConcertSummary {
  /** Where the show stands in date order. The next page starts after the last one. */
  sortKey: string;
}

interface SummaryRow extends Omit<SortedSummary, 'status'> {
  attendedAfter: string | null;
}

interface SummaryQuery {
  /** A condition on the `concerts` table. */
  where: Sql;
  order: 'oldestFirst' | 'newestFirst';
  limit: number;
  moreColumns?: string[];
}

export async function readSummaries<More = unknown>(
  diary: Diary,
  {where, order, limit, moreColumns = []}: SummaryQuery,
): Promise<(SortedSummary & More)[]> {
  const direction = raw(order === 'newestFirst' ? 'DESC' : 'ASC');
  const rows = await diary.db.query<SummaryRow & More>(sql`SELECT
      id, type, festivalId, date, doorsTime, setTime, rating, coverPhotoId, attendedAfter,
      ${raw(['sortKey', ...moreColumns].join())},
      ${ARTIST_NAME} AS artist,
      (SELECT name FROM venues WHERE id = venueId) AS venueName,
      (SELECT city FROM venues WHERE id = venueId) AS city
    FROM concerts WHERE ${where} ORDER BY sortKey ${direction} ${limitTo(limit)}`);

  const today = diary.today();
  return rows.map(row =>
    Object.assign(row, {status: statusOn(today, row.attendedAfter)}),
  );
}
