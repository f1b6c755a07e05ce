import sql from 'sql-template-tag';
import {
  personalityOf,
  type Personality,
} from '../../domain/sharing/personality';
import type {Period} from '../../domain/period';
import {showsIn} from '../stats/scopeSql';
import type {Figures} from './Figures';

type Habits = Record<'loyalist' | 'earlyBird' | 'ringleader', number>;

export async function readPersonality(
  {diary, totals}: Figures,
  period: Period,
): Promise<Personality | null> {
  const [{shows, cities, byFamiliarity, byTier, byType}, [habits]] =
    await Promise.all([
      totals(period),
      diary.db
        .query<Habits>(sql`SELECT count(liveArtistId) - count(DISTINCT liveArtistId) AS loyalist,
        total(EXISTS (SELECT 1 FROM acts WHERE concertId = id AND role = 'support')) AS earlyBird,
        total(EXISTS (SELECT 1 FROM concertCompanions WHERE concertId = id)) AS ringleader
      FROM (SELECT id, CASE WHEN type <> 'screening' THEN artistId END AS liveArtistId
        FROM concerts WHERE ${showsIn({period}, diary.today())})`),
    ]);
  return personalityOf(shows, {
    // An aggregate with no GROUP BY always gives one row.
    ...(habits as Habits),
    scout: byFamiliarity.new,
    clubRegular: byTier.club,
    bigRoomFan: byTier.arena + byTier.stadium,
    fieldDweller: byType.festivalSet,
    roamer: cities > 1 ? cities : 0,
  });
}
