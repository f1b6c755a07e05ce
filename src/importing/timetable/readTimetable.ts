import {uniqBy} from 'es-toolkit/array';
import type {Day} from '../../domain/dates';
import {
  MAX_FESTIVAL_SETS,
  type FestivalDates,
} from '../../domain/plans/festival';
import {Refusal} from '../../domain/Refusal';
import {isClashfinder, readClashfinder} from './clashfinder';
import {readPasted} from './pasted';
import type {Reading} from './Reading';

const MAX_BYTES = 2_000_000;
/** Leaves room for headings and blank lines. */
const MAX_LINES = 2 * MAX_FESTIVAL_SETS;

export function refuseLongTimetable(size: number, lineCount: number = 0): void {
  if (size > MAX_BYTES || lineCount > MAX_LINES) {
    throw new Refusal(
      'invalid',
      'A timetable can have 2 MB and 20,000 lines at most.',
    );
  }
}

/** Reads a Clashfinder CSV, a pasted timetable or a bare line-up. Times under no day's heading go on `usualDay`. */
export function readTimetable(
  text: string,
  festival: FestivalDates,
  usualDay: Day,
): Reading {
  const texts = text.split(/\r\n|[\r\n\u2028]/, MAX_LINES + 1);
  refuseLongTimetable(text.length, texts.length);
  if (text.includes('\0')) {
    throw new Refusal(
      'invalid',
      'That isn’t a plain text file. Save it as a UTF-8 CSV and try again.',
    );
  }

  const lines = texts
    .map((line, index) => ({number: index + 1, text: line.trim()}))
    .filter(line => line.text);
  const isExport = isClashfinder(lines);
  const findings = isExport
    ? readClashfinder(lines, festival)
    : readPasted(lines, festival, usualDay);
  const problems = findings.filter(finding => 'reason' in finding);
  return {
    sets: uniqBy(
      findings.filter(finding => 'artist' in finding),
      ({artist, stage, day, start}) =>
        `${artist}\t${stage}\t${day}\t${start}`.toLowerCase(),
    ),
    problems,
    isWhole: isExport && problems.length < findings.length,
  };
}
