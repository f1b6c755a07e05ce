import {minBy} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {hasPostcode} from '../text/addressParts';
import {readPlace} from '../text/places';
import {looksLikeBilling, readTitle} from '../text/titles';
import {ROOM, VENUE_WORD} from '../words/places';
import {isPlainTalk} from '../words/plainWords';
import {findSeller} from '../words/sellers';
import {SIGHT, TOUR} from '../words/topics';
import type {Line} from './labelLines';
import {
  distance,
  likeliestTitle,
  likeliestVenue,
  type PlacedLine,
} from './likeliestLines';
import {isAddress, isName, isPromoter, isSentence} from './lineKinds';
import {couldBeTicket} from './otherTopics';
import {isRestOfTitle} from './wrappedNames';

/** The lines that name a show and its venue. */
export interface Billing {
  title?: PlacedLine;
  venue?: PlacedLine;
  /** Bare names under a headliner that a promoter presents. */
  support: PlacedLine[];
}

/** How many lines from its date a show's unlabelled name or venue may stand. */
const REACH = 9;

/** Labels decide where there are any. Otherwise the venue is the line most like a place, and the title the name nearest to it and the date. */
export function findBilling(
  block: Line[],
  dateLine: Line | undefined,
): Billing {
  const lines = block.map((line, position): PlacedLine => ({
    ...line,
    position,
    above: block[position - 1],
    below: block[position + 1],
  }));
  const date = dateLine && lines[block.indexOf(dateLine)];
  const names = lines.filter(
    line => distance(line, date) <= REACH && isName(line),
  );

  const stated = statedTitle(lines, date);
  const printed = stated && names.find(line => repeats(line, stated));
  const places = lines.filter(
    line => line.label === 'venue' && !isSentence(line),
  );
  const venue =
    places.find(line => !isAddress(line) && !ROOM.test(line.text)) ??
    places.find(line => !isAddress(line)) ??
    places[0] ??
    likeliestVenue(
      names.filter(line => line !== printed),
      date,
    ) ??
    lines.find(line => isSigningVenue(line, lines[0]));
  const titles = names.filter(
    line =>
      matchKey(line.text) !== matchKey(venue?.text ?? '') &&
      !isAddressOf(venue, line),
  );
  // A sentence may shorten the name that the ticket below it prints in full.
  const fuller = stated?.label === 'mention' && venue ? printed : undefined;
  const title = fuller ?? stated ?? likeliestTitle(titles, date, venue);

  if (!stated && venue && isWholeBilling(venue, title, date)) {
    return {title: venue, support: []};
  }
  const heading = printed ?? title;
  const under = titles.filter(line => heading && isJustUnder(heading, line));
  if (!venue && !stated && !isCredibleAlone(title, block)) {
    return {support: []};
  }
  const place =
    venue ??
    (readTitle(title?.text ?? '').place.name
      ? undefined
      : venueByPosition(under, date));
  const rest = under.find(
    line =>
      title &&
      line !== place &&
      line.position === title.position + 1 &&
      isRestOfTitle(title.text, line.text, block),
  );
  const billEnd = Math.min(venue?.position ?? 0, date?.position ?? Infinity);
  return {
    title:
      title && rest ? {...title, text: `${title.text} ${rest.text}`} : title,
    venue: place,
    support: isPromoter(heading?.above)
      ? under.filter(line => line !== rest && line.position < billEnd)
      : [],
  };
}

/** A venue that sells its own tickets may name itself only at the foot of the mail. */
function isSigningVenue(
  line: PlacedLine,
  letterhead: Line | undefined,
): boolean {
  if (
    line.label ||
    ![line, line.below].some(part => part && hasPostcode(part.text))
  ) {
    return false;
  }
  const {name = '', city} = readPlace(line.text);
  return (
    isName({text: name}) &&
    (VENUE_WORD.test(name) || Boolean(letterhead?.text.startsWith(name))) &&
    !findSeller(line.text) &&
    (city !== undefined || isAddress(line.below))
  );
}

/** A name between the title and the date may be a tour's, so one just after the date comes first. */
function venueByPosition(
  under: PlacedLine[],
  date: PlacedLine | undefined,
): PlacedLine | undefined {
  return (
    under.find(line => date && line.position === date.position + 1) ?? under[0]
  );
}

/** With no label and no venue to go by, any text that has a date would have a title. */
function isCredibleAlone(
  title: PlacedLine | undefined,
  block: Line[],
): boolean {
  if (SIGHT.test(title?.text ?? '')) {
    return false;
  }
  const isBareNote = title?.position === 0 && block.length <= 3;
  return (
    isBareNote ||
    block.some(
      ({text, label}) =>
        label === 'doors' || looksLikeBilling(text) || couldBeTicket(text),
    )
  );
}

function statedTitle(
  lines: PlacedLine[],
  date: PlacedLine | undefined,
): PlacedLine | undefined {
  return (
    lines.find(line => line.label === 'event') ??
    minBy(
      lines.filter(line => line.label === 'mention'),
      line => distance(line, date),
    )
  );
}

function repeats(line: Line, title: Line): boolean {
  const {artist} = readTitle(title.text).show;
  return Boolean(artist && matchKey(line.text).includes(matchKey(artist)));
}

/** A city's name above the venue may be a band's. */
function isAddressOf(venue: PlacedLine | undefined, line: PlacedLine): boolean {
  return (
    isAddress(line) &&
    (line.position > (venue?.position ?? -1) || /\d/.test(line.text))
  );
}

/** "Artist at Venue" on one line. Under another name and its date, such a line is rather a venue with "at" in its name. */
function isWholeBilling(
  venue: PlacedLine,
  otherTitle: PlacedLine | undefined,
  date: PlacedLine | undefined,
): boolean {
  if (venue.label || readTitle(venue.text).place.name === undefined) {
    return false;
  }
  if (!otherTitle) {
    return true;
  }
  const isHeaded =
    date &&
    otherTitle.position < venue.position &&
    date.position < venue.position &&
    distance(otherTitle, date) === 1;
  return / (?:at|@) /.test(venue.text) && !isHeaded;
}

function isJustUnder(heading: PlacedLine, line: PlacedLine): boolean {
  return (
    line.position > heading.position &&
    distance(line, heading) <= 4 &&
    !TOUR.test(line.text) &&
    !isPlainTalk(line.text)
  );
}
