import {TextInput} from 'react-native';
import type {DateTimePickerProps} from '../../src/services/device';

/** Picks whatever text it is given, under the picker's title as its label. */
export function FakeDateTimePicker({
  isOpen,
  title,
  onPick,
}: DateTimePickerProps) {
  return (
    isOpen && <TextInput aria-label={`${title} picker`} onChangeText={onPick} />
  );
}
