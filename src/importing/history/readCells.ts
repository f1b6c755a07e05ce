import {read, SSF, type CellObject} from '@e965/xlsx';
import {MAX_COLUMNS} from '../limits';

export interface SheetCells {
  name: string;
  /** The sheet's place among the workbook's tabs. */
  position: number;
  /** Only those that hold something. */
  rows: {index: number; cells: string[]}[];
}

/** Reads every sheet of a workbook as text, in one go. */
export function readCells(bytes: Uint8Array): SheetCells[] {
  const book = read(bytes, {
    type: 'array',
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const date1904 = book.Workbook?.WBProps?.date1904;
  return Object.entries(book.Sheets).map(([name, sheet]) => ({
    name,
    position: book.SheetNames.indexOf(name),
    rows: Object.entries<CellObject[]>(sheet['!data'] ?? []).map(
      ([index, cells]) => ({
        index: Number(index),
        cells: Array.from(cells.slice(0, MAX_COLUMNS), cell =>
          cellText(cell, date1904),
        ),
      }),
    ),
  }));
}

export function readSingleSheet(bytes: Uint8Array): SheetCells {
  const [sheet] = readCells(bytes);
  if (!sheet) {
    // SheetJS leaves out a sheet that it fails on, and says nothing.
    throw new Error('The sheet could not be read.');
  }
  return sheet;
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
