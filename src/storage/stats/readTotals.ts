import {sumBy} from 'es-toolkit/math';
import {pick} from 'es-toolkit/object';
import sql, {raw, type Sql} from 'sql-template-tag';
import {
  CONCERT_TYPES,
  FAMILIARITIES,
  type ConcertType,
  type Familiarity,
} from '../../domain/concert';
import type {Scope} from '../../domain/scope';
import {VENUE_TIERS, type VenueTier} from '../../domain/venue';
import type {Diary} from '../Diary';
import {countsIn} from './countsSql';
import {CITY_ID, isAboutLiveMusic, playsIn} from './scopeSql';

export const RATINGS = [5, 4, 3, 2, 1] as const;
type Rating = (typeof RATINGS)[number];

interface Counts {
  shows: number;
  artists: number;
  venues: number;
  cities: number;
  countries: number;
  /** Every playing counts, so a song heard twice is two. */
  songs: number;
}

export interface Totals extends Counts {
  ratedShows: number;
  /** Null while no show is rated. */
  averageRating: number | null;
  byType: Record<ConcertType, number>;
  byRating: Record<Rating, number>;
  byFamiliarity: Record<Familiarity, number>;
  byTier: Record<VenueTier, number>;
}

type TotalsRow = Counts &
  Record<ConcertType | Rating | Familiarity | VenueTier, number>;

const SHOWS_BY_TRAIT = showsBy(
  [...CONCERT_TYPES, ...RATINGS, ...FAMILIARITIES],
  trait => `instr(subjectId, '[${trait}]')`,
);
const SHOWS_BY_TIER = showsBy(VENUE_TIERS, tier => `tier = '${tier}'`);

export async function readTotals(diary: Diary, scope: Scope): Promise<Totals> {
  const today = diary.today();
  const songs = isAboutLiveMusic(scope)
    ? sql`(SELECT count(*) FROM setlistSongs WHERE ${playsIn(scope, today)})`
    : sql`total(amount)`;

  const rows = await diary.db.query<TotalsRow>(sql`SELECT * FROM
    (SELECT total(count) AS shows, ${songs} AS songs, ${SHOWS_BY_TRAIT}
      FROM (${countsIn('showsWithTraits', scope, today)})),
    (SELECT count(*) AS venues, count(DISTINCT ${CITY_ID}) AS cities, count(DISTINCT country) AS countries,
        ${SHOWS_BY_TIER}
      FROM (${countsIn('showsAtVenue', scope, today)}) LEFT JOIN venues ON venues.id = subjectId),
    (SELECT count(*) AS artists FROM (${countsIn('sightings', scope, today)}))`);
  // An aggregate with no GROUP BY always gives one row.
  return totalsFrom(rows[0] as TotalsRow);
}

/** A column for each value, named after it, that adds up the shows with that value. */
function showsBy<Value>(
  values: readonly Value[],
  hasValue: (value: Value) => string,
): Sql {
  return raw(
    values
      .map(
        value =>
          `total(CASE WHEN ${hasValue(value)} THEN count END) AS "${value}"`,
      )
      .join(),
  );
}

function totalsFrom(row: TotalsRow): Totals {
  const ratedShows = sumBy(RATINGS, rating => row[rating]);
  const stars = sumBy(RATINGS, rating => rating * row[rating]);
  return {
    ...pick(row, [
      'shows',
      'artists',
      'venues',
      'cities',
      'countries',
      'songs',
    ]),
    ratedShows,
    averageRating: ratedShows > 0 ? stars / ratedShows : null,
    byType: pick(row, CONCERT_TYPES),
    byRating: pick(row, RATINGS),
    byFamiliarity: pick(row, FAMILIARITIES),
    byTier: pick(row, VENUE_TIERS),
  };
}
