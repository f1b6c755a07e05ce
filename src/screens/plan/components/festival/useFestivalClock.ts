import {useSyncExternalStore} from 'react';
import type {Day} from '../../../../domain/dates';
import {festivalDayAt, wallMinuteAt} from '../../../../domain/plans/setTimes';
import {useServices} from '../../../../services/ServicesContext';

/** The present as a festival counts it: its day lasts until 06:00. */
export function useFestivalClock(): {today: Day; minute: number} {
  const {clock} = useServices();
  return {
    today: useSyncExternalStore(clock.onTick, () => festivalDayAt(clock.now())),
    minute: useSyncExternalStore(clock.onTick, () => wallMinuteAt(clock.now())),
  };
}
