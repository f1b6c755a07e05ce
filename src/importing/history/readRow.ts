import {optionalNameSchema} from '../../domain/concertSchema';
import {countryNamed} from '../../domain/countries';
import {isDay} from '../../domain/dates';
import {isCurrency} from '../../domain/money';
import type {VenueDraft} from '../../domain/venue';
import {joinKnown} from '../../domain/words';
import {firstKnown, supportActs, type FoundShow} from '../found';
import {venueFrom, type Place} from '../text/places';
import {
  currencyOfSign,
  findMoney,
  priceFrom,
  shareOf,
  type Price,
} from '../text/prices';
import {findDoorsTime} from '../text/times';
import {wholeText, wholeWord} from '../words/patterns';
import {countryOfRegion} from '../words/places';
import type {Column} from './columns';
import type {Habits} from './habits';
import {readBill, splitList, SUPPORT_ROLE} from './readBill';
import {festivalNamedIn, isOtherKind, typeOf} from './showType';

export type Cells = Partial<Record<Column, string>>;

/** One row of a history, before rows of the same night are put together. */
export interface HistoryRow {
  number: number;
  show: FoundShow;
  isSupport?: boolean;
  /** What could not be read. */
  problem?: string;
  /** Why the row may not be a show. */
  doubt?: string;
  /** Why the row is not a show. */
  skipReason?: string;
}

/** Readers that a file shares between its rows, since the same dates and places come up again and again. */
export interface CellReaders {
  date(cells: Cells): string | undefined;
  city(text: string): Place;
  venue(text: string): Place;
}

const FREE = wholeText(
  `free, comp, guest ?list, gift, gratis, gratuit, kostenlos, frei, 無料`,
);
const SHIFT_JIS_YEN = /^\\/;
const CANCELLED_WORDS = `cancell?ed, abgesagt, annul[ée]e?, cancelado, geannuleerd, afgelast, 中止`;
const CANCELLED = wholeWord(CANCELLED_WORDS);
/** A longer note may be about something else: "support cancelled". */
const CANCELLED_NOTE = wholeText(CANCELLED_WORDS);
const MISSED = wholeWord(
  `missed, did(?: not|n['’]t) (?:go|attend), not attended, sold(?! out), skipped, wish ?list, interested, verpasst`,
);

export function readRow(
  number: number,
  cells: Cells,
  habits: Habits,
  read: CellReaders,
): HistoryRow {
  const {notes = '', status = ''} = cells;
  const {artist, support, place, isSupport} = readBill(cells, habits);
  const date = read.date(cells);
  const price = cells.price ? readPrice(cells, habits) : undefined;
  const rating = cells.rating
    ? readRating(cells.rating, habits.ratingScale)
    : undefined;
  const namedFestival = festivalNamedIn(cells);
  const venue = readVenue(
    {...cells, venue: cells.venue ?? place.name ?? namedFestival},
    read,
  );
  const type = typeOf(cells, venue);
  // A festival in the diary has its days, so a row without one keeps the name as a note.
  const festival =
    type === 'festivalSet' && artist && isDay(date ?? '')
      ? optionalNameSchema.safeParse(namedFestival || venue?.name).data
      : undefined;
  const isNotedSupport = SUPPORT_ROLE.test(notes);

  return {
    number,
    isSupport: isSupport || isNotedSupport,
    skipReason: MISSED.test(status) ? `Marked “${status}”` : undefined,
    doubt: isOtherKind(cells) ? `Listed as “${cells.type}”` : undefined,
    problem: joinKnown(
      [
        cells.date && !date && `“${cells.date}” is not a full date.`,
        cells.price && !price && `The price “${cells.price}” was left out.`,
        cells.rating &&
          rating === undefined &&
          `The rating “${cells.rating}” was left out.`,
      ],
      ' ',
    ),
    show: firstKnown({
      artist,
      date,
      acts: supportActs(support),
      type,
      festival,
      venue,
      doorsTime: cells.doors && findDoorsTime(`doors ${cells.doors}`),
      rating,
      companions: splitList(
        cells.companions,
        /[,;/&+、\n]| (?:and|und|et|y|en) /,
      ).filter(name => !/^(?:alone|solo|myself|nobody|allein)$/i.test(name)),
      moodNote: joinKnown(
        [cells.venue && !festival && namedFestival, !isNotedSupport && notes],
        '\n',
      ),
      cancelled:
        CANCELLED.test(status) || CANCELLED_NOTE.test(notes) || undefined,
      ...price,
    }),
  };
}

function readPrice(
  {price = '', currency: sign, quantity = ''}: Cells,
  habits: Habits,
): Price | undefined {
  const currency = sign
    ? currencyOfSign(sign, habits.currency)
    : habits.currency;
  if (!isCurrency(currency) || /^[-−(]/.test(price)) {
    return undefined;
  }
  const amount = FREE.test(price)
    ? '0'
    : price
        .normalize('NFKC')
        .replace(SHIFT_JIS_YEN, '¥')
        .replace(/(?<=\d) (?=\d{3})|[.,]-+/g, '');
  const paid = priceFrom(amount, currency) ?? findMoney(amount, currency);
  const tickets = Number(/^\d\d?(?![\d.,])/.exec(quantity));
  return paid && habits.pricesAreTotals && tickets > 0
    ? shareOf(paid, tickets)
    : paid;
}

/** Null is "not rated", and undefined a cell that makes no sense. */
function readRating(
  cell: string,
  usualScale: number,
): number | null | undefined {
  const stars = cell.match(/[★⭐*]/g)?.length;
  const [, written, outOf] =
    /^(\d+(?:[.,]\d+)?)(?: ?(?:\/|out of|of) ?(\d+))?/.exec(cell) ?? [];
  const value = written ? Number(written.replace(',', '.')) : stars;
  const scale = written ? Number(outOf ?? usualScale) : 5;
  if (value === undefined || value > scale) {
    return undefined;
  }
  return Math.ceil((value * 5) / scale) || null;
}

/** Beside a city's column, a venue is taken as written, unless it repeats that city. */
function placeOf({venue = '', city}: Cells, read: CellReaders): Place {
  if (!city) {
    return read.venue(venue);
  }
  const town = read.city(city);
  return {...town, name: venue.split(`, ${town.city}`, 1)[0]};
}

function readVenue(cells: Cells, read: CellReaders): VenueDraft | undefined {
  const venue = venueFrom(
    {
      country:
        cells.country &&
        (countryNamed(cells.country) ?? countryOfRegion(cells.country)),
    },
    placeOf(cells, read),
  );
  const [lat = NaN, lng = NaN] = [cells.lat, cells.lng].map(cell =>
    Number(cell?.replace(',', '.').replace('−', '-')),
  );
  return venue && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {...venue, lat, lng}
    : venue;
}
