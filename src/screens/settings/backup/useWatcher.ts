import {useEffect, useState} from 'react';
import type {Watcher} from '../../../services/files';

export interface WatchedWork {
  /** Gives the watcher for a new piece of work. */
  start(): Watcher;
  cancel(): void;
  share: number;
  /** The work's failure is then no news to the user. */
  isCancelled: boolean;
}

/** Follows one piece of long work at a time. Leaving the screen cancels it. */
export function useWatcher(): WatchedWork {
  const [controller, setController] = useState<AbortController>();
  const [share, setShare] = useState(0);
  const [isCancelled, setIsCancelled] = useState(false);

  useEffect(() => () => controller?.abort(), [controller]);

  return {
    start() {
      const next = new AbortController();
      setController(next);
      setShare(0);
      setIsCancelled(false);
      return {signal: next.signal, onProgress: setShare};
    },
    cancel() {
      controller?.abort();
      setIsCancelled(true);
    },
    share,
    isCancelled,
  };
}
