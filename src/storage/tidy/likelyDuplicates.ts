import {unionBy, uniq} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {pairIdOf, type IdPair} from '../../domain/lookalikes';
import type {NameKind} from '../../domain/scope';
import type {Database} from '../../services/database';
import type {Diary} from '../Diary';
import {putRows} from '../sql';
import {readLookalikes} from './readLookalikes';
import {readUsedNames, type UsedName} from './readNames';
import {readRewordedVenues} from './readRewordedVenues';

/** The one on more shows comes first. */
export type DuplicatePair = [UsedName, UsedName];

/** More appear as these are dealt with. */
const MAX_PAIRS = 30;

export async function readLikelyDuplicates(
  db: Database,
  kind: NameKind,
): Promise<DuplicatePair[]> {
  const [lookalikes, reworded, dismissed] = await Promise.all([
    readLookalikes(db, kind),
    kind === 'venue' ? readRewordedVenues(db) : [],
    db.query<{pairId: string}>(sql`SELECT pairId FROM namesKeptApart`),
  ]);
  const keptApart = new Set(dismissed.map(row => row.pairId));
  const pairs = unionBy(lookalikes, reworded, pairIdOf)
    .filter(pair => !keptApart.has(pairIdOf(pair)))
    .slice(0, MAX_PAIRS);
  const names = await readUsedNames(db, kind, uniq(pairs.flat()));
  names.sort((first, second) => second.shows - first.shows);
  return pairs.map(
    pair => names.filter(({id}) => pair.includes(id)) as DuplicatePair,
  );
}

/** Stops this device suggesting the pair. */
export function keepApart(diary: Diary, pair: IdPair): Promise<void> {
  return diary.write(change =>
    change.runLocally(putRows('namesKeptApart', [{pairId: pairIdOf(pair)}])),
  );
}
