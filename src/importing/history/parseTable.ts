import {dropRightWhile, maxBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import Papa, {type ParseResult, type Parser} from 'papaparse';
import {Refusal} from '../../domain/Refusal';
import {checkRowCount, MAX_ROWS} from '../limits';
import {findHeader, HEADER_SEARCH_ROWS} from './columns';

/** Every row of a sheet, empty ones too, so that row numbers match the user's. */
export type Table = string[][];

/** Enough to tell that a file is over the limit, without parsing the rest. */
const ROWS_TO_PARSE = MAX_ROWS + HEADER_SEARCH_ROWS + 2;
const CHARACTERS_PER_STEP = 250_000;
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

export async function parseDelimited(written: string): Promise<Table> {
  const table: Table = [];
  for (const {data, errors} of await parseInSteps(
    written.replace(/\r\n?/g, '\n'),
  )) {
    const unclosed = errors.find(error => error.code === 'MissingQuotes');
    if (unclosed) {
      throw new Refusal(
        'invalid',
        `Row ${table.length + (unclosed.row ?? 0) + 1} opens a quotation mark that never closes. Fix it and try again.`,
      );
    }
    data.forEach(row => table.push(row));
  }
  return withinLimit(table);
}

/** Pauses between steps, so that the screen can draw. */
function parseInSteps(text: string): Promise<ParseResult<string[]>[]> {
  const steps: ParseResult<string[]>[] = [];
  return new Promise(resolve =>
    Papa.parse<string[]>(text, {
      delimiter: delimiterOf(text),
      preview: ROWS_TO_PARSE,
      chunkSize: CHARACTERS_PER_STEP,
      chunk(step: ParseResult<string[]>, parser: Parser) {
        steps.push(step);
        if (steps.length * CHARACTERS_PER_STEP < text.length) {
          parser.pause();
          setTimeout(() => parser.resume(), 0);
        }
      },
      complete: () => resolve(steps),
    }),
  );
}

export function withinLimit(table: Table): Table {
  const isCutShort = table.length >= ROWS_TO_PARSE;
  const rows = isCutShort
    ? table
    : dropRightWhile(table, row => !row.some(cell => cell.trim()));
  checkRowCount(rows.length - ((findHeader(rows)?.index ?? -1) + 1));
  return rows;
}
