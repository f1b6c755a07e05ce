import sql, {type Sql} from 'sql-template-tag';
import type {ConcertDate} from '../../domain/dates';
import {
  scopeOf,
  type Named,
  type NameKind,
  type Scope,
} from '../../domain/scope';
import type {Diary} from '../Diary';
import {NAMES} from './namesSql';
import {readTop} from './readOverview';
import type {Ranked} from './readRanking';
import {readShows, readUncountedShows, type ScopedShow} from './readShows';
import {readSpend, type Spend} from './readSpend';
import {readTotals, type Totals} from './readTotals';
import {showRowsIn} from './scopeSql';

const LATEST_SHOWS = 6;
const UNCOUNTED_SHOWS = 20;

const RANKINGS_ON_PAGE: Record<NameKind, NameKind[]> = {
  artist: ['song', 'venue', 'companion'],
  venue: ['artist', 'companion'],
  companion: ['artist', 'venue'],
  song: ['venue'],
};

interface Span {
  firstDate: ConcertDate | null;
  firstShowId: string | null;
  /** Days out, however many sets each held. */
  outings: number;
  /** From the latest show that has a photo. */
  coverPhotoId: string | null;
}

export interface Profile extends Named, Span {
  kind: NameKind;
  totals: Totals;
  spend: Spend[];
  rankings: {kind: NameKind; rows: Ranked[]}[];
  latestShows: ScopedShow[];
  uncountedShows: ScopedShow[];
}

/** The page of an artist, song, venue or companion. Null if the diary does not know it. */
export async function readProfile(
  diary: Diary,
  kind: NameKind,
  id: string,
): Promise<Profile | null> {
  const scope = scopeOf(kind, id);
  const [[subject], totals, spend, latestShows, uncountedShows, rankings] =
    await Promise.all([
      diary.db.query<Named & Span>(
        sql`SELECT id, name, detail, firstDate, firstShowId, outings, coverPhotoId
          FROM ${NAMES[kind]}, (${spanOf(diary, scope)}) WHERE id = ${id}`,
      ),
      readTotals(diary, scope),
      readSpend(diary, scope),
      readShows(diary, scope, {limit: LATEST_SHOWS}),
      readUncountedShows(diary, scope, UNCOUNTED_SHOWS),
      Promise.all(
        RANKINGS_ON_PAGE[kind].map(async ranked => ({
          kind: ranked,
          rows: await readTop(diary, ranked, scope),
        })),
      ),
    ]);
  return subject
    ? {...subject, kind, totals, spend, rankings, latestShows, uncountedShows}
    : null;
}

function spanOf(diary: Diary, scope: Scope): Sql {
  const shows = showRowsIn(scope, diary.today());
  // Beside min(), SQLite takes the other columns from the row that holds the minimum.
  return sql`SELECT min(sortKey), date AS firstDate, id AS firstShowId, count(DISTINCT outing) AS outings,
      (SELECT coverPhotoId FROM ${shows} AND coverPhotoId IS NOT NULL ORDER BY sortKey DESC LIMIT 1) AS coverPhotoId
    FROM ${shows}`;
}
