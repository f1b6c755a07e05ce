import {partition} from 'es-toolkit/array';
import {REFUSALS} from '../../protocol/refusals';
import {sweepPhotos} from '../storage/photos';
import {
  readPhotoStates,
  settlePhotos,
  unsettlePhotos,
  type PhotoState,
} from '../storage/sync/photoStates';
import type {Run} from './Run';
import {
  isRefusedAs,
  problemFrom,
  type ProblemReason,
  type SyncProblem,
} from './SyncProblem';

/** In the order that they run: removals make room, and a full quota must not hold up what is fetched. */
const TRANSFERS = ['remove', 'fetch', 'upload'] as const;

interface PlannedPhoto extends PhotoState {
  key: string;
  /** `wait`: the device that has the photo has not uploaded it yet. */
  need: (typeof TRANSFERS)[number] | 'wait' | 'nothing';
}

/** These concern one photo, so the others still get their turn. */
const SINGLE_PHOTO_PROBLEMS: ProblemReason[] = [
  'unreadable',
  'tooLarge',
  'deviceTrouble',
];

/** Compares the server's photos with the records. One that no record names is left alone. */
export async function syncPhotos(run: Run): Promise<void> {
  const {diary, report} = run;
  const photos = await planPhotos(run);
  await sweepPhotos(
    diary,
    photos.filter(photo => !photo.isKept).map(({id}) => id),
  );

  const [agreed, differing] = partition(photos, ({need}) => need === 'nothing');
  await settlePhotos(diary, agreed);
  await unsettlePhotos(diary, differing);

  const queue = TRANSFERS.flatMap(need =>
    differing.filter(photo => photo.need === need),
  );
  let firstProblem: SyncProblem | undefined;
  for (const [done, photo] of queue.entries()) {
    report({step: 'photos', done, total: queue.length});
    try {
      await transfer(run, photo);
      await settlePhotos(diary, [photo]);
    } catch (error) {
      const problem = problemFrom(error);
      if (SINGLE_PHOTO_PROBLEMS.includes(problem.reason)) {
        firstProblem ??= problem;
      } else if (!isRefusedAs(REFUSALS.unknownPhoto, problem)) {
        throw problem;
      }
    }
  }
  if (firstProblem) {
    throw firstProblem;
  }
}

/** Leaves out the photos that were settled and still are. */
async function planPhotos({
  diary,
  client,
  sealer,
}: Run): Promise<PlannedPhoto[]> {
  const states = await readPhotoStates(diary.db);
  const onServer = new Set(
    states.length > 0 ? (await client.listPhotos()).ids : [],
  );

  const planned: PlannedPhoto[] = [];
  for (const photo of states) {
    const key = sealer.photoKey(photo.id);
    const isThere = onServer.has(key);
    if (photo.isSettled && isThere === Boolean(photo.isKept)) {
      continue;
    }
    if (!photo.isKept) {
      planned.push({...photo, key, need: isThere ? 'remove' : 'nothing'});
    } else if (await diary.services.photoFiles.has(photo.id)) {
      planned.push({...photo, key, need: isThere ? 'nothing' : 'upload'});
    } else {
      planned.push({...photo, key, need: isThere ? 'fetch' : 'wait'});
    }
  }
  return planned;
}

async function transfer(
  {diary, client, sealer}: Run,
  {id, key, need}: PlannedPhoto,
): Promise<void> {
  const files = diary.services.photoFiles;
  if (need === 'remove') {
    await client.removePhoto(key);
  } else if (need === 'fetch') {
    await files.write(id, await sealer.open(key, await client.getPhoto(key)));
  } else if (await files.has(id)) {
    // The user may have removed it while it waited its turn.
    await client.putPhoto(key, await sealer.seal(key, await files.read(id)));
  }
}
