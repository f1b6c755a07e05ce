import type {ReactNode} from 'react';
import {Chip} from '../Chip';
import {ChipRow} from '../ChipRow';
import type {IconName} from '../Icon';

interface Props<Item> {
  items: Item[];
  labelOf(item: Item): string;
  onPick(item: Item): void;
  /** Says where they come from. */
  icon?: IconName;
}

/** One line of chips under a text box, short enough to stay above the keyboard. */
export function Suggestions<Item>({
  items,
  labelOf,
  onPick,
  icon = 'history',
}: Props<Item>): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <ChipRow scrolls>
      {items.map(item => (
        <Chip
          key={labelOf(item)}
          icon={icon}
          label={labelOf(item)}
          aria-label={`Use ${labelOf(item)}`}
          onPress={() => onPick(item)}
        />
      ))}
    </ChipRow>
  );
}
