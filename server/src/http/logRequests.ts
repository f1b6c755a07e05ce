import {Logger} from '@nestjs/common';
import type {RequestHandler} from 'express';

const logger = new Logger('Request');

/** Logs the route's pattern and not the URL, which holds search text, cursors and photo keys. */
export const logRequests: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.on('finish', () => {
    const route: string = request.route?.path ?? '(no route)';
    const ms = Math.round(performance.now() - start);
    logger.log(`${request.method} ${route} ${response.statusCode} ${ms} ms`);
  });
  next();
};
