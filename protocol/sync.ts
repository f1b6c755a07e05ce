import {z} from 'zod';
import {cursorSchema, START_CURSOR} from './cursor';
import {MAX_PAGE_BYTES, MAX_PAGE_RECORDS} from './limits';

/** What the server calls a record or a photo: a keyed hash of its id, which may hold a name. */
export const keySchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/, 'Expected 32 hex digits.');

const base64Schema = z
  .string()
  .refine(
    text => text.length % 4 === 0 && /^[A-Za-z0-9+/]+={0,2}$/.test(text),
    'Expected base64.',
  );

const sealedRecordSchema = z.object({key: keySchema, sealed: base64Schema});
export type SealedRecord = z.infer<typeof sealedRecordSchema>;

export const pushRequestSchema = z.object({
  cursor: cursorSchema,
  records: z
    .array(sealedRecordSchema)
    .min(1)
    .refine(
      records => new Set(records.map(({key}) => key)).size === records.length,
      'A key appears twice.',
    ),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushReplySchema = z.object({cursor: cursorSchema});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = z.object({
  since: z.preprocess(since => since || START_CURSOR, cursorSchema),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_RECORDS)
    .default(MAX_PAGE_RECORDS),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  records: z.array(z.object({key: z.string(), sealed: z.string()})),
  cursor: cursorSchema,
  /** At most this many records follow, as one that was replaced still counts. It is 0 on the last page. */
  remaining: z.int().min(0),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** How many of the first records fit in one page. */
export function countThatFit(records: SealedRecord[]): number {
  let bytes = 0;
  const firstLeftOut = records.findIndex(({sealed}, index) => {
    bytes += (sealed.length / 4) * 3;
    return index === MAX_PAGE_RECORDS || bytes > MAX_PAGE_BYTES;
  });
  return firstLeftOut === -1 ? records.length : firstLeftOut;
}
