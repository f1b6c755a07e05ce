import Papa from 'papaparse';
import {
  FAMILIARITY_LABELS,
  TYPE_LABELS,
  type ActRole,
  type Concert,
} from '../../domain/concert';
import {countryName} from '../../domain/countries';
import {priceText} from '../../domain/money';
import {performancesOf} from '../../domain/setlist';
import {TIER_LABELS} from '../../domain/venue';
import {joinKnown} from '../../domain/words';

export const HEADINGS = [
  'Date',
  'Artist',
  'Co-headliners',
  'Support',
  'Venue',
  'City',
  'Country',
  'Festival',
  'Type',
  'Status',
  'Doors',
  'Set time',
  'Familiarity',
  'Rating',
  'Price',
  'Currency',
  'Companions',
  'Notes',
  'Setlist',
  'Capacity',
  'Size',
  'Latitude',
  'Longitude',
] as const;
export type Heading = (typeof HEADINGS)[number];

const LINE_END = '\r\n';
/** Without the byte order mark, Excel reads UTF-8 as the local code page. */
export const CSV_HEADER = `\uFEFF${HEADINGS.join()}${LINE_END}`;

/** Text that a spreadsheet would run gets an apostrophe. So does such text that has some already, so that taking one off is always right. */
export const FORMULA = /^'*[=+\-@\t\r]/;

/** No name or title holds a line break or two spaces, so these can part them. */
export const LIST_SEPARATOR = '\n';
export const MARK_SEPARATOR = '  ';

/** A row for each show. */
export function csvRowsOf(
  concerts: Concert[],
  festivalNames: Map<string, string>,
): string {
  const rows = concerts.map(concert => cellsOf(concert, festivalNames));
  return (
    Papa.unparse(rows, {
      columns: [...HEADINGS],
      header: false,
      newline: LINE_END,
      escapeFormulae: FORMULA,
    }) + LINE_END
  );
}

function cellsOf(
  concert: Concert,
  festivalNames: Map<string, string>,
): Record<Heading, string | number | null | undefined> {
  const {venue, priceMinor: minor, currency} = concert;
  const actsAs = (role: ActRole): string =>
    concert.acts
      .filter(act => act.role === role)
      .map(act => act.name)
      .join(LIST_SEPARATOR);
  return {
    Date: concert.date,
    Artist: concert.artist,
    'Co-headliners': actsAs('coHeadliner'),
    Support: actsAs('support'),
    Venue: venue?.name,
    City: venue?.city,
    Country: venue?.country && countryName(venue.country),
    Festival: festivalNames.get(concert.festivalId ?? ''),
    Type: TYPE_LABELS[concert.type],
    Status: concert.status,
    Doors: concert.doorsTime,
    'Set time': concert.setTime,
    Familiarity: FAMILIARITY_LABELS[concert.familiarity],
    Rating: concert.rating,
    Price: minor !== null && currency ? priceText({minor, currency}) : null,
    Currency: currency,
    Companions: concert.companions.join(LIST_SEPARATOR),
    Notes: concert.moodNote,
    Setlist: setlistOf(concert),
    Capacity: venue?.capacity,
    Size: venue?.pickedTier && TIER_LABELS[venue.pickedTier],
    Latitude: venue?.lat,
    Longitude: venue?.lng,
  };
}

function setlistOf(concert: Concert): string {
  return performancesOf(concert)
    .flatMap(({artist, songs}, billing) =>
      songs.map(({title, isEncore, isCover}) =>
        joinKnown(
          [
            title,
            isEncore && '(encore)',
            isCover && '(cover)',
            billing > 0 && `(by ${artist})`,
          ],
          MARK_SEPARATOR,
        ),
      ),
    )
    .join(LIST_SEPARATOR);
}
