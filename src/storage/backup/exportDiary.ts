import sql from 'sql-template-tag';
import {JSON_NAME_IN_ZIP} from '../../importing/backup/format';
import type {
  PickedFile,
  ShareOutcome,
  TransferFiles,
  Watcher,
} from '../../services/files';
import type {Diary} from '../Diary';
import {saveSettings} from '../settings';
import {backupText} from './backupText';
import {csvText} from './csvText';
import {stepOf, stopIfCancelled} from './watching';
import {withFiles} from './withFiles';

const MIME_TYPES = {
  zip: 'application/zip',
  json: 'application/json',
  csv: 'text/csv',
};
export type ExportFormat = keyof typeof MIME_TYPES;

export interface ExportRequest extends Watcher {
  format: ExportFormat;
}

export interface ExportResult {
  outcome: ShareOutcome;
  /** Photos that a zip had to leave out, because their files have not reached this device. */
  missingPhotoCount: number;
}

/** Roughly how much of the wait for a zip goes on its JSON. */
const TEXT_SHARE = 0.2;

/** Makes the file and offers it to the share sheet. */
export async function exportDiary(
  diary: Diary,
  files: TransferFiles,
  request: ExportRequest,
): Promise<ExportResult> {
  const {file, missingPhotoCount} = await makeFile(diary, files, request);
  stopIfCancelled(request);

  const outcome = await files.share(file, MIME_TYPES[request.format]);
  if (outcome === 'shared' && request.format !== 'csv') {
    await saveSettings(diary, {
      lastBackupAt: diary.services.clock.now().toISOString(),
    });
  }
  return {outcome, missingPhotoCount};
}

async function makeFile(
  diary: Diary,
  files: TransferFiles,
  {format, ...watcher}: ExportRequest,
): Promise<{file: PickedFile; missingPhotoCount: number}> {
  // It takes a turn among the writes, so that a sync cannot change the diary between two pages.
  const writeText = (
    fileName: string,
    text: AsyncIterable<string>,
  ): Promise<PickedFile> => diary.write(() => files.write(fileName, text));

  const name = `loud-years-${diary.today()}.${format}`;
  if (format !== 'zip') {
    const textOf = format === 'csv' ? csvText : backupText;
    return {
      file: await writeText(name, textOf(diary, watcher)),
      missingPhotoCount: 0,
    };
  }

  const json = await writeText(
    JSON_NAME_IN_ZIP,
    backupText(diary, stepOf(watcher, 0, TEXT_SHARE)),
  );
  const photos = await diary.db.query<{id: string}>(
    sql`SELECT DISTINCT id FROM photos`,
  );
  const photoIds = await withFiles(
    diary,
    photos.map(({id}) => id),
  );
  const file = await files.zip(
    name,
    {file: json, photoIds},
    stepOf(watcher, TEXT_SHARE, 1),
  );
  return {file, missingPhotoCount: photos.length - photoIds.length};
}
