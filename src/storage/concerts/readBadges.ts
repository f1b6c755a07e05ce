import sql from 'sql-template-tag';
import {earnedBadges, type Badge} from '../../domain/badges';
import type {ConcertType} from '../../domain/concert';
import type {Diary} from '../Diary';
import {attended, queryByIds, queryCount} from '../sql';
import {readGraduationShows} from '../stats/readDiscoveries';

interface StandingRow {
  id: string;
  type: ConcertType;
  date: string;
  sortKey: string;
  earlierSightings: number;
  previousSighting: string | null;
  hasTickedBucketItem: number | null;
}

/** The badges that these shows have earned, by id. A show that is not attended has no entry. */
export async function readEarnedBadges(
  diary: Diary,
  ids: string[],
): Promise<Record<string, Badge[]>> {
  const standings = await readStandings(diary, ids);
  if (standings.length === 0) {
    return {};
  }
  const [showNumbers, arrivals, graduations] = await Promise.all([
    readShowNumbers(
      diary,
      standings.map(show => show.sortKey),
    ),
    readArrivalsAbroad(diary),
    readGraduationShows(diary, ids),
  ]);

  const badges: Record<string, Badge[]> = {};
  for (const {
    id,
    type,
    date,
    sortKey,
    earlierSightings,
    previousSighting,
    hasTickedBucketItem,
  } of standings) {
    const showNumber = showNumbers.get(sortKey);
    const isLive = type !== 'screening';
    if (showNumber) {
      badges[id] = earnedBadges({
        date,
        showNumber,
        sightingNumber: isLive ? earlierSightings + 1 : null,
        previousSighting: isLive ? previousSighting : null,
        isNewCountry: arrivals.has(sortKey),
        isGraduation: graduations.has(id),
        hasTickedBucketItem: Boolean(hasTickedBucketItem),
      });
    }
  }
  return badges;
}

function readStandings(diary: Diary, ids: string[]): Promise<StandingRow[]> {
  const today = diary.today();
  return queryByIds(
    diary.db,
    ids,
    list => sql`SELECT concerts.id, concerts.type, concerts.date, concerts.sortKey,
        count(acts.artistId) AS earlierSightings, max(acts.date) AS previousSighting,
        concerts.id IN (SELECT doneConcertId FROM bucketItems) AS hasTickedBucketItem
      FROM concerts
      LEFT JOIN acts ON acts.artistId = concerts.artistId AND acts.sortKey < concerts.sortKey AND ${attended('acts', today)}
      WHERE concerts.id IN ${list} AND ${attended('concerts', today)}
      GROUP BY concerts.id`,
  );
}

/** Each attended show's place in the diary, counting from 1, by its sort key. */
async function readShowNumbers(
  diary: Diary,
  sortKeys: string[],
): Promise<Map<string, number>> {
  const isAttended = attended('concerts', diary.today());
  const sorted = [...sortKeys].sort();
  // Numbering rows is slower than counting them, so only the stretch that holds these shows is numbered.
  const before = await queryCount(
    diary.db,
    sql`SELECT count(*) AS count FROM concerts WHERE sortKey < ${sorted[0]} AND ${isAttended}`,
  );
  const rows = await queryByIds<{sortKey: string; place: number}>(
    diary.db,
    sorted,
    list => sql`SELECT sortKey, place FROM (
        SELECT sortKey, row_number() OVER (ORDER BY sortKey) AS place FROM concerts
        WHERE sortKey BETWEEN ${sorted[0]} AND ${sorted.at(-1)} AND ${isAttended}
      ) WHERE sortKey IN ${list}`,
  );
  return new Map(rows.map(({sortKey, place}) => [sortKey, before + place]));
}

/** The sort key of the first show in each country, except the country where the diary began. */
async function readArrivalsAbroad(diary: Diary): Promise<Set<string>> {
  const rows = await diary.db.query<{arrival: string}>(sql`SELECT min((
      SELECT sortKey FROM concerts WHERE venueId = venues.id AND ${attended('concerts', diary.today())}
      ORDER BY sortKey LIMIT 1
    )) AS arrival
    FROM venues WHERE country IS NOT NULL
    GROUP BY country HAVING arrival IS NOT NULL ORDER BY arrival`);
  return new Set(rows.slice(1).map(row => row.arrival));
}
