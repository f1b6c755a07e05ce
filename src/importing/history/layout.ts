import {range} from 'es-toolkit/math';
import {countryNamed} from '../../domain/countries';
import type {Day} from '../../domain/dates';
import {Refusal} from '../../domain/Refusal';
import type {ReadContext} from '../found';
import {MAX_COLUMNS} from '../limits';
import {
  findDate,
  findNumericDate,
  usualDateOrder,
  WEEKDAY,
  type DateOrder,
  type WrittenDate,
} from '../text/dates';
import {hasMoney} from '../text/prices';
import {VENUE_WORD} from '../words/places';
import {withYear} from './cellDates';
import {
  cityLikeness,
  isCity,
  swapIfLikelier,
  venueLikeness,
} from './columnLikeness';
import {columnsNamed, findHeader, ORDER_DATE, type Column} from './columns';
import type {Table} from './parseTable';

/** How to read a table. It starts as a guess, which the user can correct. */
export interface Layout {
  /** -1 if there is no header. */
  headerIndex: number;
  columns: (Column | null)[];
  dateOrder: DateOrder;
}

const SAMPLE_ROWS = 50;
/** Enough rows to show how a sheet is written. Weighing all of a long one would stall the screen. */
export const TELLING_ROWS = 2000;

export function guessLayout(table: Table, context: ReadContext): Layout {
  const headerIndex = findHeader(table)?.index ?? -1;
  const sample = filledRows(table, headerIndex).slice(0, SAMPLE_ROWS);
  if (sample.length === 0) {
    throw new Refusal('invalid', 'That spreadsheet has no rows to import.');
  }
  const headings = table[headerIndex] ?? [];
  const named = columnsNamed(headings);
  const width = Math.min(
    MAX_COLUMNS,
    Math.max(named.length, ...sample.map(row => row.length)),
  );
  const columns = range(width).map(index => named[index] ?? null);

  const holdsMostly = (
    index: number,
    fits: (cell: string) => boolean,
  ): boolean =>
    sample.filter(row => fits(row[index] ?? '')).length > sample.length / 2;
  const guessFromCells = (
    column: Column,
    fits: (cell: string) => boolean,
  ): void => {
    const index = columns.findIndex(
      (taken, position) =>
        (!taken || taken === 'day') &&
        !ORDER_DATE.test(headings[position] ?? '') &&
        holdsMostly(position, fits),
    );
    if (index >= 0 && !columns.includes(column)) {
      columns[index] = column;
    }
  };
  if (!columns.includes('date')) {
    guessFromCells('date', cell => findDate(cell, context.today) !== undefined);
  }
  if (headerIndex < 0) {
    guessFromCells('price', hasMoney);
    guessFromCells('city', isCity);
    guessFromCells('country', cell => countryNamed(cell) !== undefined);
    (['artist', 'venue', 'city'] as const).forEach(column =>
      guessFromCells(column, couldBeName),
    );
    swapIfLikelier(columns, sample, ['venue', 'artist'], venueLikeness);
  } else {
    // A heading such as "Location" can stand over cities, beside venues under a heading that the tables lack. The two are swapped below.
    if (
      columns.includes('artist') &&
      holdsMostly(columns.indexOf('venue'), isCity)
    ) {
      guessFromCells('city', couldBeName);
    }
    guessFromCells('city', isCity);
    guessFromCells('venue', cell => VENUE_WORD.test(cell));
    guessFromCells('price', hasMoney);
    guessFromCells('artist', couldBeName);
    // With no other column of names, "With" is who played.
    if (!columns.includes('artist') && columns.includes('companions')) {
      columns[columns.indexOf('companions')] = 'artist';
    }
    const artistAt = columns.indexOf('artist');
    columns.fill(
      'support',
      artistAt + 1,
      endOfLineUp(artistAt, headings, sample),
    );
  }
  swapIfLikelier(columns, sample, ['city', 'venue'], cityLikeness);
  return withColumns(
    table,
    {headerIndex, columns, dateOrder: usualDateOrder(context.locale)},
    columns,
    context.today,
  );
}

/** Under a heading such as "Bands", the acts can run on into columns that have none. */
function endOfLineUp(
  artistAt: number,
  headings: string[],
  rows: Table,
): number {
  const isLineUp = /s$|line.?up/i.test(headings[artistAt] ?? '');
  const holdsActs = (index: number): boolean =>
    headings[index] === '' && rows.some(row => row[index]);
  let end = artistAt + 1;
  while (isLineUp && holdsActs(end)) {
    end += 1;
  }
  return end;
}

function couldBeName(cell: string): boolean {
  return /\p{L}/u.test(cell) && !cell.includes('://') && !WEEKDAY.test(cell);
}

/** Another date column may settle the order of day and month another way. */
export function withColumns(
  table: Table,
  layout: Layout,
  columns: Layout['columns'],
  today: Day,
): Layout {
  const changed = {...layout, columns};
  return {
    ...changed,
    dateOrder: weighDateOrder(table, changed, today).proven ?? layout.dateOrder,
  };
}

export function filledRows(table: Table, headerIndex: number): Table {
  return table
    .slice(headerIndex + 1)
    .filter(row => row.some(cell => cell.trim()));
}

export function cellsOf(
  table: Table,
  {headerIndex, columns}: Layout,
  column: Column,
): string[] {
  const index = columns.indexOf(column);
  return index < 0
    ? []
    : table.slice(headerIndex + 1).map(row => row[index] ?? '');
}

/** The order that the file's own dates prove, or else a date that could be read both ways. */
export function weighDateOrder(
  table: Table,
  layout: Layout,
  today: Day,
): {proven?: DateOrder; unclear?: WrittenDate} {
  const proofs = new Set<DateOrder>();
  const rows = table.slice(0, TELLING_ROWS);
  const years = cellsOf(rows, layout, 'year');
  let unclear: WrittenDate | undefined;
  for (const [index, cell] of cellsOf(rows, layout, 'date').entries()) {
    const date = findNumericDate(withYear(cell, years[index] ?? ''), today);
    const {day: first = 0, month: second = 0} = date?.readings.dayFirst ?? {};
    if (!first || !second || first === date?.readings.monthFirst.day) {
      continue;
    }
    if (first <= 12 && second <= 12) {
      unclear ??= date;
    } else if (first <= 12 || second <= 12) {
      proofs.add(second <= 12 ? 'dayFirst' : 'monthFirst');
    }
  }
  return proofs.size === 1 ? {proven: [...proofs][0]} : {unclear};
}

/** What still has to be chosen before the table can be read. */
export function layoutProblem({columns}: Layout): string | undefined {
  if (!columns.includes('artist')) {
    return 'Choose the column that holds the artist.';
  }
  return columns.includes('date') || columns.includes('year')
    ? undefined
    : 'Choose the column that holds the date or the year.';
}
