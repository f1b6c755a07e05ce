import {Refusal} from '../../domain/Refusal';
import type {PickedFile, Watcher} from '../../services/files';
import {parseBackup} from '../../storage/backup/parseBackup';
import {notABackup} from '../../storage/backup/parseBackupJson';
import {previewBackup} from '../../storage/backup/previewBackup';
import {stopIfCancelled} from '../../storage/backup/watching';
import {failureFrom} from '../failure';
import {discardAll, OpenBackup, type BackupContext} from './OpenBackup';

const ZIP_SIGNATURE = 'PK';
/** Its records have to fit in memory together. */
const MAX_JSON_MEGABYTES = 250;

/** Reads and checks a backup, zipped or not, whatever it is called. It changes nothing in the diary. */
export async function readBackupFile(
  app: BackupContext,
  picked: PickedFile,
  watcher: Watcher,
): Promise<OpenBackup> {
  const {transferFiles} = app.services;
  const start = await transferFiles.readPart(picked, 0, ZIP_SIGNATURE.length);
  const isZip = String.fromCharCode(...start) === ZIP_SIGNATURE;
  const files = isZip ? await unzip(app, picked, watcher) : [picked];
  try {
    const json = isZip ? jsonAmong(files) : picked;
    if (json.size > MAX_JSON_MEGABYTES * 1024 * 1024) {
      throw new Refusal(
        'invalid',
        `That file is over ${MAX_JSON_MEGABYTES} MB without its photos, which is the most that can be restored.`,
      );
    }
    const backup = await parseBackup(transferFiles, json, watcher);
    const preview = await previewBackup(app.diary, backup);
    stopIfCancelled(watcher);
    return new OpenBackup(app, backup, preview, files);
  } catch (error) {
    await discardAll(app, files);
    throw error;
  }
}

async function unzip(
  app: BackupContext,
  zip: PickedFile,
  watcher: Watcher,
): Promise<PickedFile[]> {
  try {
    return await app.services.transferFiles.unzip(zip, watcher);
  } catch (error) {
    stopIfCancelled(watcher);
    throw failureFrom(error).code === 'storageFull'
      ? error
      : new Refusal(
          'invalid',
          'That zip is damaged, incomplete or locked with a password. Save or download it again.',
        );
  } finally {
    await discardAll(app, [zip]);
  }
}

function jsonAmong(files: PickedFile[]): PickedFile {
  // A Mac that zips a folder adds a hidden twin of each file.
  const [json, another] = files.filter(({name}) =>
    /^[^.].*\.json$/i.test(name),
  );
  if (!json) {
    throw notABackup();
  }
  if (another) {
    throw new Refusal(
      'invalid',
      'That zip holds more than one .json file. Restore one backup at a time.',
    );
  }
  return json;
}
