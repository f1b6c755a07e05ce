import {catchUpTicks} from '../../storage/plans/ticks';
import {catchUpTallies} from '../../storage/stats/catchUpTallies';
import type {BackgroundTask} from './BackgroundTask';
import {onNewDay} from './onNewDay';

const LAUNCH_DELAY_MS = 500;

/** Ticks the bucket list for shows whose day has passed, and adds them to the tallies. */
export const catchUpWithToday: BackgroundTask = ({diary, services}) => {
  // A run that fails, as on a full disk, is made up for by the next.
  const catchUp = (): Promise<unknown> =>
    Promise.allSettled([catchUpTicks(diary), catchUpTallies(diary)]);
  // The database takes one call at a time, and at launch the Diary's first page should go first.
  const firstRun = setTimeout(catchUp, LAUNCH_DELAY_MS);
  return [
    () => clearTimeout(firstRun),
    onNewDay(diary, catchUp),
    services.lifecycle.onForeground(catchUp),
  ];
};
