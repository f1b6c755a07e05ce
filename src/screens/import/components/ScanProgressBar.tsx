import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ScanProgress} from '../../../state/scanCalendar';
import {space} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/useTheme';
import {AppText} from '../../../ui/AppText';
import {useFormat} from '../../../ui/useFormat';

export function ScanProgressBar({
  progress,
}: {
  progress: ScanProgress;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const percent = Math.round(progress.share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Scanning your calendar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={styles.words}>
        <AppText variant="strong">Reading {progress.year}…</AppText>
        <AppText variant="label" tone="accent">
          {format.number(progress.foundCount)} found
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  progress: {gap: space.sm, paddingBottom: space.xs},
  words: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  track: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.selectedFill,
  },
  fill: {height: 8, backgroundColor: colors.button},
}));
