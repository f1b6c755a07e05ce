import {
  Body,
  Controller,
  Get,
  HttpCode,
  Inject,
  Post,
  Query,
  UseInterceptors,
} from '@nestjs/common';
import {
  pullQuerySchema,
  pushRequestSchema,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '../../../protocol/sync';
import {Caller, type Device} from '../devices/access';
import {pageBody} from '../http/bodies';
import {parsedBy} from '../http/parsedBy';
import {SyncService} from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(@Inject(SyncService) private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(200)
  @UseInterceptors(pageBody)
  push(
    @Caller() {identityId}: Device,
    @Body(parsedBy(pushRequestSchema)) page: PushRequest,
  ): Promise<PushReply> {
    return this.sync.push(identityId, page);
  }

  @Get('pull')
  pull(
    @Caller() {identityId}: Device,
    @Query(parsedBy(pullQuerySchema)) query: PullQuery,
  ): Promise<PullReply> {
    return this.sync.pull(identityId, query);
  }
}
