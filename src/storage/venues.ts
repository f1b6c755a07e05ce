import sql from 'sql-template-tag';
import type {Venue} from '../domain/venue';
import type {Database} from '../services/database';
import {queryByIds} from './sql';

/** Selects a `Venue`. */
export const VENUE_COLUMNS = sql`venues.id, venues.name, venues.city, venues.country, venues.lat, venues.lng,
  venues.capacity, venues.pickedTier, venues.tier`;

export function readVenues(db: Database, ids: string[]): Promise<Venue[]> {
  return queryByIds(
    db,
    ids,
    list => sql`SELECT ${VENUE_COLUMNS} FROM venues WHERE id IN ${list}`,
  );
}
