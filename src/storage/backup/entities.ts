import {pick} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import type {Concert} from '../../domain/concert';
import {artistIdOf} from '../../domain/ids';
import {ratingsAfter} from '../../domain/plans/battle';
import type {BattlePool} from '../../domain/records';
import {photoFileName} from '../../importing/backup/format';
import type {Diary} from '../Diary';
import {readSets} from '../festivals/readSets';
import {readBucketList} from '../plans/bucketList';
import {readMatches} from '../plans/matches';
import {NO_LIMIT, queryByIds} from '../sql';
import {LISTED_SONGS} from '../stats/namesSql';
import {readDiscoveries} from '../stats/readDiscoveries';

// The part of a backup that is for people and other programs: the diary as plain lists of entities.

const POOLS: BattlePool[] = ['bucket', 'bestShows', 'songsToHear'];

export function concertEntityOf(concert: Concert): object {
  return {
    ...pick(concert, [
      'id',
      'artistId',
      'supportArtistIds',
      'venueId',
      'festivalId',
      'date',
      'doorsTime',
      'setTime',
      'type',
      'familiarity',
      'rating',
      'moodNote',
      'priceMinor',
      'currency',
      'companionIds',
      'source',
      'status',
      'createdAt',
      'updatedAt',
    ]),
    coHeadlinerIds: concert.acts
      .filter(act => act.role === 'coHeadliner')
      .map(act => artistIdOf(act.name)),
  };
}

export async function readSetlistSongs(
  {db}: Diary,
  concertIds: string[],
): Promise<object[]> {
  const rows = await queryByIds<{isEncore: 0 | 1; isCover: 0 | 1}>(
    db,
    concertIds,
    list => sql`SELECT concertId || '/' || position AS id, concertId, songId, position, isEncore, isCover
      FROM setlistSongs WHERE concertId IN ${list} ORDER BY concertId, position`,
  );
  return rows.map(row => ({
    ...row,
    isEncore: row.isEncore === 1,
    isCover: row.isCover === 1,
  }));
}

export function readSongsOfArtists(
  {db}: Diary,
  artistIds: string[],
): Promise<object[]> {
  return queryByIds(
    db,
    artistIds,
    list =>
      sql`SELECT id, title, artistId FROM ${LISTED_SONGS} WHERE artistId IN ${list} ORDER BY artistId, id`,
  );
}

export async function readOtherEntities(
  diary: Diary,
): Promise<Record<string, object[]>> {
  const {db} = diary;
  return {
    artists: await readArtists(diary),
    venues: await db.query(
      sql`SELECT id, name, city, country, lat, lng, capacity, tier FROM venues ORDER BY id`,
    ),
    photos: await readPhotos(diary),
    companions: await db.query(
      sql`SELECT id, name FROM companions ORDER BY id`,
    ),
    bucketItems: (await readBucketList(diary)).map(item =>
      pick(item, [
        'id',
        'kind',
        'refId',
        'label',
        'targetYear',
        'done',
        'doneConcertId',
        'elo',
      ]),
    ),
    songWishes: await db.query(
      sql`SELECT id, artistId, title, doneConcertId FROM songWishes ORDER BY id`,
    ),
    battleEntries: (
      await Promise.all(POOLS.map(pool => readBattleEntries(diary, pool)))
    ).flat(),
    festivals: await db.query(
      sql`SELECT id, name, startDate, endDate, venueId, priceMinor, currency FROM festivals ORDER BY id`,
    ),
    festivalSets: (await readSets(diary)).map(set =>
      pick(set, [
        'id',
        'festivalId',
        'artistId',
        'stage',
        'day',
        'start',
        'end',
        'planned',
        'concertId',
      ]),
    ),
  };
}

async function readPhotos({db}: Diary): Promise<object[]> {
  const photos = await db.query<{id: string}>(
    sql`SELECT id, concertId, cropJson, orderIndex FROM photos ORDER BY concertId, orderIndex`,
  );
  return photos.map(photo => ({...photo, localUri: photoFileName(photo.id)}));
}

async function readArtists(diary: Diary): Promise<object[]> {
  const artists = await diary.db.query<{id: string}>(
    sql`SELECT id, name, externalId, imageUrl FROM artists ORDER BY id`,
  );
  const found = await readDiscoveries(diary, {}, {limit: NO_LIMIT});
  const discoveries = new Map(found.map(find => [find.artistId, find]));
  return artists.map(artist => {
    const {firstSeenAsSupport = null, headlinedLargeAt = null} =
      discoveries.get(artist.id) ?? {};
    return {...artist, firstSeenAsSupport, headlinedLargeAt};
  });
}

async function readBattleEntries(
  diary: Diary,
  pool: BattlePool,
): Promise<object[]> {
  const ratings = ratingsAfter(await readMatches(diary, pool));
  return [...ratings].map(([refId, rating]) => ({
    id: `${pool}:${refId}`,
    pool,
    refId,
    ...rating,
  }));
}
