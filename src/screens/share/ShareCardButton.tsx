import type {ReactNode} from 'react';
import type {CardRequest} from '../../domain/sharing/content';
import {RoundButton} from '../../ui/RoundButton';
import {useOpenCard} from './useOpenCard';

/** For the bar of any screen whose subject has a card. */
export function ShareCardButton({card}: {card: CardRequest}): ReactNode {
  const openCard = useOpenCard();
  return (
    <RoundButton
      icon="export-variant"
      label="Share as a card"
      onPress={() => openCard(card)}
    />
  );
}
