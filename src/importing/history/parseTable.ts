import {read, SSF, type CellObject} from '@e965/xlsx';
import {dropRightWhile, maxBy} from 'es-toolkit/array';
import {range, sumBy} from 'es-toolkit/math';
import Papa from 'papaparse';
import {Refusal} from '../../domain/Refusal';
import {checkRowCount, MAX_COLUMNS, MAX_ROWS, parseOrRefuse} from '../limits';
import {findHeader, HEADER_SEARCH_ROWS} from './columns';

/** Every row of a sheet, empty ones too, so that row numbers match the user's. */
export type Table = string[][];

/** Enough to tell that a file is over the limit, without parsing the rest. */
const ROWS_TO_PARSE = MAX_ROWS + HEADER_SEARCH_ROWS + 2;
const DELIMITERS = [',', ';', '\t', '|'];

/** Commas in line-ups and titles above the header mislead a count of cells, so the separator that reveals the most headings wins. */
function delimiterOf(text: string): string | undefined {
  return maxBy(DELIMITERS, delimiter => {
    const rows = sampleRows(text, delimiter);
    return (
      (findHeader(rows)?.matches ?? 0) * 1000 +
      sumBy(rows, row => Math.min(row.length, 3))
    );
  });
}

function sampleRows(text: string, delimiter: string | undefined): Table {
  return Papa.parse<string[]>(text.slice(0, 20_000), {
    delimiter,
    preview: HEADER_SEARCH_ROWS,
  }).data;
}

/** An order can hold a small table too, so most of the lines have to be rows. */
export function isTable(text: string): boolean {
  const rows = sampleRows(text, delimiterOf(text)).filter(row =>
    row.some(Boolean),
  );
  const width = rows[findHeader(rows)?.index ?? -1]?.length;
  return rows.filter(row => row.length === width).length > rows.length / 2;
}

export function parseDelimited(written: string): Table {
  const text = written.replace(/\r\n?/g, '\n');
  const {data, errors} = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    preview: ROWS_TO_PARSE,
  });
  const unclosed = errors.find(error => error.code === 'MissingQuotes');
  if (unclosed) {
    throw new Refusal(
      'invalid',
      `Row ${(unclosed.row ?? 0) + 1} opens a quotation mark that never closes. Fix it and try again.`,
    );
  }
  return withinLimit(data);
}

/** The sheet of a workbook that looks most like a list of shows. Others with the same headings, such as one a year, follow it. */
export function parseWorkbook(bytes: Uint8Array): Table {
  const tables = parseOrRefuse('spreadsheet', () => {
    const book = read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: ROWS_TO_PARSE,
    });
    const date1904 = book.Workbook?.WBProps?.date1904;
    return Object.values(book.Sheets).map((sheet): Table => {
      const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
      // A row stops at its last cell, and the header may be shorter than the rows under it.
      const width = Math.min(
        MAX_COLUMNS,
        maxBy(rows, row => row?.length ?? 0)?.length ?? 0,
      );
      return Array.from(rows, (row = []) =>
        range(width).map(index => cellText(row[index], date1904)),
      );
    });
  });
  const headingsOf = (table: Table): string | undefined =>
    table[findHeader(table)?.index ?? -1]?.join();
  const best = maxBy(tables, table => findHeader(table)?.matches ?? 0) ?? [];
  return withinLimit(
    headingsOf(best)
      ? tables.filter(table => headingsOf(table) === headingsOf(best)).flat()
      : best,
  );
}

function cellText(cell: CellObject | undefined, date1904?: boolean): string {
  if (cell?.v === undefined || cell.t === 'e') {
    return '';
  }
  const format = String(cell.z ?? '');
  if (typeof cell.v === 'number' && SSF.is_date(format)) {
    return SSF.format(cell.v < 1 ? 'hh:mm' : 'yyyy-mm-dd', cell.v, {date1904});
  }
  // A price's currency is only in its format.
  const [sign = ''] = /[£€¥]|(?<!\[)\$/.exec(format) ?? [];
  return typeof cell.v === 'number' && sign
    ? sign + cell.v.toFixed(2)
    : String(cell.v);
}

function withinLimit(table: Table): Table {
  const isCutShort = table.length >= ROWS_TO_PARSE;
  const rows = isCutShort
    ? table
    : dropRightWhile(table, row => !row.some(cell => cell.trim()));
  checkRowCount(rows.length - ((findHeader(rows)?.index ?? -1) + 1));
  return rows;
}
