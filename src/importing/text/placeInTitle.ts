import {matchKey} from '../../domain/names';
import {isKnownCity} from '../words/cities';
import {VENUE_WORD} from '../words/places';
import {TOUR} from '../words/topics';
import {ASIDE, SUPPORT} from './lineUp';
import {readPlace, type Place} from './places';

const AT =
  / (?:@ ?|(?:[Ll]ive |LIVE )?(?:at|At|AT|im|in|au|à|en) )|[@＠](?=[^ -~])/g;
/** The first "at" of "Artist at The Dome at Castle Park". After a dash or a colon it may belong to a tour's name. */
const AT_PART_OF_VENUE = / at (?<=^[^-–—:]+)(?=[^-–—:,]+ at \p{Lu})/gu;

/** Parts "Artist at Venue" into who plays and where. */
export function splitOffPlace(
  title: string,
  knownVenue?: string,
): {billing: string; place: Place} {
  const marks = [
    ...title.matchAll(AT_PART_OF_VENUE),
    ...[...title.matchAll(AT)].reverse(),
    ...title.matchAll(/ [-–—|·•] |, | \(/g),
  ];
  for (const {0: mark, index} of marks) {
    const tail = title.slice(index + mark.length);
    const place = readPlace(tail.replace(ASIDE, ''));
    if (isPlaceOfShow(mark, place, knownVenue)) {
      // Support acts can follow the venue too.
      const support = SUPPORT.exec(tail);
      return support
        ? {
            billing: title.slice(0, index) + tail.slice(support.index),
            place: readPlace(tail.slice(0, support.index)),
          }
        : {
            billing: title.slice(0, index),
            place: {
              ...place,
              name: place.name?.split(/ (?:with|mit|avec|con|met) /)[0],
            },
          };
    }
  }
  return {billing: title, place: {}};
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
  if (TOUR.test(name)) {
    return false;
  }
  const [written, known] = [name, knownVenue ?? ''].map(text =>
    matchKey(text).replace(/^the /, ''),
  );
  if (written && known) {
    return (
      written.includes(known) ||
      known.includes(written) ||
      (mark === ' at ' && VENUE_WORD.test(name))
    );
  }
  return (
    VENUE_WORD.test(name) ||
    isKnownCity(city ?? '') ||
    (/ (?:at|im|au|à) /.test(mark) && !/^(?:work|the disco)\b/i.test(name))
  );
}
