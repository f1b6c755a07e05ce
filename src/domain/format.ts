import {memoize, once} from 'es-toolkit/function';
import {
  precisionOf,
  yearOf,
  type ClockTime,
  type ConcertDate,
  type Day,
} from './dates';
import {decimalsOf, majorUnitsOf, type Money} from './money';

/** Writes dates, times and numbers in one locale. A date shows only the parts that are known. */
export interface Formatter {
  /** "Sat 12 December 2026" */
  longDate(date: ConcertDate): string;
  /** "12 Dec 2026" */
  date(date: ConcertDate): string;
  /** "21 Aug – 23 Aug 2026" */
  days(first: Day, last: Day): string;
  /** "Sat 12 Dec" */
  dayInYear(date: ConcertDate): string;
  /** "Sat 12" */
  dayInMonth(date: ConcertDate): string;
  /** "December 2026" */
  month(date: ConcertDate): string;
  /** "Dec", for month 12. */
  monthName(month: number): string;
  /** "D", for December. */
  monthInitial(date: ConcertDate): string;
  /** "Sat" */
  weekday(day: Day): string;
  time(time: ClockTime): string;
  number(value: number): string;
  /** "3.0" */
  average(value: number): string;
  /** "1 show", "1,200 shows" */
  count(value: number, singular: string, plural?: string): string;
  /** "£78.50", or "£78" for a round amount. */
  money(money: Money): string;
  decimalMark(): string;
}

/** An Intl formatter keeps the time zone that it was made in. Working in UTC throughout makes it right after a flight. */
function inUtc(date: ConcertDate, time: ClockTime = '00:00'): Date {
  return new Date(`${date}T${time}Z`);
}

export const formatterFor: (locale: string) => Formatter =
  memoize(createFormatter);

function createFormatter(locale: string): Formatter {
  // Building an Intl formatter is a slow native call on a phone, so each is built once, when first used.
  const dateFormat = (
    options: Intl.DateTimeFormatOptions,
  ): (() => Intl.DateTimeFormat) =>
    once(
      () =>
        new Intl.DateTimeFormat(locale, {
          calendar: 'gregory',
          timeZone: 'UTC',
          ...options,
        }),
    );
  const monthFormat = dateFormat({month: 'long', year: 'numeric'});
  const monthNameFormat = dateFormat({month: 'short'});
  const monthInitialFormat = dateFormat({month: 'narrow'});
  const weekdayFormat = dateFormat({weekday: 'short'});
  const timeFormat = dateFormat({timeStyle: 'short'});
  const numberFormat = once(() => new Intl.NumberFormat(locale));
  const averageFormat = once(
    () =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
  );
  const moneyFormat = (
    decimals: (currency: string) => number,
  ): ((currency: string) => Intl.NumberFormat) =>
    memoize(
      (currency: string) =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: decimals(currency),
          maximumFractionDigits: decimals(currency),
        }),
    );
  const exactMoneyFormat = moneyFormat(decimalsOf);
  const roundMoneyFormat = moneyFormat(() => 0);

  const month = (date: ConcertDate): string =>
    precisionOf(date) === 'year' ? date : monthFormat().format(inUtc(date));

  const day = (
    options: Intl.DateTimeFormatOptions,
  ): ((date: ConcertDate) => string) => {
    const format = dateFormat({day: 'numeric', ...options});
    return date =>
      precisionOf(date) === 'day' ? format().format(inUtc(date)) : month(date);
  };

  // Formatting is a native call too, and reminders ask for the same dates and counts every minute.
  const wholeNumber = memoize((value: number) => numberFormat().format(value));
  const fullDate = memoize(day({month: 'short', year: 'numeric'}));
  const yearlessDate = day({month: 'short'});

  // Put together here because Hermes has no `formatRange`.
  const days = (first: Day, last: Day): string => {
    if (first === last) {
      return fullDate(first);
    }
    const year = yearOf(first);
    if (year !== yearOf(last)) {
      return `${fullDate(first)} – ${fullDate(last)}`;
    }
    return fullDate(first).startsWith(year)
      ? `${fullDate(first)} – ${yearlessDate(last)}`
      : `${yearlessDate(first)} – ${fullDate(last)}`;
  };

  return {
    longDate: day({weekday: 'short', month: 'long', year: 'numeric'}),
    date: fullDate,
    days,
    dayInYear: day({weekday: 'short', month: 'short'}),
    // Put together here because American English would write "12 Sat".
    dayInMonth: date =>
      precisionOf(date) === 'day'
        ? `${weekdayFormat().format(inUtc(date))} ${inUtc(date).getUTCDate()}`
        : '',
    month,
    monthName: number =>
      monthNameFormat().format(Date.UTC(2000, number - 1, 15)),
    monthInitial: date => monthInitialFormat().format(inUtc(date)),
    weekday: date => weekdayFormat().format(inUtc(date)),
    time: time => timeFormat().format(inUtc('2000-01-15', time)),
    number: value => numberFormat().format(value),
    average: value => averageFormat().format(value),
    count: (value, singular, plural = `${singular}s`) =>
      `${wholeNumber(value)} ${value === 1 ? singular : plural}`,
    money: money => {
      const amount = majorUnitsOf(money);
      const format = Number.isInteger(amount)
        ? roundMoneyFormat
        : exactMoneyFormat;
      return format(money.currency).format(amount);
    },
    decimalMark: () => (numberFormat().format(0.5).includes(',') ? ',' : '.'),
  };
}
