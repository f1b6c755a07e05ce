import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {Platform, StyleSheet} from 'react-native';
import NativeMap, {Marker, type LatLng, type Region} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapRegion} from '../domain/mapRegion';
import type {MapView, MapViewProps} from '../services/map';
import {useScheme} from '../theme/useTheme';
import {ClusterBubble} from '../ui/map/ClusterBubble';

const TILE_TIMEOUT_MS = 15_000;
const MOVE_MS = 350;

function SystemMap({
  target,
  markers,
  onMoved,
  onPress,
  onTilesFailed,
}: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const scheme = useScheme();
  const duration = useReducedMotion() ? 0 : MOVE_MS;
  const [isReady, setIsReady] = useState(false);
  // Neither map reports a failed tile. Google's says when its tiles have loaded, and Apple's says nothing.
  const [awaitsTiles, setAwaitsTiles] = useState(Platform.OS === 'android');
  const giveUp = useEffectEvent(onTilesFailed);

  useEffect(() => {
    if (awaitsTiles) {
      const timer = setTimeout(() => giveUp(), TILE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [awaitsTiles]);

  useEffect(() => {
    if (isReady) {
      map.current?.animateToRegion(nativeRegion(target), duration);
    }
  }, [target, isReady, duration]);

  const handlePress = ({latitude, longitude}: LatLng): void =>
    onPress?.({lat: latitude, lng: longitude});

  return (
    <NativeMap
      ref={map}
      initialRegion={nativeRegion(target)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setAwaitsTiles(false)}
      onRegionChangeComplete={region => onMoved(regionFrom(region))}
      onPress={({nativeEvent}) => handlePress(nativeEvent.coordinate)}
      // On Google's map a tap on a named building, such as the venue itself, arrives only here.
      onPoiClick={({nativeEvent}) => handlePress(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}>
      {markers.map(marker => (
        <Marker
          // Android draws a marker once, so one that looks different has to be a new one.
          key={`${marker.id} ${marker.color} ${marker.count}`}
          accessibilityLabel={marker.label}
          coordinate={{latitude: marker.lat, longitude: marker.lng}}
          pinColor={marker.color}
          anchor={marker.count ? {x: 0.5, y: 0.5} : undefined}
          stopPropagation
          onPress={() => marker.onPress?.()}>
          {marker.count ? (
            <ClusterBubble count={marker.count} color={marker.color} />
          ) : null}
        </Marker>
      ))}
    </NativeMap>
  );
}

function nativeRegion({lat, lng, latSpan, lngSpan}: MapRegion): Region {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latSpan,
    longitudeDelta: lngSpan,
  };
}

function regionFrom({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  // Android subtracts the west edge from the east, which is negative across the date line.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan};
}

/** Google's map crashes the app if it is mounted without a key. android/app/build.gradle reads the same variable. */
export const PhoneMapView: MapView | null =
  Platform.OS === 'android' && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY
    ? null
    : SystemMap;
