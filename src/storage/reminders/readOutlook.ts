import sql from 'sql-template-tag';
import {festivalDayAt} from '../../domain/plans/setTimes';
import type {Outlook, PlannedSet, WidgetOutlook} from '../../reminders/Outlook';
import {roomBeside} from '../../reminders/planNotifications';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {readSettings} from '../settings';
import {attended, limitTo} from '../sql';
import {readComingShows} from './comingShows';
import {readAnniversaries} from './readAnniversaries';

/** Allows for those of today that have already gone off. */
const SPARE = 10;

export async function readOutlook(diary: Diary): Promise<Outlook> {
  const forWidgets = await readWidgetOutlook(diary);
  const limit = roomBeside(forWidgets.comingShows) + SPARE;
  const [plannedSets, anniversaries] = await Promise.all([
    readPlannedSets(diary, limit),
    readAnniversaries(diary, limit),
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

function readPlannedSets(
  {db, services}: Diary,
  limit: number,
): Promise<PlannedSet[]> {
  return db.query(sql`SELECT sets.id, sets.festivalId, festivals.name AS festival, artists.name AS artist, stage, day, start
    FROM festivalSets AS sets INDEXED BY plannedSets
    JOIN festivals ON festivals.id = sets.festivalId
    JOIN artists ON artists.id = sets.artistId
    WHERE planned = 1 AND NOT dropped AND start IS NOT NULL AND day >= ${festivalDayAt(services.clock.now())}
      AND NOT EXISTS (SELECT 1 FROM concerts WHERE id = sets.concertId AND (markedSeen OR attendedAfter IS NULL))
    ORDER BY day, startMinute, sets.id ${limitTo(limit)}`);
}
