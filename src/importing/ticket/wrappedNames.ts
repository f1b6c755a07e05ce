import {ANY_WEEKDAY, STARTS_WITH_WEEKDAY} from '../text/dates';
import {findSupportMark} from '../text/lineUp';
import {PRESENTS} from '../text/titles';
import {isKnownCity} from '../words/cities';
import {leadingLabel} from '../words/labels';
import {anyOf} from '../words/patterns';
import {VENUE_ENDING} from '../words/places';
import {GREETING, SHOP_TALK} from '../words/ticketPhrases';
import {SUBTITLE} from '../words/titleWords';
import {TOUR} from '../words/topics';
import type {Line} from './labelLines';
import {isName} from './lineKinds';

// A narrow screen breaks long names over two lines. Some breaks show in the words alone, and others only beside the rest of the ticket.

const ENDS_UNFINISHED =
  /\D (?:of|the|and|with|w\/|[&+])$|^(?:the|with|w\/|plus)$/i;
const STARTS_UNFINISHED =
  /^(?:& |(?:[Aa]nd|AND|\+) (?:[Tt]he|THE) |(?:of|for the) \p{Lu})/u;
/** These also end sentences and buttons, so they count only in a line that is neither. */
const MAY_END_UNFINISHED = new RegExp(
  String.raw`(?<![\d,]) ${anyOf(`at, for, from, to, feat\\., del?, los, las, y, du, des, et, und, der, von, van, auditorio, teatro, estadio, palacio, palais, stade`)}$|\p{L},$`,
  'iu',
);
const STREET_AND_NUMBER = /^[^\d:]+ \d{1,3}[a-z]?$/;
const POSTCODE_AND_TOWN = /^\d{5} \p{Lu}\D+$/u;
/** The rest of a tour's name: "World Tour 2027". */
const TOUR_ENDING = /^(?:world )?tour(?: 20\d\d)?$/i;
/** A title wraps only once it has filled its line. */
const FULL_LINE = {words: 3, characters: 13};
const LONG_BILLING = 24;
const LONG_NAME = 33;
const MAX_WRAPPED_LENGTH = 80;

const OPEN_PROSE = /^(?=.{20}).* \p{Ll}{2,} .*[\p{L}\d,]$/u;
const ENDS_BEFORE_DATE = new RegExp(
  ` (?:on|am|le|el|op)(?: ${ANY_WEEKDAY})?$`,
  'i',
);

/** As in a text message. */
function isBrokenSentence(text: string, next: string): boolean {
  const goesOn =
    /^\p{Ll}{2,} \S\S/u.test(next) &&
    !STARTS_WITH_WEEKDAY.test(next) &&
    findSupportMark(next)?.index !== 0;
  return (
    text.length < MAX_WRAPPED_LENGTH &&
    OPEN_PROSE.test(text) &&
    (goesOn || ENDS_BEFORE_DATE.test(text))
  );
}

function runsOn(text: string, next: string): boolean {
  if (
    ENDS_UNFINISHED.test(text) ||
    (STREET_AND_NUMBER.test(text) && POSTCODE_AND_TOWN.test(next)) ||
    STARTS_UNFINISHED.test(next) ||
    isBrokenSentence(text, next) ||
    (TOUR_ENDING.test(next) && SUBTITLE.test(text))
  ) {
    return true;
  }
  const seemsUnfinished =
    (MAY_END_UNFINISHED.test(text) && /^\p{Lu}[^\d:]*$/u.test(next)) ||
    (/(?: [-–]|:)$/.test(text) && TOUR.test(next) && !/: | [-–] /.test(next)) ||
    TOUR_ENDING.test(next);
  return (
    seemsUnfinished &&
    text.length < MAX_WRAPPED_LENGTH &&
    ![text, next].some(
      line => leadingLabel(line) || GREETING.test(line) || SHOP_TALK.test(line),
    )
  );
}

/** Joins the lines whose own words show that they run on. */
export function joinUnfinished(texts: string[]): string[] {
  return texts
    .map(
      (text, index) =>
        text + (runsOn(text, texts[index + 1] ?? '') ? ' ' : '\n'),
    )
    .join('')
    .trimEnd()
    .split('\n');
}

/** Joins "Arts Center" to the line above, if that still leaves a name for the act. */
export function joinVenueEnding(lines: Line[]): Line[] {
  const position = lines.findIndex(
    line =>
      !line.label &&
      !line.date &&
      VENUE_ENDING.test(line.text.split(/,| [-–—·•+] /, 1)[0] ?? ''),
  );
  const [start, ending] = [lines[position - 1], lines[position]];
  if (!start || !ending) {
    return lines;
  }
  const earlier = lines.slice(0, position - 1);
  const startsVenue =
    start.label === 'venue' ||
    (isName(start) &&
      !TOUR.test(start.text) &&
      earlier.some(line => isName(line) || line.label === 'event'));
  return startsVenue
    ? [
        ...earlier,
        {...start, text: `${start.text} ${ending.text}`},
        ...lines.slice(position + 1),
      ]
    : lines;
}

/** Whether the name under a title is the rest of it, and not a tour or a support act. */
export function isRestOfTitle(
  title: string,
  next: string,
  block: Line[],
): boolean {
  const whole = `${title} ${next}`.toLowerCase();
  if (
    !TOUR.test(next) &&
    block.some(({text}) => text.toLowerCase().includes(whole))
  ) {
    return true;
  }
  const isBilling = findSupportMark(title) || PRESENTS.test(title);
  if (title.length >= (isBilling ? LONG_BILLING : LONG_NAME)) {
    return !TOUR.test(next);
  }
  const isShouted = (text: string): boolean => text === text.toUpperCase();
  return (
    title.split(' ').length >= FULL_LINE.words &&
    title.length >= FULL_LINE.characters &&
    /^\p{Lu}[\p{L}'’]+(?:$|: | [-–] )/u.test(next) &&
    isShouted(title) === isShouted(next) &&
    !isKnownCity(next)
  );
}
