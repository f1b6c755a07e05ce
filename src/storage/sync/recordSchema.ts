import {z} from 'zod';
import type {DiaryRecord, RecordKind} from '../../domain/records';
import {STAMP_PATTERN} from '../../domain/stamps';

/** A record from outside this device. Its kind and fields may be ones that only a newer app knows. */
export const recordSchema: z.ZodType<DiaryRecord> = z
  .object({
    id: z.string().min(1),
    kind: z.custom<RecordKind>(kind => typeof kind === 'string'),
    fields: z.record(z.string(), z.unknown()),
    stamps: z.record(z.string(), z.string().regex(STAMP_PATTERN)),
  })
  .refine(
    ({fields, stamps}) => Object.keys(fields).every(name => name in stamps),
    'A field has no stamp.',
  );
