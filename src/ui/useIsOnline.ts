import {useSyncExternalStore} from 'react';
import {useServices} from '../services/ServicesContext';

export function useIsOnline(): boolean {
  const {network} = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
