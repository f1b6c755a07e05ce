import type {Diary} from '../storage/Diary';
import type {Sealer} from './Sealer';
import type {SyncProgress} from './status';
import type {SyncClient} from './SyncClient';

/** What the steps of one sync work with. */
export interface Run {
  diary: Diary;
  client: SyncClient;
  sealer: Sealer;
  /** How many records to send or ask for at once. */
  pageSize: number;
  /** Aborted when the user wants sync out of the way. */
  signal: AbortSignal;
  report(progress: SyncProgress): void;
}
