import {maxBy} from 'es-toolkit/array';
import {clamp} from 'es-toolkit/math';
import type {Coordinates} from './coordinates';

/** A part of the world: its centre, and how many degrees it spans. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

const WORLD: MapRegion = {lat: 25, lng: 0, latSpan: 110, lngSpan: 340};
// Spans, in degrees.
const NEIGHBOURHOOD = 0.04;
const BLOCK = 0.002;

const MARGIN = 1.35;
/** Maps stop short of the poles. */
const LAST_LATITUDE = 85;

/** The smallest region that shows every place with a margin, across the date line if that is shorter. */
export function regionAround(
  places: Coordinates[],
  leastSpan: number = NEIGHBOURHOOD,
): MapRegion {
  const lats = places.map(place => place.lat);
  const lngs = places.map(place => place.lng).sort((a, b) => a - b);
  const gaps = lngs.map((lng, index) => ({
    endsAt: lng,
    width: lng - (lngs.at(index - 1) ?? lng) + (index === 0 ? 360 : 0),
  }));
  const widestGap = maxBy(gaps, gap => gap.width);
  if (!widestGap) {
    return WORLD;
  }

  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const width = 360 - widestGap.width;
  return onTheMap({
    lat: (south + north) / 2,
    lng: ((widestGap.endsAt + width / 2 + 180) % 360) - 180,
    latSpan: Math.max((north - south) * MARGIN, leastSpan),
    lngSpan: Math.max(width * MARGIN, leastSpan),
  });
}

/** The region that pulls a cluster's places apart. Null if they are too close for any zoom to do so. */
export function closerLookAt(places: Coordinates[]): MapRegion | null {
  const region = regionAround(places, BLOCK);
  return Math.max(region.latSpan, region.lngSpan) > BLOCK ? region : null;
}

/** A factor of 2 looks twice as close. */
export function zoomed(region: MapRegion, factor: number): MapRegion {
  return onTheMap({
    ...region,
    latSpan: region.latSpan / factor,
    lngSpan: region.lngSpan / factor,
  });
}

function onTheMap(region: MapRegion): MapRegion {
  const latSpan = clamp(region.latSpan, BLOCK, 2 * LAST_LATITUDE);
  const furthest = LAST_LATITUDE - latSpan / 2;
  return {
    lat: clamp(region.lat, -furthest, furthest),
    lng: region.lng,
    latSpan,
    lngSpan: clamp(region.lngSpan, BLOCK, WORLD.lngSpan),
  };
}
