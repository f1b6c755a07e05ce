import sql from 'sql-template-tag';
import {festivalDayAt} from '../../domain/plans/setTimes';
import type {Outlook, PlannedSet, WidgetOutlook} from '../../reminders/Outlook';
import {roomBeside} from '../../reminders/planNotifications';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {readSettings} from '../settings';
import {attended} from '../sql';
import {readComingShows} from './comingShows';
import {readAnniversaries} from './readAnniversaries';

export async function readOutlook(diary: Diary): Promise<Outlook> {
  const forWidgets = await readWidgetOutlook(diary);
  const wanted = roomBeside(forWidgets.comingShows, diary.today());
  const [plannedSets, anniversaries] = await Promise.all([
    readPlannedSets(diary, wanted),
    readAnniversaries(diary, wanted),
  ]);
  return {...forWidgets, plannedSets, anniversaries};
}

export async function readWidgetOutlook(diary: Diary): Promise<WidgetOutlook> {
  const [settings, comingShows, [lastShow = null]] = await Promise.all([
    readSettings(diary),
    readComingShows(diary),
    readSummaries(diary, {
      where: attended('concerts', diary.today()),
      order: 'newestFirst',
      limit: 1,
    }),
  ]);
  return {settings, comingShows, lastShow};
}

/** All of today's, which may have begun already, and at least the next `wanted`. */
function readPlannedSets(
  {db, services}: Diary,
  wanted: number,
): Promise<PlannedSet[]> {
  const today = festivalDayAt(services.clock.now());
  return db.query(sql`SELECT sets.id, sets.festivalId, festivals.name AS festival, artists.name AS artist, stage, day, start
    FROM festivalSets AS sets INDEXED BY plannedSets
    JOIN festivals ON festivals.id = sets.festivalId
    JOIN artists ON artists.id = sets.artistId
    WHERE planned = 1 AND NOT dropped AND start IS NOT NULL AND day >= ${today}
      AND NOT EXISTS (SELECT 1 FROM concerts WHERE id = sets.concertId AND (markedSeen OR attendedAfter IS NULL))
    ORDER BY day, startMinute, sets.id
    LIMIT ${wanted} + (SELECT count(*) FROM festivalSets INDEXED BY plannedSets WHERE planned = 1 AND day = ${today})`);
}
