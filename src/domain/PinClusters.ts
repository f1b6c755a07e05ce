import Supercluster from 'supercluster';
import type {Coordinates} from './coordinates';
import type {MapRegion} from './mapRegion';

/** Pins that would overlap. */
export interface Cluster<Pin> extends Coordinates {
  id: string;
  size: number;
  listPins(): Pin[];
}

/** A street or two. Pins that still overlap here are rooms of one building, and stay together. */
const CLOSEST_LEVEL = 17;
/** Out of 512 for the map's width. */
const RADIUS = 60;

export class PinClusters<Pin extends Coordinates> {
  private readonly index = new Supercluster<{pin: Pin}, {}>({
    radius: RADIUS,
    maxZoom: CLOSEST_LEVEL,
  });

  constructor(pins: Pin[]) {
    this.index.load(
      pins.map(pin => ({
        type: 'Feature',
        properties: {pin},
        geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
      })),
    );
  }

  /** It reaches half a screen past each edge, so that a drag finds pins already there. */
  around({lat, lng, latSpan, lngSpan}: MapRegion): (Pin | Cluster<Pin>)[] {
    const level = Math.min(Math.round(Math.log2(360 / lngSpan)), CLOSEST_LEVEL);
    return this.index
      .getClusters(
        [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan],
        level,
      )
      .map(({geometry, properties}) => {
        if ('pin' in properties) {
          return properties.pin;
        }
        const [east = 0, north = 0] = geometry.coordinates;
        return {
          id: `cluster:${properties.cluster_id}`,
          lat: north,
          lng: east,
          size: properties.point_count,
          listPins: () =>
            this.index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.pin),
        };
      });
  }
}
