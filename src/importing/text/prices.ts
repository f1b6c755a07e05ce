import {parsePrice} from '../../domain/money';
import {MAX_LINE_LENGTH} from '../limits';

export interface Price {
  priceMinor: number;
  currency: string;
}

/** Where a sign has several meanings, the user's own currency wins, and otherwise the first. */
const SIGNS: Record<string, string[]> = {
  US$: ['USD'],
  CA$: ['CAD'],
  C$: ['CAD'],
  AU$: ['AUD'],
  A$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  $U: ['UYU'],
  RD$: ['DOP'],
  R$: ['BRL'],
  $: [
    'USD',
    'CAD',
    'AUD',
    'NZD',
    'MXN',
    'SGD',
    'HKD',
    'ARS',
    'CLP',
    'COP',
    'UYU',
  ],
  'S/': ['PEN'],
  '£': ['GBP'],
  '€': ['EUR'],
  EUROS: ['EUR'],
  EURO: ['EUR'],
  '¥': ['JPY', 'CNY'],
  円: ['JPY'],
  '₩': ['KRW'],
  '₹': ['INR'],
  '₡': ['CRC'],
  '₱': ['PHP'],
  FCFA: ['XOF', 'XAF'],
  'F CFA': ['XOF', 'XAF'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
};
const CODES = [
  ...new Set([
    ...Object.values(SIGNS).flat(),
    'CHF',
    'HUF',
    'MAD',
    'SRD',
    'TND',
    'GTQ',
    'PYG',
    'AED',
    'ZAR',
  ]),
].join('|');
export const UNIT = `${CODES}|${Object.keys(SIGNS).join('|').replaceAll('$', '\\$')}`;
const AMOUNT = String.raw`\d+(?:[.,']\d+| [05]00(?![.,]?\d))*`;
const MONEY = new RegExp(
  String.raw`(?<![a-z])(?<before>${UNIT}) ?(?<first>${AMOUNT})(?: ?(?<code>${CODES})\b)?` +
    String.raw`|(?<![\d.,])(?<second>${AMOUNT})(?:[.,]-+)? ?(?<after>${UNIT})(?![a-z]|(?<=[$£€])\d| ?\d+(?:[.,][\d-]+)?(?![\d.,]| ?(?:${UNIT}|[x×枚])))`,
  'i',
);
const ALL_MONEY = new RegExp(MONEY, 'gi');

export function currencyOfSign(sign: string, usualCurrency: string): string {
  const code = sign.toUpperCase();
  const meanings = SIGNS[code] ?? [];
  return meanings.includes(usualCurrency)
    ? usualCurrency
    : (meanings[0] ?? code);
}

export function priceFrom(amount: string, currency: string): Price | undefined {
  const parsed = parsePrice(amount, currency);
  return 'minor' in parsed && parsed.minor !== null
    ? {priceMinor: parsed.minor, currency}
    : undefined;
}

/** Every amount that has a currency beside it. */
export function findAmounts(text: string, usualCurrency: string): Price[] {
  return [...text.matchAll(ALL_MONEY)].flatMap(({groups = {}}) => {
    const amount = groups.first ?? groups.second ?? '';
    const sign = groups.code ?? groups.before ?? groups.after ?? '';
    return priceFrom(amount, currencyOfSign(sign, usualCurrency)) ?? [];
  });
}

export function findMoney(
  text: string,
  usualCurrency: string,
): Price | undefined {
  return findAmounts(text.slice(0, MAX_LINE_LENGTH), usualCurrency)[0];
}

/** An amount with no word to say what it is for. */
export function isBareAmount(text: string): boolean {
  return hasMoney(text) && !/\p{L}{2}/u.test(text.replace(ALL_MONEY, ''));
}

export function hasMoney(text: string): boolean {
  return MONEY.test(text);
}

export function shareOf(price: Price, tickets: number): Price {
  return {...price, priceMinor: Math.round(price.priceMinor / tickets)};
}
