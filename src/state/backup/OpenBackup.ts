import {difference} from 'es-toolkit/array';
import type {DiaryRecord} from '../../domain/records';
import {photoFileName, type Backup} from '../../importing/backup/format';
import type {PickedFile, Watcher} from '../../services/files';
import type {BackupPreview} from '../../storage/backup/previewBackup';
import {stopIfCancelled} from '../../storage/backup/watching';
import {withFiles} from '../../storage/backup/withFiles';
import {stageLoosePhotos, sweepPhotos} from '../../storage/photos';
import {catchUpTicks} from '../../storage/plans/ticks';
import {mergeBackup} from '../../storage/sync/mergeRecords';
import type {EndpointContext} from '../api';
import {failureFrom} from '../failure';

export type BackupContext = Pick<EndpointContext, 'diary' | 'services'>;

export interface RestoreResult {
  unreadablePhotoCount: number;
  /** The shows are restored, but copying the last photos failed, as on a full disk. */
  hasUncopiedPhotos: boolean;
}

interface PhotoFile {
  id: string;
  file: PickedFile;
}

/** A backup that has been read and checked, and waits for the user's word. As a class, it is not walked by the store. */
export class OpenBackup {
  readonly preview: BackupPreview;
  /** Photos that are neither in the file nor on this device. */
  readonly missingPhotoCount: number;
  private readonly app: BackupContext;
  private readonly backup: Backup;
  private readonly files: PickedFile[];
  private readonly newPhotos: PhotoFile[];

  constructor(
    app: BackupContext,
    backup: Backup,
    preview: BackupPreview,
    files: PickedFile[],
  ) {
    this.app = app;
    this.backup = backup;
    this.preview = preview;
    this.files = files;
    this.newPhotos = photosAmong(files, preview.wantedPhotoIds);
    this.missingPhotoCount =
      preview.wantedPhotoIds.length - this.newPhotos.length;
  }

  /** Photos go first and the records in one transaction, so a restore that fails or is cancelled changes nothing. */
  async restore(watcher: Watcher): Promise<RestoreResult> {
    const {diary} = this.app;
    const photoIds = this.newPhotos.map(({id}) => id);
    await diary.write(change => stageLoosePhotos(change, photoIds));
    try {
      const unreadableCount = await this.storePhotos(this.newPhotos, watcher);
      stopIfCancelled(watcher);
      watcher.onProgress?.(1);
      const {records, settings, exportedAt} = this.backup;
      await mergeBackup(
        diary,
        records,
        {...settings, lastBackupAt: exportedAt},
        record => this.needsMerging(record),
      );
      // The diary is restored by now. A launch makes up for ticks that fail here, and restoring again for photos.
      const [, lateCopy] = await Promise.allSettled([
        catchUpTicks(diary),
        this.storeLostPhotos(),
      ]);
      const isCopied = lateCopy.status === 'fulfilled';
      return {
        unreadablePhotoCount: unreadableCount + (isCopied ? lateCopy.value : 0),
        hasUncopiedPhotos: !isCopied,
      };
    } finally {
      await sweepPhotos(diary, photoIds);
    }
  }

  /** Removes its temporary files. */
  close(): Promise<void> {
    return discardAll(this.app, this.files.splice(0));
  }

  /** The preview has compared the shows already, which holds until the diary changes. */
  private needsMerging({id}: DiaryRecord): boolean {
    const {identicalIds, changeCount} = this.preview;
    return changeCount !== this.app.diary.changeCount || !identicalIds.has(id);
  }

  /** A sync can remove the photos of a deleted show after the preview has found them here. */
  private async storeLostPhotos(): Promise<number> {
    const {diary} = this.app;
    const {presentPhotoIds} = this.preview;
    const lostIds = difference(
      presentPhotoIds,
      await withFiles(diary, presentPhotoIds),
    );
    await diary.write(change => stageLoosePhotos(change, lostIds));
    try {
      return await this.storePhotos(photosAmong(this.files, lostIds), {});
    } finally {
      await sweepPhotos(diary, lostIds);
    }
  }

  /** Gives the number that could not be opened. */
  private async storePhotos(
    photos: PhotoFile[],
    watcher: Watcher,
  ): Promise<number> {
    const {filePicker, photoFiles} = this.app.services;
    let unreadableCount = 0;
    for (const [index, {id, file}] of photos.entries()) {
      stopIfCancelled(watcher);
      watcher.onProgress?.(index / photos.length);
      try {
        await photoFiles.write(
          id,
          new Uint8Array(await filePicker.readBytes(file)),
        );
      } catch (error) {
        if (failureFrom(error).code === 'storageFull') {
          throw error;
        }
        // One bad picture should not cost the diary.
        unreadableCount += 1;
      }
    }
    return unreadableCount;
  }
}

function photosAmong(files: PickedFile[], photoIds: string[]): PhotoFile[] {
  const filesByName = new Map(files.map(file => [file.name, file]));
  return photoIds.flatMap(id => {
    const file = filesByName.get(photoFileName(id));
    return file ? {id, file} : [];
  });
}

/** A file that will not go is left for the system, which empties the cache in time. */
export async function discardAll(
  {services}: BackupContext,
  files: PickedFile[],
): Promise<void> {
  await Promise.allSettled(
    files.map(file => services.filePicker.discard(file)),
  );
}
