import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {isSameName, tidyName} from '../../../../domain/names';
import type {NameTable} from '../../../../storage/suggestions';
import {Field} from '../../../../ui/form/Field';
import {TextBox} from '../../../../ui/form/TextBox';
import {IconButton} from '../../../../ui/IconButton';
import {useConcertForm} from './concertFormValues';
import {NameSuggestions} from './NameSuggestions';

interface Props {
  label: string;
  placeholder: string;
  /** The form value that holds what is being typed. */
  name: 'typedAct' | 'typedCompanion';
  table: NameTable;
  added: string[];
  error: string | undefined;
  onAdd(name: string): void;
  /** The names added so far. */
  children: ReactNode;
}

/** A field that collects names one at a time, typed or picked from the diary. */
export function NameAdder({
  label,
  placeholder,
  name,
  table,
  added,
  error,
  onAdd,
  children,
}: Props): ReactNode {
  const {field, fieldState} = useController({
    control: useConcertForm().control,
    name,
  });
  const typed = tidyName(field.value);

  const handleAdd = (newName: string): void => {
    if (newName !== '' && !added.some(other => isSameName(other, newName))) {
      onAdd(newName);
    }
    field.onChange('');
  };

  return (
    <Field label={label} error={fieldState.error?.message ?? error}>
      {children}
      <TextBox
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        autoCapitalize="words"
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleAdd(typed)}
        isInvalid={fieldState.invalid}
        trailing={
          typed !== '' && (
            <IconButton
              icon="plus-circle"
              label={`Add ${typed}`}
              onPress={() => handleAdd(typed)}
            />
          )
        }
      />
      <NameSuggestions
        table={table}
        typed={typed}
        except={added}
        onPick={handleAdd}
      />
    </Field>
  );
}
