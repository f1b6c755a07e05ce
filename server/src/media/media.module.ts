import {Module} from '@nestjs/common';
import {IdentitiesModule} from '../identities/identities.module';
import {MediaController} from './media.controller';
import {MediaRepository} from './media.repository';
import {MediaService} from './media.service';

@Module({
  imports: [IdentitiesModule],
  controllers: [MediaController],
  providers: [MediaRepository, MediaService],
})
export class MediaModule {}
