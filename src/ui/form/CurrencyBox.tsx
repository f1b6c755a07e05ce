import type {ReactNode} from 'react';
import {listCurrencies} from '../../domain/money';
import type {Option} from './OptionList';
import {SelectBox} from './SelectBox';

export function currencyOptions(): Option[] {
  return listCurrencies().map(({code, name}) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
}

export function CurrencyBox({
  value,
  onChange,
}: {
  value: string;
  onChange(currency: string): void;
}): ReactNode {
  return (
    <SelectBox
      label="Currency"
      value={value}
      text={value}
      listOptions={currencyOptions}
      onChange={picked => onChange(picked ?? value)}
    />
  );
}
