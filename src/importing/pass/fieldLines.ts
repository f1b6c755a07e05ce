import {words} from 'es-toolkit/string';
import type {Day} from '../../domain/dates';
import {joinKnown} from '../../domain/words';
import type {ReadContext} from '../found';
import {dayFrom, findDate, WEEKDAY} from '../text/dates';
import {findSupportMark} from '../text/lineUp';
import {readPlace} from '../text/places';
import {cleanLines} from '../text/plainText';
import {hasMoney} from '../text/prices';
import {readTimestamp} from '../text/timestamps';
import {labelLines, type Line} from '../ticket/labelLines';
import {isPromoter, isSupport} from '../ticket/lineKinds';
import {labelNamed, leadingLabel, type Label} from '../words/labels';
import {VENUE_WORD} from '../words/places';
import {TOTAL} from '../words/priceWords';
import {OTHER_DATE} from '../words/ticketPhrases';
import type {PassField} from './openPass';

const CUT_SHORT = /\.\.\.$/;
const SMALL_PRINT = /^(?:id|code|number|url|terms|policy)$/i;

/** Keys are the issuer's own, but one such as "venue-name" still tells what an unlabelled field holds. */
function labelOf({
  label = '',
  key = '',
  value = '',
}: PassField): Label | undefined {
  const keyWords = words(key);
  if (
    OTHER_DATE.test(`${label} ${keyWords.join(' ')}`) ||
    (!labelNamed(label) && keyWords.some(word => SMALL_PRINT.test(word)))
  ) {
    return 'other';
  }
  // The last word says what it is: "eventTime" is a time, and "venueName" a venue.
  const fromKey = keyWords
    .filter(word => !/^name$/i.test(word))
    .map(labelNamed)
    .reverse()
    .find(found => found && found !== 'header');
  const isShowName = fromKey === 'start' && !/\d/.test(value);
  if (findSupportMark(`${label} `)?.[0].trim() === label) {
    return 'support';
  }
  return leadingLabel(label) ?? (isShowName ? 'event' : fromKey);
}

/** A pass as the lines of a printed ticket. Once the front has a date, those in the small print are deadlines. */
export function linesOfPass(
  frontFields: PassField[],
  backFields: PassField[],
  context: ReadContext,
): Line[] {
  const front = frontFields.flatMap(field => linesOf(field, context));
  const isDated = front.some(line => line.date);
  const back = backFields
    .flatMap(field => linesOf(field, context))
    .map(line =>
      isDated && line.date && !line.label
        ? {text: line.text, label: 'other' as const}
        : line,
    );
  return [...front, ...back].filter(line => !CUT_SHORT.test(line.text));
}

/** The pass's own timestamp settles whether a printed date has its day or its month first. */
export function inOrderOf(relevantDay: Day | undefined, line: Line): Line {
  const parts =
    relevantDay &&
    Object.values(line.date?.readings ?? {}).find(
      reading => dayFrom(reading) === relevantDay,
    );
  return line.date && parts
    ? {
        ...line,
        date: {...line.date, readings: {dayFirst: parts, monthFirst: parts}},
      }
    : line;
}

function linesOf(field: PassField, {today}: ReadContext): Line[] {
  const label = labelOf(field);
  const {date, time} = readTimestamp(field.value);
  const texts = date
    ? [joinKnown([label !== 'doors' && date, time], ' ')]
    : cleanLines(joinKnown([field.value, field.currencyCode], ' '));
  const [first = ''] = texts;
  if (TOTAL.test(field.label ?? '') && hasMoney(first)) {
    return [{label: 'other', text: `${field.label} ${first}`}];
  }

  // A label can hold data too, such as the venue above the artist.
  const caption = labelNamed(field.label ?? '')
    ? []
    : cleanLines(field.label ?? '');
  if (WEEKDAY.test(field.label ?? '') && findDate(first, today)) {
    return labelLines([`${field.label} ${first}`], today);
  }
  const captionData = caption.filter(
    line =>
      VENUE_WORD.test(line) || readPlace(line).city || findDate(line, today),
  );
  if (!label) {
    // A single word above a value is only a label that the tables lack.
    const telling = caption.filter(
      line => line.includes(' ') || captionData.includes(line),
    );
    return labelLines([...telling, ...texts], today);
  }
  if (label === 'doors' && /^\d+$/.test(first)) {
    return [];
  }
  if (label === 'venue' && first && !readPlace(first).name) {
    return [{label, text: [...caption, ...texts].join(', ')}];
  }
  const text =
    label === 'event' || label === 'artist'
      ? billingIn(texts)
      : texts.join(', ');
  const value = {
    label,
    text,
    date:
      label === 'date' || label === 'start' ? findDate(text, today) : undefined,
  };
  return [...(text ? [value] : []), ...labelLines(captionData, today)];
}

/** Of an event's lines, the act's and the support's. The others name the promoter and the tour. */
function billingIn(texts: string[]): string {
  const [act, ...others] = texts.filter(text => !isPromoter({text}));
  return joinKnown([act, others.find(text => isSupport({text}))], ' ');
}
