import sql, {raw, type Sql} from 'sql-template-tag';
import {countryName} from '../../domain/countries';
import type {ConcertDate} from '../../domain/dates';
import type {Named, Scope, SubjectKind} from '../../domain/scope';
import type {Diary} from '../Diary';
import {limitTo, queryCount} from '../sql';
import {countedAfresh, countsIn, type CountKind} from './countsSql';
import {keyIn, matchesSearch, NAMES, titleKeyIn} from './namesSql';
import {CITY_ID} from './scopeSql';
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
  counts: CountKind;
  /** For a city or a country, the id of the one that a venue is in. */
  place?: Sql;
  /** What a search looks in. */
  key: Sql;
  /** What A to Z goes by, if not `key`. */
  sortKey?: Sql;
}

const NAME_KEY = keyIn('subjectId');

const SOURCES: Record<SubjectKind, Source> = {
  artist: {counts: 'sightings', key: NAME_KEY},
  song: {
    counts: 'playings',
    key: NAME_KEY,
    sortKey: titleKeyIn('subjectId'),
  },
  venue: {counts: 'daysAtVenue', key: NAME_KEY},
  companion: {counts: 'daysTogether', key: NAME_KEY},
  city: {counts: 'showsAtVenue', place: CITY_ID, key: sql`subjectId`},
  country: {
    counts: 'showsAtVenue',
    place: sql`country`,
    key: sql`lower(subjectId)`,
  },
};

const DATES: Partial<Record<RankingOrder, string>> = {
  latest: 'max(date)',
  earliest: 'min(date)',
};

/** Ties go by id, which is alphabetical. */
export async function readRanking(
  diary: Diary,
  query: RankingQuery,
  {limit, offset = 0}: Slice,
): Promise<Ranked[]> {
  const {kind, order = 'most'} = query;
  const {key, sortKey = key} = SOURCES[kind];
  const sorting = {
    most: sql`count DESC`,
    name: sortKey,
    latest: sql`date DESC`,
    earliest: sql`date`,
  }[order];

  // The page is cut first, so names are looked up only for the rows on it.
  const rows = await diary.db
    .query<Ranked>(sql`SELECT subjectId AS id, ${nameColumns(kind)}, count, date
    FROM (SELECT * FROM ${matchingSubjects(diary, query)} ORDER BY ${sorting}, subjectId ${limitTo(limit, offset)})
    ORDER BY ${sorting}, subjectId`);
  return rows.map(row => withCountryNamed(kind, row));
}

/** How many different artists, songs and so on the whole ranking holds. */
export function readRankingSize(
  diary: Diary,
  query: RankingQuery,
): Promise<number> {
  return queryCount(
    diary.db,
    sql`SELECT count(*) AS count FROM ${matchingSubjects(diary, query)}`,
  );
}

function matchingSubjects(
  diary: Diary,
  {kind, scope, search = '', order = 'most'}: RankingQuery,
): Sql {
  const {counts, place, key} = SOURCES[kind];
  const date = DATES[order];
  const counted = date
    ? countedAfresh(counts, scope, diary.today(), date)
    : countsIn(counts, scope, diary.today());
  const subjects = place
    ? sql`SELECT ${place} AS subjectId, sum(count) AS count, ${raw(date ?? 'NULL')} AS date
      FROM (${counted}) AS byVenue CROSS JOIN venues ON venues.id = byVenue.subjectId
      WHERE ${place} IS NOT NULL GROUP BY ${place}`
    : counted;
  return sql`(${subjects}) WHERE ${matchesSearch(key, search)}`;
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
