import {useSyncExternalStore} from 'react';
import {dayOf, type Day} from '../domain/dates';
import {useServices} from '../services/ServicesContext';

export function useToday(): Day {
  const {clock} = useServices();
  return useSyncExternalStore(clock.onTick, () => dayOf(clock.now()));
}
