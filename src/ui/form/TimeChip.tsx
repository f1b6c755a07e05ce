import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ClockTime} from '../../domain/dates';
import {useServices} from '../../services/ServicesContext';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';
import {useFormat} from '../useFormat';
import {useSheet} from '../useSheet';

interface Props {
  /** "Doors" */
  label: string;
  value: ClockTime | null;
  /** Where the picker starts while there is no value. */
  likelyValue: ClockTime;
  onChange(time: ClockTime | null): void;
}

/** An optional time: a chip to pick it, and a button to clear it. */
export function TimeChip({
  label,
  value,
  likelyValue,
  onChange,
}: Props): ReactNode {
  const {DateTimePicker} = useServices();
  const format = useFormat();
  const {
    open,
    props: {isOpen, onDismiss},
  } = useSheet();

  const handlePick = (time: ClockTime): void => {
    onDismiss();
    onChange(time);
  };

  return (
    <View style={styles.row}>
      <Chip
        icon="clock-outline"
        label={value ? `${label} ${format.time(value)}` : label}
        isSelected={value !== null}
        onPress={open}
      />
      {value && (
        <IconButton
          icon="close"
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        mode="time"
        title={label}
        isOpen={isOpen}
        value={value ?? likelyValue}
        onPick={handlePick}
        onDismiss={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
