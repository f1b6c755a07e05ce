import {memoize} from 'es-toolkit/function';
import {minutesIntoNight, type Day} from '../../domain/dates';
import {daysOf, type FestivalDates} from '../../domain/plans/festival';
import {cellsAround, readTitleRow, undecorated} from './cells';
import {readDay, type DayReading} from './days';
import {problemAt, setAt, type Finding, type Line} from './Reading';
import {
  findTimes,
  readClockTime,
  readTimes,
  shows24Hours,
  type WrittenTimes,
} from './times';

interface Row extends Line {
  times: WrittenTimes | null;
}

/** What the lines so far have settled. */
interface Context {
  day: DayReading;
  stage: string | null;
  isStageFirst: boolean;
  is24Hour: boolean;
  dayIn(text: string): DayReading | null;
}

export function readPasted(
  lines: Line[],
  festival: FestivalDates,
  usualDay: Day,
): Finding[] {
  const days = daysOf(festival);
  const dayIn = memoize((text: string) => readDay(undecorated(text), days));
  const rows = lines.filter(line => undecorated(line.text)).map(rowOf);
  if (!rows.some(row => row.times)) {
    return readLineUp(rows, dayIn);
  }

  const is24Hour = rows.some(({times}) => times && shows24Hours(times));
  const context: Context = {
    day: {day: usualDay},
    stage: null,
    isStageFirst: false,
    is24Hour,
    dayIn,
  };
  return joinSplitSets(rows).flatMap((row, index, all): Finding | Finding[] => {
    // "21.08" could be a time as well, but alone on a line it is a date.
    const day = dayIn(row.text);
    const titles = readTitleRow(row.text);
    if (day) {
      context.day = day;
    } else if (row.times) {
      return readSet(row, row.times, context);
    } else if (titles) {
      context.isStageFirst = titles.isStageFirst;
    } else if (isStageHeading(row, all[index - 1], all[index + 1])) {
      context.stage = undecorated(row.text);
    } else {
      return problemAt(row, 'There is no time on this line.');
    }
    return [];
  });
}

function rowOf({number, text}: Line): Row {
  return {number, text, times: findTimes(text.replace(/[^\S\t]+/g, ' '))};
}

/** With no times anywhere, each line is an act. A weekday that the festival lacks is one too: Thursday are a band. */
function readLineUp(rows: Row[], dayIn: Context['dayIn']): Finding[] {
  let day: Day | null = null;
  return rows.flatMap(row => {
    const heading = dayIn(row.text);
    if (heading && 'day' in heading) {
      day = heading.day;
      return [];
    }
    return row.text
      .replace(/^[-–—•*·] /, '')
      .split(/ [•·|] /)
      .map(artist =>
        setAt(row, {artist, stage: null, day, start: null, end: null}),
      );
  });
}

function readSet(row: Row, written: WrittenTimes, context: Context): Finding {
  const times = readTimes(written, context.is24Hour);
  if ('problem' in times) {
    return problemAt(row, times.problem);
  }

  const cells = cellsAround(written);
  const dayCell =
    cells.length > 1 ? cells.find(cell => context.dayIn(cell)) : undefined;
  const day = (dayCell && context.dayIn(dayCell)) || context.day;
  if ('problem' in day) {
    return problemAt(row, day.problem);
  }

  const names = cells.filter(cell => cell !== dayCell).slice(0, 2);
  const [artist, stage = context.stage] = context.isStageFirst
    ? names.reverse()
    : names;
  return artist
    ? setAt(row, {artist, stage, ...day, ...times})
    : problemAt(row, 'There is no act on this line.');
}

/** Between two sets, a line is a stage only if it says so, follows a gap, or the times start over after it. */
function isStageHeading(row: Row, previous?: Row, next?: Row): boolean {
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

/** Copied from a web page, a time often lands on the line above or below its act. The last line shows which. */
function joinSplitSets(rows: Row[]): Row[] {
  const isBareTime = (row?: Row): boolean =>
    Boolean(row?.times && cellsAround(row.times).length === 0);
  if (!rows.every(row => !row.times || isBareTime(row))) {
    return rows;
  }
  const step = isBareTime(rows.at(-1)) ? -1 : 1;
  return rows.flatMap((row, index) => {
    const act = rows[index + step];
    if (row.times && act && !act.times) {
      return rowOf({number: row.number, text: `${row.text} ${act.text}`});
    }
    return !row.times && rows[index - step]?.times ? [] : row;
  });
}
