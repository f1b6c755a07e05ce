import sql from 'sql-template-tag';
import type {IdPair} from '../../domain/lookalikes';
import {findRewordedVenues} from '../../domain/rewordedVenues';
import type {Database} from '../../services/database';
import {isOnAShow} from './usesSql';

/** Among the venues that are on a show. */
export async function readRewordedVenues(db: Database): Promise<IdPair[]> {
  const venues = await db.query<{id: string}>(
    sql`SELECT id FROM venues AS named WHERE ${isOnAShow('venue')}`,
  );
  return findRewordedVenues(venues.map(({id}) => id));
}
