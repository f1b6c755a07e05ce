import type {ComponentType} from 'react';
import type {Coordinates} from '../domain/coordinates';
import type {MapRegion} from '../domain/mapRegion';

export interface MapMarker extends Coordinates {
  id: string;
  /** What a screen reader calls it. */
  label: string;
  color: string;
  /** Draws a numbered circle in place of a pin. */
  count?: number;
  onPress?(): void;
}

export interface MapViewProps {
  /** The map opens on this, and moves whenever it is given another. In between, the user moves it freely. */
  target: MapRegion;
  markers: MapMarker[];
  /** Gives what is in view once the map has come to rest. */
  onMoved(region: MapRegion): void;
  onPress?(place: Coordinates): void;
  onTilesFailed(): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
