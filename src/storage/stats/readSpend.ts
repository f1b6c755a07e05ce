import sql, {type Sql} from 'sql-template-tag';
import type {ConcertDate, Day} from '../../domain/dates';
import {ALL_TIME} from '../../domain/period';
import type {Money} from '../../domain/money';
import type {Scope} from '../../domain/scope';
import type {Diary} from '../Diary';
import {allOf, limitTo} from '../sql';
import {countsIn} from './countsSql';
import {keyIn} from './namesSql';
import {inPeriod, isAboutLiveMusic, showsIn} from './scopeSql';
import type {Slice} from './Slice';

export interface Spend extends Money {
  tickets: number;
}

export interface Ticket extends Money {
  kind: 'concert' | 'festival';
  /** Of the show or the festival. */
  id: string;
  name: string;
  date: ConcertDate;
}

/** A total for each currency, the most used first. Nothing is converted. */
export function readSpend(diary: Diary, scope: Scope): Promise<Spend[]> {
  const today = diary.today();
  return diary.db
    .query(sql`SELECT currency, total(minor) AS minor, sum(tickets) AS tickets FROM (
      SELECT subjectId AS currency, amount AS minor, count AS tickets FROM (${countsIn('tickets', scope, today)})
      UNION ALL SELECT currency, priceMinor, 1 FROM ${pricedFestivals(scope, today)}
    ) GROUP BY currency ORDER BY sum(tickets) DESC, currency`);
}

/** What `readSpend` adds up. */
export function readTickets(
  diary: Diary,
  scope: Scope,
  {limit, offset = 0, order = 'latest'}: Slice & {order?: 'latest' | 'dearest'},
): Promise<Ticket[]> {
  const today = diary.today();
  const sorting =
    order === 'latest'
      ? sql`date DESC, page.id`
      : sql`currency, minor DESC, page.id`;
  return diary.db.query(sql`SELECT kind, page.id, date, minor, currency,
      coalesce(page.name, artists.name, ${keyIn('artistId')}) AS name
    FROM (SELECT * FROM (
      SELECT 'concert' AS kind, id, artistId, NULL AS name, date, priceMinor AS minor, currency FROM ${pricedShows(scope, today)}
      UNION ALL SELECT 'festival', id, NULL, name, startDate, priceMinor, currency FROM ${pricedFestivals(scope, today)}
    ) AS page ORDER BY ${sorting} ${limitTo(limit, offset)}) AS page
    LEFT JOIN artists ON artists.id = artistId ORDER BY ${sorting}`);
}

const HAS_PRICE = sql`priceMinor IS NOT NULL AND currency IS NOT NULL`;

function pricedShows(scope: Scope, today: Day): Sql {
  return sql`concerts WHERE ${HAS_PRICE} AND ${showsIn(scope, today)}`;
}

/** A festival's ticket counts on its first day, once a set has been seen. It is no one artist's or song's. */
function pricedFestivals(scope: Scope, today: Day): Sql {
  const sets = showsIn({...scope, period: ALL_TIME}, today);
  return sql`festivals WHERE ${allOf([
    isAboutLiveMusic(scope) && sql`0`,
    HAS_PRICE,
    inPeriod('startDate', scope.period),
    sql`EXISTS (SELECT 1 FROM concerts WHERE festivalId = festivals.id AND ${sets})`,
  ])}`;
}
