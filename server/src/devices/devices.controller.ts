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
import {smallBody} from '../http/bodies';
import {parsedBy} from '../http/parsedBy';
import {Caller, Open, type Device} from './access';
import {DevicesService} from './devices.service';

@Controller('devices')
export class DevicesController {
  constructor(
    @Inject(DevicesService) private readonly devices: DevicesService,
  ) {}

  @Post()
  @Open({rate: 'join'})
  @UseInterceptors(smallBody)
  join(
    @Body(parsedBy(joinRequestSchema)) {joinSecret}: JoinRequest,
  ): Promise<TokenReply> {
    return this.devices.join(joinSecret);
  }

  @Delete('current')
  @HttpCode(204)
  leave(@Caller() {id}: Device): Promise<void> {
    return this.devices.leave(id);
  }
}
