import type {ProblemReason} from './SyncProblem';

export interface SyncProgress {
  step: 'receiving' | 'sending' | 'photos';
  done: number;
  /** While receiving it is an upper limit, which falls towards the true number. */
  total: number;
}

export interface SyncStatus {
  /**
   * `unlinked`: the device has no recovery code. `off`: it has one, and the switch is off.
   * `paused`: the last attempt failed, and will be retried.
   */
  state: 'unlinked' | 'off' | 'idle' | 'syncing' | 'paused';
  /** While syncing, once there is something to count. */
  progress: SyncProgress | null;
  /** Why the last attempt failed. It stays through the retries, until one succeeds. */
  problem: {reason: ProblemReason; message: string} | null;
  lastSyncedAt: string | null;
  /** Records to send, and photos to send, fetch or remove. */
  waiting: {records: number; photos: number};
}

export const UNLINKED: SyncStatus = {
  state: 'unlinked',
  progress: null,
  problem: null,
  lastSyncedAt: null,
  waiting: {records: 0, photos: 0},
};

/** After any of these, the status may differ. */
export type SyncEvent =
  'switchedOn' | 'switchedOff' | 'progressed' | 'finished';
