import {useNavigation} from '@react-navigation/native';
import {
  periodLabel,
  showsWithin,
  type Period,
  type ShowCounts,
} from '../../../../domain/period';
import {useFormat} from '../../../../ui/useFormat';

export interface PeriodChartProps {
  period: Period;
  counts: ShowCounts;
}

interface PeriodLink {
  shows: number;
  spoken: string;
  onPress(): void;
}

/** For the part of a chart that stands for a year, a month or a day. */
export function usePeriodLinks(
  counts: ShowCounts,
): (period: Period) => PeriodLink {
  const navigation = useNavigation();
  const format = useFormat();
  return period => {
    const title = periodLabel(period, format);
    const shows = showsWithin(counts, period);
    return {
      shows,
      spoken: `${title}: ${format.count(shows, 'show')}`,
      onPress: () => navigation.navigate('Shows', {title, scope: {period}}),
    };
  };
}
