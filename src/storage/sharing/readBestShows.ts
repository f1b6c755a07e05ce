import {orderBy} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {ranked, ratingsAfter, type Contender} from '../../domain/plans/battle';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {readMatches} from '../plans/matches';
import {attended} from '../sql';

const POOL = 'bestShows';

/** The shows that have been in a battle, best first. */
export async function readBestShows(diary: Diary): Promise<Contender[]> {
  const ratings = ratingsAfter(await readMatches(diary, POOL));
  const shows = await readSummaries(diary, {
    where: sql`${attended('concerts', diary.today())} AND id IN (
      SELECT winnerId FROM matchResults WHERE pool = ${POOL} UNION SELECT loserId FROM matchResults WHERE pool = ${POOL})`,
    order: 'newestFirst',
    limit: ratings.size,
  });
  const contenders = orderBy(shows, [show => show.rating ?? 0], ['desc']).map(
    show => ({
      refId: show.id,
      title: show.artist,
      detail: show.venueName,
      date: show.date,
      photoId: show.coverPhotoId,
    }),
  );
  return ranked(POOL, contenders, ratings);
}
