import {
  Body,
  Controller,
  Delete,
  HttpCode,
  Inject,
  Post,
  UseInterceptors,
} from '@nestjs/common';
import {
  joinRequestSchema,
  type JoinRequest,
  type TokenReply,
} from '../../../protocol/identities';
import {Caller, Open, type Device} from '../devices/access';
import {smallBody} from '../http/bodies';
import {parsedBy} from '../http/parsedBy';
import {IdentitiesService} from './identities.service';

@Controller('identities')
export class IdentitiesController {
  constructor(
    @Inject(IdentitiesService) private readonly identities: IdentitiesService,
  ) {}

  @Post()
  @Open({rate: 'join'})
  @UseInterceptors(smallBody)
  create(
    @Body(parsedBy(joinRequestSchema)) {joinSecret}: JoinRequest,
  ): Promise<TokenReply> {
    return this.identities.create(joinSecret);
  }

  @Delete('current')
  @HttpCode(204)
  erase(@Caller() {identityId}: Device): Promise<void> {
    return this.identities.erase(identityId);
  }
}
