import {isCurrency} from '../../domain/money';
import {matchKey} from '../../domain/names';
import type {ReadContext} from '../found';
import {currencyOfSign} from '../text/prices';
import {EACH, TOTAL} from '../words/priceWords';
import {EVENT_HEADING, type Column} from './columns';
import {cellsOf, type Layout} from './layout';
import type {Table} from './parseTable';

/** How a sheet's author writes things. No single cell tells, so these are decided once for the file. */
export interface Habits {
  /** What stands between the acts of a line-up in one cell, if the file has such cells. */
  actSeparator?: string;
  /** The matching keys of the artist's column. */
  artistKeys: Set<string>;
  /** Most venues are written "Venue, City". */
  venuesHaveCities: boolean;
  /** The artist's column holds the names of events. */
  listsEvents: boolean;
  /** A price is for all of a row's tickets. */
  pricesAreTotals: boolean;
  ratingScale: number;
  currency: string;
}

const PLAIN_SEPARATORS = ['---', ' / ', ' • ', ' · ', ';', '|', '\n'];
/** These also stand inside names, so they count only when many different cells have them. */
const DOUBTFUL_SEPARATORS = [', ', ' + '];
const LINE_UP_SHARE = 0.3;
/** "Earth, Wind & Fire", "Tyler, the Creator", "Mike + The Mechanics". */
const ONE_NAME = /^[^,+]+(?:,| \+) the [^,]+$|^(?:\S+, )+\S+ (?:&|and) \S+$/i;

export function findHabits(
  table: Table,
  layout: Layout,
  context: ReadContext,
): Habits {
  const headingOf = (column: Column): string =>
    table[layout.headerIndex]?.[layout.columns.indexOf(column)] ?? '';
  const signs = headingOf('price').match(/[$£€¥円]|\b[a-z]{3}\b/gi) ?? [];
  const venues = cellsOf(table, layout, 'venue').filter(Boolean);
  const artists = [...new Set(cellsOf(table, layout, 'artist'))].filter(cell =>
    /[\p{L}\p{N}]/u.test(cell),
  );
  return {
    venuesHaveCities:
      venues.filter(cell => /[,(]| [-/] /.test(cell)).length >
      venues.length / 2,
    actSeparator: findActSeparator(artists, layout),
    artistKeys: new Set(artists.map(matchKey)),
    listsEvents: EVENT_HEADING.test(matchKey(headingOf('artist'))),
    pricesAreTotals:
      TOTAL.test(headingOf('price')) && !EACH.test(headingOf('price')),
    ratingScale: findRatingScale(
      headingOf('rating'),
      cellsOf(table, layout, 'rating'),
    ),
    currency:
      signs
        .map(sign => currencyOfSign(sign, context.currency))
        .find(isCurrency) ?? context.currency,
  };
}

function findActSeparator(
  cells: string[],
  {columns}: Layout,
): string | undefined {
  const isCommon = (separator: string): boolean =>
    cells.filter(
      cell =>
        cell.includes(separator) &&
        !cell.startsWith('[') &&
        !ONE_NAME.test(cell),
    ).length >= Math.max(2, cells.length * LINE_UP_SHARE);
  return (
    PLAIN_SEPARATORS.find(separator =>
      cells.some(cell =>
        cell
          .trim()
          .replace(/&#?\w+;/g, '')
          .includes(separator),
      ),
    ) ??
    (columns.includes('support')
      ? undefined
      : DOUBTFUL_SEPARATORS.find(isCommon))
  );
}

function findRatingScale(heading: string, cells: string[]): number {
  const stated = /\b(?:5|10|100)\b/.exec(heading);
  const ratings = cells
    .map(cell => parseFloat(cell))
    .filter(rating => rating > 0);
  // One slip of the finger must not halve everything else.
  const fits = (scale: number): boolean =>
    ratings.filter(rating => rating > scale).length <= ratings.length / 10;
  return stated
    ? Number(stated[0])
    : ([5, 10].find(fits) ?? (ratings.every(rating => rating > 10) ? 100 : 10));
}
