import {pick} from 'es-toolkit/object';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import {
  CONCERT_TYPES,
  FAMILIARITIES,
  type ConcertType,
  type Familiarity,
} from '../../domain/concert';
import type {Scope} from '../../domain/scope';
import {VENUE_TIERS, type VenueTier} from '../../domain/venue';
import type {Diary} from '../Diary';
import {CITY_ID, isAboutLiveMusic, playsIn, rowsIn, showsIn} from './scopeSql';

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
  Record<
    ConcertType | Rating | Familiarity | VenueTier | 'ratedShows' | 'stars',
    number
  >;

const SHOW_MIXES = join([
  showsBy('type', CONCERT_TYPES),
  showsBy('rating', RATINGS),
  showsBy('familiarity', FAMILIARITIES),
]);
const TIER_MIX = showsBy('tier', VENUE_TIERS);

export async function readTotals(diary: Diary, scope: Scope): Promise<Totals> {
  const today = diary.today();
  const isCounted = showsIn(scope, today);
  const songs = isAboutLiveMusic(scope)
    ? sql`(SELECT count(*) FROM setlistSongs WHERE ${playsIn(scope, today)})`
    : sql`total(songs)`;

  // Shows are grouped first, straight off an index, so that the many sums run over a few rows.
  const rows = await diary.db.query<TotalsRow>(sql`SELECT * FROM
    (SELECT total(shows) AS shows, ${songs} AS songs, total(shows * (rating > 0)) AS ratedShows,
        total(shows * rating) AS stars, ${SHOW_MIXES}
      FROM (SELECT rating, familiarity, type, count(*) AS shows, sum(liveSongCount) AS songs
        FROM concerts WHERE ${isCounted} GROUP BY rating, familiarity, type)),
    (SELECT count(*) AS venues, count(DISTINCT ${CITY_ID}) AS cities, count(DISTINCT country) AS countries,
        ${TIER_MIX}
      FROM (SELECT venueId, count(*) AS shows FROM concerts WHERE ${isCounted} GROUP BY venueId)
      LEFT JOIN venues ON venues.id = venueId WHERE venueId IS NOT NULL),
    (SELECT count(*) AS artists FROM (SELECT DISTINCT artistId FROM acts WHERE ${rowsIn('acts', scope, today)}))`);
  // An aggregate with no GROUP BY always gives one row.
  return totalsFrom(rows[0] as TotalsRow);
}

/** A column for each value, named after it, that adds up the shows with that value. */
function showsBy(column: string, values: readonly (string | number)[]): Sql {
  return join(
    values.map(
      value =>
        sql`total(shows * (${raw(column)} = ${value})) AS "${raw(String(value))}"`,
    ),
  );
}

function totalsFrom(row: TotalsRow): Totals {
  return {
    ...pick(row, [
      'shows',
      'artists',
      'venues',
      'cities',
      'countries',
      'songs',
      'ratedShows',
    ]),
    averageRating: row.ratedShows > 0 ? row.stars / row.ratedShows : null,
    byType: pick(row, CONCERT_TYPES),
    byRating: pick(row, RATINGS),
    byFamiliarity: pick(row, FAMILIARITIES),
    byTier: pick(row, VENUE_TIERS),
  };
}
