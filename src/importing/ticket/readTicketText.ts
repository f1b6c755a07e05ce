import {uniqBy} from 'es-toolkit/array';
import type {Day} from '../../domain/dates';
import {matchKey} from '../../domain/names';
import {joinKnown} from '../../domain/words';
import {
  firstKnown,
  supportActs,
  type FoundShow,
  type ReadContext,
} from '../found';
import {calmCapitals} from '../text/capitals';
import {settleDate, usualDateOrder} from '../text/dates';
import {readSupportLine, splitActs} from '../text/lineUp';
import {readCity, readPlace, readVenue, venueFrom} from '../text/places';
import {cleanLines} from '../text/plainText';
import {findTicketPrice} from '../text/ticketPrice';
import {findDoorsTime, findTime} from '../text/times';
import {readTitle} from '../text/titles';
import {cityEnding} from '../words/cities';
import {ADVERTS, HELP_DESK} from '../words/ticketPhrases';
import {isFixture} from '../words/sport';
import {PARKING} from '../words/topics';
import {findBilling, type Billing} from './findBilling';
import {labelLines, type Line} from './labelLines';
import {isAddress, isName} from './lineKinds';
import {isAboutSomethingElse} from './otherTopics';
import {joinVenueEnding} from './wrappedNames';

/** The shows of one order or ticket, whether its text was pasted, mailed or recognised in a picture. */
export function readTicketText(
  text: string,
  context: ReadContext,
): FoundShow[] {
  const texts = cleanLines(text);
  return isAboutSomethingElse(texts.join('\n'))
    ? []
    : readTicketLines(
        joinVenueEnding(withoutAdverts(labelLines(texts, context.today))),
        context,
      );
}

export function readTicketLines(
  lines: Line[],
  context: ReadContext,
): FoundShow[] {
  const order = usualDateOrder(context.locale);
  const sent = lines.find(
    line => isOtherDate(line) && line.date?.readings.dayFirst.year,
  )?.date;
  const near =
    (sent && settleDate(sent, order, context.today)) ?? context.today;

  const shows = splitIntoShows(lines).map(({block, dateLine}) =>
    readShow(
      block,
      findBilling(block, dateLine),
      dateLine?.date && settleDate(dateLine.date, order, near),
      context,
    ),
  );
  const named = uniqBy(
    shows.filter(show => show.artist),
    show => `${show.date} ${matchKey(show.artist ?? '')}`,
  );
  return (named.length > 0 ? named : shows.slice(0, 1)).filter(
    show => Object.keys(show).length > 0,
  );
}

function withoutAdverts(lines: Line[]): Line[] {
  const firstDate = lines.findIndex(line => line.date && !isOtherDate(line));
  const start = lines.findIndex(
    (line, index) => index > firstDate && ADVERTS.test(line.text),
  );
  return start < 0 ? lines : lines.slice(0, start);
}

function isOtherDate({label}: Line): boolean {
  return label === 'header' || label === 'other' || label === 'otherDate';
}

/** Shows start at round times, and purchases happen at any. */
function dateScore({text, label, date}: Line): number {
  const time = findTime(text);
  const timeScore = time && /[05]$/.test(time) ? 1.5 : -4;
  return (
    (label === 'date' ? 1 : 0) +
    (date?.weekday === undefined ? 0 : 2) +
    (time ? timeScore : 0)
  );
}

/** The shows of one order are laid out alike: their dates look the same, and each starts as far above its date as the first. */
function splitIntoShows(lines: Line[]): {block: Line[]; dateLine?: Line}[] {
  const dated = lines.filter(line => line.date && !isOtherDate(line));
  const best = Math.max(...dated.map(dateScore));
  const dateLines = uniqBy(
    dated.filter(line => dateScore(line) === best),
    line => JSON.stringify(line.date?.readings),
  );
  const positions = dateLines.map(line => lines.indexOf(line));
  const [first = 0, second] = positions;
  if (second === undefined) {
    return [{block: lines, dateLine: dateLines[0]}];
  }

  const {title, venue} = findBilling(
    lines
      .slice(0, first + 1)
      .map((line): Line =>
        line.label === 'mention' ? {...line, label: 'other'} : line,
      ),
    dateLines[0],
  );
  const above = lines[first - 1];
  const lead = Math.max(
    above && isName(above) ? 1 : 0,
    ...[title, venue].map(line => (line ? first - line.position : 0)),
  );
  const starts = positions.map((position, index) => {
    const previous = positions[index - 1];
    return previous === undefined
      ? 0
      : startOfShow(lines, Math.max(previous + 1, position - lead));
  });
  return dateLines.map((dateLine, index) => ({
    dateLine,
    block: lines.slice(starts[index], starts[index + 1]),
  }));
}

/** A show with a support act is a line taller than one without. */
function startOfShow(lines: Line[], expected: number): number {
  const line = lines[expected];
  return line && actsOf(line).length > 0 ? expected - 1 : expected;
}

function actsOf({label, text, date}: Line): string[] {
  if (label === 'support') {
    return HELP_DESK.test(text) ? [] : splitActs(text);
  }
  return label || date || /\p{Ll}{3}[.!]$|\d[.,]\d\d/u.test(text)
    ? []
    : (readSupportLine(text) ?? []);
}

function readShow(
  block: Line[],
  billing: Billing,
  date: Day | undefined,
  {currency}: ReadContext,
): FoundShow {
  const heading = billing.title?.text ?? '';
  if (isFixture(heading) || PARKING.test(heading)) {
    return {};
  }
  const place = readVenue(billing.venue?.text ?? '');
  const title = readTitle(heading, place.name);
  const venueAt = billing.venue?.position ?? Infinity;
  const addresses = block
    .filter(
      (line, index) =>
        (line.label || (index > venueAt && index <= venueAt + 2)) &&
        isAddress(line),
    )
    .map(({label, text}) => ({
      ...(label === 'city' ? readCity(text) : readPlace(text)),
      name: undefined,
    }));
  const support = [
    ...billing.support.flatMap(line => splitActs(line.text)),
    ...block.flatMap(actsOf),
  ];
  const labelledTexts = block.map(line =>
    joinKnown([line.label, line.text], ': '),
  );

  return firstKnown(
    title.show,
    {
      date,
      acts: supportActs(uniqBy(support, matchKey)),
      venue: venueFrom(
        {...place, name: place.name && calmCapitals(place.name)},
        title.place,
        ...addresses,
        readPlace(cityEnding(place.name ?? '') ?? ''),
      ),
      doorsTime: findDoorsTime(labelledTexts.join('\n')),
    },
    findTicketPrice(labelledTexts, currency),
  );
}
