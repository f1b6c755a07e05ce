import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  periodLabel,
  showsWithin,
  type Period,
  type ShowCounts,
} from '../../../../domain/period';
import {space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {Sheet} from '../../../../ui/Sheet';
import {useFormat} from '../../../../ui/useFormat';
import type {SheetControl} from '../../../../ui/useSheet';

interface Props {
  title: string;
  sheet: SheetControl;
  periods: Period[];
  counts: ShowCounts;
  selected?: Period;
  onChange(period: Period): void;
}

export function PeriodSheet({
  title,
  sheet,
  periods,
  counts,
  selected,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const handlePick = (period: Period): void => {
    onChange(period);
    sheet.props.onDismiss();
  };
  return (
    <Sheet {...sheet.props} title={title}>
      <View style={styles.grid}>
        {periods.map(period => {
          const label = periodLabel(period, format);
          const shows = format.count(showsWithin(counts, period), 'show');
          return (
            <Card
              key={period}
              aria-label={`${label}, ${shows}`}
              onPress={() => handlePick(period)}
              style={[styles.option, period === selected && styles.selected]}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption" tone="secondary">
                {shows}
              </AppText>
            </Card>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '49%',
    paddingVertical: space.md,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.selectedFill},
}));
