import sql, {type Sql} from 'sql-template-tag';
import type {ConcertSummary, ConcertType} from '../../domain/concert';
import {matchKey} from '../../domain/names';
import type {Diary} from '../Diary';
import {allOf} from '../sql';
import {readSummaries, type SortedSummary} from './readSummaries';

export const PAGE_SIZE = 30;
const MAX_SEARCH_WORDS = 20;

export interface DiaryFilter {
  type: ConcertType | null;
  search: string;
}

/** The last show of the page before. */
export interface DiaryCursor {
  section: 'upcoming' | 'past';
  sortKey: string;
}

export interface DiaryPage {
  /** Soonest first. */
  upcoming: ConcertSummary[];
  /** Newest first. They begin once the upcoming shows have run out. */
  past: ConcertSummary[];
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
    return {upcoming, past: [], next: moreUpcoming};
  }

  const past = await readSummaries(diary, {
    where: allOf([
      cursor?.section === 'past' && sql`sortKey < ${cursor.sortKey}`,
      sql`(sortKey < ${today} OR markedSeen)`,
      matches,
    ]),
    order: 'newestFirst',
    limit: PAGE_SIZE,
  });
  return {upcoming, past, next: cursorAfter('past', past)};
}

function cursorAfter(
  section: DiaryCursor['section'],
  concerts: SortedSummary[],
): DiaryCursor | null {
  const lastOfFullPage = concerts[PAGE_SIZE - 1];
  return lastOfFullPage ? {section, sortKey: lastOfFullPage.sortKey} : null;
}

/** A show matches when every searched word is somewhere in its acts, venue, songs, companions or note. */
function filterCondition({type, search}: DiaryFilter): Sql {
  const words = matchKey(search)
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  const hasEveryWord = allOf(words.map(word => sql`instr(words, ${word}) > 0`));
  return allOf([
    type && sql`type = ${type}`,
    words.length > 0 &&
      sql`EXISTS (SELECT 1 FROM concertWords WHERE concertId = concerts.id AND ${hasEveryWord})`,
  ]);
}
