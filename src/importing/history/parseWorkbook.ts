import {compact, maxBy, partition, sortBy} from 'es-toolkit/array';
import {range, sumBy} from 'es-toolkit/math';
import {mapInSlices} from '../../domain/mapInSlices';
import {matchKey} from '../../domain/names';
import {Refusal} from '../../domain/Refusal';
import {checkRowCount, checkUnpackedSize, refusalOf} from '../limits';
import {findHeader, HEADER_SEARCH_ROWS} from './columns';
import {withinLimit, type Table} from './parseTable';
import {readCells, readSingleSheet, type SheetCells} from './readCells';
import {splitWorkbook} from './splitWorkbook';

export interface Workbook {
  table: Table;
  /** The names of the sheets that hold something else. */
  unreadSheets: string[];
}

/** Reads one run of a sheet's rows. */
type ReadPart = () => SheetCells;

interface Sheet {
  name: string;
  position: number;
  /** Equal for sheets that have the same headings. */
  headings: string | undefined;
  knownHeadingCount: number;
  /** It may have more, if it ends in many empty rows. */
  leastRowCount: number;
  parts: ReadPart[];
}

export async function parseWorkbookInParts(
  bytes: Uint8Array,
): Promise<Workbook> {
  try {
    const sheets = await splitWorkbook(bytes);
    return await joinSheets(
      sheets.map(parts => parts.map(build => () => readSingleSheet(build()))),
    );
  } catch (error) {
    throw refusalOf('spreadsheet', error);
  }
}

/** For a workbook that cannot be cut into parts: an .xls file, say, or one that keeps its sheets in an unusual place. */
export async function parseWholeWorkbook(bytes: Uint8Array): Promise<Workbook> {
  try {
    return await joinSheets(readCells(bytes).map(sheet => [() => sheet]));
  } catch (error) {
    throw String(error).includes('password')
      ? new Refusal(
          'invalid',
          'That spreadsheet has a password. Save a copy without one.',
        )
      : refusalOf('spreadsheet', error);
  }
}

/** Takes the sheet that looks most like a list of shows, along with any that have the same headings, such as one a year. */
async function joinSheets(partsOfEach: ReadPart[][]): Promise<Workbook> {
  const sheets = sortBy(compact(await mapInSlices(partsOfEach, glanceAt)), [
    'position',
  ]);
  const best = maxBy(sheets, sheet => sheet.knownHeadingCount);
  const [chosen, others] = partition(sheets, sheet =>
    best?.headings ? sheet.headings === best.headings : sheet === best,
  );
  checkRoughRowCount(sumBy(chosen, sheet => sheet.leastRowCount));
  return {
    table: withinLimit(await padded(await readRows(chosen))),
    unreadSheets: others.map(sheet => sheet.name),
  };
}

/** Reads only the two ends of a sheet, which is enough to choose or refuse it. An empty one gives nothing. */
function glanceAt(parts: ReadPart[]): Sheet | undefined {
  const first = parts[0]?.();
  const last = parts.length > 1 ? parts.at(-1)?.() : first;
  const lastRow = last?.rows.at(-1) ?? first?.rows.at(-1);
  if (!first || !lastRow) {
    return undefined;
  }
  const top = first.rows.map(row => row.cells);
  const header = findHeader(top);
  return {
    name: first.name,
    position: first.position,
    headings: top[header?.index ?? -1]?.map(matchKey).join('\t').trimEnd(),
    knownHeadingCount: header?.matches ?? 0,
    leastRowCount: lastRow.index + 1,
    parts,
  };
}

/** The rows of each sheet in turn, with a hole for every empty one. */
async function readRows(sheets: Sheet[]): Promise<(string[] | undefined)[]> {
  const rows: (string[] | undefined)[] = [];
  let sheetStart = 0;
  let textLength = 0;
  await mapInSlices(
    sheets.flatMap(({parts}) => [...parts.entries()]),
    ([partIndex, readPart]) => {
      if (partIndex === 0) {
        sheetStart = rows.length;
      }
      for (const {index, cells} of readPart().rows) {
        // Where a file does not number its rows, each part counts them from 0.
        rows[Math.max(sheetStart + index, rows.length)] = cells;
        textLength += sumBy(cells, cell => cell.length);
      }
      checkRoughRowCount(rows.length);
      checkUnpackedSize(textLength);
    },
  );
  return rows;
}

/** Allows for the header, wherever that turns out to be. */
function checkRoughRowCount(count: number): void {
  checkRowCount(count - HEADER_SEARCH_ROWS);
}

/** A row stops at its last cell, and the header may be shorter than the rows under it. */
function padded(rows: (string[] | undefined)[]): Promise<Table> {
  const columns = range(maxBy(rows, row => row?.length ?? 0)?.length ?? 0);
  return mapInSlices(rows, row => columns.map(index => row?.[index] ?? ''));
}
