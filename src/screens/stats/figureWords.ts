import {
  CONCERT_TYPES,
  TYPE_LABELS,
  type ConcertType,
} from '../../domain/concert';
import type {Formatter} from '../../domain/format';
import type {Money} from '../../domain/money';
import {joinKnown, listInWords} from '../../domain/words';
import type {Totals} from '../../storage/stats/readTotals';

interface FigureWords {
  value: string;
  detail: string;
}

const NO_FIGURE = '–';

/** "12 concerts, 30 festival sets". Blank for concerts alone, where it would repeat the total. */
export function splitInWords(
  byType: Record<ConcertType, number>,
  format: Formatter,
): string {
  if (CONCERT_TYPES.every(type => type === 'concert' || byType[type] === 0)) {
    return '';
  }
  return joinKnown(
    CONCERT_TYPES.map(
      type =>
        byType[type] > 0 &&
        format.count(byType[type], TYPE_LABELS[type].toLowerCase()),
    ),
    ', ',
  );
}

export function spendInWords(
  [main, ...others]: Money[],
  format: Formatter,
): FigureWords {
  if (!main) {
    return {value: NO_FIGURE, detail: 'No prices yet'};
  }
  return {
    value: format.money(main),
    detail:
      others.length > 0 ? `plus ${listInWords(others.map(format.money))}` : '',
  };
}

export function ratingInWords(
  {averageRating, ratedShows}: Totals,
  format: Formatter,
): FigureWords {
  return averageRating === null
    ? {value: NO_FIGURE, detail: 'No ratings yet'}
    : {
        value: format.average(averageRating),
        detail: `from ${format.count(ratedShows, 'show')}`,
      };
}

/** "9 more than 2025" */
export function countChange(
  now: number,
  before: number,
  earlier: string,
  format: Formatter,
): string {
  return now === before
    ? `Same as ${earlier}`
    : `${format.number(Math.abs(now - before))} ${now > before ? 'more' : 'fewer'} than ${earlier}`;
}

/** "£20 more than 2025", in the currency that heads the tile. */
export function spendChange(
  now: Money[],
  before: Money[],
  earlier: string,
  format: Formatter,
): string {
  const currency = (now[0] ?? before[0])?.currency;
  if (!currency) {
    return '';
  }
  const amountIn = (spend: Money[]): number =>
    spend.find(total => total.currency === currency)?.minor ?? 0;
  const rise = amountIn(now) - amountIn(before);
  return rise === 0
    ? `Same as ${earlier}`
    : `${format.money({currency, minor: Math.abs(rise)})} ${rise > 0 ? 'more' : 'less'} than ${earlier}`;
}

/** "Up from 3.5 in 2025" */
export function ratingChange(
  now: number | null,
  before: number | null,
  earlier: string,
  format: Formatter,
): string {
  if (now === null || before === null) {
    return '';
  }
  return format.average(now) === format.average(before)
    ? `Same as ${earlier}`
    : `${now > before ? 'Up' : 'Down'} from ${format.average(before)} in ${earlier}`;
}
