import sql from 'sql-template-tag';
import {CSV_HEADER, csvRowsOf} from '../../importing/backup/showsCsv';
import type {
  PickedFile,
  ShareOutcome,
  TransferFiles,
  Watcher,
} from '../../services/files';
import {readConcerts} from '../concerts/readConcerts';
import type {Diary} from '../Diary';
import {saveSettings} from '../settings';
import {readBackupText} from './backupText';
import {forEachPage} from './forEachPage';
import {stopIfCancelled} from './stopIfCancelled';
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
  {format, signal, onProgress}: ExportRequest,
): Promise<{file: PickedFile; missingPhotoCount: number}> {
  const name = `loud-years-${diary.today()}.${format}`;
  if (format !== 'zip') {
    const text = await readText(diary, format, {signal, onProgress});
    return {file: await files.write(name, text), missingPhotoCount: 0};
  }

  const json = await files.write(
    'diary.json',
    await readText(diary, 'json', {
      signal,
      onProgress: share => onProgress?.(share * TEXT_SHARE),
    }),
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
    {
      signal,
      onProgress: share => onProgress?.(TEXT_SHARE + share * (1 - TEXT_SHARE)),
    },
  );
  return {file, missingPhotoCount: photos.length - photoIds.length};
}

/** It takes a turn among the writes, so that a sync cannot change the diary between two pages. */
function readText(
  diary: Diary,
  format: 'json' | 'csv',
  watcher: Watcher,
): Promise<string[]> {
  const read = format === 'csv' ? readCsvText : readBackupText;
  return diary.write(() => read(diary, watcher));
}

async function readCsvText(diary: Diary, watcher: Watcher): Promise<string[]> {
  const festivals = await diary.db.query<{id: string; name: string}>(
    sql`SELECT id, name FROM festivals`,
  );
  const festivalNames = new Map(festivals.map(({id, name}) => [id, name]));
  const parts = [CSV_HEADER];
  await forEachPage(
    diary,
    sql`SELECT id FROM concerts ORDER BY sortKey`,
    watcher,
    async ids => {
      parts.push(csvRowsOf(await readConcerts(diary, ids), festivalNames));
    },
  );
  return parts;
}
