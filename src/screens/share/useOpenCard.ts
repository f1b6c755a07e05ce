import {useNavigation} from '@react-navigation/native';
import type {CardRequest} from '../../domain/sharing/content';
import {useCardLock} from './useCardLock';

/** Opens a card's editor, by way of the paywall if the card is locked. */
export function useOpenCard(): (card: CardRequest) => void {
  const navigation = useNavigation();
  const {whenUnlocked} = useCardLock();
  return card =>
    whenUnlocked(card.id, () => navigation.navigate('CardEditor', card));
}
