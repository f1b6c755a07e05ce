import {difference} from 'es-toolkit/array';
import {pick, pickBy} from 'es-toolkit/object';
import {isEmptyObject} from 'es-toolkit/predicate';
import {membersOf, type DiaryRecord, type Fields} from '../../domain/records';
import type {Settings} from '../../domain/settings';
import {haveSameStamps, isClearedStamp} from '../../domain/stamps';
import type {Diary} from '../Diary';
import {stageLoosePhotos, sweepPhotos} from '../photos';
import type {Change} from '../records/Change';
import {forEachWithStored} from '../records/readRecords';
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

/** What a pull or a restore adds to the merge that they share. */
interface MergeSteps {
  source: MergeSource;
  /** Asked once the write has its turn, when nothing else can change the diary. */
  needsMerging?(record: DiaryRecord): boolean;
  afterEach(change: Change, merge: Merge): void;
  afterAll(change: Change): void;
}

/** Merges records from the server, and saves the cursor that covers them in the same transaction. */
export function mergePulled(
  diary: Diary,
  records: DiaryRecord[],
  cursor: string,
): Promise<void> {
  const nothingToSend: string[] = [];
  return mergeRecords(diary, records, {
    source: 'pull',
    afterEach(_, {merged, theirs}) {
      if (haveSameStamps(merged, theirs)) {
        nothingToSend.push(merged.id);
      }
    },
    afterAll(change) {
      change.runLocally(deleteRows('outbox', nothingToSend));
      stageCursor(change, cursor);
    },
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
  needsMerging?: MergeSteps['needsMerging'],
): Promise<void> {
  const held = records.filter(record => !isTombstone(record));
  const undeletedIds = new Set<unknown>();
  const alreadyKnown: DiaryRecord[] = [];
  return mergeRecords(diary, held, {
    source: 'backup',
    needsMerging,
    afterEach(change, merge) {
      const {ours, theirs} = merge;
      if (!ours || isTombstone(ours)) {
        undeletedIds.add(theirs.id);
      }
      if (ours && isTombstone(ours)) {
        stageUndeleting(change, merge);
      }
      // A goal that was changed to another target has a new `createdAt`.
      if (ours && ours.fields.createdAt === theirs.fields.createdAt) {
        alreadyKnown.push(theirs);
      }
    },
    afterAll(change) {
      fillSettings(change, settings);
      alreadyKnown.forEach(record =>
        stageRelinking(change, record, undeletedIds),
      );
    },
  });
}

function stageUndeleting(change: Change, {theirs, merged}: Merge): void {
  const clearedValues = pickBy(theirs.fields, (_, name) =>
    isClearedStamp(merged.stamps[name] ?? ''),
  );
  change.restore(merged.kind, merged.id);
  change.fill(merged.kind, merged.id, clearedValues);
}

/** Deleting a show reopened its goals, and deleting a festival let go of its shows. Undeleting undoes both. */
function stageRelinking(
  change: Change,
  {kind, id, fields}: DiaryRecord,
  undeletedIds: Set<unknown>,
): void {
  const links = pick(fields, ['doneConcertId', 'festivalId']);
  const lostLinks = pickBy(links, linkedId => undeletedIds.has(linkedId));
  if (!isEmptyObject(lostLinks)) {
    change.fill(kind, id, lostLinks);
  }
}

/** No id may come twice. */
async function mergeRecords(
  diary: Diary,
  incoming: DiaryRecord[],
  {source, needsMerging = () => true, afterEach, afterAll}: MergeSteps,
): Promise<void> {
  const droppedPhotoIds: string[] = [];
  await diary.write(async change => {
    const records = incoming.filter(needsMerging);
    await forEachWithStored(diary.db, records, (theirs, ours) => {
      const merged = ours ? mergeRecord(ours, theirs, source) : theirs;
      if (!ours) {
        change.putNew(merged);
      } else if (!haveSameStamps(merged, ours)) {
        change.put(merged);
        droppedPhotoIds.push(
          ...difference(photoIdsOf(ours), photoIdsOf(merged)),
        );
      }
      afterEach(change, {ours, theirs, merged});
    });
    afterAll(change);
    stageLoosePhotos(change, droppedPhotoIds);
  });
  await sweepPhotos(diary, droppedPhotoIds);
}

export function photoIdsOf({fields}: DiaryRecord): string[] {
  return membersOf(fields as Fields<'concert'>, 'photo').map(([id]) => id);
}
