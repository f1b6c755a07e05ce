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

/** "12 concerts, 30 festival sets" */
export function splitInWords(
  byType: Record<ConcertType, number>,
  format: Formatter,
): string {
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
        detail: `average of ${format.count(ratedShows, 'show')}`,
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

/** "£20 more and €5 less than 2025" */
export function spendChange(
  now: Money[],
  before: Money[],
  earlier: string,
  format: Formatter,
): string {
  const differences = new Map(
    now.map(({currency, minor}) => [currency, minor]),
  );
  before.forEach(({currency, minor}) =>
    differences.set(currency, (differences.get(currency) ?? 0) - minor),
  );
  if (differences.size === 0) {
    return '';
  }
  const changes = [...differences]
    .filter(([, minor]) => minor !== 0)
    .map(
      ([currency, minor]) =>
        `${format.money({currency, minor: Math.abs(minor)})} ${minor > 0 ? 'more' : 'less'}`,
    );
  return changes.length > 0
    ? `${listInWords(changes)} than ${earlier}`
    : `Same as ${earlier}`;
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
