import type {SerializedError} from '@reduxjs/toolkit';
import {Refusal, type RefusalCode} from '../domain/Refusal';

export interface Failure {
  code: RefusalCode | 'storageFull' | 'unexpected';
  /** Written for the user. */
  message: string;
  /** The original error's text, for debugging. */
  cause?: string;
}

/** What an RTK Query hook gives as `error`. */
export type EndpointError = Failure | SerializedError;

export function failureFrom(error: unknown): Failure {
  if (error instanceof Refusal) {
    return {code: error.code, message: error.message};
  }
  const cause = String(error);
  if (/disk is full|ENOSPC|no space left|is out of space/i.test(cause)) {
    return {
      code: 'storageFull',
      message: 'Your phone is out of storage. Free some space and try again.',
      cause,
    };
  }
  return {
    code: 'unexpected',
    message: 'Something went wrong, and nothing was changed. Please try again.',
    cause,
  };
}
