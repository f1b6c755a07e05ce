import {parsePrice} from '../../domain/money';
import type {FoundShow} from '../found';
import {wholeWord} from '../words/patterns';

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
  R$: ['BRL'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'ARS', 'CLP', 'COP'],
  '£': ['GBP'],
  '€': ['EUR'],
  EUROS: ['EUR'],
  EURO: ['EUR'],
  '¥': ['JPY', 'CNY'],
  円: ['JPY'],
  '₩': ['KRW'],
  '₹': ['INR'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
};
const CODES = [
  ...new Set([...Object.values(SIGNS).flat(), 'CHF', 'HUF', 'ZAR']),
].join('|');
const UNIT = `${CODES}|${Object.keys(SIGNS).join('|').replaceAll('$', '\\$')}`;
const AMOUNT = String.raw`\d+(?:[.,']\d+)*`;
const MONEY = new RegExp(
  String.raw`(?<![a-z])(?<before>${UNIT}) ?(?<first>${AMOUNT})(?: ?(?<code>${CODES})\b)?` +
    String.raw`|(?<![\d.,])(?<second>${AMOUNT})(?:[.,]-+)? ?(?<after>${UNIT})(?![a-z]| ?\d+(?:[.,][\d-]+)?(?![\d.,]| ?(?:${UNIT}|[x×枚])))`,
  'i',
);

const FEE =
  wholeWord(`fees?, charges?, tax, vat, levy, postage, delivery, shipping, insurance, donation, discount, parking, due, \\S*gebühr\\w*, versand\\w*, mwst,
  frais, assurance, gastos, \\w*kosten, 手数料, 利用料, ドリンク`);
const FEES_INCLUDED = /\(.*?\)|\b(?:in[ck]l|inc\b|dont|plus\b|zzgl).*|\+.*/gi;
const TOTAL = wholeWord(
  `(?:sub)?tota+l, amount, paid, charged, gesamt\\w*, \\w*summe, montant, importe, 合計`,
);
const EACH = wholeWord(
  `each, ea, per (?:ticket|person|stuk), pp, je, pro \\w+, à(?= ?€? ?\\d), unitaire, einzelpreis, por entrada, cada, @`,
);
const TICKETS = String.raw`(?:e-?)?tickets?|items?|karten?|places?|billets?|entradas?|boletos?|kaart(?:en|jes)?|枚`;
const QUANTITIES = [
  /(?:qty|quantity|anzahl|quantité|cantidad|aantal):? ?(\d\d?)(?![\d.,]\d)/i,
  /(?<![\d.,])(\d\d?) ?[x×](?![a-z])/i,
  /(?<![a-z])[x×] ?(\d\d?)(?![\d.,]?\d)/i,
  new RegExp(
    String.raw`(?<![\d.,:#])(\d\d?) ?(?:[a-z]+ ){0,2}?(?:${TICKETS})`,
    'i',
  ),
];
const MULTIPLIED = new RegExp(
  String.raw`(?:\d|${UNIT}|${TICKETS}) ?[x×] ?(?:\d|${UNIT})`,
  'i',
);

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

/** The first amount that has a currency beside it. */
export function findMoney(
  text: string,
  usualCurrency: string,
): Price | undefined {
  const {before, first, code, second, after} = MONEY.exec(text)?.groups ?? {};
  const [amount, sign] = [first ?? second, code ?? before ?? after];
  return amount && sign
    ? priceFrom(amount, currencyOfSign(sign, usualCurrency))
    : undefined;
}

export function hasMoney(text: string): boolean {
  return MONEY.test(text);
}

function findQuantity(text: string): number | undefined {
  return QUANTITIES.map(pattern => Number(pattern.exec(text)?.[1])).find(
    count => count > 0,
  );
}

export function shareOf(price: Price, tickets: number): Price {
  return {...price, priceMinor: Math.round(price.priceMinor / tickets)};
}

/** What one ticket cost: its face value, or else its share of the total. A total for an unknown number gives nothing. */
export function findTicketPrice(
  lines: string[],
  usualCurrency: string,
): FoundShow {
  const amounts = lines.flatMap((line, index) => {
    const price = findMoney(line, usualCurrency);
    // In a table, an amount has its description on the line above.
    const isBare = !/\p{L}{2}/u.test(line.replace(MONEY, ''));
    const words = isBare ? `${lines[index - 1] ?? ''} ${line}` : line;
    return price ? [{price, words}] : [];
  });
  const total = amounts.find(({words}) => TOTAL.test(words))?.price;
  const ticket = amounts.find(
    ({words}) =>
      !FEE.test(words.replace(FEES_INCLUDED, '')) &&
      (EACH.test(words) || !TOTAL.test(words)),
  );
  const quantity = findQuantity(lines.join('\n'));

  if (!ticket) {
    return total && quantity ? shareOf(total, quantity) : {};
  }
  if (!quantity || EACH.test(ticket.words) || MULTIPLIED.test(ticket.words)) {
    return ticket.price;
  }
  const isForAll = total
    ? ticket.price.priceMinor * quantity > total.priceMinor
    : findQuantity(ticket.words) !== undefined;
  return isForAll ? shareOf(ticket.price, quantity) : ticket.price;
}
