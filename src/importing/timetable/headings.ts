import {minutesIntoNight} from '../../domain/dates';
import {undecorated} from './cells';
import type {DayReading} from './days';
import type {Row} from './rows';
import {readClockTime} from './times';

/** Where a heading such as "Saturday – Main Stage" or "Main Stage Saturday" comes apart. */
const JOINT = /[\t|(),:]| [-–—] |(?<=day) (?=\D)| (?=\w+day\b)/i;

/** A line that names a day, and perhaps a stage with it. */
export function readDayHeading(
  {text, times}: Row,
  dayIn: (text: string) => DayReading | null,
): {day: DayReading; stage?: string} | null {
  if (times) {
    // "21.08" alone on a line is a date if the festival has that day, and otherwise a time.
    const day = times.start.includes('.') && !times.end ? dayIn(text) : null;
    return day && 'day' in day ? {day} : null;
  }
  const parts = dayIn(text) ? [text] : text.split(JOINT);
  const day = parts.map(dayIn).filter(Boolean).at(-1);
  const stage = undecorated(parts.filter(part => !dayIn(part)).join(' '));
  return day ? {day, stage} : null;
}

/** Between two sets, a line is a stage only if it says so, follows a gap, or the times start over after it. */
export function isStageHeading(row: Row, previous?: Row, next?: Row): boolean {
  if (!next) {
    return false;
  }
  if (
    !previous?.times ||
    previous.number < row.number - 1 ||
    /\b(?:stage|tent|arena)\b|:$/i.test(row.text)
  ) {
    return true;
  }
  const [before, after] = [previous, next].map(({times}) =>
    readClockTime(times?.start ?? ''),
  );
  return Boolean(
    before && after && minutesIntoNight(after) <= minutesIntoNight(before),
  );
}
