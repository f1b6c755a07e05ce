import type {ReactNode} from 'react';
import {IconButton} from '../IconButton';
import {TextBox} from './TextBox';

interface Props {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChange(search: string): void;
}

export function SearchBox({
  label,
  placeholder = label,
  autoFocus,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <TextBox
      icon="magnify"
      label={label}
      placeholder={placeholder}
      autoFocus={autoFocus}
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
