import {isSameName} from '../../domain/names';
import type {VenueDraft} from '../../domain/venue';
import type {FoundShow} from '../found';
import {readVenue, venueFrom} from '../text/places';
import {PRESENTS, readTitle} from '../text/titles';
import {isNamedTour} from '../text/tourNames';
import {labelNamed} from '../words/labels';
import {BUILDING} from '../words/places';
import {findSeller} from '../words/sellers';
import {BUTTONS, SHOP_TALK} from '../words/ticketPhrases';
import {SHOW, TOUR} from '../words/topics';
import type {Pass, PassField} from './openPass';

// Names that a pass holds outside its fields' values.

function couldBeName(text: string): boolean {
  return (
    /^\p{L}[^_]+$/u.test(text) &&
    !findSeller(text) &&
    !text.split(' ').every(word => labelNamed(word) || /^live$/i.test(word)) &&
    ![SHOP_TALK, BUTTONS, PRESENTS, SHOW, TOUR].some(words => words.test(text))
  );
}

/** The main field's label can be the venue or, over the name of a tour, the act. */
export function withCaption(
  show: FoundShow,
  {label = '', value = ''}: PassField = {},
): FoundShow {
  if (
    !show.artist ||
    labelNamed(label) ||
    /\d/.test(label) ||
    !couldBeName(label)
  ) {
    return show;
  }
  const place = readVenue(label);
  if (!show.venue) {
    return {...show, venue: venueFrom(place)};
  }
  return isNamedTour(value) && !isSameName(place.name ?? '', show.venue.name)
    ? {...show, artist: readTitle(label).show.artist}
    : show;
}

/** A pass with no field for the event often names it in its description or beside its logo. */
export function describedShow(
  {description = '', logoText = '', organizationName = ''}: Pass,
  venue: string | undefined,
): FoundShow {
  return (
    [description, isSameName(logoText, organizationName) ? '' : logoText]
      .map(text => readTitle(text, venue).show)
      .find(
        ({artist = ''}) =>
          couldBeName(artist) && !isSameName(artist, venue ?? ''),
      ) ?? {}
  );
}

/** A venue that issues its own passes need not name itself again. */
export function issuingVenue({
  organizationName = '',
}: Pass): VenueDraft | undefined {
  return BUILDING.test(organizationName) && couldBeName(organizationName)
    ? venueFrom(readVenue(organizationName))
    : undefined;
}
