import {isKnownCity} from '../words/cities';
import {trimMarks} from '../words/patterns';
import {SUBTITLE, SUFFIX, TOUR_REACH, TOUR_WORD} from '../words/titleWords';
import {TOUR} from '../words/topics';

const TOUR_END = String.raw`${TOUR_WORD}(?: '?\d+)?$`;
const ENDS_IN_TOUR = new RegExp(` ${TOUR_END}`, 'i');
/** "The Long Way Tour". One word before a tour's reach is rather a band's: "The Waves UK Tour". */
const THE_TOUR = String.raw`the (?!\S+ (?:${TOUR_REACH} ){1,6}${TOUR_WORD})(?:(?!the )\S+ ){1,6}${TOUR_END}`;
const ONLY_TOUR = new RegExp(`^${THE_TOUR}`, 'i');
const TRAILING_TOUR = new RegExp(
  String.raw`(?<! (?:and|of|in|on|to|for|[&+])) ${THE_TOUR}`,
  'i',
);
const TOUR_THEN_ACT = new RegExp(`^[^:–-]+(?<! ${TOUR_REACH}) tour: `, 'i');
/** In "ARTIST Long Way Tour", the capitals end where the act does. */
const LEADING_CAPITALS = /^\P{Ll}*\p{Lu}{3}(?= \p{Lu}\p{Ll})/u;

/** "ADA VALE. Long Way" */
const STOP_AFTER_CAPITALS = /(?<= \p{Lu}{4,})\. (?=\p{Lu}\p{Ll})/u;

function isOnlyTour(text: string): boolean {
  return ONLY_TOUR.test(text) && !SUBTITLE.test(text);
}

/** A tour with a name of its own, which may or may not start with the act's. */
export function isNamedTour(text: string): boolean {
  return (
    ENDS_IN_TOUR.test(text) &&
    !SUBTITLE.test(text) &&
    (isOnlyTour(text) ||
      /^ (?:world )?tour/i.test(SUFFIX.exec(text)?.[0] ?? ''))
  );
}

/** The part of a headline that names who plays. */
export function withoutTourName(headline: string): string {
  const [first = '', second] = headline
    .replace(STOP_AFTER_CAPITALS, ': ')
    .split(SUBTITLE)
    .map(trimMarks);
  if (
    second &&
    !TOUR.test(second) &&
    !isKnownCity(second) &&
    (isOnlyTour(first) || TOUR_THEN_ACT.test(headline))
  ) {
    return second;
  }
  if (!ENDS_IN_TOUR.test(first)) {
    return first;
  }
  return LEADING_CAPITALS.exec(first)?.[0] ?? first.replace(TRAILING_TOUR, '');
}
