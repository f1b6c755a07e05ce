import type {MapView} from '../../src/services/map';

export const OutlineMapView: MapView | null = null;
