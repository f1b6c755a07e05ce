import sql from 'sql-template-tag';
import type {Concert} from '../../domain/concert';
import type {BillEntry} from '../../domain/concertFields';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import {readDiscoveries, type Discovery} from './readDiscoveries';
import {readProfile, type Profile} from './readProfile';

export interface Sighting extends Pick<
  Concert,
  'id' | 'date' | 'familiarity' | 'rating' | 'priceMinor' | 'currency'
> {
  role: BillEntry['role'];
}

export interface ArtistProfile extends Profile {
  /** Every time they were seen live, oldest first. */
  history: Sighting[];
  discovery: Discovery | null;
}

/** Null if the diary has never held the artist. */
export async function readArtistProfile(
  diary: Diary,
  artistId: string,
): Promise<ArtistProfile | null> {
  const [profile, history, [discovery = null]] = await Promise.all([
    readProfile(diary, 'artist', artistId),
    readHistory(diary, artistId),
    readDiscoveries(diary, {artistId}, {limit: 1}),
  ]);
  return profile && {...profile, history, discovery};
}

function readHistory(diary: Diary, artistId: string): Promise<Sighting[]> {
  return diary.db
    .query(sql`SELECT id, concerts.date, role, familiarity, rating, priceMinor, currency
    FROM acts JOIN concerts ON concerts.id = concertId
    WHERE acts.artistId = ${artistId} AND ${attended('acts', diary.today())} ORDER BY acts.sortKey`);
}
