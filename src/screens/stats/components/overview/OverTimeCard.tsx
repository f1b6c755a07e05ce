import type {ReactNode} from 'react';
import {precisionOf} from '../../../../domain/dates';
import {ALL_TIME, monthsOf, yearsOf} from '../../../../domain/period';
import {ColumnChart} from '../../../../ui/charts/ColumnChart';
import {useFormat} from '../../../../ui/useFormat';
import {PeriodChartCard} from './PeriodChartCard';
import {usePeriodLinks, type PeriodChartProps} from './usePeriodLinks';

/** Left out until there are two columns to compare. */
export function OverTimeCard({period, counts}: PeriodChartProps): ReactNode {
  const format = useFormat();
  const linkTo = usePeriodLinks(counts);
  if (precisionOf(period) === 'month') {
    return null;
  }

  const isAllTime = period === ALL_TIME;
  const parts = isAllTime ? yearsOf(counts) : monthsOf(period);
  const columns = parts.map(part => {
    const {shows, ...link} = linkTo(part);
    return {
      ...link,
      key: part,
      value: shows,
      figure: format.number(shows),
      label: isAllTime ? `’${part.slice(-2)}` : format.monthInitial(part),
    };
  });
  return (
    columns.filter(column => column.value > 0).length > 1 && (
      <PeriodChartCard
        title={isAllTime ? 'Shows by year' : 'Shows by month'}
        periods={parts}
        counts={counts}>
        <ColumnChart isDense columns={columns} />
      </PeriodChartCard>
    )
  );
}
