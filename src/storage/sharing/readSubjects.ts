import {range} from 'es-toolkit/math';
import sql from 'sql-template-tag';
import {
  SUBJECTS_LISTED,
  type SubjectList,
} from '../../domain/sharing/catalogue';
import {isMilestone} from '../../domain/badges';
import type {ConcertDate} from '../../domain/dates';
import {matchKey} from '../../domain/names';
import type {Named} from '../../domain/scope';
import {ordinal} from '../../domain/words';
import type {Diary} from '../Diary';
import {allOf, attended, limitTo, queryCount} from '../sql';
import {ARTIST_NAME, matchesSearch} from '../stats/namesSql';
import {readDiscoveries} from '../stats/readDiscoveries';
import {readRanking} from '../stats/readRanking';
import {showListSql, type ShowList} from './showLists';

const NO_LIMIT = -1;

export interface Subject extends Named {
  date: ConcertDate | null;
}

/** What the editor offers a card to be about. */
export async function readSubjects(
  diary: Diary,
  list: SubjectList,
  search: string = '',
): Promise<Subject[]> {
  const isAttended = attended('concerts', diary.today());
  const searchKey = matchKey(search);
  const matching = (subjects: Subject[]): Subject[] =>
    subjects
      .filter(
        ({name}) => searchKey === '' || matchKey(name).includes(searchKey),
      )
      .slice(0, SUBJECTS_LISTED);

  switch (list) {
    case 'artist':
    case 'venue':
      return readRanking(
        diary,
        {kind: list, scope: {}, search},
        {limit: SUBJECTS_LISTED},
      );
    case 'festival':
      return diary.db
        .query(sql`SELECT id, name, NULL AS detail, startDate AS date FROM festivals
        WHERE ${matchesSearch(sql`nameKey`, search)}
          AND EXISTS (SELECT 1 FROM concerts WHERE festivalId = festivals.id AND ${isAttended})
        ORDER BY startDate DESC ${limitTo(SUBJECTS_LISTED)}`);
    case 'milestone': {
      const shows = await queryCount(
        diary.db,
        sql`SELECT count(*) AS count FROM concerts WHERE ${isAttended}`,
      );
      return matching(
        range(shows, 0, -1)
          .filter(isMilestone)
          .map(number => ({
            id: String(number),
            name: `${ordinal(number)} show`,
            detail: null,
            date: null,
          })),
      );
    }
    case 'discovery': {
      const finds = await readDiscoveries(
        diary,
        {},
        {limit: search ? NO_LIMIT : SUBJECTS_LISTED},
      );
      return matching(
        finds.map(find => ({
          id: find.artistId,
          name: find.name,
          detail: find.firstVenue,
          date: find.firstSeenAsSupport,
        })),
      );
    }
    default:
      return readShowSubjects(diary, list, search);
  }
}

function readShowSubjects(
  diary: Diary,
  list: ShowList,
  search: string,
): Promise<Subject[]> {
  const {where, order} = showListSql(list, diary.today());
  const isFound = sql`id IN (SELECT concertId FROM concertWords WHERE ${matchesSearch(sql`words`, search)})`;
  return diary.db
    .query(sql`SELECT id, date, (SELECT name FROM venues WHERE id = venueId) AS detail,
      ${ARTIST_NAME} AS name
    FROM concerts WHERE id IN (SELECT id FROM concerts WHERE ${allOf([where, search !== '' && isFound])}
      ORDER BY ${order} ${limitTo(SUBJECTS_LISTED)})
    ORDER BY ${order}`);
}
