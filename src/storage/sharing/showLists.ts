import sql, {type Sql} from 'sql-template-tag';
import {yearOf, type Day} from '../../domain/dates';
import {attended} from '../sql';

export type ShowList = 'show' | 'setlist' | 'pastShow' | 'comingShow';

const HAS_DAY = sql`length(date) = 10`;

/** The rows of `concerts` that a card can be about, with the likeliest first. */
export function showListSql(
  list: ShowList,
  today: Day,
): {where: Sql; order: Sql} {
  const isAttended = attended('concerts', today);
  const monthAndDay = today.slice('yyyy-'.length);
  switch (list) {
    case 'show':
      return {where: sql`1`, order: sql`${isAttended} DESC, sortKey DESC`};
    case 'setlist':
      return {
        where: sql`${isAttended} AND EXISTS (SELECT 1 FROM setlistSongs CROSS JOIN songs ON songs.id = songId
          WHERE setlistSongs.concertId = concerts.id AND songs.artistId = concerts.artistId)`,
        order: sql`sortKey DESC`,
      };
    case 'pastShow':
      return {
        where: sql`${isAttended} AND ${HAS_DAY} AND date <= ${`${Number(yearOf(today)) - 1}-${monthAndDay}`}`,
        // The anniversary that came round most recently.
        order: sql`substr(date, 6) > ${monthAndDay}, substr(date, 6) DESC, rating DESC`,
      };
    case 'comingShow':
      return {
        where: sql`sortKey >= ${today} AND attendedAfter >= ${today} AND ${HAS_DAY}`,
        order: sql`sortKey`,
      };
  }
}
