import {geoMercator, geoPath, type GeoProjection} from 'd3-geo';
import type {GeoJSON} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import type {Coordinates} from '../../src/domain/coordinates';
import type {MapRegion} from '../../src/domain/mapRegion';

export interface Size {
  width: number;
  height: number;
}

export async function loadCountries(): Promise<GeoJSON> {
  const atlas = await import('world-atlas/countries-50m.json?raw');
  const world: Topology<{countries: GeometryCollection}> = JSON.parse(
    atlas.default,
  );
  return feature(world, world.objects.countries);
}

/** Fits a region into a view, as a phone's map does. */
export function projectionFor(
  {lat, lng, latSpan, lngSpan}: MapRegion,
  {width, height}: Size,
): GeoProjection {
  const halfWidth = Math.min(lngSpan / 2, 179);
  return geoMercator()
    .rotate([-lng, 0])
    .fitSize([width, height], {
      type: 'MultiPoint',
      coordinates: [
        [lng - halfWidth, lat - latSpan / 2],
        [lng + halfWidth, lat + latSpan / 2],
      ],
    })
    .clipExtent([
      [-width, -height],
      [2 * width, 2 * height],
    ]);
}

export function outlinesOf(
  countries: GeoJSON,
  projection: GeoProjection,
): string {
  return geoPath(projection)(countries) ?? '';
}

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
