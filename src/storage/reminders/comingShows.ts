import sql from 'sql-template-tag';
import {shiftDay, type Day} from '../../domain/dates';
import {wasLoggedAfterwards} from '../../reminders/liveStatus';
import type {ComingShow} from '../../reminders/Outlook';
import {MAX_PENDING} from '../../reminders/planNotifications';
import {readConcerts} from '../concerts/readConcerts';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {allOf, queryByIds} from '../sql';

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
  const lastNight = await readConcerts(
    diary,
    dated.filter(show => show.date === yesterday).map(show => show.id),
  );
  const overIds = lastNight.filter(wasLoggedAfterwards).map(show => show.id);
  const shows = dated.filter(show => !overIds.includes(show.id));
  const liveIds = await idsWithLiveStatus(
    diary,
    shows.map(show => show.id),
  );
  return shows.map(show => ({
    ...show,
    hasLiveStatus: liveIds.includes(show.id),
  }));
}

export async function idsWithLiveStatus(
  {db}: Diary,
  concertIds: string[],
): Promise<string[]> {
  const shows = await queryByIds<{id: string}>(
    db,
    concertIds,
    list =>
      sql`SELECT id FROM concerts WHERE id IN ${list} AND NOT liveStatusOff`,
  );
  return shows.map(({id}) => id);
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
