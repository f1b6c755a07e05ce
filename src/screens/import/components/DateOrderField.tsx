import {useMemo, type ReactNode} from 'react';
import {weighDateOrder, type Layout} from '../../../importing/history/layout';
import type {Table} from '../../../importing/history/parseTable';
import {dayFrom, type DateOrder} from '../../../importing/text/dates';
import {ChoiceChips} from '../../../ui/ChoiceChips';
import {Field} from '../../../ui/form/Field';
import {useFormat} from '../../../ui/useFormat';
import {useToday} from '../../../ui/useToday';

interface Props {
  table: Table;
  layout: Layout;
  onChange(order: DateOrder): void;
}

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

/** Asks only when the file itself does not settle whether the day or the month comes first. */
export function DateOrderField({table, layout, onChange}: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const {unclear} = useMemo(
    () => weighDateOrder(table, layout, today),
    [table, layout, today],
  );
  if (!unclear) {
    return null;
  }
  const label = `Which day is ${unclear.text}?`;
  return (
    <Field label={label} hint="Every date in the file is read the same way.">
      <ChoiceChips
        label={label}
        choices={ORDERS.map(value => ({
          value,
          label: format.date(dayFrom(unclear.readings[value]) ?? today),
        }))}
        value={layout.dateOrder}
        onChange={onChange}
      />
    </Field>
  );
}
