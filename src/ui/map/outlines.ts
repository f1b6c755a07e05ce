import {geoMercator, geoPath, type GeoProjection} from 'd3-geo';
import {memoize} from 'es-toolkit/function';
import type {Position} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import roughAtlas from 'world-atlas/countries-110m.json';
import fineAtlas from 'world-atlas/countries-50m.json';
import type {Size} from '../../domain/sharing/crop';
import type {MapRegion} from '../../domain/mapRegion';

/** Points to a radian. Below this a continent fits the view, and finer coasts would not show. */
const FINE_FROM_SCALE = 500;
/** An outline is tested at every so many points to see whether it is near the view. */
const SAMPLE_STEP = 16;

const polygonsOf = memoize((atlas: unknown): Position[][][] => {
  const world = atlas as Topology<{countries: GeometryCollection}>;
  return feature(world, world.objects.countries).features.flatMap(
    ({geometry}) => {
      if (geometry.type === 'MultiPolygon') {
        return geometry.coordinates;
      }
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    },
  );
});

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

/** Natural Earth's countries, as an SVG path. */
export function outlinesOf(projection: GeoProjection): string {
  const coordinates =
    projection.scale() < FINE_FROM_SCALE
      ? polygonsOf(roughAtlas)
      : polygonsOf(fineAtlas).filter(([coast = []]) =>
          isNearView(coast, projection),
        );
  return (
    geoPath(projection).digits(1)({
      type: 'GeometryCollection',
      geometries: coordinates.map(rings => ({
        type: 'Polygon',
        coordinates: rings,
      })),
    }) ?? ''
  );
}

/** Projecting is the slow part, so land that is far from the view is left out first. */
function isNearView(coast: Position[], projection: GeoProjection): boolean {
  const [[left, top], [right, bottom]] = projection.clipExtent() ?? [
    [0, 0],
    [0, 0],
  ];
  const margin = projection.scale() / 10;
  const points = coast
    .filter((_, index) => index % SAMPLE_STEP === 0)
    .map(([lng = 0, lat = 0]) => projection([lng, lat]) ?? ([0, 0] as const));
  return (
    points.some(([x]) => x > left - margin) &&
    points.some(([x]) => x < right + margin) &&
    points.some(([, y]) => y > top - margin) &&
    points.some(([, y]) => y < bottom + margin)
  );
}
