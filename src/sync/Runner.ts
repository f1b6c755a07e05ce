import {millisecondsInHour} from 'date-fns/constants';
import {noop} from 'es-toolkit/function';
import {MAX_PAGE_RECORDS} from '../../protocol/limits';
import type {SyncServices} from '../services/sync';
import type {Diary} from '../storage/Diary';
import {readSettings} from '../storage/settings';
import {stageSyncedAt} from '../storage/sync/link';
import {countUnsettledPhotos} from '../storage/sync/photoStates';
import {clearExpired} from '../storage/sync/recentlyDeleted';
import {Membership} from './Membership';
import {keysFrom} from './recoveryCode';
import type {Run} from './Run';
import {Sealer} from './Sealer';
import type {SyncEvent, SyncProgress} from './status';
import {SyncClient} from './SyncClient';
import {syncPhotos} from './syncPhotos';
import {problemFrom, type ProblemReason, type SyncProblem} from './SyncProblem';
import {syncRecords} from './syncRecords';

/** After these no pull may ever come, so what has expired is cleared without one. */
const LASTING_PROBLEMS: ProblemReason[] = ['signedOut', 'noKeys', 'noServer'];

/** Makes one attempt to sync at a time, and remembers how the last one went. */
export class Runner {
  isRunning = false;
  progress: SyncProgress | null = null;
  problem: SyncProblem | null = null;

  private readonly diary: Diary;
  private readonly services: SyncServices;
  private readonly membership: Membership;
  private readonly emit: (event: SyncEvent) => void;
  private pageSize = MAX_PAGE_RECORDS;
  private photosComparedAt = -Infinity;

  constructor(
    diary: Diary,
    services: SyncServices,
    emit: (event: SyncEvent) => void,
  ) {
    this.diary = diary;
    this.services = services;
    this.membership = new Membership(diary, services);
    this.emit = emit;
  }

  async attempt(signal: AbortSignal): Promise<void> {
    try {
      if (!(await this.membership.isLinked())) {
        return;
      }
      if (!(await readSettings(this.diary)).syncEnabled) {
        await clearExpired(this.diary);
        return;
      }
      this.isRunning = true;
      this.emit('progressed');
      await this.sync(await this.prepare(signal));
      this.problem = null;
      this.pageSize = MAX_PAGE_RECORDS;
    } catch (error) {
      this.problem = signal.aborted ? null : problemFrom(error);
      if (this.problem?.reason === 'slow') {
        // On a weak signal a full page might never arrive in time.
        this.pageSize = Math.max(10, Math.ceil(this.pageSize / 4));
      }
      if (this.problem && LASTING_PROBLEMS.includes(this.problem.reason)) {
        // If this fails too, the next attempt tries again.
        await clearExpired(this.diary).catch(noop);
      }
    }
    this.isRunning = false;
    this.progress = null;
    this.emit('finished');
  }

  private async prepare(signal: AbortSignal): Promise<Run> {
    const {recoveryCode, token} = await this.membership.credentials();
    return {
      diary: this.diary,
      client: new SyncClient({...this.services, token, signal}),
      sealer: new Sealer(this.services.cipher, keysFrom(recoveryCode)),
      pageSize: this.pageSize,
      signal,
      report: progress => {
        this.progress = progress;
        this.emit('progressed');
      },
    };
  }

  private async sync(run: Run): Promise<void> {
    const {clock} = this.diary.services;
    const hasReceived = await syncRecords(run);

    // An edit that touches no photo skips the server's list. Only the hourly look finds photos lost in a restore
    // that lost no record.
    const now = clock.now().getTime();
    const isDue = Math.abs(now - this.photosComparedAt) > millisecondsInHour;
    if (
      hasReceived ||
      isDue ||
      (await countUnsettledPhotos(this.diary.db)) > 0
    ) {
      this.photosComparedAt = -Infinity;
      await syncPhotos(run);
      this.photosComparedAt = now;
    }
    await this.diary.write(change => stageSyncedAt(change, clock.now()));
  }
}
