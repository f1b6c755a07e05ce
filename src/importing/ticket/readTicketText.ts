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
import {splitActs} from '../text/lineUp';
import {readPlace, readVenue, venueFrom} from '../text/places';
import {cleanLines} from '../text/plainText';
import {findTicketPrice} from '../text/ticketPrice';
import {findDoorsTime} from '../text/times';
import {readTitle} from '../text/titles';
import {cityEnding} from '../words/cities';
import {isFixture} from '../words/sport';
import {PARKING} from '../words/topics';
import {findBilling, type Billing} from './findBilling';
import {labelLines, type Line} from './labelLines';
import {actsOf} from './lineKinds';
import {isAboutSomethingElse} from './otherTopics';
import {isOtherDate, splitIntoShows, withoutAdverts} from './splitIntoShows';
import {supportInSentences} from './supportInSentences';
import {addressesElsewhere, addressesNearby, homeTown} from './venueAddresses';
import {joinVenueEnding} from './wrappedNames';

/** The shows of one order or ticket, whether its text was pasted, mailed or recognised in a picture. */
export function readTicketText(
  text: string,
  context: ReadContext,
): FoundShow[] {
  const texts = cleanLines(text);
  if (isAboutSomethingElse(texts.join('\n'))) {
    return [];
  }
  const lines = labelLines(texts, context.today);
  return readTicketLines(
    joinVenueEnding(withoutAdverts(lines)),
    context,
    lines,
  );
}

/** `wholeText` also has what follows the order, where the venue's address may be. */
export function readTicketLines(
  lines: Line[],
  context: ReadContext,
  wholeText: Line[] = lines,
): FoundShow[] {
  const order = usualDateOrder(context.locale);
  const sent = lines.find(
    line => isOtherDate(line) && line.date?.readings.dayFirst.year,
  )?.date;
  const near =
    (sent && settleDate(sent, order, context.today)) ?? context.today;

  const shows = splitIntoShows(lines).map(({block, dateLine}) =>
    readShow(
      wholeText,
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
  wholeText: Line[],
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
  const marked = [
    ...billing.support.flatMap(line => splitActs(line.text)),
    ...block.flatMap(actsOf),
  ];
  const support =
    marked.length > 0 || !title.show.artist
      ? marked
      : supportInSentences(
          block.map(line => line.text),
          title.show.artist,
        );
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
        ...addressesNearby(block, billing),
        readPlace(cityEnding(place.name ?? '') ?? ''),
        ...addressesElsewhere(wholeText, place.name ?? title.place.name),
        homeTown(wholeText),
      ),
      doorsTime: findDoorsTime(labelledTexts.join('\n')),
    },
    findTicketPrice(labelledTexts, currency),
  );
}
