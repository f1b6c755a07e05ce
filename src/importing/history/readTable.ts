import {compact} from 'es-toolkit/array';
import {memoize} from 'es-toolkit/function';
import type {Candidate, ReadContext} from '../found';
import {mapInSlices} from '../../domain/mapInSlices';
import {
  readCity,
  readLocation,
  readVenueField,
  type Place,
} from '../text/places';
import {wholeText} from '../words/patterns';
import {readDateCells} from './cellDates';
import {groupRows} from './groupRows';
import {findHabits, type Habits} from './habits';
import {TELLING_ROWS, type Layout} from './layout';
import {isOtherList} from './otherLists';
import type {Table} from './parseTable';
import {
  readRow,
  type CellReaders,
  type Cells,
  type HistoryRow,
} from './readRow';
import {createCellReader} from './rowCells';

const TOTALS = wholeText(
  `(?:grand |sub)?tota+ls?(?: \\w+)?:?, sum(?:me)?:?, gesamt:?, average, 合計`,
);

/** Every row that holds anything ends up in exactly one candidate. */
export async function readTable(
  table: Table,
  layout: Layout,
  context: ReadContext,
): Promise<Candidate[]> {
  const habits = findHabits(
    table
      .slice(0, TELLING_ROWS)
      .filter(
        (texts, index) => index <= layout.headerIndex || !isTotals(texts),
      ),
    layout,
    context,
  );
  const header = table[layout.headerIndex]?.join();
  const headingCount = table[layout.headerIndex]?.length;
  const doubt = isOtherList(table[layout.headerIndex] ?? [], layout)
    ? 'The sheet may not list shows'
    : undefined;
  const readers: CellReaders = {
    date: memoize(
      (cells: Cells) => readDateCells(cells, layout.dateOrder, context.today),
      {
        getCacheKey: ({date, year, month, day}) =>
          [date, year, month, day].join('\t'),
      },
    ),
    city: memoize(readCity),
    venue: memoize((text: string) => readVenueCell(text, habits)),
  };

  const cellsOfNextRow = createCellReader(layout);
  const rows = await mapInSlices(
    [...table.entries()].slice(layout.headerIndex + 1),
    ([index, texts]): HistoryRow | undefined => {
      const number = index + 1;
      if (!texts.some(text => text.trim())) {
        return undefined;
      }
      const row = readRow(number, cellsOfNextRow(texts), habits, readers);
      if (header && texts.slice(headingCount).some(text => text.trim())) {
        return {
          number,
          show: {},
          problem: `It has more cells than there are headings, perhaps from a comma in a name: ${texts.join(', ')}.`,
        };
      }
      const skipReason = row.show.date
        ? undefined
        : whyNotAShow(texts, row, header);
      return skipReason
        ? {number, show: {}, skipReason}
        : {...row, doubt: row.doubt ?? doubt};
    },
  );
  return groupRows(compact(rows));
}

function isTotals(texts: string[]): boolean {
  return texts.some(text => TOTALS.test(text.trim()));
}

function whyNotAShow(
  texts: string[],
  {show}: HistoryRow,
  header: string | undefined,
): string | undefined {
  if (texts.join() === header) {
    return 'Repeats the headings';
  }
  if (isTotals(texts)) {
    return 'A row of totals';
  }
  return show.artist ? undefined : 'Has no artist and no date';
}

function readVenueCell(text: string, {venuesHaveCities}: Habits): Place {
  const place = venuesHaveCities ? readLocation(text) : {};
  return place.name && place.city ? place : readVenueField(text);
}
