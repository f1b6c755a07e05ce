import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  ratingOf,
  type Contender,
  type Ratings,
} from '../../../../domain/plans/battle';
import {space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {ContenderCard, type Side} from './ContenderCard';

interface Props {
  left: Contender;
  right: Contender;
  ratings: Ratings;
  onChoose(winner: Contender, loser: Contender): void;
}

const SWIPE_DISTANCE = 90;
const TALLEST = 380;
const SLACK = 12;
/** A flick counts as far as it would coast in this long. */
const COAST_SECONDS = 0.08;

export function SwipePair({left, right, ratings, onChoose}: Props): ReactNode {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const lean = useSharedValue(0);
  const handleChoose = (side: Side): void =>
    side < 0 ? onChoose(left, right) : onChoose(right, left);

  const handleTap = (side: Side): void => {
    // Letting go of a swipe over a card is not a tap on it.
    if (lean.get() === 0) {
      handleChoose(side);
    }
  };

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLACK, SLACK])
    .onUpdate(({translationX}) => {
      lean.set(clamp(translationX / SWIPE_DISTANCE, -1, 1));
    })
    .onEnd(({translationX, velocityX}, isReleased) => {
      const side = translationX < 0 ? -1 : 1;
      const reach = translationX + velocityX * COAST_SECONDS;
      if (isReleased && reach * side >= SWIPE_DISTANCE) {
        scheduleOnRN(handleChoose, side);
      }
      lean.set(withTiming(0));
    });

  const card = (contender: Contender, side: Side): ReactNode => (
    <ContenderCard
      contender={contender}
      elo={ratingOf(ratings, contender.refId).elo}
      side={side}
      lean={lean}
      onPress={() => handleTap(side)}
    />
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.pair, {maxHeight: TALLEST * fontScale}]}>
        {card(left, -1)}
        {card(right, 1)}
        <View aria-hidden style={styles.middle}>
          <View style={styles.versus}>
            <AppText variant="overline" tone="gold" allowFontScaling={false}>
              vs
            </AppText>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  pair: {flexGrow: 1, flexDirection: 'row', gap: space.sm},
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 64,
    pointerEvents: 'none',
  },
  versus: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colors.page,
  },
}));
