import {uniqBy} from 'es-toolkit/array';
import {hasMoney} from '../text/prices';
import {findTime} from '../text/times';
import {TOTAL} from '../words/priceWords';
import {ADVERTS} from '../words/ticketPhrases';
import {findBilling} from './findBilling';
import type {Line} from './labelLines';
import {actsOf, isAddress, isName, isSupport} from './lineKinds';

interface ShowLines {
  block: Line[];
  dateLine?: Line;
}

const LONGEST_DATE_LINE = 120;

export function withoutAdverts(lines: Line[]): Line[] {
  const firstDate = lines.findIndex(isShowDate);
  const start = lines.findIndex(
    (line, index) => index > firstDate && ADVERTS.test(line.text),
  );
  return withoutUnbilledDates(start < 0 ? lines : lines.slice(0, start));
}

/** A date after the bill's total is an advert's or a deadline, unless it is more like a show's than any before it. */
function withoutUnbilledDates(order: Line[]): Line[] {
  const billEnd = order.map(line => hasMoney(line.text)).lastIndexOf(true);
  const billed = order.slice(0, billEnd + 1);
  if (!billed.slice(-2).some(line => TOTAL.test(line.text))) {
    return order;
  }
  const best = Math.max(...billed.filter(isShowDate).map(dateScore));
  return order.filter(
    (line, index) =>
      index <= billEnd ||
      !isShowDate(line) ||
      line.label ||
      dateScore(line) > best,
  );
}

export function isOtherDate({label}: Line): boolean {
  return label === 'header' || label === 'other' || label === 'otherDate';
}

function isShowDate(line: Line): boolean {
  return line.date !== undefined && !isOtherDate(line);
}

/** Shows start at round times, and purchases happen at any. A date with no year, or in a sentence, loses a tie. */
function dateScore({text, label, date}: Line): number {
  const time = findTime(text);
  const timeScore = time && /[05]$/.test(time) ? 1.5 : -4;
  return (
    (label === 'date' ? 1 : 0) +
    (date?.weekday === undefined ? 0 : 2) +
    (date?.readings.dayFirst.year ? 0.25 : 0) -
    (text.length > LONGEST_DATE_LINE || text.includes('。') ? 0.5 : 0) +
    (time ? timeScore : 0)
  );
}

/** The shows of one order are laid out alike: their dates look the same, and each starts as far above its date as the first. */
export function splitIntoShows(lines: Line[]): ShowLines[] {
  const dated = lines.filter(isShowDate);
  const best = Math.max(...dated.map(dateScore));
  const dateLines = uniqBy(
    dated.filter(line => dateScore(line) === best),
    line => JSON.stringify(line.date?.readings),
  );
  const positions = dateLines.map(line => lines.indexOf(line));
  const blocksFrom = (starts: number[]): ShowLines[] =>
    dateLines.map((dateLine, index) => ({
      dateLine,
      block: lines.slice(starts[index], starts[index + 1]),
    }));
  const [first = 0, second] = positions;
  if (second === undefined) {
    return [{block: lines, dateLine: dateLines[0]}];
  }

  if (opensWithDate(lines, positions)) {
    return blocksFrom(positions);
  }

  const {title, venue} = findBilling(
    lines
      .slice(0, first + 1)
      .map((line): Line =>
        line.label === 'mention' ? {...line, label: 'other'} : line,
      ),
    dateLines[0],
  );
  const above = lines[first - 1];
  const lead = Math.max(
    above && isName(above) ? 1 : 0,
    ...[title, venue].map(line => (line ? first - line.position : 0)),
  );
  const starts = positions.map((position, index) => {
    const previous = positions[index - 1];
    return previous === undefined
      ? 0
      : startOfShow(lines, Math.max(previous + 1, position - lead));
  });
  return blocksFrom(starts);
}

/** Whether each date has its act and venue under it. What stands above the first is then only a heading. */
function opensWithDate(lines: Line[], positions: number[]): boolean {
  const isNameAt = (position: number): boolean => {
    const line = lines[position];
    return line !== undefined && isName(line) && !isAddress(line);
  };
  return positions.every(
    (position, index) =>
      isNameAt(position + 1) &&
      isNameAt(position + 2) &&
      (index === 0 ||
        !(isNameAt(position - 1) || isSupport(lines[position - 1]))),
  );
}

/** A show with a support act is a line taller than one without. */
function startOfShow(lines: Line[], expected: number): number {
  const line = lines[expected];
  return line && actsOf(line).length > 0 ? expected - 1 : expected;
}
