import sql, {raw, type Sql} from 'sql-template-tag';
import {matchKey} from '../../domain/names';
import type {NameKind} from '../../domain/scope';
import {allOf} from '../sql';

/** A song is spelt as at its earliest show, on every device. The order is that of its index. */
const SONG_TITLE = sql`(SELECT title FROM setlistSongs WHERE songId = songs.id
  ORDER BY date, attendedAfter, concertId, position LIMIT 1)`;

/** A table of the songs that are in a setlist, each with its `id`, `artistId` and `title`. */
export const LISTED_SONGS = sql`(SELECT id, artistId, ${SONG_TITLE} AS title FROM songs
  WHERE EXISTS (SELECT 1 FROM setlistSongs WHERE songId = songs.id))`;

/** Each is a table of `Named` rows. */
export const NAMES: Record<NameKind, Sql> = {
  artist: sql`(SELECT id, name, nameKey, NULL AS detail FROM artists)`,
  companion: sql`(SELECT id, name, nameKey, NULL AS detail FROM companions)`,
  venue: sql`(SELECT id, name, nameKey, city AS detail FROM venues)`,
  song: sql`(SELECT id, title AS name, ${titleKeyIn('id')} AS nameKey,
    (SELECT name FROM artists WHERE artists.id = artistId) AS detail FROM ${LISTED_SONGS})`,
};

/** `matchKeyInId` for a column. Searching and sorting by it need no join, and it stands in for a missing name. */
export function keyIn(idColumn: string): Sql {
  return raw(`substr(${idColumn}, instr(${idColumn}, ':') + 1)`);
}

/** `titleKeyInSongId` for a column. */
export function titleKeyIn(idColumn: string): Sql {
  return raw(`substr(${idColumn}, instr(${idColumn}, char(9)) + 1)`);
}

/** For a row that has an `artistId`. */
export const ARTIST_NAME = sql`coalesce((SELECT name FROM artists WHERE id = artistId), ${keyIn('artistId')})`;

const MAX_SEARCH_WORDS = 20;

/** True where `key` holds every word typed. */
export function matchesSearch(key: Sql, search: string): Sql {
  const words = matchKey(search).split(' ').filter(Boolean);
  return allOf(
    words
      .slice(0, MAX_SEARCH_WORDS)
      .map(word => sql`instr(${key}, ${word}) > 0`),
  );
}
