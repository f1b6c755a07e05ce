import {zipObject} from 'es-toolkit/array';
import {findKey} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';
import {
  FAMILIARITY_LABELS,
  TYPE_LABELS,
  type Act,
  type ActRole,
  type SetlistSong,
} from '../../domain/concert';
import {concertSchema, optionalNameSchema} from '../../domain/concertSchema';
import {countryNamed} from '../../domain/countries';
import {isDay} from '../../domain/dates';
import {mapInSlices} from '../../domain/mapInSlices';
import {parsePrice} from '../../domain/money';
import {TIER_LABELS, type VenueDraft} from '../../domain/venue';
import {firstKnown, type Candidate, type FoundShow} from '../found';
import type {Table} from '../history/parseTable';
import {draftOf} from '../review';
import {
  FORMULA,
  HEADINGS,
  LIST_SEPARATOR,
  MARK_SEPARATOR,
  type Heading,
} from './showsCsv';

type Cells = Record<Heading, string>;

/**
 * Reads the app's own CSV exactly, with none of the guesses that other people's spreadsheets need.
 * Null for any other table, and for one whose dates, times or prices a spreadsheet has since rewritten.
 */
export async function readShowsCsv(table: Table): Promise<Candidate[] | null> {
  if (!isEqual(table[0], HEADINGS)) {
    return null;
  }
  const rows = [...table.slice(1).entries()];
  const read = await mapInSlices(rows, ([index, texts]): Candidate[] => {
    if (!texts.some(Boolean)) {
      return [];
    }
    const number = index + 2;
    const cells = zipObject(
      [...HEADINGS],
      HEADINGS.map((_, column) => unescaped(texts[column] ?? '')),
    );
    return [
      {
        key: `row ${number}`,
        rows: [number],
        show: showOf(cells),
        group: 'new',
        reason: '',
      },
    ];
  });
  const candidates = read.flat();
  const areAsWritten = await mapInSlices(
    candidates,
    ({show}) => concertSchema.safeParse(draftOf(show)).success,
  );
  return areAsWritten.every(Boolean) && candidates.length > 0
    ? candidates
    : null;
}

function unescaped(cell: string): string {
  return FORMULA.test(cell) ? cell.replace(/^'/, '') : cell;
}

function listIn(cell: string): string[] {
  return cell.split(LIST_SEPARATOR).filter(Boolean);
}

function numberIn(cell: string): number | null {
  return cell === '' ? null : Number(cell);
}

function showOf(cells: Cells): FoundShow {
  const price = parsePrice(cells.Price, cells.Currency, '.');
  const actsAs = (role: ActRole, cell: string): Act[] =>
    listIn(cell).map(name => ({
      name,
      role,
      setlist: songsIn(cells.Setlist, `(by ${name})`),
    }));
  return firstKnown({
    date: cells.Date,
    artist: cells.Artist,
    setlist: songsIn(cells.Setlist),
    acts: [
      ...actsAs('coHeadliner', cells['Co-headliners']),
      ...actsAs('support', cells.Support),
    ],
    venue: cells.Venue ? venueOf(cells) : null,
    type: findKey(TYPE_LABELS, label => label === cells.Type),
    // A festival in the diary has its days.
    festival: isDay(cells.Date)
      ? optionalNameSchema.safeParse(cells.Festival).data
      : undefined,
    cancelled: cells.Status === 'cancelled',
    doorsTime: cells.Doors,
    setTime: cells['Set time'],
    familiarity: findKey(
      FAMILIARITY_LABELS,
      label => label === cells.Familiarity,
    ),
    rating: numberIn(cells.Rating),
    priceMinor: 'minor' in price ? price.minor : NaN,
    currency: cells.Currency,
    companions: listIn(cells.Companions),
    moodNote: cells.Notes,
  });
}

function venueOf(cells: Cells): VenueDraft {
  return {
    name: cells.Venue,
    city: cells.City || null,
    country: countryNamed(cells.Country) ?? null,
    lat: numberIn(cells.Latitude),
    lng: numberIn(cells.Longitude),
    capacity: numberIn(cells.Capacity),
    pickedTier: findKey(TIER_LABELS, label => label === cells.Size) ?? null,
  };
}

/** The songs that carry this credit. The main artist's have none. */
function songsIn(cell: string, credit?: string): SetlistSong[] {
  return listIn(cell).flatMap(line => {
    const [title = '', ...marks] = line.split(MARK_SEPARATOR);
    return marks.find(mark => mark.startsWith('(by ')) === credit
      ? {
          title,
          isEncore: marks.includes('(encore)'),
          isCover: marks.includes('(cover)'),
        }
      : [];
  });
}
