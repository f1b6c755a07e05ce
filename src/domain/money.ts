import {countries, type TCurrencyCode} from 'countries-list';
import {currencies} from 'countries-list/currencies';

export const MAX_PRICE_MINOR = 10_000_000;

export interface Money {
  /** Whole units of the currency's smallest coin: pence, cents, yen. */
  minor: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type ParsedPrice = {minor: number | null} | {problem: string};

export function isCurrency(code: string): code is TCurrencyCode {
  return Object.hasOwn(currencies, code);
}

/** The currencies that a ticket can be bought in today, which leaves out gold and test codes. */
export function listCurrencies(): {code: string; name: string}[] {
  const inUse = new Set(
    Object.values(countries).flatMap(country => country.currency),
  );
  return [...inUse].sort().map(code => ({code, name: currencies[code].name}));
}

export function decimalsOf(currency: string): number {
  return isCurrency(currency) ? currencies[currency].decimals : 2;
}

export function majorUnitsOf({minor, currency}: Money): number {
  return minor / 10 ** decimalsOf(currency);
}

/** The amount as it is typed into a field: "45.50". */
export function priceText(money: Money): string {
  return majorUnitsOf(money).toFixed(decimalsOf(money.currency));
}

const UNGROUPED = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,])(?:\d{2,3}\k<mark>)*\d{3})(?:(?!\k<mark>)[.,](?<fraction>\d*))?$/;

/**
 * Reads a typed amount. Blank is unknown, and "45,50" is the same as "45.50".
 * "1.200" is read as twelve hundred, unless the point is the typist's own `decimalMark`.
 */
export function parsePrice(
  text: string,
  currency: string,
  decimalMark?: string,
): ParsedPrice {
  const typed = text.normalize('NFKC').replace(/[\s'’]/g, '');
  if (typed === '') {
    return {minor: null};
  }
  if (/^[-−]/.test(typed)) {
    return {problem: 'A price can’t be less than 0.'};
  }

  const decimals = decimalsOf(currency);
  const ungrouped = UNGROUPED.exec(typed)?.groups;
  const grouped = GROUPED.exec(typed)?.groups;
  const markIsDecimal =
    decimals === 3 || (decimals > 0 && grouped?.mark === decimalMark);
  const parts = markIsDecimal ? (ungrouped ?? grouped) : (grouped ?? ungrouped);
  if (!parts || !/\d/.test(typed)) {
    return {
      problem: `Type the price as a number, like ${priceText({minor: 4550, currency})}.`,
    };
  }

  const whole = (parts.whole ?? '').replace(/\D/g, '');
  const fraction = (parts.fraction ?? '').replace(/(?<!0)0+$/, '');
  if (fraction.length > decimals) {
    return {problem: `${currency} has ${decimals || 'no'} decimal places.`};
  }

  const minor = Number(whole + fraction.padEnd(decimals, '0'));
  if (minor > MAX_PRICE_MINOR) {
    return {
      problem: `A price can be ${priceText({minor: MAX_PRICE_MINOR, currency})} at most.`,
    };
  }
  return {minor};
}
