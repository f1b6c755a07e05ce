import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import type {MapViewProps} from '../../src/services/map';

/** Each marker is a button in its colour. Fire `mapPress` or `tilesFailed` on the view labelled "Map view". */
export function FakeMapView({
  target,
  markers,
  onMoved,
  onPress,
  onTilesFailed,
}: MapViewProps) {
  useEffect(() => onMoved(target), [target, onMoved]);
  return (
    <View
      aria-label="Map view"
      onMapPress={onPress}
      onTilesFailed={onTilesFailed}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
          style={{backgroundColor: marker.color}}
        />
      ))}
    </View>
  );
}
