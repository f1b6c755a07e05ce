import {uniq} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {precisionOf, yearOf} from '../../../../domain/dates';
import {
  ALL_TIME,
  monthsOf,
  periodLabel,
  type Period,
} from '../../../../domain/period';
import {useGetShowsByMonthQuery} from '../../../../state/statsApi';
import {Chip} from '../../../../ui/Chip';
import {ChipRow} from '../../../../ui/ChipRow';
import {Controls} from '../../../../ui/Controls';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';
import {useToday} from '../../../../ui/useToday';
import {PeriodSheet} from './PeriodSheet';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({period, onChange}: Props): ReactNode {
  const format = useFormat();
  const thisYear = yearOf(useToday());
  const yearSheet = useSheet();
  const monthSheet = useSheet();
  const {data: counts = {}} = useGetShowsByMonthQuery(
    {},
    {skip: !yearSheet.props.isOpen && !monthSheet.props.isOpen},
  );

  const year = yearOf(period);
  const isMonth = precisionOf(period) === 'month';
  const busyYears = Object.keys(counts).map(yearOf).sort().reverse();
  const sheetProps = {counts, selected: period, onChange};

  return (
    <Controls>
      <ChipRow scrolls>
        <Chip
          label="All time"
          role="radio"
          isSelected={period === ALL_TIME}
          onPress={() => onChange(ALL_TIME)}
        />
        <Chip
          label={year || 'Year'}
          aria-label={`Year: ${year || 'any'}`}
          trailingIcon="chevron-down"
          isSelected={year !== ''}
          onPress={yearSheet.open}
        />
        <Chip
          label={isMonth ? format.monthName(Number(period.slice(-2))) : 'Month'}
          aria-label={`Month: ${isMonth ? periodLabel(period, format) : 'any'}`}
          trailingIcon="chevron-down"
          isSelected={isMonth}
          onPress={monthSheet.open}
        />
      </ChipRow>
      <PeriodSheet
        title="Choose a year"
        sheet={yearSheet}
        periods={uniq([thisYear, ...busyYears])}
        {...sheetProps}
      />
      <PeriodSheet
        title="Choose a month"
        sheet={monthSheet}
        periods={monthsOf(year || busyYears[0] || thisYear)}
        {...sheetProps}
      />
    </Controls>
  );
}
