import type {ConcertSummary} from '../../../domain/concert';
import {monthOf} from '../../../domain/dates';
import type {Formatter} from '../../../domain/format';
import type {DiaryPage} from '../../../storage/concerts/readDiaryPage';

export type DiaryRow =
  | {type: 'divider'; key: string; label: string}
  | {type: 'concert'; key: string; concert: ConcertSummary; pastIds: string[]};

/** Lays pages out as one list: "Upcoming", then a divider wherever the month changes. */
export function diaryRows(pages: DiaryPage[], format: Formatter): DiaryRow[] {
  const rows: DiaryRow[] = [];
  let lastGroup = '';
  for (const {upcoming, past} of pages) {
    const pastIds = past.map(concert => concert.id);
    for (const concert of [...upcoming, ...past]) {
      const isUpcoming = upcoming.includes(concert);
      const group = isUpcoming ? 'upcoming' : monthOf(concert.date);
      if (group !== lastGroup) {
        rows.push({
          type: 'divider',
          key: group,
          label: isUpcoming ? 'Upcoming' : format.month(group),
        });
        lastGroup = group;
      }
      rows.push({type: 'concert', key: concert.id, concert, pastIds});
    }
  }
  return rows;
}
