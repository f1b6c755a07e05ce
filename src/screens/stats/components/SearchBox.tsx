import type {ReactNode} from 'react';
import type {SubjectKind} from '../../../domain/scope';
import {TextBox} from '../../../ui/form/TextBox';
import {IconButton} from '../../../ui/IconButton';
import {SUBJECTS} from '../subjects';

interface Props {
  kind: SubjectKind;
  value: string;
  onChange(search: string): void;
}

export function SearchBox({kind, value, onChange}: Props): ReactNode {
  const label = `Search ${SUBJECTS[kind].many}`;
  return (
    <TextBox
      label={label}
      placeholder={label}
      autoCapitalize="none"
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
