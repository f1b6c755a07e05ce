import {range} from 'es-toolkit/math';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {themedStyles} from '../../../../theme/useTheme';
import {Icon} from '../../../../ui/Icon';

const SPARK_ANGLES = range(0, 360, 30);
const SPARK_REACH = 28;

/** A tick that pops in among sparks. With reduced motion, Reanimated jumps to the end and only the tick shows. */
export function TickBurst(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: 900, easing: Easing.out(Easing.cubic)}),
    );
  }, [progress]);
  const growing = useAnimatedStyle(() => ({
    transform: [{scale: Math.min(1, progress.get() * 2)}],
  }));

  return (
    <View aria-hidden style={styles.burst}>
      {SPARK_ANGLES.map(angle => (
        <Spark key={angle} angle={angle} progress={progress} />
      ))}
      <Animated.View style={growing}>
        <Icon name="check-circle" size={40} tone="success" />
      </Animated.View>
    </View>
  );
}

function Spark({
  angle,
  progress,
}: {
  angle: number;
  progress: SharedValue<number>;
}): ReactNode {
  const styles = useStyles();
  const flying = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      {rotate: `${angle}deg`},
      {translateY: progress.get() * SPARK_REACH},
    ],
  }));
  return <Animated.View style={[styles.spark, flying]} />;
}

const useStyles = themedStyles(colors => ({
  burst: {alignItems: 'center', justifyContent: 'center'},
  spark: {
    position: 'absolute',
    width: 4,
    height: 9,
    borderRadius: 2,
    backgroundColor: colors.gold,
  },
}));
