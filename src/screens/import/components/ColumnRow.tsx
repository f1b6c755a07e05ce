import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {COLUMNS, type Column} from '../../../importing/history/columns';
import {AppText} from '../../../ui/AppText';
import {Chip} from '../../../ui/Chip';
import {ChoiceChips, type Choice} from '../../../ui/ChoiceChips';
import {Sheet} from '../../../ui/Sheet';
import {SplitRow} from '../../../ui/SplitRow';
import {useSheet} from '../../../ui/useSheet';

interface Props {
  heading: string;
  example: string | undefined;
  column: Column | null;
  onChange(column: Column | null): void;
}

const LEAVE_OUT = 'Leave out';
const CHOICES: Choice<Column | null>[] = [
  ...Object.entries(COLUMNS).map(([column, {label}]) => ({
    value: column as Column,
    label,
  })),
  {value: null, label: LEAVE_OUT},
];

export function ColumnRow({
  heading,
  example,
  column,
  onChange,
}: Props): ReactNode {
  const sheet = useSheet();
  const label = column ? COLUMNS[column].label : LEAVE_OUT;

  const handleChoose = (chosen: Column | null): void => {
    onChange(chosen);
    sheet.props.onDismiss();
  };

  return (
    <>
      <SplitRow
        style={styles.row}
        end={
          <Chip
            aria-label={`${heading}: ${label}`}
            label={label}
            trailingIcon="chevron-down"
            isSelected={column !== null}
            onPress={sheet.open}
          />
        }>
        <AppText variant="strong" usualLines={2}>
          {heading}
        </AppText>
        <AppText variant="secondary" tone="secondary" usualLines={1}>
          {example ?? 'Empty'}
        </AppText>
      </SplitRow>
      <Sheet {...sheet.props} title={`What is in “${heading}”?`}>
        <ChoiceChips
          label={heading}
          choices={CHOICES}
          value={column}
          onChange={handleChoose}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 6},
});
