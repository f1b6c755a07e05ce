import {use, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {poseAt, type Motion} from './motion';
import {Layer} from './Poster';
import {placed, StageContext} from './stage';

interface Props {
  motion: Motion;
  /** Its turn among others that move, from 0. */
  place?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Moving({motion, place = 0, style, children}: Props): ReactNode {
  const {time} = use(StageContext);
  const pose = useAnimatedStyle(() => {
    const {scale, degrees} = poseAt(motion, time ? time.value : 0, place);
    return {transform: [{scale}, {rotate: `${degrees}deg`}]};
  });
  return <Animated.View style={[style, pose]}>{children}</Animated.View>;
}

/** A drawing that turns about a point on the grid. */
export function Spinning({
  x,
  y,
  radius,
  children,
}: {
  x: number;
  y: number;
  radius: number;
  children: ReactNode;
}): ReactNode {
  const {scale} = use(StageContext);
  const frame = {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  return (
    <Moving motion="spin" style={placed(frame, scale)}>
      <Layer frame={frame}>{children}</Layer>
    </Moving>
  );
}
