import type {NestApplicationOptions} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import type {RequestHandler} from 'express';
import helmet from 'helmet';
import {AppModule} from './app.module';
import type {Config} from './config';
import {logRequests} from './http/logRequests';

/** A phone's HTTP cache would otherwise keep copies of photos and searches. */
const forbidCaching: RequestHandler = (_, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export async function createApp(
  config: Config,
  options: NestApplicationOptions = {},
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(config),
    // Each route reads its own body, once the guards have let it through.
    {...options, bodyParser: false},
  );
  app.set('trust proxy', config.proxyHops);
  app.set('etag', false);
  app.use(helmet(), forbidCaching, logRequests);
  return app;
}
