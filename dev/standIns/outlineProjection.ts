import type {GeoProjection} from 'd3-geo';
import type {Size} from '../../src/domain/sharing/crop';
import type {Coordinates} from '../../src/domain/coordinates';
import type {MapRegion} from '../../src/domain/mapRegion';

export function placeAt(
  projection: GeoProjection,
  x: number,
  y: number,
): Coordinates {
  const [lng, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return {lat, lng};
}

/** What the view shows after the map has been dragged by so many points. */
export function regionInView(
  projection: GeoProjection,
  {width, height}: Size,
  drag: {x: number; y: number},
): MapRegion {
  const top = placeAt(projection, width / 2 - drag.x, -drag.y);
  const bottom = placeAt(projection, width / 2 - drag.x, height - drag.y);
  return {
    lat: (top.lat + bottom.lat) / 2,
    lng: top.lng,
    latSpan: top.lat - bottom.lat,
    lngSpan: (width / projection.scale()) * (180 / Math.PI),
  };
}
