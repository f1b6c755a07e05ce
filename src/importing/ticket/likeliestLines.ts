import {maxBy} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {readPlace} from '../text/places';
import {looksLikeBilling} from '../text/titles';
import {isNamedTour} from '../text/tourNames';
import {cityEnding, isKnownCity} from '../words/cities';
import {BUILDING, VENUE_WORD} from '../words/places';
import {isPlainTalk} from '../words/plainWords';
import {TOUR} from '../words/topics';
import type {Line} from './labelLines';
import {isAddress, isPromoter, isSupport} from './lineKinds';

export interface PlacedLine extends Line {
  position: number;
  above?: Line;
  below?: Line;
}

export function distance(
  line: PlacedLine,
  other: PlacedLine | undefined,
): number {
  return other ? Math.abs(line.position - other.position) : 0;
}

/** "Artist in Leeds" */
const IN_TOWN = / (?:in|en|à) \S+$/i;
const NAME_THEN_TOWN = /^[^,]+, \p{Lu}[\p{L}-]+$/u;

const CLOCK = /^\d\d?:\d\d$/;
const SCRAPS = /^[^\p{L}\d]|^\p{Ll}{1,3}(?: \S{1,3})*$/u;

const pointsIf = (isTrue: boolean, points: number): number =>
  isTrue ? points : 0;

export function likeliestVenue(
  names: PlacedLine[],
  date: PlacedLine | undefined,
): PlacedLine | undefined {
  // The only name above the date is the act's, however it sounds, when another name follows the date.
  const [first, second] = names;
  const heading =
    date &&
    second?.position === date.position + 1 &&
    !BUILDING.test(first?.text ?? '')
      ? first
      : undefined;
  const score = (line: PlacedLine): number => {
    const {name, city, country} = readPlace(line.text);
    if (
      !name ||
      isAddress(line) ||
      looksLikeBilling(line.text) ||
      TOUR.test(name)
    ) {
      return 0;
    }
    const hasCity = city
      ? isKnownCity(city)
      : cityEnding(name) !== undefined && !IN_TOWN.test(name);
    const isTownUnderVenue =
      country !== undefined && !city && BUILDING.test(line.above?.text ?? '');
    return (
      pointsIf(VENUE_WORD.test(name) && line !== heading, 3) +
      pointsIf(country !== undefined || hasCity, 4) +
      pointsIf(line !== first && NAME_THEN_TOWN.test(line.text), 1) +
      pointsIf(BUILDING.test(name) && isKnownCity(line.above?.text ?? ''), 2) +
      pointsIf(isAddress(line.below), 4) -
      pointsIf(isTownUnderVenue, 6) -
      distance(line, date) / 4
    );
  };
  // Many a band sounds like a venue, but it is named first.
  return maxBy(
    names.filter(line => score(line) > 0),
    line => score(line) + pointsIf(line !== first, 1),
  );
}

/** Of two names in a row the upper is the act's, unless it is a cheer, a tour, a heading or what text recognition made of icons. */
function canHaveSubtitle({text, position, above}: PlacedLine): boolean {
  const isInStatusBar =
    position === 1 && CLOCK.test(above?.text ?? '') && !text.includes(' ');
  return !(
    text.endsWith('!') ||
    isNamedTour(text) ||
    isPlainTalk(text) ||
    isInStatusBar ||
    SCRAPS.test(text)
  );
}

export function likeliestTitle(
  titles: PlacedLine[],
  date: PlacedLine | undefined,
  venue: PlacedLine | undefined,
): PlacedLine | undefined {
  const anchors = [date, venue].filter(line => line !== undefined);
  if (anchors.length === 0) {
    return titles.find(line => looksLikeBilling(line.text));
  }
  const isRepeated = (line: Line): boolean =>
    titles.some(
      other =>
        other !== line && matchKey(other.text).startsWith(matchKey(line.text)),
    );
  return maxBy(titles, line => {
    const isBilling = looksLikeBilling(line.text);
    const isSubtitle =
      !isBilling &&
      (isSupport(line.above) ||
        titles.some(
          other =>
            other.position === line.position - 1 && canHaveSubtitle(other),
        ));
    return (
      pointsIf(isPromoter(line.above), 5) +
      pointsIf(isRepeated(line), 3) +
      pointsIf(
        isBilling || (isSupport(line.below) && !TOUR.test(line.text)),
        3,
      ) +
      pointsIf(
        anchors.some(anchor => line.position < anchor.position),
        3,
      ) -
      pointsIf(isSubtitle, 2.5) -
      pointsIf(isPlainTalk(line.text), 4) -
      pointsIf(isNamedTour(line.text), 1) -
      Math.min(...anchors.map(anchor => distance(line, anchor)))
    );
  });
}
