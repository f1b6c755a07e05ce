import sql from 'sql-template-tag';
import type {ActHistory} from '../../domain/plans/actHistory';
import type {Diary} from '../Diary';
import {joinDoneShow} from '../plans/readGoals';
import {attended} from '../sql';

type Fact = Partial<ActHistory> & {artistId: string};

const NO_HISTORY: ActHistory = {
  timesSeen: 0,
  isOnBucketList: false,
  openedFor: null,
  openedOn: null,
};

/** By artist id. An act that the diary knows nothing of has no entry. */
export async function readActHistories(
  diary: Diary,
  festivalId: string,
): Promise<Record<string, ActHistory>> {
  const {db} = diary;
  const today = diary.today();
  const lineUp = sql`(SELECT artistId FROM festivalSets WHERE festivalId = ${festivalId})`;
  const isSighting = sql`acts.artistId IN ${lineUp} AND ${attended('acts', today)}`;

  const [sightings, openings, wanted] = await Promise.all([
    db.query<Fact>(sql`SELECT artistId, count(*) AS timesSeen FROM acts WHERE ${isSighting}
      AND concertId NOT IN (SELECT id FROM concerts WHERE festivalId = ${festivalId}) GROUP BY artistId`),
    // Beside min(), SQLite takes the other columns from the row that holds the minimum.
    db.query<Fact>(sql`SELECT acts.artistId, min(acts.date) AS openedOn, artists.name AS openedFor
      FROM acts JOIN concerts ON concerts.id = concertId JOIN artists ON artists.id = concerts.artistId
      WHERE ${isSighting} AND role = 'support' GROUP BY acts.artistId`),
    db.query<Fact>(sql`SELECT targetKey AS artistId FROM bucketItems ${joinDoneShow('bucketItems', today)}
      WHERE done.id IS NULL AND targetKey IN ${lineUp}`),
  ]);

  const histories: Record<string, ActHistory> = {};
  const listed = wanted.map(act => ({...act, isOnBucketList: true}));
  for (const {artistId, ...fact} of [...sightings, ...openings, ...listed]) {
    histories[artistId] = {...(histories[artistId] ?? NO_HISTORY), ...fact};
  }
  return histories;
}
