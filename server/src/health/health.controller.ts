import {
  Controller,
  Get,
  Inject,
  ServiceUnavailableException,
} from '@nestjs/common';
import {Database} from '../database';
import {Open} from '../devices/access';

@Controller('health')
export class HealthController {
  constructor(@Inject(Database) private readonly database: Database) {}

  @Get()
  @Open({rate: 'lookup'})
  async check(): Promise<{status: 'ok'}> {
    if (!(await this.database.isReachable())) {
      throw new ServiceUnavailableException('The database is unreachable.');
    }
    return {status: 'ok'};
  }
}
