import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {clockTimeOf, dayOf, momentOf} from '../domain/dates';
import type {DateTimePicker, DateTimePickerProps} from '../services/device';
import {useScheme} from '../theme/useTheme';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';

type Mode = DateTimePickerProps['mode'];

/** No zone changed its clocks on this day, so every time of day exists on it. */
const PLAIN_DAY = '2020-01-20';

function toMoment(mode: Mode, value: string): Date {
  return mode === 'date'
    ? momentOf(value, '12:00')
    : momentOf(PLAIN_DAY, value);
}

function fromMoment(mode: Mode, moment: Date): string {
  return mode === 'date' ? dayOf(moment) : clockTimeOf(moment);
}

function AndroidDialog({
  isOpen,
  mode,
  value,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toMoment(mode, value),
      onValueChange: (_, moment) => onPick(fromMoment(mode, moment)),
      onDismiss,
    }),
  );
  useEffect(() => {
    if (isOpen) {
      open();
    }
  }, [isOpen]);
  return null;
}

function IosSheet(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      onDismiss={props.onDismiss}>
      <IosPicker {...props} />
    </Sheet>
  );
}

/** Mounted each time the sheet opens, so it starts from the current value. */
function IosPicker({mode, value, onPick}: DateTimePickerProps): ReactNode {
  const scheme = useScheme();
  const [moment, setMoment] = useState(() => toMoment(mode, value));
  return (
    <>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        value={moment}
        onValueChange={(_, picked) => setMoment(picked)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onPick(fromMoment(mode, moment))} />
    </>
  );
}

export const SystemDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
