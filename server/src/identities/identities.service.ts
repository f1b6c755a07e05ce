import {Inject, Injectable} from '@nestjs/common';
import type {TokenReply} from '../../../protocol/identities';
import {REFUSALS} from '../../../protocol/refusals';
import {CONFIG, type Config} from '../config';
import {Database, type Query} from '../database';
import {DevicesService} from '../devices/devices.service';
import {Refused} from '../http/Refused';
import {IdentitiesRepository} from './identities.repository';

@Injectable()
export class IdentitiesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(Database) private readonly database: Database,
    @Inject(DevicesService) private readonly devices: DevicesService,
    @Inject(IdentitiesRepository)
    private readonly identities: IdentitiesRepository,
  ) {}

  /** A repeat only issues another token, so a lost reply does no harm. */
  async create(joinSecret: string): Promise<TokenReply> {
    await this.identities.addIfNew(joinSecret);
    return this.devices.join(joinSecret);
  }

  erase(id: string): Promise<void> {
    return this.identities.remove(id);
  }

  /**
   * Changes what an identity stores. Its writes take turns, even across servers. `work` gives the number of
   * bytes that it added, and is undone if they take the identity past that share of its quota.
   */
  write(
    id: string,
    work: (query: Query) => Promise<number>,
    shareOfQuota = 1,
  ): Promise<void> {
    return this.database.transaction(async query => {
      if (!(await this.identities.lock(query, id))) {
        throw new Refused(REFUSALS.unknownToken);
      }
      const added = await work(query);
      const total = await this.identities.addUsedBytes(query, id, added);
      if (added > 0 && total > this.config.quotaBytes * shareOfQuota) {
        throw new Refused(REFUSALS.quotaFull);
      }
    });
  }
}
