import {Refusal} from '../../domain/Refusal';
import type {Watcher} from '../../services/files';

export function stopIfCancelled({signal}: Watcher): void {
  if (signal?.aborted) {
    throw new Refusal('cancelled', 'Cancelled. Nothing was changed.');
  }
}
