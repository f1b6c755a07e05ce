import {decodeHTMLStrict} from 'entities';
import {compact} from 'es-toolkit/array';
import {memoize} from 'es-toolkit/function';
import type {Candidate, ReadContext} from '../found';
import {mapInSlices} from '../../domain/mapInSlices';
import {readCity, readLocation, type Place} from '../text/places';
import {wholeText} from '../words/patterns';
import {isKnownCity} from '../words/cities';
import {readDateCells} from './cellDates';
import {canRepeat} from './columns';
import {groupRows} from './groupRows';
import {findHabits, type Habits} from './habits';
import type {Layout} from './layout';
import type {Table} from './parseTable';
import {
  readRow,
  type CellReaders,
  type Cells,
  type HistoryRow,
} from './readRow';

const TOTALS = wholeText(
  `(?:grand |sub)?tota+ls?(?: \\w+)?:?, sum(?:me)?:?, gesamt:?, average, 合計`,
);
const BLANK = wholeText(`[-–—?"〃]+, #?n/a, null, none, unknown, tb[acd]`);

/** Every row that holds anything ends up in exactly one candidate. */
export async function readTable(
  table: Table,
  layout: Layout,
  context: ReadContext,
): Promise<Candidate[]> {
  const habits = findHabits(
    table.filter(
      (texts, index) => index <= layout.headerIndex || !isTotals(texts),
    ),
    layout,
    context,
  );
  const header = table[layout.headerIndex]?.join();
  const headingCount = table[layout.headerIndex]?.length;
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

  const rows = await mapInSlices(
    [...table.entries()].slice(layout.headerIndex + 1),
    ([index, texts]): HistoryRow | undefined => {
      const number = index + 1;
      if (!texts.some(text => text.trim())) {
        return undefined;
      }
      const row = readRow(
        number,
        cellsByColumn(texts, layout),
        habits,
        readers,
      );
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
      return skipReason ? {number, show: {}, skipReason} : row;
    },
  );
  return groupRows(compact(rows));
}

function cellsByColumn(texts: string[], {columns}: Layout): Cells {
  const cells: Cells = {};
  columns.forEach((column, index) => {
    const text = texts[index]?.trim();
    if (column && text && !BLANK.test(text)) {
      const cell = decodeHTMLStrict(
        column === 'notes' ? text : withoutLinks(text),
      ).replaceAll('\u00A0', ' ');
      const earlier = cells[column];
      cells[column] =
        earlier && canRepeat(column)
          ? `${earlier}\n${cell}`
          : (earlier ?? cell);
    }
  });
  return cells;
}

/** Note-taking apps export a linked name as "Name (address)" or "[Name](address)". */
function withoutLinks(text: string): string {
  return text.includes('(http')
    ? text.replace(/[\] ]\(https?:[^()]*\)|\[/g, '')
    : text;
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

/** A venue's name may hold a comma, so the cell is split only if it plainly ends in a city. */
function readVenueCell(text: string, {venuesHaveCities}: Habits): Place {
  const place = readLocation(text);
  return place.name &&
    place.city &&
    (venuesHaveCities || place.country || isKnownCity(place.city))
    ? place
    : {name: text};
}
