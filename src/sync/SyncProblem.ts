import type {ServerRefusal} from '../../protocol/refusals';
import {Refusal} from '../domain/Refusal';

const MESSAGES = {
  noServer: 'This version of Loud Years was built without a sync server.',
  unreachable: 'The sync server can’t be reached. Check your connection.',
  slow: 'The sync server took too long to answer.',
  serverTrouble: 'The sync server is having trouble. Try again in a while.',
  signedOut:
    'The sync server no longer knows this device. The cloud copy may have been erased.',
  noKeys:
    'This device can’t find its sync keys. Enter your recovery code to carry on.',
  keychainTrouble:
    'This device couldn’t read its sync keys, and will try again. If this goes on, enter your recovery code.',
  unreadable:
    'Something in the cloud copy can’t be opened. Updating Loud Years may fix it.',
  tooLarge: 'A show or a photo is too large to sync.',
  quotaFull: 'Your cloud storage is full. Remove some photos to make room.',
  deviceTrouble:
    'This device couldn’t save what it synced. Check that it has free storage.',
};

export type ProblemReason = keyof typeof MESSAGES;

/** Why sync cannot go on for now. As a `Refusal`, its message reaches the user as it is. */
export class SyncProblem extends Refusal {
  readonly reason: ProblemReason;
  /** The code of the server's refusal, if it gave one. */
  readonly serverCode: string | undefined;

  constructor(reason: ProblemReason, serverCode?: string) {
    super('unavailable', MESSAGES[reason]);
    this.reason = reason;
    this.serverCode = serverCode;
  }
}

/** The client and the sealer name their own failures, so any other error came from the database or the files. */
export function problemFrom(error: unknown): SyncProblem {
  return error instanceof SyncProblem
    ? error
    : new SyncProblem('deviceTrouble');
}

export function isRefusedAs({code}: ServerRefusal, error: unknown): boolean {
  return problemFrom(error).serverCode === code;
}
