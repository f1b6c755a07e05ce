import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PhotoImage} from '../../../ui/PhotoImage';

const MAX_ZOOM = 5;

/** Zooms about the fingers during a pinch, and settles back when they lift. */
export function ZoomablePhoto({
  photoId,
  width,
  height,
}: {
  photoId: string;
  width: number;
  height: number;
}): ReactNode {
  const zoom = useSharedValue(1);
  const focus = useSharedValue({x: 0, y: 0});

  const pinch = Gesture.Pinch()
    .onStart(event =>
      focus.set({x: event.focalX - width / 2, y: event.focalY - height / 2}),
    )
    .onUpdate(event => zoom.set(clamp(event.scale, 1, MAX_ZOOM)))
    .onFinalize(() => zoom.set(withTiming(1)));

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      {translateX: focus.get().x * (1 - zoom.get())},
      {translateY: focus.get().y * (1 - zoom.get())},
      {scale: zoom.get()},
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={[styles.frame, {width, height}]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>
          <PhotoImage photoId={photoId} size="full" fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
