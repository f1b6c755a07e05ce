import {geoDistance} from 'd3-geo';
import {sortBy, uniqBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import type {CardFacts} from '../../domain/sharing/facts';
import {regionAround} from '../../domain/mapRegion';
import {outlinesOf, projectionFor} from '../../ui/map/outlines';
import {textWidth} from './fitText';
import {CARD, type Frame} from './stage';

type Pins = CardFacts['map']['pins'];

export interface Spot {
  x: number;
  y: number;
  name: string;
  visits: number;
}

type Tag = Frame & {name: string};

const VIEW = {x: 20, y: 166, width: 320, height: 270};
/** In degrees. Any closer, and one city's venues would have no coast around them. */
const LEAST_SPAN = 9;
/** The view holds at least this share of visits, so that one far trip does not shrink all the rest to a dot. */
const SHARE_IN_VIEW = 0.9;
/** In radians: about 2,000 km. Anything nearer to home is always in view. */
const NEARBY = 0.31;
const TAG_HEIGHT = 14;
const MOST_TAGS = 9;

/** Lays out the map card. The first pin is home. `beyond` names the places that lie outside the view. */
export function routeMapOf(pins: Pins): {
  land: string;
  spots: Spot[];
  tags: Tag[];
  beyond: string[];
} {
  const projection = projectionFor(
    regionAround(heartlandOf(pins), LEAST_SPAN),
    VIEW,
  );
  const [left, top] = projection.translate();
  projection.translate([left + VIEW.x, top + VIEW.y]).clipExtent([
    [-2, -2],
    [CARD.width + 2, CARD.height + 2],
  ]);
  const spots = pins.map(({lng, lat, city, name, visits}) => {
    const [x, y] = projection([lng, lat]) ?? [0, 0];
    return {x, y, name: city ?? name, visits};
  });
  const places = uniqBy(spots, spot => spot.name);
  const inView = places.filter(place => overlap(dotOf(place), VIEW));
  return {
    land: outlinesOf(projection),
    spots,
    tags: tagsFor(inView.slice(0, MOST_TAGS)),
    beyond: places
      .filter(place => !inView.includes(place))
      .map(place => place.name),
  };
}

function heartlandOf(pins: Pins): Pins {
  const {lng = 0, lat = 0} = pins[0] ?? {};
  const distanceTo = (pin: Pins[number]): number =>
    geoDistance([lng, lat], [pin.lng, pin.lat]);
  let visitsWanted = SHARE_IN_VIEW * sumBy(pins, pin => pin.visits);
  const heartland: Pins = [];
  for (const pin of sortBy(pins, [distanceTo])) {
    if (visitsWanted > 0 || distanceTo(pin) < NEARBY) {
      heartland.push(pin);
    }
    visitsWanted -= pin.visits;
  }
  return heartland;
}

/** Each name goes on the first side of its dot where it covers nothing, or is left out. */
function tagsFor(places: Spot[]): Tag[] {
  const tags: Tag[] = [];
  for (const {x, y, name} of places) {
    const width = Math.min(
      96,
      8 * textWidth(name.toUpperCase(), 'monoBold', 0.12) + 10,
    );
    const taken = [...tags, ...places.map(dotOf)];
    const free = [
      {x: x - width / 2, y: y + 10},
      {x: x - width / 2, y: y - 24},
      {x: x + 10, y: y - 7},
      {x: x - width - 10, y: y - 7},
    ]
      .map(corner => ({...corner, width, height: TAG_HEIGHT, name}))
      .find(
        tag =>
          tag.x > 6 &&
          tag.x + width < CARD.width - 6 &&
          !taken.some(other => overlap(tag, other)),
      );
    if (free) {
      tags.push(free);
    }
  }
  return tags;
}

function dotOf({x, y}: Spot): Frame {
  return {x: x - 5, y: y - 5, width: 10, height: 10};
}

function overlap(one: Frame, other: Frame): boolean {
  return (
    one.x < other.x + other.width &&
    other.x < one.x + one.width &&
    one.y < other.y + other.height &&
    other.y < one.y + one.height
  );
}
