import {maxBy, takeWhile} from 'es-toolkit/array';
import type {FoundShow} from '../found';
import {anyOf, wholeWord} from '../words/patterns';
import {
  EACH,
  FEE,
  MERE_AMOUNT,
  NUMBER_WORDS,
  NUMBERED,
  TICKETS,
  TOTAL,
} from '../words/priceWords';
import {LEAD_IN} from '../words/ticketPhrases';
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
  /\(.*?\)|(?<=. )(?:in[ck]l|inc\b|dont|plus\b|zzgl).*|\+.*|\S+ (?:inclu[ids]|inbegrepen|compris).*/gi;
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
const LONGEST_BILL_LINE = 100;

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
    ({words}) => !isFee(words) && (EACH.test(words) || !TOTAL.test(words)),
  );
  const ownQuantity = ticket && quantityInRow(ticket.words);
  const quantity =
    ownQuantity ?? findQuantity(lines.filter(mayCountTickets).join('\n'));

  if (!ticket) {
    const isLoneAmount =
      charges.length === 1 && MERE_AMOUNT.test(charges[0]?.words ?? '');
    return total && (quantity || isLoneAmount)
      ? shareOf(total, quantity ?? 1)
      : {};
  }
  const share = shareOf(ticket.price, quantity ?? 1);
  const isSharePrinted = amounts
    .filter((_, index) => !isFee(lines[index] ?? ''))
    .flat()
    .some(({priceMinor}) => priceMinor === share.priceMinor);
  if (isSharePrinted) {
    return share;
  }
  if (!quantity || EACH.test(ticket.words) || MULTIPLIED.test(ticket.words)) {
    return ticket.price;
  }
  const forAll = ticket.price.priceMinor * quantity;
  const isForAll = total
    ? forAll > total.priceMinor
    : ownQuantity !== undefined &&
      !amounts.flat().some(({priceMinor}) => priceMinor >= forAll);
  return isForAll ? share : ticket.price;
}

/** The small print has numbers too, such as the size of a bag or the most tickets that one can buy. */
function mayCountTickets(line: string): boolean {
  return (
    line.length <= LONGEST_BILL_LINE || hasMoney(line) || LEAD_IN.test(line)
  );
}

function isFee(words: string): boolean {
  return FEE.test(words.replace(FEES_INCLUDED, ''));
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
    /^[1-9](?= \p{L})|(?<=[\p{L})]{2} )[1-9](?= (?:[$£€]|\d+[.,]\d))|(?<=\()[1-9](?=\))/u.exec(
      row,
    ) ?? [];
  const isNumbered = NUMBERED.test(row);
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
