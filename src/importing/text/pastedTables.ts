import {labelNamed} from '../words/labels';

const BETWEEN_CELLS = /\t| {2,}| \| /;
const FEWEST_CELLS = 3;

/** Gives each cell of a table of shows a line of its own, as it has in a web page. */
export function splitTableOfShows(rows: string[]): string[] {
  let width = 0;
  return rows.flatMap(row => {
    const cells = row.split(BETWEEN_CELLS).filter(cell => cell.trim());
    if (cells.length >= FEWEST_CELLS && headsShows(cells)) {
      width = cells.length;
    } else if (cells.length !== width) {
      width = 0;
    }
    return width > 0 ? cells : row;
  });
}

function headsShows(cells: string[]): boolean {
  const labels = cells.map(labelNamed);
  return (
    labels.includes('date') &&
    (labels.includes('event') || labels.includes('artist'))
  );
}
