import {
  isConcertDate,
  monthOf,
  shiftDay,
  type ConcertDate,
  type Day,
} from '../../domain/dates';
import {dayFrom, findDate, type DateOrder} from '../text/dates';

interface DateCells {
  date?: string;
  year?: string;
  month?: string;
  day?: string;
}

const SPREADSHEET_EPOCH = '1899-12-30';
const YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)/;
/** What people write for a day or a month that they have forgotten. */
const FORGOTTEN = /\b(?:00|xx|ca?|circa|de)\b|[-?~/.,\s年月]+/gi;

/** A row's date, which may be spread over columns or be only a month or a year. The year is never guessed. */
export function readDateCells(
  {date = '', year = '', month = '', day = ''}: DateCells,
  order: DateOrder,
  today: Day,
): ConcertDate | undefined {
  const fullDay = (text: string): Day | undefined => {
    const readings = findDate(text, today)?.readings;
    return (
      readings &&
      (dayFrom(readings[order]) ??
        dayFrom(readings.dayFirst) ??
        dayFrom(readings.monthFirst))
    );
  };

  if (/^\d{5}(?:\.\d+)?$/.test(date)) {
    return checked(shiftDay(SPREADSHEET_EPOCH, Math.floor(Number(date))));
  }
  if (/^\d{8}$/.test(date)) {
    return checked(date.replace(/(....)(..)(..)/, '$1-$2-$3'));
  }
  const spread = /^\d+$/.test(month)
    ? `${year}-${month}-${day}`
    : `${day} ${month} ${year}`;
  const written = date ? withYear(date, year) : spread;
  return fullDay(written) ?? roughDate(written, fullDay);
}

/** Completes a date such as "20-Oct" or "20/10" from the year column. */
export function withYear(date: string, year: string): string {
  if (!year || YEAR.test(date) || /^\d+[-/. ]\w+[-/. ]\d+/.test(date)) {
    return date;
  }
  const separator = /\d([-/.])\d/.exec(date)?.[1] ?? ' ';
  return date.replace(/\.$/, '') + separator + year;
}

function roughDate(
  text: string,
  fullDay: (text: string) => Day | undefined,
): ConcertDate | undefined {
  const [year] = YEAR.exec(text) ?? [];
  const rest = text.replace(YEAR, ' ').replace(FORGOTTEN, ' ').trim();
  if (!year || rest === '') {
    return year;
  }
  if (/^\d\d?$/.test(rest)) {
    return checked(`${year}-${rest.padStart(2, '0')}`);
  }
  const firstOfMonth = /^\p{L}+$/u.test(rest)
    ? fullDay(`1 ${rest} ${year}`)
    : undefined;
  return firstOfMonth
    ? monthOf(firstOfMonth)
    : /^(?:spring|summer|autumn|fall|winter)$/i.test(rest)
      ? year
      : undefined;
}

function checked(date: string): ConcertDate | undefined {
  return isConcertDate(date) ? date : undefined;
}
