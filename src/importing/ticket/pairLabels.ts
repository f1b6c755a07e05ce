import {STARTS_WITH_WEEKDAY} from '../text/dates';
import {hasMoney} from '../text/prices';
import {findEarliestTime, findTime} from '../text/times';
import {DOORS, labelNamed, leadingLabel, type Label} from '../words/labels';
import {wholeWord} from '../words/patterns';
import {TOTAL} from '../words/priceWords';
import {BUTTONS, SHOP_TALK} from '../words/ticketPhrases';

interface Pair {
  label?: Label;
  text: string;
}

const DOORS_LABEL = wholeWord(DOORS);
const WORD_OR_TWO = /^\p{L}+(?: \p{L}+)?$/u;

/** Labels stand before their value, above it, or in a row above one or more rows of values. */
export function pairLabels(texts: string[]): Pair[] {
  const lines: Pair[] = [];
  let waiting: Label[] = [];
  let headings: Label[] = [];
  let isInRowOfLabels = false;
  for (const [index, text] of texts.entries()) {
    const alone: Label | undefined =
      leadingLabel(text) ??
      (isInRowOfLabels
        ? labelByPosition(waiting, texts.slice(index, index + 4))
        : undefined);
    if (alone) {
      waiting = isInRowOfLabels ? [...waiting, alone] : [alone];
      headings = waiting;
    } else if (isSecondLineOfCell(waiting, lines.at(-1), text)) {
      lines.push({text, label: 'other'});
    } else {
      // Under a label, a leading "@" is a misread icon.
      const value = isInRowOfLabels ? text.replace(/^@ /, '') : text;
      const inline = inlineLabel(value);
      const fitting = inline
        ? -1
        : waiting.findIndex(label => canHold(label, text));
      lines.push(inline ?? {text: value, label: waiting[fitting]});
      lines.push(...doorsInRow(isInRowOfLabels ? texts[index - 1] : '', text));
      waiting = fitting < 0 ? [] : waiting.slice(fitting + 1);
      if (
        fitting >= 0 &&
        waiting.length === 0 &&
        isAnotherShow(headings, texts.slice(index + 1))
      ) {
        waiting = headings;
      }
    }
    isInRowOfLabels = alone !== undefined;
  }
  return preferringArtist(lines);
}

/** Where a ticket labels both, the event's name is only that of a tour or a club night. */
export function preferringArtist<Item extends {label?: string}>(
  lines: Item[],
): Item[] {
  return lines.some(line => line.label === 'artist')
    ? lines
        .filter(line => line.label !== 'event')
        .map(line =>
          line.label === 'artist' ? {...line, label: 'event'} : line,
        )
    : lines;
}

/** Under "Date Doors Show", the doors time is the earliest in the row. */
function doorsInRow(labels: string = '', values: string): Pair[] {
  const time =
    DOORS_LABEL.test(labels) &&
    leadingLabel(labels) !== 'doors' &&
    findEarliestTime(values);
  return time ? [{label: 'doors', text: time}] : [];
}

/** A word or two between a label and the figure that it calls for is a label that the tables lack. */
function labelByPosition(
  [first, second]: Label[],
  [text = '', ...following]: string[],
): Label | undefined {
  if (!WORD_OR_TWO.test(text)) {
    return undefined;
  }
  if (second && TOTAL.test(text)) {
    return 'total';
  }
  const awaitsFigure =
    first === 'doors' || first === 'start' || first === 'price';
  return awaitsFigure &&
    canHold(first, following.find(next => !leadingLabel(next)) ?? '')
    ? 'other'
    : undefined;
}

/** In a table, the event's cell can hold its tour too, above the date that is due next. */
function isSecondLineOfCell(
  [next]: Label[],
  previous: Pair | undefined,
  text: string,
): boolean {
  return next === 'date' && previous?.label === 'event' && !canHold(next, text);
}

function isAnotherShow(headings: Label[], following: string[]): boolean {
  return (
    headings.length > 2 &&
    (headings.includes('event') || headings.includes('artist')) &&
    headings.includes('date') &&
    headings.every((label, index) => {
      const text = following[index] ?? '';
      return (
        !labelNamed(text) &&
        canHold(label, text) &&
        (label === 'price' || label === 'total' || !hasMoney(text))
      );
    })
  );
}

export function inlineLabel(text: string): Pair | undefined {
  const [, venue] = /^(?:at|@|[Ii]m:) (\p{Lu}.+)/u.exec(text) ?? [];
  if (venue) {
    return {label: 'venue', text: venue};
  }
  const [, name, value] =
    /^(.{1,30}?) ?[:?] ?(.+)/.exec(text) ??
    /^(\p{Lu}{4,}(?= .*\p{Ll})|[一-龠]{2,4}) (.+)/u.exec(text) ??
    [];
  const label = name && labelNamed(name);
  if (!label || !value) {
    return undefined;
  }
  // "Show" labels either the start time or the event.
  return {
    label: label === 'start' && !/\d/.test(value) ? 'event' : label,
    text: value,
  };
}

/** Text recognition drops lone digits, so a label's value may be missing and the next line something else. */
function canHold(label: Label, text: string): boolean {
  switch (label) {
    case 'doors':
    case 'start':
      return findTime(text) !== undefined || /^\d\d?\.\d\d$/.test(text);
    case 'price':
    case 'total':
      return hasMoney(text);
    case 'date':
    case 'otherDate':
      return /\d/.test(text);
    case 'quantity':
      return (
        /^\d\d?$/.test(text) ||
        (/\d/.test(text) && (SHOP_TALK.test(text) || hasMoney(text)))
      );
    case 'other':
      return /\d/.test(text)
        ? !STARTS_WITH_WEEKDAY.test(text)
        : text.split(' ').length <= 3;
    case 'artist':
    case 'event':
      return !BUTTONS.test(text);
    case 'venue':
      // In French, "Place" is a seat.
      return !BUTTONS.test(text) && !/^[1-9]\d*$/.test(text);
    case 'header':
      return text.includes('@');
    default:
      return true;
  }
}
