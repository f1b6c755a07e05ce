import {matchKey} from '../../domain/names';
import {isKnownCity} from '../words/cities';
import {anyOf} from '../words/patterns';
import {VENUE_WORD} from '../words/places';
import {SHOW_WORDS, TOUR} from '../words/topics';
import {ASIDE, SUPPORT} from './lineUp';
import {readLocation, readPlace, type Place} from './places';

const AT =
  / (?:@ ?|(?:[Ll]ive |LIVE )?(?:at|At|AT|im|in der|in de|in het|in|aux?|à|en el|en(?: la(?= [Ss]ala))?) |(?:plays|is playing)(?: at)? )|[@＠](?=[^ -~])/g;
/** The first "at" of "Artist at The Dome at Castle Park". */
const AT_PART_OF_VENUE = / at (?=\p{Lu}[^-–—:,]+ at \p{Lu})/gu;

const TOWN_ENDING = new RegExp(
  ` ${anyOf(`in, à, en, ${SHOW_WORDS}`)} (?!(?:in|à|en) )([^ ]+(?: [^ ]+)??)(?=$| [-–|] )`,
  'i',
);

/** Each mark costs a reading of all that follows it. */
const MAX_MARKS = 12;

const ENSEMBLE =
  / (?:orchestra|band|trio|quartet|quintet|ensemble|choir)(?:$| with )/i;
const ENDS_BAND_NAME = /^(?:work|last|night|dawn|sea|heart|war|the disco)\b/i;

/** Parts "Artist at Venue" into who plays and where. */
export function splitOffPlace(
  title: string,
  knownVenue?: string,
): {billing: string; place: Place} {
  const marks = [
    ...title.matchAll(AT_PART_OF_VENUE),
    ...[...title.matchAll(AT)].reverse(),
    ...title.matchAll(/ [-–—|·•] |, | \(| \/ (?=[^/]+ [Ss]tage$)/g),
  ];
  for (const {0: mark, index} of marks.slice(0, MAX_MARKS)) {
    const tail = title.slice(index + mark.length);
    const place = readLocation(tail.replace(ASIDE, ''));
    if (isPlaceOfShow(mark, place, knownVenue)) {
      // Support acts can follow the venue too.
      const support = SUPPORT.exec(tail);
      return support
        ? {
            billing: title.slice(0, index) + tail.slice(support.index),
            place: readPlace(tail.slice(0, support.index)),
          }
        : splitOffTown(title.slice(0, index), {
            ...place,
            name: place.name?.split(/ (?:with|mit|avec|con|met) /)[0],
          });
    }
  }
  return splitOffTown(title, {});
}

/** The town can come before the venue: "Artist in Leeds - The Mill". */
function splitOffTown(
  billing: string,
  place: Place,
): {billing: string; place: Place} {
  const [ending = '', town = ''] = TOWN_ENDING.exec(billing) ?? [];
  return isKnownCity(town)
    ? {
        billing: billing.replace(ending, ''),
        place: {...place, city: place.city ?? town},
      }
    : {billing, place};
}

/** "at" also stands inside the names of bands and tours, so what follows it has to look like a place. */
function isPlaceOfShow(
  mark: string,
  {name, city}: Place,
  knownVenue?: string,
): boolean {
  if (!name) {
    return isKnownCity(city ?? '');
  }
  if (/[@＠]|live/i.test(mark)) {
    return true;
  }
  if (TOUR.test(name) || ENSEMBLE.test(name)) {
    return false;
  }
  const [written, known] = [name, knownVenue ?? ''].map(text =>
    matchKey(text).replace(/^the /, ''),
  );
  const isPlainAt = / (?:at|im|au|à) /.test(mark) && !ENDS_BAND_NAME.test(name);
  if (written && known) {
    return isPlainAt || written.includes(known) || known.includes(written);
  }
  return isPlainAt || VENUE_WORD.test(name) || isKnownCity(city ?? '');
}
