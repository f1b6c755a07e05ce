import {uniq} from 'es-toolkit/array';
import sql, {type Sql} from 'sql-template-tag';
import {
  findLookalikes,
  pairIdOf,
  type Candidate,
  type IdPair,
} from '../../domain/lookalikes';
import type {NameKind} from '../../domain/scope';
import type {Database} from '../../services/database';
import type {Diary} from '../Diary';
import {putRows} from '../sql';
import {readUsedNames, type UsedName} from './readNames';
import {isOnAShow} from './usesSql';

/** The one on more shows comes first. */
export type DuplicatePair = [UsedName, UsedName];

/** More appear as these are dealt with. */
const MAX_PAIRS = 30;

const CANDIDATES: Record<NameKind, Sql> = {
  artist: sql`nameKey AS key, '' AS "group" FROM artists`,
  companion: sql`nameKey AS key, '' AS "group" FROM companions`,
  venue: sql`nameKey AS key, '' AS "group", cityKey FROM venues`,
  song: sql`titleKey AS key, artistId AS "group" FROM songs`,
};

export async function readLikelyDuplicates(
  db: Database,
  kind: NameKind,
): Promise<DuplicatePair[]> {
  const [candidates, dismissed] = await Promise.all([
    db.query<Candidate & {cityKey?: string | null}>(
      sql`SELECT id, ${CANDIDATES[kind]} AS named WHERE ${isOnAShow(kind)}`,
    ),
    db.query<{pairId: string}>(sql`SELECT pairId FROM namesKeptApart`),
  ]);
  const keptApart = new Set(dismissed.map(row => row.pairId));
  const cities = new Map(
    candidates.filter(row => row.cityKey).map(row => [row.id, row.cityKey]),
  );
  const areInTwoCities = ([first, second]: IdPair): boolean =>
    cities.has(first) &&
    cities.has(second) &&
    cities.get(first) !== cities.get(second);

  const pairs = (await findLookalikes(candidates))
    .filter(pair => !areInTwoCities(pair) && !keptApart.has(pairIdOf(pair)))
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
