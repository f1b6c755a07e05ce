import {difference, sortBy} from 'es-toolkit/array';
import {pick, pickBy} from 'es-toolkit/object';
import {isEmptyObject, isEqual} from 'es-toolkit/predicate';
import {mapInSlices} from '../../domain/mapInSlices';
import {membersOf, type DiaryRecord, type Fields} from '../../domain/records';
import type {Settings} from '../../domain/settings';
import {isClearedStamp} from '../../domain/stamps';
import type {Diary} from '../Diary';
import {stageLoosePhotos, sweepPhotos} from '../photos';
import type {Change} from '../records/Change';
import {readRecordsAndTombstones} from '../records/readRecords';
import {isTombstone} from '../records/tombstones';
import {fillSettings} from '../settings';
import {deleteRows} from '../sql';
import {stageCursor} from './link';
import {mergeRecord, type MergeSource} from './mergeRecord';

interface Merge {
  ours: DiaryRecord | undefined;
  theirs: DiaryRecord;
  merged: DiaryRecord;
}

/** Merges a page from the server, and saves the cursor that covers it in the same transaction. */
export function mergePulled(
  diary: Diary,
  records: DiaryRecord[],
  cursor: string,
): Promise<void> {
  return mergeRecords(diary, records, 'pull', (change, merges) => {
    const nothingToSend = merges
      .filter(({merged, theirs}) => isEqual(merged.stamps, theirs.stamps))
      .map(({merged}) => merged.id);
    change.runLocally(deleteRows('outbox', nothingToSend));
    stageCursor(change, cursor);
  });
}

/**
 * Merges a backup's records, checked by `recordSchema`, in one transaction and past the free limit. It deletes
 * no record, and whatever it holds is undeleted. Write its photos with `photoFiles.write`.
 */
export function mergeBackup(
  diary: Diary,
  records: DiaryRecord[],
  settings: Partial<Settings> = {},
): Promise<void> {
  // An artist's songs lie together in each index, so SQLite stores a big diary fastest an artist at a time.
  const held = sortBy(records, [({fields}) => String(fields.artistId)]).filter(
    record => !isTombstone(record),
  );
  return mergeRecords(diary, held, 'backup', (change, merges) => {
    fillSettings(change, settings);
    for (const {ours, theirs, merged} of merges) {
      if (ours && isTombstone(ours)) {
        const clearedValues = pickBy(theirs.fields, (_, name) =>
          isClearedStamp(merged.stamps[name] ?? ''),
        );
        change.restore(ours.kind, ours.id);
        change.fill(ours.kind, ours.id, clearedValues);
      }
    }
    stageRelinking(change, merges);
  });
}

/** Deleting a show reopened its goals, and deleting a festival let go of its shows. Undeleting undoes both. */
function stageRelinking(change: Change, merges: Merge[]): void {
  const undeletedIds = new Set<unknown>(
    merges
      .filter(({ours}) => !ours || isTombstone(ours))
      .map(({theirs}) => theirs.id),
  );
  for (const {ours, theirs} of merges) {
    // A goal that was changed to another target has a new `createdAt`.
    if (ours && ours.fields.createdAt === theirs.fields.createdAt) {
      const links = pick(theirs.fields, ['doneConcertId', 'festivalId']);
      const lostLinks = pickBy(links, id => undeletedIds.has(id));
      if (!isEmptyObject(lostLinks)) {
        change.fill(ours.kind, ours.id, lostLinks);
      }
    }
  }
}

async function mergeRecords(
  diary: Diary,
  incoming: DiaryRecord[],
  source: MergeSource,
  finish: (change: Change, merges: Merge[]) => void,
): Promise<void> {
  const droppedPhotoIds = await diary.write(async change => {
    const stored = await readRecordsAndTombstones(
      diary.db,
      incoming.map(({id}) => id),
    );
    const current = new Map(stored.map(record => [record.id, record]));

    const merges = await mapInSlices(incoming, (theirs): Merge => {
      const ours = current.get(theirs.id);
      const merged = ours ? mergeRecord(ours, theirs, source) : theirs;
      if (!isEqual(merged.stamps, ours?.stamps)) {
        current.set(merged.id, merged);
        change.put(merged);
      }
      return {ours, theirs, merged};
    });
    finish(change, merges);

    const dropped = merges.flatMap(({ours, merged}) =>
      ours ? difference(photoIdsOf(ours), photoIdsOf(merged)) : [],
    );
    stageLoosePhotos(change, dropped);
    return dropped;
  });
  await sweepPhotos(diary, droppedPhotoIds);
}

export function photoIdsOf({fields}: DiaryRecord): string[] {
  return membersOf(fields as Fields<'concert'>, 'photo').map(([id]) => id);
}
