import {Module, type DynamicModule} from '@nestjs/common';
import {APP_GUARD, Reflector} from '@nestjs/core';
import {minutes, ThrottlerGuard, ThrottlerModule} from '@nestjs/throttler';
import {ArtistsModule} from './artists/artists.module';
import {CONFIG, type Config} from './config';
import {Database} from './database';
import {Open} from './devices/access';
import {DevicesModule} from './devices/devices.module';
import {TokenGuard} from './devices/token.guard';
import {HealthModule} from './health/health.module';
import {IdentitiesModule} from './identities/identities.module';
import {MediaModule} from './media/media.module';
import {SyncModule} from './sync/sync.module';

function rateLimits({requestsPerMinute}: Config): DynamicModule {
  const reflector = new Reflector();
  return ThrottlerModule.forRoot({
    errorMessage: 'Too many requests. Try again in a minute.',
    throttlers: [
      {
        ttl: minutes(1),
        limit: context =>
          requestsPerMinute[
            reflector.get(Open, context.getHandler())?.rate ?? 'sync'
          ],
      },
    ],
  });
}

@Module({
  imports: [
    ArtistsModule,
    DevicesModule,
    HealthModule,
    IdentitiesModule,
    MediaModule,
    SyncModule,
  ],
  providers: [
    {provide: APP_GUARD, useClass: ThrottlerGuard},
    {provide: APP_GUARD, useClass: TokenGuard},
  ],
})
export class AppModule {
  static with(config: Config): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [rateLimits(config)],
      providers: [
        {provide: CONFIG, useValue: config},
        {provide: Database, useFactory: () => new Database(config.databaseUrl)},
      ],
      exports: [CONFIG, Database],
    };
  }
}
