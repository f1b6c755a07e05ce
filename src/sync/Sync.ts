import {Mutex} from 'async-mutex';
import type {Unsubscribe} from '../services/device';
import type {SyncServices} from '../services/sync';
import type {Diary} from '../storage/Diary';
import {readSettings, saveSettings} from '../storage/settings';
import {readLink} from '../storage/sync/link';
import {countOutbox} from '../storage/sync/outbox';
import {countUnsettledPhotos} from '../storage/sync/photoStates';
import {Membership} from './Membership';
import {makeRecoveryCode, tidyRecoveryCode} from './recoveryCode';
import {Runner} from './Runner';
import {UNLINKED, type SyncEvent, type SyncStatus} from './status';

/**
 * Cloud sync, as the screens see it. The app makes one, and `scheduleSync` runs it when it should.
 * An action that cannot be done rejects with a `Refusal`.
 */
export class Sync {
  private readonly diary: Diary;
  private readonly services: SyncServices;
  private readonly membership: Membership;
  private readonly runner: Runner;
  private readonly listeners = new Set<(event: SyncEvent) => void>();
  private readonly turns = new Mutex();
  private interruption = new AbortController();

  constructor(diary: Diary, services: SyncServices) {
    this.diary = diary;
    this.services = services;
    this.membership = new Membership(diary, services);
    this.runner = new Runner(diary, services, event => this.emit(event));
  }

  async status(): Promise<SyncStatus> {
    const {db} = this.diary;
    const link = await readLink(db);
    if (!link) {
      return UNLINKED;
    }
    const [{syncEnabled}, records, photos] = await Promise.all([
      readSettings(this.diary),
      countOutbox(db),
      countUnsettledPhotos(db),
    ]);
    const {isRunning, progress, problem} = this.runner;
    const restingState = problem ? 'paused' : 'idle';
    const stateWhenOn = isRunning ? 'syncing' : restingState;
    return {
      state: syncEnabled ? stateWhenOn : 'off',
      progress,
      problem: problem && {reason: problem.reason, message: problem.message},
      lastSyncedAt: link.lastSyncedAt,
      waiting: {records, photos},
    };
  }

  onEvent(listener: (event: SyncEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Syncs if the switch is on. It never rejects: a failure shows in the status. */
  syncNow(): Promise<void> {
    const {signal} = this.interruption;
    return this.turns.runExclusive(() => this.runner.attempt(signal));
  }

  /** The first time, this makes the recovery code and needs the server. */
  switchOn(): Promise<void> {
    return this.interrupt('switchedOn', async () =>
      (await this.membership.isLinked())
        ? saveSettings(this.diary, {syncEnabled: true})
        : this.membership.create(makeRecoveryCode(this.services)),
    );
  }

  /** Only pauses the network. */
  switchOff(): Promise<void> {
    return this.interrupt('switchedOff', () =>
      saveSettings(this.diary, {syncEnabled: false}),
    );
  }

  async recoveryCode(): Promise<string | null> {
    return (await this.membership.isLinked())
      ? (await this.membership.credentials()).recoveryCode
      : null;
  }

  /** Links this device to the diary with that code. The next sync merges the two. */
  async join(typedCode: string): Promise<void> {
    const code = tidyRecoveryCode(typedCode);
    await this.interrupt('switchedOn', () => this.membership.join(code));
  }

  /** The way out of `signedOut`. Ask the user first: if the cloud copy was erased, this uploads it again. */
  reconnect(): Promise<void> {
    return this.interrupt('switchedOn', async () =>
      this.membership.create(
        (await this.membership.credentials()).recoveryCode,
      ),
    );
  }

  /** Forgets the code and empties Recently deleted. The diary stays, here and on the server. */
  leave(): Promise<void> {
    return this.interrupt('switchedOff', () => this.membership.leave());
  }

  /** Erases all that the server holds, then leaves. Other devices pause, and keep their own copies. */
  eraseCloudCopy(): Promise<void> {
    return this.interrupt('switchedOff', () =>
      this.membership.eraseCloudCopy(),
    );
  }

  /** Cuts short every sync asked for so far, so that the user's action need not wait behind a long one. */
  private async interrupt(
    event: SyncEvent,
    action: () => Promise<void>,
  ): Promise<void> {
    this.interruption.abort();
    this.interruption = new AbortController();
    await this.turns.runExclusive(async () => {
      await action();
      this.runner.problem = null;
    });
    this.emit(event);
  }

  private emit(event: SyncEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
