import type {ReactNode} from 'react';
import {precisionOf} from '../../../../domain/dates';
import {ALL_TIME, monthsOf, yearsOf} from '../../../../domain/period';
import {ColumnChart} from '../../../../ui/charts/ColumnChart';
import {SectionCard} from '../../../../ui/SectionCard';
import {useFormat} from '../../../../ui/useFormat';
import {usePeriodLinks, type PeriodChartProps} from './usePeriodLinks';

/** Left out until there are two columns to compare. */
export function OverTimeCard({period, counts}: PeriodChartProps): ReactNode {
  const format = useFormat();
  const linkTo = usePeriodLinks(counts);
  if (precisionOf(period) === 'month') {
    return null;
  }

  const isAllTime = period === ALL_TIME;
  const columns = (isAllTime ? yearsOf(counts) : monthsOf(period)).map(part => {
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
      <SectionCard title={isAllTime ? 'Shows by year' : 'Shows by month'}>
        <ColumnChart columns={columns} />
      </SectionCard>
    )
  );
}
