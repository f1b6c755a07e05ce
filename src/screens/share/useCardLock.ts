import {isUnlocked} from '../../domain/access';
import {CARDS, type CardId} from '../../domain/sharing/catalogue';
import {useTier} from '../../state/useTier';
import {useOpenPaywall} from '../paywall/PaywallProvider';

interface CardLock {
  isLocked(id: CardId): boolean;
  /** Acts at once, or after the paywall if the card is locked. */
  whenUnlocked(id: CardId, action: () => void): void;
}

export function useCardLock(): CardLock {
  const tier = useTier();
  const openPaywall = useOpenPaywall();
  const isLocked = (id: CardId): boolean =>
    !CARDS[id].isFree && !isUnlocked(tier);
  return {
    isLocked,
    whenUnlocked: (id, action) =>
      isLocked(id) ? openPaywall('cards', action) : action(),
  };
}
