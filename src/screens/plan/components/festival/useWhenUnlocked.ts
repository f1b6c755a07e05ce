import {isUnlocked} from '../../../../domain/access';
import {useTier} from '../../../../state/useTier';
import {useOpenPaywall} from '../../../paywall/PaywallProvider';

/** Runs a paid action of the planner, by way of the paywall on the free tier. */
export function useWhenUnlocked(): (action: () => void) => void {
  const tier = useTier();
  const openPaywall = useOpenPaywall();
  return action =>
    isUnlocked(tier) ? action() : openPaywall('festivals', action);
}
