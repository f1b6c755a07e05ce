import sql, {raw, type Sql} from 'sql-template-tag';
import {artistIdOf} from '../domain/ids';
import {matchKey} from '../domain/names';
import type {Venue} from '../domain/venue';
import type {Database} from '../services/database';
import {limitTo} from './sql';
import {LISTED_SONGS} from './stats/namesSql';
import {VENUE_COLUMNS} from './venues';

const SUGGESTION_LIMIT = 8;

/** Where each table's rows are used. One that no show uses is not suggested. */
const USES = {
  artists: sql`acts WHERE artistId = artists.id`,
  companions: sql`concertCompanions WHERE companionId = companions.id`,
  venues: sql`concerts WHERE venueId = venues.id`,
};

export type NameTable = 'artists' | 'companions';

export async function suggestNames(
  db: Database,
  table: NameTable,
  typed: string,
): Promise<string[]> {
  const rows = await db.query<{name: string}>(
    suggestionQuery(table, sql`name`, typed),
  );
  return rows.map(row => row.name);
}

export function suggestVenues(db: Database, typed: string): Promise<Venue[]> {
  return db.query(suggestionQuery('venues', VENUE_COLUMNS, typed));
}

/** The titles in this artist's setlists, most played first. */
export async function readKnownSongs(
  db: Database,
  artist: string,
): Promise<string[]> {
  const rows = await db.query<{
    title: string;
  }>(sql`SELECT title FROM ${LISTED_SONGS}
    WHERE artistId = ${artistIdOf(artist)}
    ORDER BY (SELECT count(*) FROM setlistSongs WHERE songId = id) DESC, id`);
  return rows.map(row => row.title);
}

/** An exact match comes first, then names with a word that starts as typed, each by how often it is used. */
function suggestionQuery(
  table: keyof typeof USES,
  columns: Sql,
  typed: string,
): Sql {
  const key = matchKey(typed);
  return sql`SELECT ${columns} FROM ${raw(table)}
    WHERE (${key} = '' OR instr(nameKey, ${key}) > 0) AND EXISTS (SELECT 1 FROM ${USES[table]})
    ORDER BY nameKey = ${key} DESC, instr(' ' || nameKey, ${` ${key}`}) > 0 DESC,
      (SELECT count(*) FROM ${USES[table]}) DESC, nameKey
    ${limitTo(SUGGESTION_LIMIT)}`;
}
