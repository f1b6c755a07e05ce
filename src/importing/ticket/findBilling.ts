import {maxBy, minBy} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {readPlace} from '../text/places';
import {looksLikeBilling, readTitle} from '../text/titles';
import {isKnownCity, VENUE_WORD} from '../words/places';
import {TOUR} from '../words/topics';
import type {Line} from './labelLines';
import {isAddress, isName, isPromoter, isSupport} from './lineKinds';

export interface PlacedLine extends Line {
  position: number;
  above?: Line;
  below?: Line;
}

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
  const venue =
    lines.find(line => line.label === 'venue') ??
    likeliestVenue(
      names.filter(line => line !== printed),
      date,
    );
  const titles = names.filter(
    line =>
      matchKey(line.text) !== matchKey(venue?.text ?? '') &&
      !isAddressOf(venue, line),
  );
  // A sentence may shorten the name that the ticket below it prints in full.
  const fuller = stated?.label === 'mention' && venue ? printed : undefined;
  const title = fuller ?? stated ?? likeliestTitle(titles, date, venue);

  if (!stated && venue && isWholeBilling(venue, title)) {
    return {title: venue, support: []};
  }
  const heading = printed ?? title;
  const under = titles.filter(line => heading && isJustUnder(heading, line));
  if (!venue) {
    return {
      title,
      venue: readTitle(title?.text ?? '').place.name ? undefined : under[0],
      support: [],
    };
  }
  const billEnd = Math.min(venue.position, date?.position ?? Infinity);
  return {
    title,
    venue,
    support: isPromoter(heading?.above)
      ? under.filter(line => line.position < billEnd)
      : [],
  };
}

function distance(line: PlacedLine, other: PlacedLine | undefined): number {
  return other ? Math.abs(line.position - other.position) : 0;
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

/** "Artist at Venue" on one line. */
function isWholeBilling(venue: Line, otherTitle: Line | undefined): boolean {
  return (
    !venue.label &&
    readTitle(venue.text).place.name !== undefined &&
    (!otherTitle || / (?:at|@) /.test(venue.text))
  );
}

function isJustUnder(heading: PlacedLine, line: PlacedLine): boolean {
  return (
    line.position > heading.position &&
    distance(line, heading) <= 4 &&
    !TOUR.test(line.text)
  );
}

const pointsIf = (isTrue: boolean, points: number): number =>
  isTrue ? points : 0;

function likeliestVenue(
  names: PlacedLine[],
  date: PlacedLine | undefined,
): PlacedLine | undefined {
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
    const lastWord = name.split(' ').slice(1).at(-1) ?? '';
    return (
      pointsIf(VENUE_WORD.test(name), 3) +
      pointsIf(country !== undefined || isKnownCity(city ?? lastWord), 4) +
      pointsIf(isAddress(line.below), 4) -
      distance(line, date) / 4
    );
  };
  // Many a band sounds like a venue, but it is named first.
  return maxBy(
    names.filter(line => score(line) > 0),
    line => score(line) + pointsIf(line !== names[0], 1),
  );
}

function likeliestTitle(
  titles: PlacedLine[],
  date: PlacedLine | undefined,
  venue: PlacedLine | undefined,
): PlacedLine | undefined {
  const anchors = [date, venue].filter(line => line !== undefined);
  if (anchors.length === 0) {
    return titles.find(line => looksLikeBilling(line.text));
  }
  const isCheer = (line: Line): boolean => line.text.endsWith('!');
  return maxBy(titles, line => {
    const isBilling = looksLikeBilling(line.text);
    const isSubtitle =
      !isBilling &&
      titles.some(
        other => other.position === line.position - 1 && !isCheer(other),
      );
    return (
      pointsIf(isPromoter(line.above), 5) +
      pointsIf(
        isBilling || (isSupport(line.below) && !TOUR.test(line.text)),
        3,
      ) +
      pointsIf(
        anchors.some(anchor => line.position < anchor.position),
        3,
      ) -
      pointsIf(isSubtitle, 2.5) -
      Math.min(...anchors.map(anchor => distance(line, anchor)))
    );
  });
}
