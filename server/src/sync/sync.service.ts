import {Inject, Injectable} from '@nestjs/common';
import {randomBytes} from 'node:crypto';
import {cursorOf, placeOf, type Place} from '../../../protocol/cursor';
import {REFUSALS} from '../../../protocol/refusals';
import {
  countThatFit,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '../../../protocol/sync';
import {Database, type Query} from '../database';
import {Refused} from '../http/Refused';
import {IdentitiesService} from '../identities/identities.service';
import {SyncRepository} from './sync.repository';

@Injectable()
export class SyncService {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(IdentitiesService) private readonly identities: IdentitiesService,
    @Inject(SyncRepository) private readonly repository: SyncRepository,
  ) {}

  /** Only a device that has pulled everything may push, so no record replaces one that it was not merged with. */
  async push(
    identityId: string,
    {cursor, records}: PushRequest,
  ): Promise<PushReply> {
    if (countThatFit(records) < records.length) {
      throw new Refused(REFUSALS.pageTooLarge);
    }
    const from = placeOf(cursor);
    const to = {
      position: from.position + records.length,
      mark: randomBytes(8).toString('hex'),
    };
    await this.identities.write(identityId, async query => {
      const head = await this.headSeenFrom(from, query, identityId);
      if (from.position < head.position) {
        throw new Refused(REFUSALS.behind);
      }
      await this.repository.moveHead(query, identityId, to);
      return this.repository.putRecords(
        query,
        identityId,
        from.position,
        records,
      );
    });
    return {cursor: cursorOf(to)};
  }

  /** Reads from one snapshot, so that the cursor's mark vouches for every record in the page. */
  pull(identityId: string, {since, limit}: PullQuery): Promise<PullReply> {
    const from = placeOf(since);
    return this.database.transaction(async query => {
      const head = await this.headSeenFrom(from, query, identityId);
      const page = await this.repository.readPage(
        query,
        identityId,
        from.position,
        limit,
      );
      const {position} = page.at(-1) ?? from;
      return {
        records: page.map(({key, sealed}) => ({key, sealed})),
        cursor: cursorOf({position, mark: head.mark}),
        remaining: head.position - position,
      };
    }, 'REPEATABLE READ');
  }

  private async headSeenFrom(
    place: Place,
    query: Query,
    identityId: string,
  ): Promise<Place> {
    const head = await this.repository.readHead(query, identityId, place.mark);
    if (!head) {
      throw new Refused(REFUSALS.unknownToken);
    }
    if (!head.knowsMark || place.position > head.position) {
      throw new Refused(REFUSALS.unknownCursor);
    }
    return head;
  }
}
