import type {PipeTransform} from '@nestjs/common';
import type {ZodType} from 'zod';
import {malformed} from '../../../protocol/refusals';
import {Refused} from './Refused';

export function parsedBy<Value>(
  schema: ZodType<Value>,
): PipeTransform<unknown, Value> {
  return {
    transform(input) {
      const result = schema.safeParse(input);
      if (!result.success) {
        throw new Refused(malformed(result.error));
      }
      return result.data;
    },
  };
}
