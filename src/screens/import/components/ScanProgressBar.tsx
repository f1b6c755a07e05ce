import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScanProgress} from '../../../state/scanCalendar';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {ProgressBar} from '../../../ui/ProgressBar';
import {useFormat} from '../../../ui/useFormat';

export function ScanProgressBar({
  progress,
}: {
  progress: ScanProgress;
}): ReactNode {
  const format = useFormat();
  return (
    <View style={styles.progress}>
      <View style={styles.words}>
        <AppText variant="strong">Reading {progress.year}…</AppText>
        <AppText variant="label" tone="accent">
          {format.number(progress.foundCount)} found
        </AppText>
      </View>
      <ProgressBar label="Scanning your calendar" share={progress.share} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: space.sm, paddingBottom: space.xs},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
