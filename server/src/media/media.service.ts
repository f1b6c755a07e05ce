import {Inject, Injectable, StreamableFile} from '@nestjs/common';
import {PHOTO_SHARE_OF_QUOTA} from '../../../protocol/limits';
import type {MediaList} from '../../../protocol/media';
import {REFUSALS} from '../../../protocol/refusals';
import {Refused} from '../http/Refused';
import {IdentitiesService} from '../identities/identities.service';
import {MediaRepository} from './media.repository';

@Injectable()
export class MediaService {
  constructor(
    @Inject(IdentitiesService) private readonly identities: IdentitiesService,
    @Inject(MediaRepository) private readonly media: MediaRepository,
  ) {}

  async list(identityId: string): Promise<MediaList> {
    return {ids: await this.media.listKeys(identityId)};
  }

  async get(identityId: string, key: string): Promise<StreamableFile> {
    const sealed = await this.media.read(identityId, key);
    if (!sealed) {
      throw new Refused(REFUSALS.unknownPhoto);
    }
    return new StreamableFile(sealed);
  }

  async put(identityId: string, key: string, body: unknown): Promise<void> {
    if (!Buffer.isBuffer(body) || body.length === 0) {
      throw new Refused(REFUSALS.notBytes);
    }
    await this.identities.write(
      identityId,
      async query => {
        const freed = await this.media.remove(query, identityId, key);
        return (await this.media.add(query, identityId, key, body)) - freed;
      },
      PHOTO_SHARE_OF_QUOTA,
    );
  }

  remove(identityId: string, key: string): Promise<void> {
    return this.identities.write(
      identityId,
      async query => -(await this.media.remove(query, identityId, key)),
    );
  }
}
