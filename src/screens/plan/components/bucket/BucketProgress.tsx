import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {yearOf} from '../../../../domain/dates';
import type {BucketItem} from '../../../../domain/plans/bucket';
import {joinKnown} from '../../../../domain/words';
import {space} from '../../../../theme/metrics';
import {useColors} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Meter} from '../../../../ui/charts/Meter';
import {useToday} from '../../../../ui/useToday';

const countDone = (items: BucketItem[]): number =>
  items.filter(item => item.done).length;

export function BucketProgress({items}: {items: BucketItem[]}): ReactNode {
  const colors = useColors();
  const year = Number(yearOf(useToday()));
  const due = items.filter(item => item.targetYear === year);
  return (
    <View style={styles.progress}>
      <Meter share={countDone(items) / items.length} color={colors.success} />
      <AppText variant="caption" tone="secondary">
        {joinKnown([
          `${countDone(items)} of ${items.length} ticked off`,
          due.length > 0 && `${countDone(due)} of ${due.length} for ${year}`,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: space.sm, paddingVertical: space.xs},
});
