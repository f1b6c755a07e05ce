import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {Day} from '../../../../domain/dates';
import type {FestivalDates} from '../../../../domain/plans/festival';
import {useServices} from '../../../../services/ServicesContext';
import {AppText} from '../../../../ui/AppText';
import {Field} from '../../../../ui/form/Field';
import {useBoxStyles} from '../../../../ui/form/useBoxStyles';
import {Icon} from '../../../../ui/Icon';
import {Touchable} from '../../../../ui/Touchable';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';

interface Props {
  name: keyof FestivalDates;
  label: string;
  /** Where the picker starts while there is no value. */
  likelyDay: Day;
}

export function DayField({name, label, likelyDay}: Props): ReactNode {
  const {DateTimePicker} = useServices();
  const styles = useBoxStyles();
  const format = useFormat();
  const picker = useSheet();
  const {field, fieldState} = useController<FestivalDates>({name});
  const text = field.value ? format.longDate(field.value) : null;

  const handlePick = (day: Day): void => {
    picker.props.onDismiss();
    field.onChange(day);
  };

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text ?? 'not set'}`}
        onPress={picker.open}
        style={[
          styles.box,
          styles.padded,
          fieldState.invalid && styles.invalid,
        ]}>
        <Icon name="calendar" tone="secondary" />
        <AppText
          variant={text ? 'strong' : 'body'}
          tone={text ? 'text' : 'secondary'}
          style={styles.value}>
          {text ?? 'Pick a date'}
        </AppText>
      </Touchable>
      <DateTimePicker
        mode="date"
        title={label}
        isOpen={picker.props.isOpen}
        value={field.value || likelyDay}
        onPick={handlePick}
        onDismiss={picker.props.onDismiss}
      />
    </Field>
  );
}
