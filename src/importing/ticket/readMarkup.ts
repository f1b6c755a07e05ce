import {decodeHTML} from 'entities';
import {uniqBy} from 'es-toolkit/array';
import {attempt} from 'es-toolkit/util';
import {DomUtils, parseDocument} from 'htmlparser2';
import JSON5 from 'json5';
import {z} from 'zod';
import {countryNamed} from '../../domain/countries';
import {isCurrency} from '../../domain/money';
import {firstKnown, supportActs, type FoundShow} from '../found';
import {headlinerFirst} from '../text/lineUp';
import {readPlace, venueFrom, type Place} from '../text/places';
import {priceFrom, shareOf} from '../text/prices';
import {findTime} from '../text/times';
import {readTimestamp} from '../text/timestamps';
import {readTitle} from '../text/titles';
import {looseList, looseText, maybe} from './looseJson';

type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];

const named = z.union([
  z.string(),
  z.object({name: z.string()}).transform(({name}) => name),
]);
const addressSchema = z.union([
  z.string().transform(readPlace),
  z
    .object({addressLocality: looseText, addressCountry: maybe(named)})
    .transform((address): Place => ({
      city: address.addressLocality,
      country: countryNamed(address.addressCountry ?? ''),
    })),
]);
const placeSchema = z.union([
  z.string().transform(readPlace),
  z
    .object({name: looseText, address: maybe(addressSchema)})
    .transform(({name, address}): Place => ({
      ...address,
      name: name && decodeHTML(name),
    })),
]);
const eventSchema = z.object({
  '@type': z.string().regex(/Event$|Festival$/),
  name: looseText,
  startDate: looseText,
  doorTime: looseText,
  performer: looseList(named),
  location: looseList(placeSchema),
});
const priced = {
  price: looseText,
  totalPrice: looseText,
  priceCurrency: looseText,
};
const reservationSchema = z.object({
  ...priced,
  reservationFor: eventSchema,
  numSeats: looseText,
  reservedTicket: looseList(z.object(priced)),
});
type Reservation = z.infer<typeof reservationSchema>;

const NOT_MUSIC = /(?:Sports|Business|Education|Food|Exhibition)Event$/;

/** The shows in a page's schema.org markup, as JSON-LD or microdata. Undefined if it marks up no event at all. */
export function readMarkup(html: string): FoundShow[] | undefined {
  const {children} = parseDocument(html);
  const scripts = DomUtils.findAll(
    element => element.attribs.type === 'application/ld+json',
    children,
  );
  const reservations = [
    ...scripts.map(
      script =>
        attempt(() => JSON5.parse<unknown>(DomUtils.textContent(script)))[1],
    ),
    ...DomUtils.findAll(
      ({attribs}) => 'itemscope' in attribs && !attribs.itemprop,
      children,
    ).map(microdataOf),
  ].flatMap(reservationsIn);

  const shows = reservations
    .filter(({reservationFor}) => !NOT_MUSIC.test(reservationFor['@type']))
    .map(showOf);
  return reservations.length > 0
    ? uniqBy(shows, show => `${show.date} ${show.artist}`)
    : undefined;
}

function microdataOf(scope: HtmlElement): Record<string, unknown> {
  const item: Record<string, unknown> = {'@type': scope.attribs.itemtype};
  const visit = (parent: HtmlElement): void => {
    for (const child of parent.children.filter(DomUtils.isTag)) {
      const {itemprop, content, datetime} = child.attribs;
      if (!itemprop) {
        visit(child);
      } else if ('itemscope' in child.attribs) {
        item[itemprop] ??= microdataOf(child);
      } else {
        item[itemprop] ??=
          content ?? datetime ?? DomUtils.textContent(child).trim();
      }
    }
  };
  visit(scope);
  return item;
}

function reservationsIn(node: unknown): Reservation[] {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  const {data} = reservationSchema.safeParse(
    'reservationFor' in node ? node : {reservationFor: node},
  );
  return data ? [data] : Object.values(node).flatMap(reservationsIn);
}

function showOf(reservation: Reservation): FoundShow {
  const {
    name = '',
    startDate,
    doorTime = '',
    performer,
    location: [place = {}],
  } = reservation.reservationFor;
  const title = readTitle(decodeHTML(name), place.name);
  const [artist, ...support] = headlinerFirst(
    performer.map(act => decodeHTML(act)),
    title.show.artist,
  );
  return firstKnown(
    {
      artist,
      acts: supportActs(support),
      venue: venueFrom(place, title.place),
      date: readTimestamp(startDate).date,
      doorsTime: readTimestamp(doorTime).time ?? findTime(doorTime),
    },
    title.show,
    ticketPriceOf(reservation) ?? {},
  );
}

function ticketPriceOf({
  reservedTicket: [ticket],
  price,
  totalPrice,
  priceCurrency,
  numSeats,
}: Reservation): FoundShow | undefined {
  const currency = ticket?.priceCurrency ?? priceCurrency ?? '';
  if (!isCurrency(currency)) {
    return undefined;
  }
  const total = priceFrom(totalPrice ?? '', currency);
  const seats = Number(numSeats);
  return (
    priceFrom(ticket?.price ?? ticket?.totalPrice ?? price ?? '', currency) ??
    (total && seats > 0 ? shareOf(total, seats) : undefined)
  );
}
