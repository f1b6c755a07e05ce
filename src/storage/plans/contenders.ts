import sql, {type Sql} from 'sql-template-tag';
import {
  ranked,
  ratingsAfter,
  type BattleEntry,
  type Contender,
  type Shortlist,
} from '../../domain/plans/battle';
import {BUCKET_KIND_LABELS} from '../../domain/plans/bucket';
import type {BattlePool} from '../../domain/records';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import {readBucketList} from './bucketList';
import {readMatches} from './matches';
import {readSongWishes} from './songWishes';

/** "Top rated" goes down the stars until it holds at least this many shows. */
const LEAST_TOP_RATED = 12;

/** Who takes part in a pool. The shortlist applies to shows only. */
export async function readContenders(
  diary: Diary,
  pool: BattlePool,
  shortlist: Shortlist,
): Promise<Contender[]> {
  switch (pool) {
    case 'bestShows':
      return readShows(diary, shortlist);
    case 'bucket':
      return (await readBucketList(diary))
        .filter(item => !item.done)
        .map(({id, label, city, kind}) =>
          undated(id, label, city ?? BUCKET_KIND_LABELS[kind]),
        );
    case 'songsToHear':
      return (await readSongWishes(diary))
        .filter(wish => !wish.doneConcertId)
        .map(({id, title, artist}) => undated(id, title, artist));
  }
}

/** A pool's entries, best first. */
export async function readRanking(
  diary: Diary,
  pool: BattlePool,
  shortlist: Shortlist = 'all',
): Promise<BattleEntry[]> {
  const [contenders, matches] = await Promise.all([
    readContenders(diary, pool, shortlist),
    readMatches(diary, pool),
  ]);
  return ranked(pool, contenders, ratingsAfter(matches));
}

/** The years with enough attended shows for a battle, latest first. */
export async function readBattleYears(diary: Diary): Promise<Shortlist[]> {
  const rows = await diary.db.query<{
    year: Shortlist;
  }>(sql`SELECT substr(sortKey, 1, 4) AS year FROM concerts
    WHERE ${attended('concerts', diary.today())} GROUP BY year HAVING count(*) > 1 ORDER BY year DESC`);
  return rows.map(row => row.year);
}

function undated(refId: string, title: string, detail: string): Contender {
  return {refId, title, detail, date: null, photoId: null};
}

function readShows(diary: Diary, shortlist: Shortlist): Promise<Contender[]> {
  const isAttended = attended('concerts', diary.today());
  return diary.db
    .query(sql`SELECT concerts.id AS refId, coalesce(artists.name, '') AS title,
      coalesce(festivals.name, venues.name) AS detail, date, coverPhotoId AS photoId
    FROM concerts LEFT JOIN artists ON artists.id = artistId
    LEFT JOIN venues ON venues.id = concerts.venueId LEFT JOIN festivals ON festivals.id = festivalId
    WHERE ${isAttended} AND ${shortlisted(shortlist, isAttended)} ORDER BY rating DESC, sortKey DESC`);
}

function shortlisted(shortlist: Shortlist, isAttended: Sql): Sql {
  switch (shortlist) {
    case 'all':
      return sql`1`;
    case 'topRated':
      return sql`coalesce(rating, 0) >= coalesce((SELECT rating FROM concerts WHERE ${isAttended}
        ORDER BY rating DESC LIMIT 1 OFFSET ${LEAST_TOP_RATED - 1}), 0)`;
    default:
      return sql`sortKey >= ${shortlist} AND sortKey < ${String(Number(shortlist) + 1)}`;
  }
}
