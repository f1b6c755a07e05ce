import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HOUSE_LIGHTS} from '../../../theme/colors';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Icon} from '../../../ui/Icon';
import {StageArt} from '../../../ui/StageArt';

export function CalendarBanner({onPress}: {onPress(): void}): ReactNode {
  return (
    <Card aria-label="Calendar scan" onPress={onPress} style={styles.card}>
      <View style={styles.stage}>
        <StageArt lights={HOUSE_LIGHTS} />
      </View>
      <View style={styles.caption}>
        <View style={styles.words}>
          <AppText variant="barTitle">Calendar scan</AppText>
          <AppText variant="secondary" tone="secondary">
            Years of shows are already in your calendar. Find them in seconds.
          </AppText>
        </View>
        <Icon name="chevron-right" tone="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', padding: 0},
  stage: {height: 96},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
  },
  words: {flex: 1, gap: 2},
});
