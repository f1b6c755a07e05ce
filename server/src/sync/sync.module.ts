import {Module} from '@nestjs/common';
import {IdentitiesModule} from '../identities/identities.module';
import {SyncController} from './sync.controller';
import {SyncRepository} from './sync.repository';
import {SyncService} from './sync.service';

@Module({
  imports: [IdentitiesModule],
  controllers: [SyncController],
  providers: [SyncRepository, SyncService],
})
export class SyncModule {}
