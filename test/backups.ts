import sql, {raw} from 'sql-template-tag';
import {readBackupFile} from '../src/state/backup/readBackupFile';
import {deleteAllData, type Reach} from '../src/state/deleteAllData';
import {
  exportDiary,
  type ExportFormat,
} from '../src/storage/backup/exportDiary';
import {storePhoto} from '../src/storage/photos';
import {Sync} from '../src/sync/Sync';
import {addShows, openDiary} from './diary';

type Phone = Awaited<ReturnType<typeof openDiary>>;

export const PHOTO = 'file:///picked/stage.jpg';

export async function openDiaryWithPhoto() {
  const phone = await openDiary();
  const ids = await addShows(phone.diary, [
    {photos: [await storePhoto(phone.diary, PHOTO)]},
  ]);
  return {...phone, ids};
}

export async function exported({diary, services}: Phone, format: ExportFormat) {
  await exportDiary(diary, services.transferFiles, {format});
  return Buffer.from(services.transferFiles.lastShared.bytes);
}

export async function exportedJson(phone: Phone) {
  return JSON.parse(String(await exported(phone, 'json')));
}

export async function aBackup(show = {artist: 'Björk'}) {
  return String(await exported(await openDiary({shows: [show]}), 'json'));
}

export async function aZip() {
  return exported(await openDiaryWithPhoto(), 'zip');
}

export function openBackup(phone: Phone, content: string | Uint8Array) {
  const file = phone.services.filePicker.keep(
    'picked',
    new Uint8Array(Buffer.from(content)),
  );
  return readBackupFile(phone, file, {});
}

export async function restore(phone: Phone, content: string | Uint8Array) {
  return (await openBackup(phone, content)).restore({});
}

export function wipe(phone: Phone, reach: Reach = 'device') {
  return deleteAllData(
    {sync: new Sync(phone.diary, phone.services.sync), ...phone},
    reach,
  );
}

/** The rows of each table that has any, in an order that does not depend on how they got there. */
export async function filledTables({diary: {db}}: Phone) {
  const tables = {};
  for (const {name} of await db.query(
    sql`SELECT name FROM sqlite_master WHERE type = 'table'`,
  )) {
    const rows = await db.query(sql`SELECT * FROM ${raw(name)}`);
    if (rows.length > 0) {
      tables[name] = rows.map(row => JSON.stringify(row)).sort();
    }
  }
  return tables;
}
