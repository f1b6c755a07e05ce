import {keyBy} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {shiftDay, type Day} from '../../domain/dates';
import {wasLoggedAfterwards} from '../../reminders/liveStatus';
import type {ComingShow} from '../../reminders/Outlook';
import {MAX_PENDING} from '../../reminders/planNotifications';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {allOf, queryByIds} from '../sql';

interface LiveDetails {
  id: string;
  liveStatusOff: 0 | 1;
  createdAt: string | null;
}

/** From yesterday on, leaving out those that are cancelled, marked as seen, logged afterwards, or known only by month or year. */
export async function readComingShows(
  diary: Diary,
  before?: Day,
): Promise<ComingShow[]> {
  const yesterday = shiftDay(diary.today(), -1);
  const dated = await readSummaries(diary, {
    where: allOf([
      sql`sortKey >= ${yesterday}`,
      before !== undefined && sql`sortKey < ${before}`,
      sql`attendedAfter = date AND length(date) = length('yyyy-mm-dd')`,
    ]),
    order: 'oldestFirst',
    limit: MAX_PENDING,
  });
  const details = await readLiveDetails(
    diary,
    dated.map(show => show.id),
  );
  return dated.flatMap(show => {
    const {createdAt, liveStatusOff} = details[show.id] ?? {};
    // Only last night's can have been logged too late.
    const isOver =
      show.date === yesterday &&
      createdAt &&
      wasLoggedAfterwards({...show, createdAt});
    return isOver ? [] : {...show, hasLiveStatus: liveStatusOff === 0};
  });
}

export async function hasLiveStatus(
  diary: Diary,
  concertId: string,
): Promise<boolean> {
  const details = await readLiveDetails(diary, [concertId]);
  return details[concertId]?.liveStatusOff === 0;
}

async function readLiveDetails(
  {db}: Diary,
  concertIds: string[],
): Promise<Record<string, LiveDetails>> {
  const rows = await queryByIds<LiveDetails>(
    db,
    concertIds,
    list =>
      sql`SELECT id, liveStatusOff, loggedAt AS createdAt FROM concerts WHERE id IN ${list}`,
  );
  return keyBy(rows, row => row.id);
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
