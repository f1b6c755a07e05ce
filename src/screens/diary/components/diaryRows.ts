import {groupBy} from 'es-toolkit/array';
import type {ConcertSummary} from '../../../domain/concert';
import {monthOf} from '../../../domain/dates';
import type {Formatter} from '../../../domain/format';
import type {
  DiaryFestival,
  DiaryPage,
} from '../../../storage/concerts/readDiaryPage';

export interface ShowRow {
  /** A set is a show under its unfolded festival. */
  type: 'concert' | 'set';
  key: string;
  concert: ConcertSummary;
  pastIds: string[];
}

export type DiaryRow =
  | {type: 'divider'; key: string; label: string}
  | ShowRow
  | {
      type: 'festival';
      key: string;
      festival: DiaryFestival;
      sets: ConcertSummary[];
      isUnfolded: boolean;
    };

/**
 * Lays pages out as one list: "Upcoming", then a divider wherever the month changes.
 * A festival with several sets is one row, with its sets under it if its id is in `unfolded`.
 */
export function diaryRows(
  pages: DiaryPage[],
  format: Formatter,
  unfolded: string[],
): DiaryRow[] {
  const rows: DiaryRow[] = [];
  let lastGroup = '';
  const startGroup = (group: string): void => {
    if (group !== lastGroup) {
      const label = group === 'upcoming' ? 'Upcoming' : format.month(group);
      rows.push({type: 'divider', key: group, label});
      lastGroup = group;
    }
  };

  for (const {upcoming, past, festivals} of pages) {
    const pastIds = past.map(concert => concert.id);
    const rowOf = (
      type: ShowRow['type'],
      concert: ConcertSummary,
    ): ShowRow => ({type, key: concert.id, concert, pastIds});
    for (const concert of upcoming) {
      startGroup('upcoming');
      rows.push(rowOf('concert', concert));
    }

    const setsByFestival = groupBy(past, concert => concert.festivalId ?? '');
    for (const concert of past) {
      const festival = festivals.find(({id}) => id === concert.festivalId);
      const sets = (festival && setsByFestival[festival.id]) ?? [];
      if (!festival || sets.length === 1) {
        startGroup(monthOf(concert.date));
        rows.push(rowOf('concert', concert));
      } else if (concert === sets[0]) {
        const isUnfolded = unfolded.includes(festival.id);
        startGroup(monthOf(concert.date));
        rows.push(
          {type: 'festival', key: festival.id, festival, sets, isUnfolded},
          ...(isUnfolded ? sets.map(set => rowOf('set', set)) : []),
        );
      }
    }
  }
  return rows;
}
