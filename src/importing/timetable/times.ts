import {minutesInDay} from 'date-fns/constants';
import {
  clockTimeAt,
  minutesIntoNight,
  type ClockTime,
} from '../../domain/dates';

const MERIDIEM = String.raw` ?[ap]\.?m\.?(?![a-z])`;
const TIME = String.raw`\d\d?(?:[:.h]\d\d(?::\d\d)?(?:${MERIDIEM})?|${MERIDIEM})`;
const UNTIL = String.raw` ?(?:[-–—−~>|,;\t]|to|until|till) ?`;
const standingAlone = (pattern: string): RegExp =>
  new RegExp(String.raw`(?<![\w:.])${pattern}(?!\w|\.\d)`, 'i');

const RANGE = standingAlone(`(${TIME})${UNTIL}(${TIME})`);
/** "9-10pm" */
const SHORT_RANGE = standingAlone(
  String.raw`(\d\d?)[-–](\d\d?(?:[:.]\d\d)?${MERIDIEM})`,
);
const SINGLE = standingAlone(`(${TIME})`);
const PARTS = /^(\d\d?)(?:[:.h](\d\d))?(?::\d\d)? ?(?:([ap])\.?m\.?)?$/i;
const HALF_DAY = minutesInDay / 2;

/** The times in a line as they were written, and the text on either side. */
export interface WrittenTimes {
  start: string;
  end: string | undefined;
  before: string;
  after: string;
}

export function findTimes(text: string): WrittenTimes | null {
  const match = RANGE.exec(text) ?? SHORT_RANGE.exec(text) ?? SINGLE.exec(text);
  return (
    match && {
      start: match[1] ?? '',
      end: match[2],
      before: text.slice(0, match.index),
      after: text.slice(match.index + match[0].length),
    }
  );
}

/** Reads "19:30", "19.30", "19h30" or "7.30pm". */
export function readClockTime(text: string): ClockTime | null {
  const [, hours, minutes = '0', half] = PARTS.exec(text) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!hours || minute > 59 || hour > 24) {
    return null;
  }
  const hourOfDay =
    half && hour <= 12 ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return clockTimeAt(hourOfDay * 60 + minute);
}

/** True for "19:30" and "07:30", which only a 24-hour clock shows. */
export function shows24Hours({start, end = ''}: WrittenTimes): boolean {
  return [start, end].some(
    time => /^(?:0|1[3-9]|2\d)/.test(time) && !hasMeridiem(time),
  );
}

export function readTimes(
  written: WrittenTimes,
  is24Hour: boolean,
): {start: ClockTime; end: ClockTime | null} | {problem: string} {
  const start = readClockTime(written.start);
  const end = written.end ? readClockTime(written.end) : null;
  if (!start || (written.end && !end)) {
    return {
      problem: `“${start ? written.end : written.start}” isn’t a time of day.`,
    };
  }

  const [startSaysHalf, endSaysHalf] = [written.start, written.end ?? ''].map(
    hasMeridiem,
  );
  if (!startSaysHalf && !endSaysHalf && !is24Hour) {
    return {
      problem: `“${written.start}” could be morning or evening. Add am or pm.`,
    };
  }
  if (!end || startSaysHalf === endSaysHalf) {
    return {start, end};
  }
  // In "11:30–1am" one am or pm serves both times, and the set is the shorter of the two that it could be.
  const [from, to] = [
    minutesIntoNight(start),
    minutesIntoNight(end) + minutesInDay,
  ];
  const length = (to - from) % HALF_DAY;
  return startSaysHalf
    ? {start, end: clockTimeAt(from + length)}
    : {start: clockTimeAt(to - length), end};
}

function hasMeridiem(time: string): boolean {
  return /[ap]/i.test(time);
}
