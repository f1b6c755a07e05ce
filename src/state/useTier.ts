import {useSyncExternalStore} from 'react';
import {tierAt, type Tier} from '../domain/access';
import {useServices} from '../services/ServicesContext';
import {useSettings} from './settingsApi';

/** Follows the clock, so a trial also ends while the app is open. */
export function useTier(): Tier {
  const {clock} = useServices();
  const settings = useSettings();
  return useSyncExternalStore(clock.onTick, () =>
    tierAt(clock.now(), settings),
  );
}
