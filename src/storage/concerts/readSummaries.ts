import sql, {raw, type Sql} from 'sql-template-tag';
import type {ConcertSummary} from '../../domain/concert';
import {matchKeyInId} from '../../domain/ids';
import {statusOn} from '../../domain/status';
import type {Diary} from '../Diary';

export interface SortedSummary extends ConcertSummary {
  /** Where the show stands in date order. The next page starts after the last one. */
  sortKey: string;
}

interface SummaryRow extends Omit<SortedSummary, 'status' | 'artist'> {
  artistId: string;
  artist: string | null;
  attendedAfter: string | null;
}

interface SummaryQuery {
  /** A condition on the `concerts` table. */
  where: Sql;
  order: 'oldestFirst' | 'newestFirst';
  limit: number;
}

export async function readSummaries(
  diary: Diary,
  {where, order, limit}: SummaryQuery,
): Promise<SortedSummary[]> {
  const direction = raw(order === 'newestFirst' ? 'DESC' : 'ASC');
  // The page is cut before the joins, so names are looked up only for the shows on it.
  const rows = await diary.db.query<SummaryRow>(sql`SELECT
      page.id, page.type, page.artistId, page.festivalId, page.date, page.doorsTime, page.setTime, page.rating,
      page.coverPhotoId, page.attendedAfter, page.sortKey, artists.name AS artist, venues.name AS venueName, venues.city
    FROM (SELECT * FROM concerts WHERE ${where} ORDER BY sortKey ${direction} LIMIT ${limit}) AS page
    LEFT JOIN artists ON artists.id = page.artistId
    LEFT JOIN venues ON venues.id = page.venueId
    ORDER BY page.sortKey ${direction}`);

  const today = diary.today();
  return rows.map(({artistId, artist, attendedAfter, ...summary}) => ({
    ...summary,
    artist: artist ?? matchKeyInId(artistId),
    status: statusOn(today, attendedAfter),
  }));
}
