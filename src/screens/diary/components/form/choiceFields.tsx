import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {
  CONCERT_TYPES,
  FAMILIARITIES,
  FAMILIARITY_LABELS,
  TYPE_LABELS,
} from '../../../../domain/concert';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {Field} from '../../../../ui/form/Field';
import {TYPE_ICONS} from '../typeIcons';
import {useConcertForm} from './concertFormValues';

const TYPE_CHOICES = CONCERT_TYPES.map(value => ({
  value,
  label: TYPE_LABELS[value],
  icon: TYPE_ICONS[value],
}));
export const FAMILIARITY_CHOICES = FAMILIARITIES.map(value => ({
  value,
  label: FAMILIARITY_LABELS[value],
}));

export function TypeField(): ReactNode {
  const {field} = useController({
    control: useConcertForm().control,
    name: 'type',
  });
  return (
    <ChoiceChips
      scrolls
      label="Kind of show"
      choices={TYPE_CHOICES}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function FamiliarityField(): ReactNode {
  const {field, fieldState} = useController({
    control: useConcertForm().control,
    name: 'familiarity',
  });
  const label = 'How well did you know them?';
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChoiceChips
        wrapsEvenly
        label={label}
        choices={FAMILIARITY_CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
