import {groupBy, sortBy} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {daysBetween} from '../../domain/dates';
import {
  MAX_FESTIVAL_DAYS,
  type FestivalDates,
} from '../../domain/plans/festival';
import {festivalTarget} from '../../domain/plans/targets';
import type {FoundShow} from '../../importing/found';
import {stageVenue} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';

interface NamedFestival extends FestivalDates {
  name: string;
}

/** One year's festival, with the imported shows that were its sets. */
interface Edition extends NamedFestival {
  sets: FoundShow[];
}

export interface ImportedFestival extends Edition {
  id: string;
  isNew: boolean;
}

const keyOf = (name: string = ''): string => festivalTarget(name).targetKey;

/** The festivals that the shows name. One that the diary has on any of the same days keeps its id. */
export async function findFestivals(
  {db, services: {randomId}}: Diary,
  shows: FoundShow[],
): Promise<ImportedFestival[]> {
  const sets = sortBy(
    shows.filter(show => show.festival),
    ['date'],
  );
  if (sets.length === 0) {
    return [];
  }
  const saved = groupBy(
    await db.query<NamedFestival & {id: string}>(
      sql`SELECT id, name, startDate, endDate FROM festivals`,
    ),
    ({name}) => keyOf(name),
  );
  return Object.values(groupBy(sets, set => keyOf(set.festival)))
    .flatMap(splitIntoEditions)
    .map(edition => {
      const twin = saved[keyOf(edition.name)]?.find(
        ({startDate, endDate}) =>
          startDate <= edition.endDate && edition.startDate <= endDate,
      );
      return {
        ...edition,
        id: twin?.id ?? randomId(),
        isNew: !twin,
      };
    });
}

function splitIntoEditions(setsByDate: FoundShow[]): Edition[] {
  const editions: Edition[] = [];
  for (const set of setsByDate) {
    const {festival: name = '', date = ''} = set;
    const latest = editions.at(-1);
    if (latest && daysBetween(latest.startDate, date) < MAX_FESTIVAL_DAYS) {
      latest.endDate = date;
      latest.sets.push(set);
    } else {
      editions.push({name, startDate: date, endDate: date, sets: [set]});
    }
  }
  return editions;
}

/** Call it after the shows are staged. A festival whose shows were all merged into another's sets is not made. */
export async function stageNewFestivals(
  change: Change,
  festivals: ImportedFestival[],
): Promise<void> {
  const concerts = await change.transitions('concert');
  const usedIds = new Set(concerts.map(({after}) => after?.festivalId));
  for (const {id, isNew, sets, ...details} of festivals) {
    if (isNew && usedIds.has(id)) {
      const venue = sets.find(set => set.venue)?.venue;
      change.set('festival', id, {
        ...details,
        venueId: venue ? stageVenue(change, venue) : null,
      });
    }
  }
}
