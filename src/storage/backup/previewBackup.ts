import {difference, uniq} from 'es-toolkit/array';
import type {ConcertDate} from '../../domain/dates';
import type {DiaryRecord, Fields, RecordKind} from '../../domain/records';
import type {Backup} from '../../importing/backup/format';
import {mapInSlices} from '../../domain/mapInSlices';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';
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
}

export async function previewBackup(
  diary: Diary,
  {exportedAt, records}: Backup,
): Promise<BackupPreview> {
  const ofKind = (...kinds: RecordKind[]): DiaryRecord[] =>
    records.filter(({kind}) => kinds.includes(kind));
  const concerts = ofKind('concert');
  const stored = await readRecords(
    diary.db,
    concerts.map(({id}) => id),
  );
  const ourShows = new Map(stored.map(record => [record.id, record]));

  const shows = {added: 0, updated: 0, unchanged: 0};
  const effects = await mapInSlices(concerts, theirs =>
    effectOn(ourShows.get(theirs.id), theirs),
  );
  for (const effect of effects) {
    shows[effect] += 1;
  }
  const dates = concerts
    .flatMap(({fields}) => (fields as Fields<'concert'>).date ?? [])
    .sort();
  const photoIds = uniq(concerts.flatMap(photoIdsOf));

  return {
    exportedAt,
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    shows,
    festivalCount: ofKind('festival').length,
    goalCount: ofKind('bucketItem', 'songWish').length,
    photoCount: photoIds.length,
    wantedPhotoIds: difference(photoIds, await withFiles(diary, photoIds)),
  };
}

function effectOn(
  ours: DiaryRecord | undefined,
  theirs: DiaryRecord,
): keyof BackupPreview['shows'] {
  if (!ours) {
    return 'added';
  }
  const {stamps} = mergeRecord(ours, theirs, 'backup');
  return Object.keys(stamps).every(name => stamps[name] === ours.stamps[name])
    ? 'unchanged'
    : 'updated';
}
