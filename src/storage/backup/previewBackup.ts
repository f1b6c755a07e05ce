import {difference, uniq} from 'es-toolkit/array';
import type {ConcertDate} from '../../domain/dates';
import type {DiaryRecord, Fields, RecordKind} from '../../domain/records';
import {haveSameStamps} from '../../domain/stamps';
import type {Backup} from '../../importing/backup/format';
import type {Diary} from '../Diary';
import {forEachWithStored} from '../records/readRecords';
import {isTombstone} from '../records/tombstones';
import {mergeRecord} from '../sync/mergeRecord';
import {photoIdsOf} from '../sync/mergeRecords';
import {withFiles} from './withFiles';

/** What a backup holds, and what restoring it would do. */
export interface BackupPreview {
  exportedAt: string;
  firstDate: ConcertDate | null;
  lastDate: ConcertDate | null;
  shows: {added: number; updated: number; unchanged: number};
  festivalCount: number;
  goalCount: number;
  photoCount: number;
  /** The backup's photos that this device does not have. */
  wantedPhotoIds: string[];
  /** The rest of the backup's photos. */
  presentPhotoIds: string[];
  /** The shows that were just the same in the diary at its `changeCount`. */
  identicalIds: Set<string>;
  changeCount: number;
}

export async function previewBackup(
  diary: Diary,
  {exportedAt, records}: Backup,
): Promise<BackupPreview> {
  const ofKind = (...kinds: RecordKind[]): DiaryRecord[] =>
    records.filter(({kind}) => kinds.includes(kind));
  const concerts = ofKind('concert');
  const shows = {added: 0, updated: 0, unchanged: 0};
  const identicalIds = new Set<string>();
  const {changeCount} = diary;
  await forEachWithStored(diary.db, concerts, (theirs, ours) => {
    const effect = effectOn(ours, theirs);
    shows[effect] += 1;
    if (ours && effect === 'unchanged' && haveSameStamps(ours, theirs)) {
      identicalIds.add(theirs.id);
    }
  });
  const dates = concerts
    .flatMap(({fields}) => (fields as Fields<'concert'>).date ?? [])
    .sort();
  const photoIds = uniq(concerts.flatMap(photoIdsOf));
  const presentPhotoIds = await withFiles(diary, photoIds);

  return {
    exportedAt,
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    shows,
    festivalCount: ofKind('festival').length,
    goalCount: ofKind('bucketItem', 'songWish').length,
    photoCount: photoIds.length,
    identicalIds,
    changeCount,
    wantedPhotoIds: difference(photoIds, presentPhotoIds),
    presentPhotoIds,
  };
}

function effectOn(
  ours: DiaryRecord | undefined,
  theirs: DiaryRecord,
): keyof BackupPreview['shows'] {
  if (!ours || isTombstone(ours)) {
    return 'added';
  }
  return haveSameStamps(mergeRecord(ours, theirs, 'backup'), ours)
    ? 'unchanged'
    : 'updated';
}
