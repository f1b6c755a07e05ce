import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Inject,
  Param,
  Put,
  UseInterceptors,
  type StreamableFile,
} from '@nestjs/common';
import type {MediaList} from '../../../protocol/media';
import {keySchema} from '../../../protocol/sync';
import {Caller, type Device} from '../devices/access';
import {photoBody} from '../http/bodies';
import {parsedBy} from '../http/parsedBy';
import {MediaService} from './media.service';

const PhotoKey = (): ParameterDecorator => Param('id', parsedBy(keySchema));

@Controller('media')
export class MediaController {
  constructor(@Inject(MediaService) private readonly media: MediaService) {}

  @Get()
  list(@Caller() {identityId}: Device): Promise<MediaList> {
    return this.media.list(identityId);
  }

  @Get(':id')
  get(
    @Caller() {identityId}: Device,
    @PhotoKey() key: string,
  ): Promise<StreamableFile> {
    return this.media.get(identityId, key);
  }

  @Put(':id')
  @HttpCode(204)
  @UseInterceptors(photoBody)
  put(
    @Caller() {identityId}: Device,
    @PhotoKey() key: string,
    @Body() body: unknown,
  ): Promise<void> {
    return this.media.put(identityId, key, body);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @Caller() {identityId}: Device,
    @PhotoKey() key: string,
  ): Promise<void> {
    return this.media.remove(identityId, key);
  }
}
