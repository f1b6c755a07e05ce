import sql from 'sql-template-tag';
import {shiftDay, type Day} from '../../domain/dates';
import {wasLoggedAfterwards} from '../../reminders/liveStatus';
import type {ComingShow} from '../../reminders/Outlook';
import {MAX_PENDING} from '../../reminders/planNotifications';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {allOf} from '../sql';

interface LiveDetails {
  liveStatusOff: 0 | 1;
  createdAt: string | null;
}

/** From yesterday on, leaving out those that are cancelled, marked as seen, logged afterwards, or known only by month or year. */
export async function readComingShows(
  diary: Diary,
  before?: Day,
): Promise<ComingShow[]> {
  const yesterday = shiftDay(diary.today(), -1);
  const dated = await readSummaries<LiveDetails>(diary, {
    moreColumns: ['liveStatusOff', 'loggedAt AS createdAt'],
    where: allOf([
      sql`sortKey >= ${yesterday}`,
      before !== undefined && sql`sortKey < ${before}`,
      sql`attendedAfter = date AND length(date) = length('yyyy-mm-dd')`,
    ]),
    order: 'oldestFirst',
    limit: MAX_PENDING,
  });
  return dated.flatMap(show => {
    const {createdAt, liveStatusOff} = show;
    // Only last night's can have been logged too late.
    const isOver =
      show.date === yesterday &&
      createdAt &&
      wasLoggedAfterwards({...show, createdAt});
    return isOver ? [] : {...show, hasLiveStatus: liveStatusOff === 0};
  });
}

export async function hasLiveStatus(
  {db}: Diary,
  concertId: string,
): Promise<boolean> {
  const rows = await db.query(
    sql`SELECT 1 FROM concerts WHERE id = ${concertId} AND NOT liveStatusOff`,
  );
  return rows.length > 0;
}

export function switchLiveStatus(
  diary: Diary,
  concertId: string,
  isOn: boolean,
): Promise<void> {
  return diary.write(async change => {
    // Setting a field would bring back a show that another device has just deleted.
    if ((await change.read('concert', [concertId])).has(concertId)) {
      change.set('concert', concertId, {liveStatusOff: isOn ? null : true});
    }
  });
}
