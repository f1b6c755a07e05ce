import type {NestInterceptor} from '@nestjs/common';
import {json, raw} from 'express';
import {promisify} from 'node:util';
import {MAX_PAGE_BYTES, MAX_PHOTO_BYTES} from '../../../protocol/limits';
import {PHOTO_CONTENT_TYPE} from '../../../protocol/media';
import {REFUSALS, type ServerRefusal} from '../../../protocol/refusals';
import {Refused} from './Refused';

// Interceptors run after the guards, so a caller without a token cannot make the server hold megabytes.

const UNREADABLE: ServerRefusal = {
  code: 'malformed',
  statusCode: 400,
  message: 'The request’s body could not be read.',
};

function bodyReader(
  parser: ReturnType<typeof json>,
  tooLarge: ServerRefusal,
): NestInterceptor {
  const read = promisify(parser);
  return {
    async intercept(context, next) {
      const http = context.switchToHttp();
      await read(http.getRequest(), http.getResponse()).catch(
        ({type}: {type?: string}) => {
          throw new Refused(
            type === 'entity.too.large' ? tooLarge : UNREADABLE,
          );
        },
      );
      return next.handle();
    },
  };
}

export const smallBody = bodyReader(json({limit: '1kb'}), {
  code: 'bodyTooLarge',
  statusCode: 413,
  message: 'This request can be 1 kB at most.',
});

/** The limit leaves room for base64 and the records' keys. */
export const pageBody = bodyReader(
  json({limit: MAX_PAGE_BYTES * 1.5}),
  REFUSALS.pageTooLarge,
);

export const photoBody = bodyReader(
  raw({limit: MAX_PHOTO_BYTES, type: PHOTO_CONTENT_TYPE}),
  REFUSALS.photoTooLarge,
);
