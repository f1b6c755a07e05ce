import {use, useEffect, useState, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {CardPhoto} from '../../domain/sharing/content';
import {
  coverSize,
  dragged,
  overhangOf,
  zoomed,
  type Crop,
  type Size,
} from '../../domain/sharing/crop';
import {useServices} from '../../services/ServicesContext';
import {StageContext} from './stage';

/** Fills its parent, whose size in points is `frame`. */
export function CroppedPhoto({
  photo,
  frame,
}: {
  photo: CardPhoto;
  frame: Size;
}): ReactNode {
  const {photoSize = 'full', onCrop, onPhotoLoading} = use(StageContext);
  const uri = useServices().photoFiles.uri(photo.id, photoSize);
  const [aspect, setAspect] = useState<number | null>(null);
  const [isLoading, setIsLoading] = useState(true);
  const crop = useSharedValue(photo.crop);
  const cover = coverSize(aspect ?? 1, frame);
  const {zoom, x, y} = photo.crop;

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspect(width / height),
      () => setIsLoading(false),
    );
  }, [uri]);
  useEffect(
    () => (isLoading ? onPhotoLoading?.() : undefined),
    [isLoading, onPhotoLoading],
  );
  useEffect(() => crop.set({zoom, x, y}), [crop, zoom, x, y]);

  const position = useAnimatedStyle(() => {
    const overhang = overhangOf(crop.value, cover, frame);
    return {
      transform: [
        {translateX: (0.5 - crop.value.x) * overhang.width},
        {translateY: (0.5 - crop.value.y) * overhang.height},
        {scale: crop.value.zoom},
      ],
    };
  });

  const picture = (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centred]}>
      {aspect !== null && (
        <Animated.View style={[cover, position]}>
          <Image
            accessibilityIgnoresInvertColors
            source={{uri}}
            fadeDuration={0}
            resizeMethod="scale"
            onLoadEnd={() => setIsLoading(false)}
            style={cover}
          />
        </Animated.View>
      )}
    </View>
  );
  if (!onCrop) {
    return picture;
  }

  const handleRelease = (released: Crop): void =>
    onCrop({...photo, crop: released});
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .minDistance(1)
      .averageTouches(true)
      .onChange(({changeX, changeY}) =>
        crop.set(
          dragged(
            crop.value,
            changeX,
            changeY,
            overhangOf(crop.value, cover, frame),
          ),
        ),
      )
      .onFinalize(() => scheduleOnRN(handleRelease, crop.value)),
    Gesture.Pinch()
      .onChange(({scaleChange}) => crop.set(zoomed(crop.value, scaleChange)))
      .onEnd(() => scheduleOnRN(handleRelease, crop.value)),
  );
  return <GestureDetector gesture={gesture}>{picture}</GestureDetector>;
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
});
