import {compact, uniq} from 'es-toolkit/array';
import sql, {join, type Sql} from 'sql-template-tag';
import type {ConcertSummary, ConcertType} from '../../domain/concert';
import {matchKey} from '../../domain/names';
import type {Festival} from '../../domain/plans/festival';
import type {Diary} from '../Diary';
import {allOf, NO_LIMIT, queryByIds} from '../sql';
import {readSummaries, type SortedSummary} from './readSummaries';

export const PAGE_SIZE = 20;
const MAX_SEARCH_WORDS = 20;

export interface DiaryFilter {
  type: ConcertType | null;
  search: string;
}

export const WHOLE_DIARY: DiaryFilter = {type: null, search: ''};

/** The last show of the page before. */
export interface DiaryCursor {
  section: 'upcoming' | 'past';
  sortKey: string;
}

export type DiaryFestival = Pick<
  Festival,
  'id' | 'name' | 'startDate' | 'endDate'
>;

export interface DiaryPage {
  /** Soonest first. */
  upcoming: ConcertSummary[];
  /** Newest first. They begin once the upcoming shows have run out. */
  past: ConcertSummary[];
  /** The festivals of the past shows. A festival's sets are all on the page that holds the latest of them. */
  festivals: DiaryFestival[];
  next: DiaryCursor | null;
}

export async function readDiaryPage(
  diary: Diary,
  filter: DiaryFilter,
  cursor: DiaryCursor | null,
): Promise<DiaryPage> {
  const today = diary.today();
  const matches = filterCondition(filter);

  const upcoming =
    cursor?.section === 'past'
      ? []
      : await readSummaries(diary, {
          where: sql`sortKey > ${cursor?.sortKey ?? today} AND NOT markedSeen AND ${matches}`,
          order: 'oldestFirst',
          limit: PAGE_SIZE,
        });
  const moreUpcoming = cursorAfter('upcoming', upcoming);
  if (moreUpcoming) {
    return {upcoming, past: [], festivals: [], next: moreUpcoming};
  }

  const isListed = sql`(sortKey < ${today} OR markedSeen) AND ${matches}`;
  const from = cursor?.section === 'past' ? cursor.sortKey : null;
  return {upcoming, ...(await readPast(diary, isListed, from))};
}

async function readPast(
  diary: Diary,
  isListed: Sql,
  from: string | null,
): Promise<Omit<DiaryPage, 'upcoming'>> {
  const shows = await readSummaries(diary, {
    where: allOf([from !== null && notYetListed(from, isListed), isListed]),
    order: 'newestFirst',
    limit: PAGE_SIZE,
  });
  const next = cursorAfter('past', shows);
  const festivals = await queryByIds<DiaryFestival>(
    diary.db,
    uniq(compact(shows.map(show => show.festivalId))),
    ids =>
      sql`SELECT id, name, startDate, endDate FROM festivals WHERE id IN ${ids}`,
  );
  if (!next || festivals.length === 0) {
    return {past: shows, festivals, next};
  }

  // The plus sign keeps SQLite on the festivals' index, where it would walk every older show.
  const remainingSets = await readSummaries(diary, {
    where: sql`festivalId IN (${join(festivals.map(({id}) => id))}) AND +sortKey < ${next.sortKey} AND ${isListed}`,
    order: 'newestFirst',
    limit: NO_LIMIT,
  });
  return {past: [...shows, ...remainingSets], festivals, next};
}

function notYetListed(from: string, isListed: Sql): Sql {
  return sql`sortKey < ${from} AND NOT EXISTS (SELECT 1 FROM festivals WHERE festivals.id = concerts.festivalId
    AND EXISTS (SELECT 1 FROM concerts WHERE festivalId = festivals.id AND +sortKey >= ${from} AND ${isListed}))`;
}

function cursorAfter(
  section: DiaryCursor['section'],
  concerts: SortedSummary[],
): DiaryCursor | null {
  const lastOfFullPage = concerts[PAGE_SIZE - 1];
  return lastOfFullPage ? {section, sortKey: lastOfFullPage.sortKey} : null;
}

/** A show matches when every searched word is somewhere in its acts, venue, festival, songs, companions, note or year. */
function filterCondition({type, search}: DiaryFilter): Sql {
  const words = matchKey(search)
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  const hasEveryWord = allOf(
    words.map(
      word =>
        sql`(instr(words, ${word}) > 0 OR (festivalId IS NOT NULL
          AND festivalId IN (SELECT id FROM festivals WHERE instr(nameKey, ${word}) > 0)))`,
    ),
  );
  return allOf([
    type && sql`type = ${type}`,
    words.length > 0 &&
      sql`EXISTS (SELECT 1 FROM concertWords WHERE sortKey = concerts.sortKey AND ${hasEveryWord})`,
  ]);
}
