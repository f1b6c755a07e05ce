import {clamp} from 'es-toolkit/math';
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

/** 0 shows the whole world, and each level looks twice as close. */
export function zoomLevelOf({lngSpan}: MapRegion): number {
  return clamp(Math.round(Math.log2(360 / lngSpan)), 0, CLOSEST_LEVEL);
}

/**
 * Groups pins for one zoom level, which is far less work than preparing every level before the map can open.
 * The result lists what to draw for a region, and half a screen past each edge, where a drag will look next.
 */
export function clusterPins<Pin extends Coordinates>(
  pins: Pin[],
  level: number,
): (region: MapRegion) => (Pin | Cluster<Pin>)[] {
  const index = new Supercluster<{pin: Pin}, {}>({
    radius: RADIUS,
    minZoom: level,
    maxZoom: level,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: {pin},
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
    })),
  );
  return ({lat, lng, latSpan, lngSpan}) =>
    index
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
            index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.pin),
        };
      });
}
