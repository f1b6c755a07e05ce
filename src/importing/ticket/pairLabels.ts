import {ANY_WEEKDAY} from '../text/dates';
import {hasMoney} from '../text/prices';
import {findTime} from '../text/times';
import {labelNamed, leadingLabel, type Label} from '../words/labels';
import {SHOP_TALK} from '../words/ticketPhrases';

interface Pair {
  label?: Label;
  text: string;
}

const STARTS_WITH_WEEKDAY = new RegExp(`^${ANY_WEEKDAY}[., ]`, 'i');

/** Labels stand before their value, above it, or in a row above one or more rows of values. */
export function pairLabels(texts: string[]): Pair[] {
  const lines: Pair[] = [];
  let waiting: Label[] = [];
  let headings: Label[] = [];
  let isInRowOfLabels = false;
  for (const [index, text] of texts.entries()) {
    const alone = leadingLabel(text);
    if (alone) {
      waiting = isInRowOfLabels ? [...waiting, alone] : [alone];
      headings = waiting;
    } else if (isSecondLineOfCell(waiting, lines.at(-1), text)) {
      lines.push({text, label: 'other'});
    } else {
      const inline = inlineLabel(text);
      const fitting = inline
        ? -1
        : waiting.findIndex(label => canHold(label, text));
      lines.push(inline ?? {text, label: waiting[fitting]});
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
        (label === 'price' || !hasMoney(text))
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
    case 'header':
      return text.includes('@');
    default:
      return true;
  }
}
