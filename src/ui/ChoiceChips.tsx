import type {ReactNode} from 'react';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {IconName} from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  scrolls?: boolean;
  wrapsEvenly?: boolean;
}

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
  wrapsEvenly,
}: Props<Value>): ReactNode {
  return (
    <ChipRow
      role="radiogroup"
      aria-label={label}
      scrolls={scrolls}
      wrapsEvenly={wrapsEvenly}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}
