import {isUnlocked} from '../../domain/access';
import type {FestivalSet} from '../../domain/plans/festival';
import {Refusal} from '../../domain/Refusal';
import {changeConcerts} from '../concerts/changeConcerts';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {readTier} from '../settings';
import {readFestival, type FestivalSummary} from './readFestivals';
import {readSet} from './readSets';

/** `changeConcerts` for the paid part of the planner. Reading and deleting stay free. */
export function changePlans<Result>(
  diary: Diary,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return changeConcerts(diary, async change => {
    if (!isUnlocked(await readTier(diary))) {
      throw new Refusal(
        'freeLimit',
        'Planning a festival needs the trial or a subscription.',
      );
    }
    return work(change);
  });
}

export async function requireFestival(
  diary: Diary,
  id: string,
): Promise<FestivalSummary> {
  const festival = await readFestival(diary, id);
  if (!festival) {
    throw new Refusal('missing', 'That festival has been deleted.');
  }
  return festival;
}

export async function requireSet(
  diary: Diary,
  id: string,
): Promise<FestivalSet> {
  const set = await readSet(diary, id);
  if (!set) {
    throw new Refusal('missing', 'That set is no longer on the line-up.');
  }
  return set;
}
