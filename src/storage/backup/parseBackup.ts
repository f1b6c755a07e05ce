import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {countBy} from 'es-toolkit/array';
import {z} from 'zod';
import {isCurrency} from '../../domain/money';
import type {DiaryRecord} from '../../domain/records';
import {Refusal} from '../../domain/Refusal';
import {THEME_CHOICES} from '../../domain/settings';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
} from '../../importing/backup/format';
import {mapInSlices} from '../../domain/mapInSlices';
import {parseOrRefuse} from '../../importing/limits';
import type {Watcher} from '../../services/files';
import {recordSchema} from '../sync/recordSchema';
import {findDamagedField} from './fieldSchemas';
import {stopIfCancelled} from './stopIfCancelled';

const headSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

const bodySchema = z.object({
  exportedAt: z.iso.datetime({offset: true}),
  settings: z.object({
    currency: z.string().refine((code): boolean => isCurrency(code)),
    notifyAnniversaries: z.boolean(),
    theme: z.enum(THEME_CHOICES),
  }),
  recordCounts: z.record(z.string(), z.int()),
  records: z.array(z.unknown()),
});

export function notABackup(): Refusal {
  return new Refusal(
    'invalid',
    'That isn’t a Loud Years backup. Choose a .zip or .json file that the app made. Spreadsheets go in through Import, in the Diary.',
  );
}

export async function parseBackup(
  bytes: Uint8Array,
  watcher: Watcher,
): Promise<Backup> {
  const text = decode(bytes);
  if (!text.includes(`"${BACKUP_FORMAT}"`)) {
    throw notABackup();
  }
  const json: unknown = parseOrRefuse('backup’s JSON', () => JSON.parse(text));
  if (checked(headSchema, json).version > BACKUP_VERSION) {
    throw new Refusal(
      'newerFormat',
      'That backup was made by a newer version of Loud Years. Update the app to restore it.',
    );
  }

  const body = checked(bodySchema, json);
  const records = await mapInSlices(
    [...body.records.entries()],
    ([index, value]) => {
      stopIfCancelled(watcher);
      return checkedRecord(value, ['records', index]);
    },
  );
  checkCounts(records, body.recordCounts);
  return {exportedAt: body.exportedAt, settings: body.settings, records};
}

/** Unlike an import, it never guesses the encoding: a wrong guess would restore garbled names. */
function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw new Refusal(
      'invalid',
      'That file isn’t a zip or UTF-8 text. Choose a backup just as Loud Years saved it.',
    );
  }
}

function damagedAt(path: PropertyKey[]): Refusal {
  return new Refusal(
    'invalid',
    `That backup is damaged at “${z.core.toDotPath(path)}”. Try another copy of it.`,
  );
}

function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw damagedAt([...path, ...(result.error.issues[0]?.path ?? [])]);
  }
  return result.data;
}

function checkedRecord(value: unknown, path: PropertyKey[]): DiaryRecord {
  const record = checked(recordSchema, value, path);
  const field = findDamagedField(record);
  if (field) {
    throw damagedAt([...path, 'fields', field]);
  }
  return record;
}

/** Catches a lost line, and a damaged kind that would pass for one from a newer app. */
function checkCounts(
  records: DiaryRecord[],
  stated: Record<string, number>,
): void {
  const found: Record<string, number> = countBy(records, ({kind}) => kind);
  for (const [kind, count] of Object.entries(stated)) {
    if (found[kind] !== count) {
      throw new Refusal(
        'invalid',
        `That backup is damaged: its records should hold ${count} “${kind}”, not ${found[kind] ?? 0}. Try another copy of it.`,
      );
    }
  }
}
