import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {TextBox} from '../../../../ui/form/TextBox';
import {useFormat} from '../../../../ui/useFormat';

interface Props {
  /** "2003" or "2003-06", with as much of the year as has been typed. */
  value: string;
  onChange(value: string): void;
  isInvalid: boolean;
}

export function RoughDateInput({value, onChange, isInvalid}: Props): ReactNode {
  const format = useFormat();
  const [year = '', month = ''] = value.split('-');
  const months = range(1, 13).map(number => ({
    value: String(number).padStart(2, '0'),
    label: format.monthName(number),
  }));
  const change = (newYear: string, newMonth: string): void =>
    onChange(newMonth ? `${newYear}-${newMonth}` : newYear);

  return (
    <>
      <TextBox
        label="Year"
        placeholder="Year, such as 2003"
        inputMode="numeric"
        maxLength={4}
        autoFocus={value === ''}
        isInvalid={isInvalid}
        value={year}
        onChangeText={typed => change(typed.replace(/\D/g, ''), month)}
      />
      <ChoiceChips
        scrolls
        label="Month"
        choices={[{value: '', label: 'Month unknown'}, ...months]}
        value={month}
        onChange={picked => change(year, picked)}
      />
    </>
  );
}
