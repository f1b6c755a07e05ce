import {compact, uniq} from 'es-toolkit/array';
import sql, {raw} from 'sql-template-tag';
import {billOf, companionIdsOf} from '../../domain/concertFields';
import type {Fields} from '../../domain/records';
import type {Venue} from '../../domain/venue';
import type {Database} from '../../services/database';
import {queryByIds} from '../sql';
import {readVenues, VENUE_COLUMNS} from '../venues';

/** What shows refer to, by id. */
export interface Lookups {
  /** Of artists and companions. */
  names: Map<string, string>;
  venues: Map<string, Venue>;
}

interface NameRow {
  id: string;
  name: string;
}

export async function readLookupsFor(
  db: Database,
  shows: Fields<'concert'>[],
): Promise<Lookups> {
  const artistIds = shows.flatMap(billOf).map(act => act.artistId);
  const [artists, companions, venues] = await Promise.all([
    readNames(db, 'artists', artistIds),
    readNames(db, 'companions', shows.flatMap(companionIdsOf)),
    readVenues(db, uniq(compact(shows.map(show => show.venueId)))),
  ]);
  return lookupsOf([...artists, ...companions], venues);
}

/** For a job that goes through the whole diary, and would otherwise read the same names again for each page. */
export async function readAllLookups(db: Database): Promise<Lookups> {
  return lookupsOf(
    await db.query(
      sql`SELECT id, name FROM artists UNION ALL SELECT id, name FROM companions`,
    ),
    await db.query(sql`SELECT ${VENUE_COLUMNS} FROM venues`),
  );
}

function readNames(
  db: Database,
  table: string,
  ids: string[],
): Promise<NameRow[]> {
  return queryByIds(
    db,
    uniq(ids),
    list => sql`SELECT id, name FROM ${raw(table)} WHERE id IN ${list}`,
  );
}

function lookupsOf(names: NameRow[], venues: Venue[]): Lookups {
  return {
    names: new Map(names.map(({id, name}) => [id, name])),
    venues: new Map(venues.map(venue => [venue.id, venue])),
  };
}
