import {Inject, Injectable} from '@nestjs/common';
import {randomBytes} from 'node:crypto';
import type {TokenReply} from '../../../protocol/identities';
import {REFUSALS} from '../../../protocol/refusals';
import {Refused} from '../http/Refused';
import {DevicesRepository} from './devices.repository';

@Injectable()
export class DevicesService {
  constructor(
    @Inject(DevicesRepository) private readonly devices: DevicesRepository,
  ) {}

  async join(joinSecret: string): Promise<TokenReply> {
    const token = randomBytes(32).toString('base64url');
    if (!(await this.devices.add(joinSecret, token))) {
      throw new Refused(REFUSALS.unknownCode);
    }
    return {token};
  }

  leave(deviceId: string): Promise<void> {
    return this.devices.remove(deviceId);
  }
}
