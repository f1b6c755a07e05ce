import {
  Inject,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {REFUSALS} from '../../../protocol/refusals';
import {Refused} from '../http/Refused';
import {Open, type DeviceRequest} from './access';
import {DevicesRepository} from './devices.repository';

@Injectable()
export class TokenGuard implements CanActivate {
  constructor(
    @Inject(Reflector) private readonly reflector: Reflector,
    @Inject(DevicesRepository) private readonly devices: DevicesRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Open, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<DeviceRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.device = token ? await this.devices.findByToken(token) : undefined;
    if (!request.device) {
      throw new Refused(REFUSALS.unknownToken);
    }
    return true;
  }
}
