import {photoPath} from '../../domain/photos';
import type {DiaryRecord} from '../../domain/records';
import type {Settings} from '../../domain/settings';

// docs/settings.md describes the backup file.

export const BACKUP_FORMAT = 'loud-years-backup';
export const BACKUP_VERSION = 1;
export const JSON_NAME_IN_ZIP = 'diary.json';

/** What restoring takes from a backup. The entitlement and the switches for the network never come from one. */
export interface Backup {
  exportedAt: string;
  settings: Pick<Settings, 'currency' | 'notifyAnniversaries' | 'theme'>;
  records: DiaryRecord[];
}

/** In a zip, a photo has the name of its full-size file. */
export function photoFileName(photoId: string): string {
  return photoPath(photoId, 'full').replace(/.*\//, '');
}
