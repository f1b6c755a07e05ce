import {Refusal} from '../../domain/Refusal';
import type {Watcher} from '../../services/files';

export function stopIfCancelled({signal}: Watcher): void {
  if (signal?.aborted) {
    throw new Refusal('cancelled', 'Cancelled. Nothing was changed.');
  }
}

/** The watcher for one step of a job, which takes the job's progress from `start` to `end`. */
export function stepOf(
  {signal, onProgress}: Watcher,
  start: number,
  end: number,
): Watcher {
  return {
    signal,
    onProgress: share => onProgress?.(start + share * (end - start)),
  };
}
