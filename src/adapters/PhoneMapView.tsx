import type {MapView} from '../services/map';

export const PhoneMapView: MapView | null = null;
