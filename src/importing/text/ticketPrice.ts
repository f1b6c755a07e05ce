import {maxBy, takeWhile} from 'es-toolkit/array';
import type {FoundShow} from '../found';
import {anyOf, wholeWord} from '../words/patterns';
import {EACH, FEE, NUMBER_WORDS, TICKETS, TOTAL} from '../words/priceWords';
import {
  findAmounts,
  hasMoney,
  isBareAmount,
  shareOf,
  UNIT,
  type Price,
} from './prices';

/** A line of a bill. */
interface Charge {
  price: Price;
  words: string;
}

const FEES_INCLUDED =
  /\(.*?\)|(?<=. )(?:in[ck]l|inc\b|dont|plus\b|zzgl).*|\+.*/gi;
const QUANTITIES = [
  /(?:qty|quantity|anzahl|quantité|cantidad|aantal|admits?):? ?(\d\d?)(?![.,]?\d)/i,
  /(?<![\d.,])(\d\d?) ?[x×](?![a-z])/i,
  /(?<![a-z])[x×] ?(\d\d?)(?![\d.,]?\d)/i,
  new RegExp(
    String.raw`(?<![\d.,:#$£€])(\d\d?) ?(?:[a-z]+ ){0,2}?${TICKETS}`,
    'i',
  ),
  new RegExp(String.raw`${TICKETS} \((\d\d?)\)`, 'i'),
  /[\d€] (?:for|für|pour|para|voor) (\d)(?![\d:.]?\d| ?[ap]m)/i,
];
const WORDED_QUANTITIES = NUMBER_WORDS.map(([count, words]) => ({
  count,
  pattern: wholeWord(
    `${anyOf(words)} ${TICKETS}, (?<=\\d )for ${anyOf(words)}`,
  ),
}));
/** "2 x £25" and "£25 x 2". */
const MULTIPLIED = new RegExp(
  String.raw`[x×] ?(?:${UNIT}|\d+[.,]\d)|(?:\d|${UNIT}) ?[x×] ?\d`,
  'i',
);
const MAX_COLUMN_HEIGHT = 8;

/** What one ticket cost: its face value, or else its share of the total. A total for an unknown number gives nothing. */
export function findTicketPrice(
  lines: string[],
  usualCurrency: string,
): FoundShow {
  const amounts = lines.map(line => findAmounts(line, usualCurrency));
  const charges = amounts.flatMap(([price], index): Charge[] =>
    price ? [{price, words: describe(lines, index)}] : [],
  );
  const total = maxBy(
    charges.filter(({words}) => TOTAL.test(words)),
    ({price}) => price.priceMinor,
  )?.price;
  const ticket = charges.find(
    ({words}) =>
      !FEE.test(words.replace(FEES_INCLUDED, '')) &&
      (EACH.test(words) || !TOTAL.test(words)),
  );
  const ownQuantity = ticket && quantityInRow(ticket.words);
  const quantity = ownQuantity ?? findQuantity(lines.join('\n'));

  if (!ticket) {
    return total && quantity ? shareOf(total, quantity) : {};
  }
  const share = shareOf(ticket.price, quantity ?? 1);
  if (amounts.flat().some(({priceMinor}) => priceMinor === share.priceMinor)) {
    return share;
  }
  if (!quantity || EACH.test(ticket.words) || MULTIPLIED.test(ticket.words)) {
    return ticket.price;
  }
  const forAll = ticket.price.priceMinor * quantity;
  const isForAll = total
    ? forAll > total.priceMinor
    : ownQuantity !== undefined &&
      !amounts.flat().some(({priceMinor}) => priceMinor === forAll);
  return isForAll ? share : ticket.price;
}

/** In a table, an amount's description is above it, perhaps with a count between them. A column of amounts follows its whole column of descriptions. */
function describe(lines: string[], index: number): string {
  const line = lines[index] ?? '';
  if (!isBareAmount(line)) {
    return line;
  }
  const upwards = lines
    .slice(Math.max(0, index - MAX_COLUMN_HEIGHT), index)
    .reverse();
  const amountsAbove = takeWhile(upwards, isBareAmount).length;
  const height =
    amountsAbove +
    takeWhile(lines.slice(index, index + MAX_COLUMN_HEIGHT), isBareAmount)
      .length;
  const [nearest = '', next = ''] = upwards.slice(amountsAbove);
  if (TOTAL.test(nearest) && !hasMoney(nearest)) {
    return `${upwards[height - 1] ?? ''} ${line}`;
  }
  return /^\d$/.test(nearest)
    ? `${nearest} ${next} ${line}`
    : `${nearest} ${line}`;
}

/** A row of a bill may give its count with no word: "2 Standing £50" or "Standing 2 £50". */
function quantityInRow(row: string): number | undefined {
  const [count] =
    /^[1-9](?= \p{L})|(?<=\p{L} )[1-9](?= (?:[$£€]|\d+[.,]\d))/u.exec(row) ??
    [];
  const isNumbered =
    /\b(?:tier|phase|level|row|seat|cat\S*|kat\S*|pk|rang|zon[ae]) \d /i.test(
      row,
    );
  return (
    findQuantity(row) ?? (count && !isNumbered ? Number(count) : undefined)
  );
}

function findQuantity(text: string): number | undefined {
  return (
    QUANTITIES.map(pattern => Number(pattern.exec(text)?.[1])).find(
      count => count > 0,
    ) ?? WORDED_QUANTITIES.find(({pattern}) => pattern.test(text))?.count
  );
}
