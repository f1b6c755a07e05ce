import {z} from 'zod';
import {countryNamed} from '../../domain/countries';
import {Refusal} from '../../domain/Refusal';
import {
  firstKnown,
  type Candidate,
  type FoundShow,
  type ReadContext,
} from '../found';
import {mapInSlices} from '../../domain/mapInSlices';
import {checkRowCount, parseOrRefuse} from '../limits';
import {venueFrom} from '../text/places';
import {looseList, looseText, maybe} from '../ticket/looseJson';
import {readDateCells} from './cellDates';
import {groupRows} from './groupRows';
import type {HistoryRow} from './readRow';

const songSchema = z.object({
  name: z.string().min(1),
  cover: z.unknown().optional(),
  tape: maybe(z.boolean()),
});
const setSchema = z.object({
  encore: maybe(z.number()),
  song: looseList(songSchema),
});
const setlistSchema = z.object({
  eventDate: looseText,
  artist: maybe(z.object({name: looseText})),
  // The coordinates in the file are the city's and not the venue's, so they are left.
  venue: maybe(
    z.object({
      name: looseText,
      city: maybe(
        z.object({
          name: looseText,
          country: maybe(z.object({code: looseText})),
        }),
      ),
    }),
  ),
  sets: maybe(z.object({set: looseList(setSchema)})),
});

/** Reads a list of setlists, a page of them or a list of pages. */
export async function readSetlistFm(
  text: string,
  context: ReadContext,
): Promise<Candidate[]> {
  const records = parseOrRefuse('JSON file', () =>
    setlistsIn(JSON.parse(text)),
  );
  if (records.length === 0) {
    throw new Refusal(
      'invalid',
      'That JSON file holds no setlist.fm setlists.',
    );
  }
  checkRowCount(records.length);
  const rows = await mapInSlices(
    [...records.entries()],
    ([index, record]): HistoryRow => ({
      number: index + 1,
      show: showOf(setlistSchema.parse(record), context),
    }),
  );
  // Nothing marks the headliner, so it is taken to be whoever played longest.
  const songCount = (row: HistoryRow): number => row.show.setlist?.length ?? 0;
  return groupRows(
    rows.sort((first, second) => songCount(second) - songCount(first)),
  );
}

function setlistsIn(node: unknown): object[] {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  return 'eventDate' in node ? [node] : Object.values(node).flatMap(setlistsIn);
}

function showOf(
  {eventDate, artist, venue, sets}: z.infer<typeof setlistSchema>,
  {today}: ReadContext,
): FoundShow {
  return firstKnown({
    artist: artist?.name,
    date: readDateCells({date: eventDate}, 'dayFirst', today),
    venue: venueFrom({
      name: venue?.name,
      city: venue?.city?.name,
      country: countryNamed(venue?.city?.country?.code ?? ''),
    }),
    setlist: sets?.set.flatMap(({encore, song: songs}) =>
      songs
        .filter(song => !song.tape)
        .map(song => ({
          title: song.name,
          isEncore: Boolean(encore),
          isCover: Boolean(song.cover),
        })),
    ),
  });
}
