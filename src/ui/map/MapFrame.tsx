import type {ReactNode} from 'react';
import {View} from 'react-native';
import {zoomed} from '../../domain/mapRegion';
import type {MapViewProps} from '../../services/map';
import {radius, space} from '../../theme/metrics';
import {themedStyles} from '../../theme/useTheme';
import {RoundButton} from '../RoundButton';
import type {Camera} from './useCamera';
import type {WorkingMap} from './useMap';

interface Props extends Pick<MapViewProps, 'markers' | 'onPress'> {
  map: WorkingMap;
  camera: Camera;
  /** More round buttons. */
  children?: ReactNode;
}

const ZOOM_STEP = 2.5;

/** A map with buttons that do what a pinch does. */
export function MapFrame({map, camera, children, ...props}: Props): ReactNode {
  const styles = useStyles();
  const zoomBy = (factor: number): void =>
    camera.moveTo(zoomed(camera.inView, factor));
  return (
    <View style={styles.frame}>
      <map.View
        target={camera.target}
        onMoved={camera.onMoved}
        onTilesFailed={map.onTilesFailed}
        {...props}
      />
      <View style={styles.buttons}>
        <RoundButton
          icon="plus"
          label="Zoom in"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <RoundButton
          icon="minus"
          label="Zoom out"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Along the top edge: down the side they would cover the easternmost pin on a short screen.
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    top: space.sm,
    right: space.sm,
    gap: space.sm,
  },
}));
