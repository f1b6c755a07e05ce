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
import type {PickedFile, TransferFiles, Watcher} from '../../services/files';
import {recordSchema} from '../sync/recordSchema';
import {findDamagedField} from './fieldSchemas';
import {parseBackupJson} from './parseBackupJson';
import {textInParts} from './textInParts';
import {stopIfCancelled} from './watching';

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

export async function parseBackup(
  files: TransferFiles,
  file: PickedFile,
  watcher: Watcher,
): Promise<Backup> {
  const json = await parseBackupJson(textInParts(files, file, watcher));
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
  checkIdsDiffer(records);
  checkCounts(records, body.recordCounts);
  return {exportedAt: body.exportedAt, settings: body.settings, records};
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

function checkIdsDiffer(records: DiaryRecord[]): void {
  const ids = new Set<string>();
  for (const [index, {id}] of records.entries()) {
    if (ids.has(id)) {
      throw damagedAt(['records', index, 'id']);
    }
    ids.add(id);
  }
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
