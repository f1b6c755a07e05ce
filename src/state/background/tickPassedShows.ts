import {noop} from 'es-toolkit/function';
import {catchUpTicks} from '../../storage/plans/ticks';
import type {BackgroundTask} from './BackgroundTask';
import {onNewDay} from './onNewDay';

/** Ticks the bucket list for shows whose day has passed. */
export const tickPassedShows: BackgroundTask = ({diary, services}) => {
  // A run that fails, as on a full disk, is made up for by the next.
  const catchUp = (): Promise<void> => catchUpTicks(diary).catch(noop);
  catchUp();
  return [onNewDay(diary, catchUp), services.lifecycle.onForeground(catchUp)];
};
