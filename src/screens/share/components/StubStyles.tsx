import type {ReactNode} from 'react';
import {
  CARDS,
  STUB_STYLES,
  type StubStyle,
} from '../../../domain/sharing/catalogue';
import {ChoiceChips} from '../../../ui/ChoiceChips';
import {useCardLock} from '../useCardLock';

interface Props {
  value: StubStyle;
  onChange(style: StubStyle): void;
}

export function StubStyles(props: Props): ReactNode {
  const {isLocked} = useCardLock();
  return (
    <ChoiceChips
      scrolls
      label="Stub style"
      choices={STUB_STYLES.map(style => ({
        value: style,
        label: CARDS[style].title,
        icon: isLocked(style) ? 'lock' : undefined,
      }))}
      {...props}
    />
  );
}
