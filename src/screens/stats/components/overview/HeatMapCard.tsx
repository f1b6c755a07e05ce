import {compact, partition} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {precisionOf, yearOf} from '../../../../domain/dates';
import {
  ALL_TIME,
  calendarOf,
  monthsOf,
  showsWithin,
  yearsOf,
  type Period,
} from '../../../../domain/period';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {HeatGrid} from '../../../../ui/charts/HeatGrid';
import {Touchable} from '../../../../ui/Touchable';
import {useFormat} from '../../../../ui/useFormat';
import {MonthCalendar} from './MonthCalendar';
import {PeriodChartCard} from './PeriodChartCard';
import {usePeriodLinks, type PeriodChartProps} from './usePeriodLinks';

const BLOCKS_IN_A_ROW = 4;
const YEAR_OF_MONTHS = {columns: 6, rows: 2};
const MONTH_OF_DAYS = {columns: 7, rows: 6};

/** A square for each month of all time, or for each day of a year or a month. */
export function HeatMapCard({period, counts}: PeriodChartProps): ReactNode {
  const format = useFormat();
  const linkTo = usePeriodLinks(counts);
  const isAllTime = period === ALL_TIME;
  const isMonth = precisionOf(period) === 'month';
  const unit = isAllTime ? 'month' : 'day';
  const [placed, tooRough] = partition(
    Object.entries(counts),
    ([date]) => precisionOf(date) === unit,
  );
  if (placed.length === 0) {
    return null;
  }

  const peak = Math.max(...placed.map(([, shows]) => shows));
  const heatOf = (square: Period | null): number | null =>
    square === null ? null : (counts[square] ?? 0) / peak;
  const parts = isAllTime
    ? yearsOf(counts).filter(year => showsWithin(counts, year) > 0)
    : monthsOf(yearOf(period));
  const blocks = parts.map((part, index) => ({
    ...linkTo(part),
    label: isAllTime ? part : format.monthName(index + 1),
    squares: isAllTime ? monthsOf(part) : calendarOf(part),
  }));
  const blockWidth = Math.floor(100 / Math.min(blocks.length, BLOCKS_IN_A_ROW));

  return (
    <PeriodChartCard
      title="Nights out"
      periods={isMonth ? compact(calendarOf(period)) : parts}
      counts={counts}>
      {isMonth ? (
        <MonthCalendar period={period} counts={counts} />
      ) : (
        <View style={styles.blocks}>
          {blocks.map(({label, spoken, squares, onPress}) => (
            <Touchable
              key={label}
              aria-label={spoken}
              onPress={onPress}
              style={[styles.block, {width: `${blockWidth}%`}]}>
              <AppText variant="caption" tone="secondary">
                {label}
              </AppText>
              <HeatGrid
                heats={squares.map(heatOf)}
                {...(isAllTime ? YEAR_OF_MONTHS : MONTH_OF_DAYS)}
              />
            </Touchable>
          ))}
        </View>
      )}
      <AppText variant="caption" tone="secondary">
        {!isMonth && `Each square is a ${unit}.\n`}
        Your busiest {unit} had {format.count(peak, 'show')}.
        {tooRough.length > 0 &&
          `\nLeaves out ${format.count(
            sumBy(tooRough, ([, shows]) => shows),
            'show',
          )} with no ${unit}.`}
      </AppText>
    </PeriodChartCard>
  );
}

const styles = StyleSheet.create({
  blocks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    marginRight: -space.sm,
  },
  block: {gap: space.xs, paddingRight: space.sm},
});
