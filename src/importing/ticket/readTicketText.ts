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
import {hasPostcode} from '../text/addressParts';
import {calmCapitals} from '../text/capitals';
import {settleDate, usualDateOrder} from '../text/dates';
import {splitActs} from '../text/lineUp';
import {
  readCity,
  readPlace,
  readVenue,
  venueFrom,
  type Place,
} from '../text/places';
import {cleanLines} from '../text/plainText';
import {findTicketPrice} from '../text/ticketPrice';
import {findDoorsTime} from '../text/times';
import {readTitle} from '../text/titles';
import {cityEnding, isKnownCity} from '../words/cities';
import {isFixture} from '../words/sport';
import {PARKING} from '../words/topics';
import {findBilling, type Billing} from './findBilling';
import {labelLines, type Line} from './labelLines';
import {actsOf, isAddress} from './lineKinds';
import {isAboutSomethingElse} from './otherTopics';
import {isOtherDate, splitIntoShows, withoutAdverts} from './splitIntoShows';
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
        ...addressesOf(block, billing),
        readPlace(cityEnding(place.name ?? '') ?? ''),
      ),
      doorsTime: findDoorsTime(labelledTexts.join('\n')),
    },
    findTicketPrice(labelledTexts, currency),
  );
}

/** An address is labelled or follows its venue. A city can also stand above the venue. */
function addressesOf(block: Line[], {title, venue}: Billing): Place[] {
  const isOfVenue = (line: Line, index: number): boolean => {
    const offset = index - (venue?.position ?? Infinity);
    if (line.label) {
      return isAddress(line) || line.label === 'venue';
    }
    if (offset === -1) {
      return (
        index !== title?.position &&
        isKnownCity(line.text) &&
        line.text !== title?.text
      );
    }
    return (
      (offset === 1 || offset === 2) &&
      (isAddress(line) ||
        (hasPostcode(line.text) &&
          isKnownCity(readPlace(line.text).city ?? '')))
    );
  };
  return block.filter(isOfVenue).map(({label, text}) => ({
    ...(label === 'city' ? readCity(text) : readPlace(text)),
    name: undefined,
  }));
}
