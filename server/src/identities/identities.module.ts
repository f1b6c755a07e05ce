import {Module} from '@nestjs/common';
import {DevicesModule} from '../devices/devices.module';
import {IdentitiesController} from './identities.controller';
import {IdentitiesRepository} from './identities.repository';
import {IdentitiesService} from './identities.service';

@Module({
  imports: [DevicesModule],
  controllers: [IdentitiesController],
  providers: [IdentitiesRepository, IdentitiesService],
  exports: [IdentitiesService],
})
export class IdentitiesModule {}
