import {z} from 'zod';
import {isCurrency} from '../../domain/money';
import {Refusal} from '../../domain/Refusal';
import {THEME_CHOICES} from '../../domain/settings';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
} from '../../importing/backup/format';
import {decodeText} from '../../importing/decodeText';
import {parseOrRefuse} from '../../importing/limits';
import {recordSchema} from '../sync/recordSchema';
import {findDamagedField} from './fieldSchemas';

const headSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

const backupSchema: z.ZodType<Backup> = z.object({
  exportedAt: z.iso.datetime({offset: true}),
  settings: z.object({
    currency: z.string().refine((code): boolean => isCurrency(code)),
    notifyAnniversaries: z.boolean(),
    theme: z.enum(THEME_CHOICES),
  }),
  records: z.array(recordSchema),
});

export function notABackup(): Refusal {
  return new Refusal(
    'invalid',
    'That isn’t a Loud Years backup. Choose a .zip or .json file that the app made. Spreadsheets go in through Import, in the Diary.',
  );
}

function damagedAt(path: PropertyKey[]): Refusal {
  return new Refusal(
    'invalid',
    `That backup is damaged at “${z.core.toDotPath(path)}”. Try another copy of it.`,
  );
}

function checked<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw damagedAt(result.error.issues[0]?.path ?? []);
  }
  return result.data;
}

export function parseBackup(bytes: Uint8Array): Backup {
  const text = parseOrRefuse('file', () => decodeText(bytes));
  if (!text.includes(`"${BACKUP_FORMAT}"`)) {
    throw notABackup();
  }
  const json: unknown = parseOrRefuse('backup', () => JSON.parse(text));
  if (checked(headSchema, json).version > BACKUP_VERSION) {
    throw new Refusal(
      'newerFormat',
      'That backup was made by a newer version of Loud Years. Update the app to restore it.',
    );
  }

  const backup = checked(backupSchema, json);
  backup.records.forEach((record, index) => {
    const field = findDamagedField(record);
    if (field) {
      throw damagedAt(['records', index, 'fields', field]);
    }
  });
  return backup;
}
