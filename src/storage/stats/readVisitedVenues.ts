import sql from 'sql-template-tag';
import type {Scope} from '../../domain/scope';
import type {Venue} from '../../domain/venue';
import type {Diary} from '../Diary';
import {showsIn} from './scopeSql';

export interface VisitedVenue extends Omit<Venue, 'capacity' | 'pickedTier'> {
  visits: number;
}

/** Every venue in the scope, with a place or not, the most visited first. */
export function readVisitedVenues(
  diary: Diary,
  scope: Scope,
): Promise<VisitedVenue[]> {
  return diary.db
    .query(sql`SELECT id, name, city, country, lat, lng, tier, visits
    FROM (SELECT venueId, count(DISTINCT outing) AS visits FROM concerts
      WHERE ${showsIn(scope, diary.today())} GROUP BY venueId)
    JOIN venues ON venues.id = venueId ORDER BY visits DESC, id`);
}
