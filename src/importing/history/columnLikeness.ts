import {readPlace} from '../text/places';
import {VENUE_WORD} from '../words/places';
import type {Column} from './columns';
import type {Table} from './parseTable';

/** A smaller lead is not worth going against the headings or the usual order. */
const CLEAR_LEAD = 0.2;
const FEWEST_IN_OWN_LIST = 6;

function shareOf(cells: string[], fits: (cell: string) => boolean): number {
  return cells.filter(fits).length / cells.length;
}

export function isCity(cell: string): boolean {
  const {name, city} = readPlace(cell);
  return !name && city !== undefined;
}

export function cityLikeness(cells: string[]): number {
  return shareOf(cells, isCity);
}

/** Venues have telling words or a city in their names, and come round again more often than acts do. One name in every row is a band's own list. */
export function venueLikeness(cells: string[]): number {
  const names = new Set(cells).size;
  const isOwnList = names === 1 && cells.length >= FEWEST_IN_OWN_LIST;
  const repeats = isOwnList ? -0.5 : 1 - names / cells.length;
  return (
    shareOf(
      cells,
      cell => VENUE_WORD.test(cell) || isCity(readPlace(cell).city ?? ''),
    ) + repeats
  );
}

/** Swaps two columns if the rival's cells are clearly more like what the first should hold. */
export function swapIfLikelier(
  columns: (Column | null)[],
  rows: Table,
  [column, rival]: [Column, Column],
  likeness: (cells: string[]) => number,
): void {
  const [own, other] = [columns.indexOf(column), columns.indexOf(rival)];
  const likenessAt = (index: number): number =>
    likeness(rows.map(row => row[index]?.trim() ?? '').filter(Boolean));
  if (
    own >= 0 &&
    other >= 0 &&
    likenessAt(other) > likenessAt(own) + CLEAR_LEAD
  ) {
    columns[own] = rival;
    columns[other] = column;
  }
}
