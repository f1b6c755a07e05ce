import {momentOf, type Day} from '../../domain/dates';
import {OUTSIDE_FESTIVAL} from './Reading';

const WEEKDAYS =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export type DayReading = {day: Day} | {problem: string};

/**
 * Which of `days` a text such as "Friday", "Sat 21st Aug", "21/08/2027" or "Day 2" names.
 * Null when it is not a day at all.
 */
export function readDay(text: string, days: Day[]): DayReading | null {
  const isNamed = dayTestFor(text.toLowerCase());
  if (!isNamed) {
    return null;
  }
  const [day, other] = days.filter((candidate, index) =>
    isNamed(momentOf(candidate), index),
  );
  if (other) {
    return {
      problem:
        'That could be more than one of the festival’s days. Write it like “21 August”.',
    };
  }
  return day ? {day} : {problem: OUTSIDE_FESTIVAL};
}

type DayTest = (date: Date, index: number) => boolean;

function dayTestFor(text: string): DayTest | null {
  const dayNumber = /^day ?(\d\d?)\b/.exec(text);
  if (dayNumber) {
    const rest = text.slice(dayNumber[0].length);
    return /\w/.test(rest)
      ? dayTestFor(rest)
      : (_, index) => index + 1 === Number(dayNumber[1]);
  }

  const words =
    text.replace(/(?<=\d)(?:st|nd|rd|th)\b/g, '').match(/\p{L}+/gu) ?? [];
  const indexIn = (names: string[]): number =>
    names.findIndex(name =>
      words.some(word => word.length >= 3 && name.startsWith(word)),
    );
  const [weekday, month] = [indexIn(WEEKDAYS), indexIn(MONTHS)];
  const numbers = (text.match(/\d+/g) ?? []).map(Number);

  const hasOtherWords =
    words.length > Number(weekday >= 0) + Number(month >= 0);
  const hasDate = month >= 0 ? numbers.length > 0 : /\d[/.-]\d/.test(text);
  if (hasOtherWords || (weekday < 0 && !hasDate)) {
    return null;
  }
  return date =>
    (weekday < 0 || date.getDay() === weekday) &&
    (month < 0 || date.getMonth() === month) &&
    waysToNumber(date, month >= 0).includes(numbers.join());
}

/** The festival's own dates settle whether the day or the month comes first. */
function waysToNumber(date: Date, isMonthNamed: boolean): string[] {
  const [day, month, year] = [
    date.getDate(),
    date.getMonth() + 1,
    date.getFullYear(),
  ];
  const starts = isMonthNamed
    ? [`${day}`]
    : [`${day},${month}`, `${month},${day}`];
  return [
    '',
    `${day}`,
    `${year},${month},${day}`,
    ...starts.flatMap(start => [
      start,
      `${start},${year}`,
      `${start},${year % 100}`,
    ]),
  ];
}
