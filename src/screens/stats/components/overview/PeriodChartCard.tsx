import type {ReactNode} from 'react';
import {
  showsWithin,
  type Period,
  type ShowCounts,
} from '../../../../domain/period';
import {SectionCard} from '../../../../ui/SectionCard';
import {useSheet} from '../../../../ui/useSheet';
import {PeriodSheet} from './PeriodSheet';
import {usePeriodLinks} from './usePeriodLinks';

interface Props {
  title: string;
  /** The years, months or days that the chart opens. */
  periods: Period[];
  counts: ShowCounts;
  children: ReactNode;
}

/** Twelve columns or seven days across a small phone are narrower than a thumb, so a list opens the same periods. */
export function PeriodChartCard({
  title,
  periods,
  counts,
  children,
}: Props): ReactNode {
  const sheet = useSheet();
  const linkTo = usePeriodLinks(counts);
  return (
    <SectionCard
      title={title}
      action={{label: 'List', spoken: `List: ${title}`, onPress: sheet.open}}>
      {children}
      <PeriodSheet
        title={title}
        sheet={sheet}
        periods={periods.filter(period => showsWithin(counts, period) > 0)}
        counts={counts}
        onChange={period => sheet.closeThen(linkTo(period).onPress)}
      />
    </SectionCard>
  );
}
