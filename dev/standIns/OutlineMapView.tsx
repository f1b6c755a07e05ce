import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import type {Size} from '../../src/domain/sharing/crop';
import type {MapMarker, MapViewProps} from '../../src/services/map';
import {TAP_SIZE} from '../../src/theme/metrics';
import {useScheme} from '../../src/theme/useTheme';
import {Icon} from '../../src/ui/Icon';
import {ClusterBubble} from '../../src/ui/map/ClusterBubble';
import {outlinesOf, projectionFor} from '../../src/ui/map/outlines';
import {Touchable} from '../../src/ui/Touchable';
import {placeAt, regionInView} from './outlineProjection';

const INKS = {
  dark: {sea: '#0F1826', land: '#262C38', border: '#4A5364'},
  light: {sea: '#CFE0F2', land: '#F8F7F2', border: '#B4BAC4'},
};
const AT_REST = {x: 0, y: 0};

/** Real pins on bundled country outlines. It loads no tiles. */
export function OutlineMapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const {sea} = INKS[useScheme()];
  return (
    <View
      // A screen that is covered by another has no size.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }
      style={[StyleSheet.absoluteFill, {backgroundColor: sea}]}>
      {size && <Outlines {...props} size={size} />}
    </View>
  );
}

function Outlines({
  target,
  markers,
  onMoved,
  onPress,
  size,
}: MapViewProps & {size: Size}): ReactNode {
  const {land, border} = INKS[useScheme()];
  const [drag, setDrag] = useState(AT_REST);
  const [dragged, setDragged] = useState({from: target, to: target});
  const region = dragged.from === target ? dragged.to : target;
  const projection = useMemo(() => projectionFor(region, size), [region, size]);
  const outlines = useMemo(() => outlinesOf(projection), [projection]);

  useEffect(
    () => onMoved(regionInView(projection, size, AT_REST)),
    [projection, size, onMoved],
  );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onUpdate(pan => setDrag({x: pan.translationX, y: pan.translationY}))
      .onEnd(pan => {
        const moved = {x: pan.translationX, y: pan.translationY};
        setDragged({from: target, to: regionInView(projection, size, moved)});
        setDrag(AT_REST);
      }),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({x, y}) => onPress?.(placeAt(projection, x, y))),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View role="img" aria-label="Map view" style={StyleSheet.absoluteFill}>
          <Svg
            width={size.width}
            height={size.height}
            viewBox={`${-drag.x} ${-drag.y} ${size.width} ${size.height}`}>
            <Path d={outlines} fill={land} stroke={border} strokeWidth={0.6} />
          </Svg>
        </View>
      </GestureDetector>
      {markers.map(marker => {
        const [x, y] = projection([marker.lng, marker.lat]) ?? [0, 0];
        return (
          <Marker
            key={marker.id}
            marker={marker}
            x={x + drag.x}
            y={y + drag.y}
          />
        );
      })}
    </>
  );
}

function Marker({
  marker,
  x,
  y,
}: {
  marker: MapMarker;
  x: number;
  y: number;
}): ReactNode {
  const {label, color, count, onPress} = marker;
  const position = {
    left: x - TAP_SIZE / 2,
    top: y - TAP_SIZE * (count ? 0.5 : 0.85),
  };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.marker, position]}>
      {count ? (
        <ClusterBubble count={count} color={color} />
      ) : (
        <Icon name="map-marker" size={38} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
