import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {
  isConcertDate,
  precisionOf,
  shiftDay,
  yearOf,
  type Day,
} from '../../../../domain/dates';
import {useServices} from '../../../../services/ServicesContext';
import {Chip} from '../../../../ui/Chip';
import {ChipRow} from '../../../../ui/ChipRow';
import {Field} from '../../../../ui/form/Field';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';
import {useToday} from '../../../../ui/useToday';
import {useConcertForm} from './concertFormValues';
import {RoughDateInput} from './RoughDateInput';

export function DateField(): ReactNode {
  const {DateTimePicker} = useServices();
  const format = useFormat();
  const today = useToday();
  const picker = useSheet();
  const {field, fieldState} = useController({
    control: useConcertForm().control,
    name: 'date',
  });
  const date = field.value;
  const [isRough, setIsRough] = useState(
    date !== '' && precisionOf(date) !== 'day',
  );

  const yesterday = shiftDay(today, -1);
  const day = !isRough && isConcertDate(date) ? date : null;
  const isOtherDay = day !== null && day !== today && day !== yesterday;

  const handleDay = (picked: Day): void => {
    picker.props.onDismiss();
    setIsRough(false);
    field.onChange(picked);
  };
  const handleRough = (): void => {
    if (!isRough) {
      setIsRough(true);
      field.onChange(yearOf(date));
    }
  };

  return (
    <Field label="Date" error={fieldState.error?.message}>
      <ChipRow wrapsEvenly role="radiogroup" aria-label="Date">
        <Chip
          role="radio"
          label="Tonight"
          isSelected={day === today}
          onPress={() => handleDay(today)}
        />
        <Chip
          role="radio"
          label="Last night"
          isSelected={day === yesterday}
          onPress={() => handleDay(yesterday)}
        />
        <Chip
          role="radio"
          icon="calendar"
          label={isOtherDay ? format.date(day) : 'Pick a date'}
          isSelected={isOtherDay}
          onPress={picker.open}
        />
        <Chip
          role="radio"
          label="Year or month only"
          isSelected={isRough}
          onPress={handleRough}
        />
      </ChipRow>
      {isRough && (
        <RoughDateInput
          value={date}
          onChange={field.onChange}
          isInvalid={fieldState.invalid}
        />
      )}
      <DateTimePicker
        mode="date"
        title="Date of the show"
        isOpen={picker.props.isOpen}
        value={day ?? today}
        onPick={handleDay}
        onDismiss={picker.props.onDismiss}
      />
    </Field>
  );
}
