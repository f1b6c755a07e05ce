import sql from 'sql-template-tag';
import {matchKeyInId} from '../../domain/ids';
import {matchKey} from '../../domain/names';
import type {KnownNames} from '../../importing/calendar/weighSigns';
import type {Database} from '../../services/database';

export async function readKnownNames(db: Database): Promise<KnownNames> {
  const [artists, venues] = await Promise.all([
    db.query<{artistId: string}>(sql`SELECT DISTINCT artistId FROM acts`),
    db.query<{name: string}>(
      sql`SELECT name FROM venues WHERE id IN (SELECT venueId FROM concerts)`,
    ),
  ]);
  return {
    artists: new Set(artists.map(({artistId}) => matchKeyInId(artistId))),
    venues: new Set(venues.map(({name}) => matchKey(name))),
  };
}
