import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Chip} from '../../../../ui/Chip';
import {ChipRow} from '../../../../ui/ChipRow';
import {firstMessage} from '../../../../ui/form/firstMessage';
import {useConcertForm} from './concertFormValues';
import {NameAdder} from './NameAdder';

export function CompanionsField(): ReactNode {
  const {field, fieldState} = useController({
    control: useConcertForm().control,
    name: 'companions',
  });
  const names = field.value;
  return (
    <NameAdder
      label="Who came with you?"
      placeholder="A friend’s name"
      name="typedCompanion"
      table="companions"
      added={names}
      error={firstMessage(fieldState.error)}
      onAdd={name => field.onChange([...names, name])}>
      {names.length > 0 && (
        <ChipRow>
          {names.map(name => (
            <Chip
              key={name}
              isSelected
              label={name}
              aria-label={`Remove ${name}`}
              trailingIcon="close"
              onPress={() =>
                field.onChange(names.filter(other => other !== name))
              }
            />
          ))}
        </ChipRow>
      )}
    </NameAdder>
  );
}
