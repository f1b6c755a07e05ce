import sql from 'sql-template-tag';
import type {Concert} from '../../domain/concert';
import type {BillEntry} from '../../domain/concertFields';
import type {Diary} from '../Diary';
import {attended} from '../sql';

export interface Sighting extends Pick<
  Concert,
  'id' | 'date' | 'familiarity' | 'rating' | 'priceMinor' | 'currency'
> {
  role: BillEntry['role'];
}

/** Every time an artist was seen live, oldest first. */
export function readArtistHistory(
  diary: Diary,
  artistId: string,
): Promise<Sighting[]> {
  return diary.db
    .query(sql`SELECT id, concerts.date, role, familiarity, rating, priceMinor, currency
    FROM acts JOIN concerts ON concerts.id = concertId
    WHERE acts.artistId = ${artistId} AND ${attended('acts', diary.today())} ORDER BY acts.sortKey`);
}
