import {pick} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import type {Concert} from '../../domain/concert';
import {artistIdOf, songIdOf} from '../../domain/ids';
import {ratingsAfter} from '../../domain/plans/battle';
import type {BattlePool} from '../../domain/records';
import {performancesOf} from '../../domain/setlist';
import {photoFileName} from '../../importing/backup/format';
import type {Diary} from '../Diary';
import {readSets} from '../festivals/readSets';
import {readBucketList} from '../plans/bucketList';
import {readMatches} from '../plans/matches';
import {NO_LIMIT} from '../sql';
import {readDiscoveries} from '../stats/readDiscoveries';

// The part of a backup that is for people and other programs: the diary as plain lists of entities.

export type EntityLists = Record<string, object[]>;

const POOLS: BattlePool[] = ['bucket', 'bestShows', 'songsToHear'];

export function entitiesOfConcerts(concerts: Concert[]): EntityLists {
  return {
    concerts: concerts.map(concert => ({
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
    })),
    setlistSongs: concerts.flatMap(setlistSongsOf),
    photos: concerts.flatMap(concert =>
      concert.photos.map(({id, cropJson}, orderIndex) => ({
        id,
        concertId: concert.id,
        localUri: photoFileName(id),
        cropJson,
        orderIndex,
      })),
    ),
  };
}

function setlistSongsOf(concert: Concert): object[] {
  const rows: object[] = [];
  for (const {artist, songs} of performancesOf(concert)) {
    const artistId = artistIdOf(artist);
    for (const {title, isEncore, isCover} of songs) {
      const position = rows.length;
      rows.push({
        id: `${concert.id}/${position}`,
        concertId: concert.id,
        songId: songIdOf(artistId, title),
        position,
        isEncore,
        isCover,
      });
    }
  }
  return rows;
}

export async function readOtherEntities(diary: Diary): Promise<EntityLists> {
  const {db} = diary;
  return {
    artists: await readArtists(diary),
    venues: await db.query(
      sql`SELECT id, name, city, country, lat, lng, capacity, tier FROM venues ORDER BY id`,
    ),
    songs: await db.query(sql`SELECT id, title, artistId FROM songs
      WHERE EXISTS (SELECT 1 FROM setlistSongs WHERE songId = songs.id) ORDER BY id`),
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
