import sql from 'sql-template-tag';
import type {Scope} from '../../domain/scope';
import type {Venue} from '../../domain/venue';
import type {Diary} from '../Diary';
import {countsIn} from './countsSql';

export interface VisitedVenue extends Omit<Venue, 'capacity' | 'pickedTier'> {
  visits: number;
}

/** Every venue in the scope, with a place or not, the most visited first. */
export function readVisitedVenues(
  diary: Diary,
  scope: Scope,
): Promise<VisitedVenue[]> {
  return diary.db
    .query(sql`SELECT id, name, city, country, lat, lng, tier, count AS visits
    FROM (${countsIn('daysAtVenue', scope, diary.today())})
    CROSS JOIN venues ON venues.id = subjectId ORDER BY visits DESC, id`);
}
