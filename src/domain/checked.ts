import type {z} from 'zod';
import {Refusal} from './Refusal';

/** The value as its schema tidies it, or a refusal with the first thing wrong. */
export function checked<Value>(schema: z.ZodType<Value>, value: Value): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Refusal(
      'invalid',
      result.error.issues[0]?.message ?? result.error.message,
    );
  }
  return result.data;
}
