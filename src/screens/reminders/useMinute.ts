import {startOfMinute} from 'date-fns/startOfMinute';
import {useSyncExternalStore} from 'react';
import {useServices} from '../../services/ServicesContext';

/** The start of the present minute, in milliseconds. */
export function useMinute(): number {
  const {clock} = useServices();
  return useSyncExternalStore(clock.onTick, () =>
    startOfMinute(clock.now()).getTime(),
  );
}
