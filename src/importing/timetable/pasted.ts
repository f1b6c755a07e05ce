import {memoize} from 'es-toolkit/function';
import type {Day} from '../../domain/dates';
import {daysOf, type FestivalDates} from '../../domain/plans/festival';
import {cellsAround, readTitleRow, undecorated} from './cells';
import {readDay, type DayReading} from './days';
import {isStageHeading, readDayHeading} from './headings';
import {problemAt, setAt, type Finding, type Line} from './Reading';
import {joinSplitSets, rowOf, type Row} from './rows';
import {readTimes, shows24Hours, type WrittenTimes} from './times';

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
    const heading = readDayHeading(row, dayIn);
    const titles = row.times ? null : readTitleRow(row.text);
    if (heading) {
      context.day = heading.day;
      context.stage = heading.stage || context.stage;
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
