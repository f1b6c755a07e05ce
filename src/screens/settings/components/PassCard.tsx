import {startOfMinute} from 'date-fns/startOfMinute';
import {LinearGradient} from 'expo-linear-gradient';
import {useSyncExternalStore, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../services/ServicesContext';
import {useSettings} from '../../../state/settingsApi';
import {HOUSE_LIGHTS} from '../../../theme/colors';
import {radius, space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import {useFormat} from '../../../ui/useFormat';
import {describePass} from './describePass';

export function PassCard({onPress}: {onPress?(): void}): ReactNode {
  const {clock} = useServices();
  // Draws again each minute, so that the days count down and the trial ends on screen.
  useSyncExternalStore(clock.onTick, () =>
    startOfMinute(clock.now()).getTime(),
  );
  const {title, detail} = describePass(useSettings(), clock.now(), useFormat());

  const card = (
    <LinearGradient
      colors={HOUSE_LIGHTS}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={styles.card}>
      <View style={styles.words}>
        <AppText variant="overline" tone="onButton">
          Subscription
        </AppText>
        <AppText variant="figure" tone="onButton">
          {title}
        </AppText>
        <AppText variant="secondary" tone="onButton">
          {detail}
        </AppText>
      </View>
      <Icon
        name={onPress ? 'chevron-right' : 'ticket-confirmation'}
        size={onPress ? 24 : 36}
        tone="onButton"
      />
    </LinearGradient>
  );
  return onPress ? (
    <Touchable
      aria-label={`Subscription, ${title}, ${detail}`}
      onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: 2},
});
