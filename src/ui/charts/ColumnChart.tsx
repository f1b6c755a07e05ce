import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from '../../theme/metrics';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export interface Column {
  key: string;
  value: number;
  /** Written over the column. */
  figure: string;
  /** Written under it. */
  label: string;
  spoken: string;
  onPress(): void;
}

interface Props {
  columns: Column[];
  /** Packs the columns closer than a thumb is wide. The screen must offer another way to what they open. */
  isDense?: boolean;
}

const TALLEST = 96;
const SHORTEST = 3;

/** Columns that do not fit scroll sideways, starting at the last. */
export function ColumnChart({columns, isDense = false}: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const peak = Math.max(1, ...columns.map(column => column.value));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({animated: false})
      }
      contentContainerStyle={styles.chart}>
      {columns.map(({key, value, figure, label, spoken, onPress}) => (
        <Touchable
          key={key}
          aria-label={spoken}
          onPress={onPress}
          style={[styles.column, isDense && styles.dense]}>
          {value > 0 && <AppText variant="caption">{figure}</AppText>}
          <View
            style={[
              styles.bar,
              value === peak && styles.peak,
              value === 0 && styles.empty,
              {height: Math.max(SHORTEST, (value / peak) * TALLEST)},
            ]}
          />
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  chart: {flexGrow: 1},
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: 54,
    paddingHorizontal: 6,
  },
  dense: {minWidth: 20, paddingHorizontal: 2},
  bar: {width: 16, borderRadius: 5, backgroundColor: colors.button},
  peak: {backgroundColor: colors.gold},
  empty: {backgroundColor: colors.border},
}));
