import {difference} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {FREE_CONCERT_LIMIT, isUnlocked} from '../../domain/access';
import {photosOf} from '../../domain/concertFields';
import {mapInSlices} from '../../domain/mapInSlices';
import {Refusal} from '../../domain/Refusal';
import type {Diary} from '../Diary';
import {stageLoosePhotos, sweepPhotos} from '../photos';
import {stageTicks, type TickRule} from '../plans/ticks';
import type {Change, Transition} from '../records/Change';
import {readTier} from '../settings';
import {limitTo, queryCount} from '../sql';

/** `Diary.write` with the rules that hold however a show is added, edited or deleted. */
export async function changeConcerts<Result>(
  diary: Diary,
  work: (change: Change) => Result | Promise<Result>,
  tickRule: TickRule = 'newMatches',
): Promise<Result> {
  const done = await diary.write(async change => {
    const result = await work(change);
    const concerts = await change.transitions('concert');
    await enforceFreeLimit(diary, concerts);
    await stageTicks(change, concerts, diary.today(), tickRule);

    const droppedPhotoIds = (await mapInSlices(concerts, droppedPhotos)).flat();
    stageLoosePhotos(change, droppedPhotoIds);
    return {result, droppedPhotoIds};
  });
  await sweepPhotos(diary, done.droppedPhotoIds);
  return done.result;
}

/** How many more shows the diary may take: Infinity on a trial or a subscription. */
export async function readRoomForConcerts(diary: Diary): Promise<number> {
  if (isUnlocked(await readTier(diary))) {
    return Infinity;
  }
  const countUpToLimit = await queryCount(
    diary.db,
    sql`SELECT count(*) AS count FROM (SELECT 1 FROM concerts ${limitTo(FREE_CONCERT_LIMIT)})`,
  );
  return FREE_CONCERT_LIMIT - countUpToLimit;
}

async function enforceFreeLimit(
  diary: Diary,
  concerts: Transition<'concert'>[],
): Promise<void> {
  const added = concerts.filter(({before, after}) => after && !before).length;
  if (added > 0 && added > (await readRoomForConcerts(diary))) {
    throw new Refusal(
      'freeLimit',
      `The free diary holds ${FREE_CONCERT_LIMIT} shows.`,
    );
  }
}

function droppedPhotos({before, after}: Transition<'concert'>): string[] {
  return difference(
    photosOf(before ?? {}).map(photo => photo.id),
    photosOf(after ?? {}).map(photo => photo.id),
  );
}
