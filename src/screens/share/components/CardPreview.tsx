import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {CardPicture} from '../../../cards/CardPicture';
import {LOOP_SECONDS} from '../../../cards/kit/motion';
import {CARD, type Privacy} from '../../../cards/kit/stage';
import {CARDS} from '../../../domain/sharing/catalogue';
import type {CardContent, CardPhoto} from '../../../domain/sharing/content';
import {radius, space} from '../../../theme/metrics';
import {useColors} from '../../../theme/useTheme';
import {UnfilledCard} from './UnfilledCard';

interface Props {
  content: CardContent;
  privacy: Privacy;
  onCrop(photo: CardPhoto): void;
}

const LEAST_WIDTH = 60;

/** The card, as large as the room that the controls leave. */
export function CardPreview({content, privacy, onCrop}: Props): ReactNode {
  const {title, moves, needs} = CARDS[content.id];
  const {border} = useColors();
  const [width, setWidth] = useState(LEAST_WIDTH);
  const time = useSharedValue(0);

  useEffect(() => {
    time.set(0);
    if (moves) {
      // With reduced motion on, Reanimated goes straight to the end, where all is at rest.
      time.set(
        withRepeat(
          withTiming(1, {duration: LOOP_SECONDS * 1000, easing: Easing.linear}),
          -1,
        ),
      );
    }
    return () => cancelAnimation(time);
  }, [time, moves]);

  return (
    <View
      style={styles.room}
      onLayout={({nativeEvent: {layout}}) =>
        setWidth(
          Math.max(
            LEAST_WIDTH,
            Math.floor(
              Math.min(
                layout.width,
                (layout.height * CARD.width) / CARD.height,
              ),
            ),
          ),
        )
      }>
      <View
        accessible
        role="img"
        aria-label={content.facts ? `${title} preview` : needs}
        style={[styles.card, {borderColor: border}]}>
        {content.facts ? (
          <CardPicture
            content={content}
            width={width}
            time={time}
            onCrop={onCrop}
            {...privacy}
          />
        ) : (
          <UnfilledCard id={content.id} width={width} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.gutter,
  },
  card: {
    position: 'absolute',
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
