import type {ReactNode} from 'react';
import type {Privacy} from '../../../cards/kit/stage';
import {CARDS, type CardId} from '../../../domain/sharing/catalogue';
import {Chip} from '../../../ui/Chip';

interface Props {
  id: CardId;
  privacy: Privacy;
  onChange(privacy: Privacy): void;
}

const OPTIONS = [
  {label: 'Hide prices', option: 'hidesPrices', appliesIf: 'hasPrices'},
  {label: 'Hide names', option: 'hidesNames', appliesIf: 'hasNames'},
] as const;

export function PrivacyChips({id, privacy, onChange}: Props): ReactNode {
  return OPTIONS.filter(({appliesIf}) => CARDS[id][appliesIf]).map(
    ({label, option}) => (
      <Chip
        key={option}
        role="checkbox"
        label={label}
        icon="eye-off-outline"
        isSelected={privacy[option]}
        onPress={() => onChange({...privacy, [option]: !privacy[option]})}
      />
    ),
  );
}
