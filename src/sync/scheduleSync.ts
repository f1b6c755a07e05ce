import {random} from 'es-toolkit/math';
import type {Lifecycle, Network, Unsubscribe} from '../services/device';
import type {Diary} from '../storage/Diary';
import type {Sync} from './Sync';

/** Lets a burst of edits go as one push. */
const SETTLE_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** Doubles each time. The jitter keeps devices from all returning at once after an outage. */
function retryDelay(retries: number): number {
  return (
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** retries) * random(0.8, 1)
  );
}

/** Syncs at launch, after changes, on coming forward and on reconnecting, and retries with backoff. */
export function scheduleSync(
  sync: Sync,
  diary: Diary,
  {lifecycle, network}: {lifecycle: Lifecycle; network: Network},
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;
  let isRunning = false;
  let isPaused = false;
  let isStopped = false;

  const runIn = (ms: number): void => {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(() => sync.syncNow(), ms);
    }
  };
  const runAfresh = (): void => {
    retries = 0;
    runIn(0);
  };
  const planNextRun = async (): Promise<void> => {
    const status = await sync.status().catch(() => null);
    if (status?.state === 'idle' && status.waiting.records > 0) {
      retries = 0;
      runIn(SETTLE_MS);
    } else if (!status || status.problem || status.waiting.photos > 0) {
      // A photo that is still waiting is one that another device has yet to upload.
      isPaused = status?.state !== 'idle';
      runIn(retryDelay(retries));
      retries += 1;
    } else {
      retries = 0;
    }
  };

  const stops = [
    diary.onChange(() => {
      // A sync changes the diary too. What is left to send when it ends is planned then.
      if (!isRunning && !isPaused) {
        runIn(SETTLE_MS);
      }
    }),
    lifecycle.onForeground(runAfresh),
    network.onChange(() => {
      if (network.isOnline()) {
        runAfresh();
      }
    }),
    sync.onEvent(event => {
      isRunning = event === 'progressed';
      isPaused = false;
      if (event === 'switchedOn') {
        runAfresh();
      } else if (event === 'finished') {
        planNextRun();
      }
    }),
  ];
  runAfresh();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}
