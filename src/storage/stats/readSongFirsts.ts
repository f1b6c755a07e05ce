import sql from 'sql-template-tag';
import type {Diary} from '../Diary';
import {attended} from '../sql';

/**
 * For each act at a show, by artist id, which hearing each song of their setlist was: 1 is the first time.
 * It is empty for a screening, and for a show that is not attended.
 */
export async function readSongFirsts(
  diary: Diary,
  concertId: string,
): Promise<Record<string, number[]>> {
  const today = diary.today();
  const rows = await diary.db.query<{
    artistId: string;
    hearing: number;
  }>(sql`SELECT songs.artistId,
      (SELECT count(*) FROM setlistSongs AS heard CROSS JOIN concerts ON concerts.id = heard.concertId
        WHERE heard.songId = played.songId AND ${attended('heard', today)}
          AND (concerts.sortKey, heard.position) <= (tonight.sortKey, played.position)) AS hearing
    FROM concerts AS tonight
    JOIN setlistSongs AS played ON played.concertId = tonight.id
    JOIN songs ON songs.id = played.songId
    WHERE tonight.id = ${concertId} AND ${attended('played', today)} ORDER BY played.position`);

  const hearings: Record<string, number[]> = {};
  rows.forEach(row => (hearings[row.artistId] ??= []).push(row.hearing));
  return hearings;
}
