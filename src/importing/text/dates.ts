import {de, en, es, fr, ja, nl} from 'chrono-node';
import {minBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {
  daysBetween,
  isConcertDate,
  momentOf,
  yearOf,
  type Day,
} from '../../domain/dates';
import {MAX_LINE_LENGTH} from '../limits';
import {anyOf, wholeText, wholeWord} from '../words/patterns';
import {withoutTimes} from './times';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateParts {
  year?: number;
  month: number;
  day: number;
}

/** A date as it stands in a line, before its order and year are settled. */
export interface WrittenDate {
  text: string;
  /** The same in both orders unless it is all numbers. */
  readings: Record<DateOrder, DateParts>;
  /** 0 for Sunday. */
  weekday?: number;
}

const WEEKDAY_WORDS = [
  'sun(?:day)?, so(?:nntag)?, dim(?:anche)?, dom(?:ingo)?, zo(?:ndag)?, \\(日\\)',
  'mon(?:day)?, mo(?:ntag)?, lun(?:di|es)?, ma(?:andag)?, \\(月\\)',
  'tue(?:s|sday)?, di(?:enstag|nsdag)?, mar(?:di|tes)?, \\(火\\)',
  'wed(?:nesday)?, mi(?:ttwoch)?, mer(?:credi)?, mi[ée](?:rcoles)?, wo(?:ensdag)?, \\(水\\)',
  'thu(?:rs?|rsday)?, do(?:nnerstag|nderdag)?, jeu(?:di)?, jue(?:ves)?, \\(木\\)',
  'fri(?:day)?, fr(?:eitag)?, ven(?:dredi)?, vie(?:rnes)?, vr(?:ijdag)?, \\(金\\)',
  'sat(?:urday)?, sa(?:mstag)?, sam(?:edi)?, s[áa]b(?:ado)?, za(?:terdag)?, \\(土\\)',
];
const WEEKDAYS = WEEKDAY_WORDS.map(words => wholeWord(words));
export const ANY_WEEKDAY = anyOf(WEEKDAY_WORDS.join(', '));
export const WEEKDAY = wholeText(`${ANY_WEEKDAY}\\.?`);

export const STARTS_WITH_WEEKDAY = new RegExp(`^${ANY_WEEKDAY}[., ]`, 'i');
export const SHORT_MONTH = anyOf(
  `janv?, ene, f[eé](?:b|vr?), m[aä]rs?, märz, mrt, a[pbv]r, ma[iy], mei, jui?n, juil, jul, aug, ao[uû]t?, ago, sept?, o[ck]t, nov, d[eéi][cz]`,
);

const YEAR_FIRST = /(?<![\d-])((?:19|20)\d\d)([-/.])(\d\d?)\2(\d\d?)(?!\d)/;
/** "2027 3.12" */
const YEAR_APART = /^(20\d\d)( )(1[0-2]|0?\d)[./](\d\d?)(?![\d.])/;
const YEAR_LAST =
  /(?<![\d/-]|\d\.)(\d\d?)([-/.]) ?(\d\d?)\2 ?((?:19|20)?\d\d)(?![\d/]|[-.]\d)/;
const NO_YEAR = new RegExp(
  String.raw`(?<=\b${ANY_WEEKDAY}\.?,? )(\d\d?)([/.])(\d\d?)(?![\d.]\d| ?[ap]m)`,
  'i',
);
const JAPANESE_NO_YEAR = /(?<![\d/])(\d\d?)\/(\d\d?)(?= ?\([日月火水木金土])/;
const MAX_MONTHS_IN_LINE = 8;
const MONTH_STEM =
  /(?<![a-z])(?:j[aä]n|ene|f[eé][bv]|m[aä]+r|mrt|a[pbv]r|ma[iy]|mei|ju[nli]|a[uo][gûu]|(?<![sy] )ago|sep|o[ck]t|nov|d[eéi][cz])|月/i;

/** "12-abr-19", which only the English parser would know. */
const DASHED = /(\d)[-/](\p{L}{3,}\.?)[-/](?=\d)/u;
/** In "12 Feb - Sat 13 Feb 2027", what stands between the first day and its year. */
const RANGE_END = new RegExp(
  String.raw`(?<=\d \p{L}{3,}) [-–] (?:${ANY_WEEKDAY},? )?\d\d? \p{L}{3,}(?= \d{4})`,
  'iu',
);

/** "8 okt 22". Not every language's parser takes two digits for a year. */
const WITH_SHORT_YEAR =
  /^\D{0,12}\d\d?\.? \p{L}{3,10}\.? ['’]?(\d\d)(?= *$| +[|·•])/u;

/** Short for Tuesday in French and Spanish, which the English parser would take for March. */
const TUESDAY = new RegExp(
  String.raw`\bmar(?=[.,]{0,2} \d\d?(?:er)? (?:de )?(?:${MONTH_STEM.source}))`,
  'i',
);

export function usualDateOrder(locale: string): DateOrder {
  return /^(?:en|.*-(?:US|PH))$/.test(locale) ? 'monthFirst' : 'dayFirst';
}

export function findDate(line: string, today: Day): WrittenDate | undefined {
  const date = findNumericDate(line, today) ?? findWordedDate(line, today);
  if (!date || (date.text === line && !line.endsWith(')'))) {
    return date;
  }
  const start = Math.max(0, line.indexOf(date.text));
  const end = start + date.text.length;
  const around = `${line.slice(Math.max(0, start - 16), start)} ${line.slice(start, end + 14).match(/\(.+?\)/) ?? ''}`;
  const weekday = WEEKDAYS.findIndex(pattern => pattern.test(around));
  return weekday < 0 ? date : {...date, weekday};
}

export function findNumericDate(
  line: string,
  today: Day,
): WrittenDate | undefined {
  const iso = YEAR_FIRST.exec(line) ?? YEAR_APART.exec(line);
  if (iso) {
    return unambiguous(iso[0], {
      year: Number(iso[1]),
      month: Number(iso[3]),
      day: Number(iso[4]),
    });
  }
  const japanese = JAPANESE_NO_YEAR.exec(line);
  if (japanese) {
    return unambiguous(japanese[0], {
      month: Number(japanese[1]),
      day: Number(japanese[2]),
    });
  }
  const match = YEAR_LAST.exec(line) ?? NO_YEAR.exec(line);
  if (!match) {
    return undefined;
  }
  const [first, second] = [Number(match[1]), Number(match[3])];
  const year = match[4] ? fullYear(Number(match[4]), today) : undefined;
  return {
    text: match[0],
    readings: {
      dayFirst: {year, month: second, day: first},
      monthFirst: {year, month: first, day: second},
    },
  };
}

/** Spares most lines the cost of six parsers, which grows with every date that they find. */
function mayHoldWordedDate(line: string): boolean {
  if (line.length > MAX_LINE_LENGTH || !/\d/.test(line)) {
    return false;
  }
  const months = line.split(MONTH_STEM).length - 1;
  return months > 0 && months <= MAX_MONTHS_IN_LINE;
}

function findWordedDate(line: string, today: Day): WrittenDate | undefined {
  if (!mayHoldWordedDate(line)) {
    return undefined;
  }
  const text = withoutTimes(line)
    .replace(DASHED, '$1 $2 ')
    .replace(/jänner/i, 'Januar')
    .replace(TUESDAY, '   ')
    .replace(RANGE_END, end => ' '.repeat(end.length));
  const asWritten = (matched: string, index: number): string =>
    withoutTimes(line)
      .slice(index, index + matched.length)
      .trim();
  let longest: WrittenDate | undefined;
  for (const language of [en, de, fr, es, nl, ja]) {
    for (const {start, index, text: matched} of language.strict.parse(
      text,
      momentOf(today),
    )) {
      if (
        !start.isCertain('day') ||
        !start.isCertain('month') ||
        !MONTH_STEM.test(matched)
      ) {
        continue;
      }
      const [written = matched, shortYear] =
        WITH_SHORT_YEAR.exec(text.slice(index)) ?? [];
      const year = start.isCertain('year') ? start.get('year') : shortYear;
      const date = unambiguous(asWritten(written, index), {
        year: year ? fullYear(Number(year), today) : undefined,
        month: Number(start.get('month')),
        day: Number(start.get('day')),
      });
      date.weekday = start.isCertain('weekday')
        ? Number(start.get('weekday'))
        : undefined;
      if (start.isCertain('year')) {
        return date;
      }
      if (date.text.length > (longest?.text.length ?? 0)) {
        longest = date;
      }
    }
  }
  return longest;
}

function unambiguous(text: string, parts: DateParts): WrittenDate {
  return {text, readings: {dayFirst: parts, monthFirst: parts}};
}

/** Tickets go on sale a few years ahead at most, so any later two-digit year is of the last century. */
function fullYear(year: number, today: Day): number {
  if (year >= 100) {
    return year;
  }
  return year + (2000 + year > Number(yearOf(today)) + 5 ? 1900 : 2000);
}

export function dayFrom({year, month, day}: DateParts): Day | undefined {
  const text = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return isConcertDate(text) ? text : undefined;
}

/** A ticket is more often for a show to come, so a past day counts as this many times further off. */
const PAST_WEIGHT = 3;

/** Picks the real day that fits the weekday, in the usual order if both do. A missing year is the nearest to `near`. */
export function settleDate(
  {readings, weekday}: WrittenDate,
  order: DateOrder,
  near: Day,
): Day | undefined {
  const nearYear = Number(yearOf(near));
  const options = [readings[order], readings.dayFirst, readings.monthFirst].map(
    parts =>
      (parts.year ? [parts.year] : range(nearYear - 5, nearYear + 2)).flatMap(
        year => dayFrom({...parts, year}) ?? [],
      ),
  );
  const onWeekday = options.map(days =>
    days.filter(day => momentOf(day).getDay() === weekday),
  );
  const days = [...onWeekday, ...options].find(found => found.length > 0) ?? [];
  return minBy(days, day => {
    const ahead = daysBetween(near, day);
    return ahead < 0 ? -ahead * PAST_WEIGHT : ahead;
  });
}
