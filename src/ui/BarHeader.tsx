import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, space, TAP_SIZE} from '../theme/metrics';
import {TIGHT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {RoundButton} from './RoundButton';

interface Props {
  title?: string;
  /** A form closes; any other screen goes back. */
  leave?: 'back' | 'close';
  /** Round buttons for the far end. */
  children?: ReactNode;
}

export function BarHeader({title, leave = 'back', children}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton
        icon={leave === 'back' ? 'chevron-left' : 'close'}
        label={leave === 'back' ? 'Back' : 'Close'}
        onPress={navigation.goBack}
      />
      {title ? (
        <AppText
          role="heading"
          variant="barTitle"
          maxFontSizeMultiplier={TIGHT_SCALE}
          usualLines={1}
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  title: {flex: 1, textAlign: 'center'},
  actions: {flexDirection: 'row', gap: space.sm, minWidth: TAP_SIZE},
});
