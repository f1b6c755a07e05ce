import {z} from 'zod';
import {MAX_LINE_LENGTH} from '../limits';

// Sellers' JSON is rarely quite to its standard. A field of the wrong shape is dropped, and the rest still read.

export function maybe<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

export const looseText = maybe(
  z
    .union([z.string(), z.number()])
    .transform(value => String(value).slice(0, MAX_LINE_LENGTH)),
);

/** A list, which may be missing or written as its only item. */
export function looseList<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform(value =>
      [value].flat().flatMap(entry => item.safeParse(entry).data ?? []),
    );
}
