import {memoize} from 'es-toolkit/function';
import {nightOf, shiftDay} from '../../domain/dates';
import {
  daysOf,
  isDuring,
  type FestivalDates,
} from '../../domain/plans/festival';
import {csvCells} from './cells';
import {readDay} from './days';
import {
  OUTSIDE_FESTIVAL,
  problemAt,
  setAt,
  type Finding,
  type Line,
} from './Reading';
import {readClockTime} from './times';

// Rows are Start, End, Name, Location. A spreadsheet that saves the file may change the delimiter and the dates.
const DATE = String.raw`\d{1,4}[/.-]\d\d?[/.-]\d{1,4}`;
const ROW_START = new RegExp(
  String.raw`^"?${DATE}[ T]\d[^,;\t]{0,16}([,;\t]) ?"?${DATE}`,
);
const MOMENT = new RegExp(`^(${DATE})[ T](.+)$`);
const COMMENT_OR_HEADER = /^"?(?:\/\/|start"?[,;\t])|^[,;\t]+$/i;

export function isClashfinder(lines: Line[]): boolean {
  return lines.some(
    ({text}) => ROW_START.test(text) || text.startsWith('// Start'),
  );
}

export function readClashfinder(
  lines: Line[],
  festival: FestivalDates,
): Finding[] {
  const firstRow = lines.find(({text}) => ROW_START.test(text));
  const delimiter = ROW_START.exec(firstRow?.text ?? '')?.[1] ?? ',';
  // The last night runs on into the morning after.
  const dates = [...daysOf(festival), shiftDay(festival.endDate, 1)];
  const dateIn = memoize((text: string) => readDay(text, dates));

  const readRow = (line: Line): Finding => {
    // A line at a time, so that one stray quote cannot swallow the rows after it.
    const cells = csvCells(line.text, delimiter);
    const [from = '', to = '', artist, stage] = cells.map(cell => cell.trim());
    const [, date = '', startText = ''] = MOMENT.exec(from) ?? [];
    if (!artist || stage === undefined) {
      return problemAt(
        line,
        'A row needs a start, an end, a name and a stage.',
      );
    }

    const start = readClockTime(startText);
    const end = readClockTime(MOMENT.exec(to)?.[2] ?? '');
    if (!start || (to && !end)) {
      return problemAt(line, `“${start ? to : from}” isn’t a date and time.`);
    }
    const calendarDay = dateIn(date);
    if (!calendarDay || 'problem' in calendarDay) {
      return problemAt(line, calendarDay?.problem ?? OUTSIDE_FESTIVAL);
    }
    const day = nightOf(calendarDay.day, start);
    return isDuring(festival, day)
      ? setAt(line, {artist, stage: stage || null, day, start, end})
      : problemAt(line, OUTSIDE_FESTIVAL);
  };
  return lines.filter(({text}) => !COMMENT_OR_HEADER.test(text)).map(readRow);
}
