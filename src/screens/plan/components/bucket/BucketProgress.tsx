import type {ReactNode} from 'react';
import {View} from 'react-native';
import {yearOf} from '../../../../domain/dates';
import type {BucketItem} from '../../../../domain/plans/bucket';
import {joinKnown} from '../../../../domain/words';
import {space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {useToday} from '../../../../ui/useToday';

const countDone = (items: BucketItem[]): number =>
  items.filter(item => item.done).length;

export function BucketProgress({items}: {items: BucketItem[]}): ReactNode {
  const styles = useStyles();
  const year = Number(yearOf(useToday()));
  const due = items.filter(item => item.targetYear === year);
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${(100 * countDone(items)) / items.length}%`},
          ]}
        />
      </View>
      <AppText variant="caption" tone="secondary">
        {joinKnown([
          `${countDone(items)} of ${items.length} ticked off`,
          due.length > 0 && `${countDone(due)} of ${due.length} for ${year}`,
        ])}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  progress: {gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm},
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  bar: {flex: 1, borderRadius: 4, backgroundColor: colors.success},
}));
