import {scheduleSync} from '../../sync/scheduleSync';
import {syncApi} from '../syncApi';
import type {BackgroundTask} from './BackgroundTask';

/** A sync reports every photo, and each reading of the status counts them all. */
const STATUS_DELAY_MS = 200;

/** Runs sync when it is due, and keeps its status on screen current. */
export const keepInSync: BackgroundTask = ({diary, services, store, sync}) => {
  const {invalidateTags} = syncApi.util;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refreshStatusSoon = (): void => {
    timer ??= setTimeout(() => {
      timer = undefined;
      store.dispatch(invalidateTags(['syncStatus']));
    }, STATUS_DELAY_MS);
  };

  return [
    scheduleSync(sync, diary, services),
    diary.onChange(refreshStatusSoon),
    sync.onEvent(event => {
      if (event === 'switchedOn' || event === 'switchedOff') {
        store.dispatch(invalidateTags(['syncLink', 'syncStatus']));
      } else {
        refreshStatusSoon();
      }
    }),
    () => clearTimeout(timer),
  ];
};
