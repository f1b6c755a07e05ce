import sql, {type Sql} from 'sql-template-tag';
import {countryName} from '../../domain/countries';
import type {ConcertDate, Day} from '../../domain/dates';
import type {Named, Scope, SubjectKind} from '../../domain/scope';
import type {Diary} from '../Diary';
import {queryCount} from '../sql';
import {keyIn, matchesSearch, NAMES} from './namesSql';
import {CITY_ID, playsIn, rowsIn, showsIn} from './scopeSql';
import type {Slice} from './Slice';

export const RANKING_ORDERS = ['most', 'name', 'latest', 'earliest'] as const;
export type RankingOrder = (typeof RANKING_ORDERS)[number];

export interface RankingQuery {
  kind: SubjectKind;
  scope: Scope;
  search?: string;
  order?: RankingOrder;
}

export interface Ranked extends Named {
  /** Sightings of an artist, playings of a song, days at a venue or with a companion, shows in a city or country. */
  count: number;
  /** The date that the list is sorted by, if it is sorted by one. */
  date: ConcertDate | null;
}

interface Source {
  id: Sql;
  /** What a search looks in. */
  key: Sql;
  /** What A to Z goes by, if not `key`. */
  sortKey?: Sql;
  count: Sql;
  rows(scope: Scope, today: Day): Sql;
}

const EVERY_ROW = sql`count(*)`;
const ONCE_A_DAY = sql`count(DISTINCT outing)`;

const showsAtVenuesWith =
  (column: Sql): Source['rows'] =>
  (scope, today) =>
    sql`venues JOIN concerts ON venueId = venues.id WHERE ${column} IS NOT NULL AND ${showsIn(scope, today)}`;

const SOURCES: Record<SubjectKind, Source> = {
  artist: {
    id: sql`artistId`,
    key: keyIn('artistId'),
    count: EVERY_ROW,
    rows: (scope, today) => sql`acts WHERE ${rowsIn('acts', scope, today)}`,
  },
  song: {
    id: sql`songId`,
    key: keyIn('songId'),
    sortKey: sql`(SELECT titleKey FROM songs WHERE songs.id = songId)`,
    count: EVERY_ROW,
    rows: (scope, today) => sql`setlistSongs WHERE ${playsIn(scope, today)}`,
  },
  venue: {
    id: sql`venueId`,
    key: keyIn('venueId'),
    count: ONCE_A_DAY,
    // The plus keeps SQLite from choosing the venue index for this test over a better one for the scope.
    rows: (scope, today) =>
      sql`concerts WHERE +venueId IS NOT NULL AND ${showsIn(scope, today)}`,
  },
  companion: {
    id: sql`companionId`,
    key: keyIn('companionId'),
    count: ONCE_A_DAY,
    rows: (scope, today) =>
      sql`concertCompanions WHERE ${rowsIn('concertCompanions', scope, today)}`,
  },
  city: {
    id: CITY_ID,
    key: sql`cityKey`,
    count: EVERY_ROW,
    rows: showsAtVenuesWith(sql`cityKey`),
  },
  country: {
    id: sql`country`,
    key: sql`lower(country)`,
    count: EVERY_ROW,
    rows: showsAtVenuesWith(sql`country`),
  },
};

/** Ties go by id, which is alphabetical. */
export async function readRanking(
  diary: Diary,
  query: RankingQuery,
  {limit, offset = 0}: Slice,
): Promise<Ranked[]> {
  const {kind, order = 'most'} = query;
  const {id, key, sortKey = key, count} = SOURCES[kind];
  const measure = {
    most: count,
    name: sortKey,
    latest: sql`max(date)`,
    earliest: sql`min(date)`,
  }[order];
  const direction =
    order === 'most' || order === 'latest' ? sql`DESC` : sql`ASC`;
  const date =
    order === 'latest' || order === 'earliest' ? sql`measure` : sql`NULL`;

  // The page is cut first, so names are looked up only for the rows on it.
  const rows = await diary.db
    .query<Ranked>(sql`SELECT subjectId AS id, ${nameColumns(kind)}, count, ${date} AS date
    FROM (SELECT ${id} AS subjectId, ${count} AS count, ${measure} AS measure FROM ${matchingRows(diary, query)}
      GROUP BY subjectId ORDER BY measure ${direction}, subjectId LIMIT ${limit} OFFSET ${offset})
    ORDER BY measure ${direction}, subjectId`);
  return rows.map(row => withCountryNamed(kind, row));
}

/** How many different artists, songs and so on the whole ranking holds. */
export function readRankingSize(
  diary: Diary,
  query: RankingQuery,
): Promise<number> {
  return queryCount(
    diary.db,
    sql`SELECT count(*) AS count FROM (SELECT DISTINCT ${SOURCES[query.kind].id} FROM ${matchingRows(diary, query)})`,
  );
}

function matchingRows(
  diary: Diary,
  {kind, scope, search = ''}: RankingQuery,
): Sql {
  const {rows, key} = SOURCES[kind];
  return sql`${rows(scope, diary.today())} AND ${matchesSearch(key, search)}`;
}

function nameColumns(kind: SubjectKind): Sql {
  if (kind === 'country') {
    return sql`subjectId AS name, NULL AS detail`;
  }
  if (kind === 'city') {
    const joint = sql`instr(subjectId, char(9))`;
    return sql`(SELECT min(city) FROM venues WHERE cityKey = substr(subjectId, 1, ${joint} - 1)) AS name,
      nullif(substr(subjectId, ${joint} + 1), '') AS detail`;
  }
  return sql`coalesce((SELECT name FROM ${NAMES[kind]} WHERE id = subjectId), ${keyIn('subjectId')}) AS name,
    (SELECT detail FROM ${NAMES[kind]} WHERE id = subjectId) AS detail`;
}

function withCountryNamed(kind: SubjectKind, row: Ranked): Ranked {
  if (kind === 'country') {
    return {...row, name: countryName(row.id)};
  }
  return kind === 'city' && row.detail
    ? {...row, detail: countryName(row.detail)}
    : row;
}
