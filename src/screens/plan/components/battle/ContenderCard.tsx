import type {ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {Contender} from '../../../../domain/plans/battle';
import {radius, space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {Icon} from '../../../../ui/Icon';
import {useFormat} from '../../../../ui/useFormat';
import {Poster} from '../Poster';

/** Left is -1 and right is 1. */
export type Side = -1 | 1;

interface Props {
  contender: Contender;
  elo: number;
  side: Side;
  /** How far the swipe has gone towards a side, from -1 to 1. */
  lean: SharedValue<number>;
  onPress(): void;
}

export function ContenderCard({
  contender,
  elo,
  side,
  lean,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const {title, detail, date, photoId} = contender;

  const leaning = useAnimatedStyle(() => {
    const favour = lean.get() * side;
    return {
      opacity: Math.min(1, 1 + favour * 0.6),
      transform: [{scale: 1 + favour * 0.03}, {rotate: `${lean.get() * 3}deg`}],
    };
  });
  const crowning = useAnimatedStyle(() => ({
    opacity: Math.max(0, lean.get() * side),
  }));

  return (
    <Animated.View style={[styles.card, leaning]}>
      <Poster
        isNarrow
        spokenAction="Choose"
        title={title}
        overline={`${elo} points`}
        lines={[detail, date && format.date(date)]}
        photoId={photoId}
        onPress={onPress}
      />
      <Animated.View aria-hidden style={[styles.crown, crowning]}>
        <Icon name="trophy" size={44} tone="onButton" />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {flex: 1},
  crown: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingTop: space.group,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.gold,
    pointerEvents: 'none',
  },
}));
