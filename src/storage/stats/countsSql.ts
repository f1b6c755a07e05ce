import sql, {raw, type Sql} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Scope} from '../../domain/scope';
import {playsIn, rowsIn, showRowsIn} from './scopeSql';

/** One way of counting. `subject` and `amount` name columns. */
interface Counting {
  rows(scope: Scope, today: Day): Sql;
  subject: string;
  amount?: string;
  isOnceADay?: boolean;
}

// Each has a tally of its name, which the triggers of a migration keep.
const COUNTINGS = {
  showsAtVenue: {rows: showRowsIn, subject: 'venueId'},
  daysAtVenue: {rows: showRowsIn, subject: 'venueId', isOnceADay: true},
  showsInMonth: {rows: showRowsIn, subject: 'month'},
  showsWithTraits: {
    rows: showRowsIn,
    subject: 'traits',
    amount: 'liveSongCount',
  },
  tickets: {rows: showRowsIn, subject: 'currency', amount: 'priceMinor'},
  sightings: {
    rows: (scope, today) => sql`acts WHERE ${rowsIn('acts', scope, today)}`,
    subject: 'artistId',
  },
  playings: {
    rows: (scope, today) => sql`setlistSongs WHERE ${playsIn(scope, today)}`,
    subject: 'songId',
  },
  daysTogether: {
    rows: (scope, today) =>
      sql`concertCompanions WHERE ${rowsIn('concertCompanions', scope, today)}`,
    subject: 'companionId',
    isOnceADay: true,
  },
} satisfies Record<string, Counting>;

export type CountKind = keyof typeof COUNTINGS;
export const COUNT_KINDS = Object.keys(COUNTINGS) as CountKind[];

/**
 * Selects each `subjectId` in the scope, with its `count` and its total `amount`.
 * For the whole diary they come from the tallies, as long as those are today's.
 */
export function countsIn(kind: CountKind, scope: Scope, today: Day): Sql {
  const afresh = countedAfresh(kind, scope, today);
  if (Object.values(scope).some(Boolean)) {
    return afresh;
  }
  const areTodays = sql`EXISTS (SELECT 1 FROM tallyDay WHERE day = ${today})`;
  // A limit of 0 skips the fresh count altogether, and -1 is no limit.
  return sql`SELECT subjectId, count, amount, NULL AS date FROM tallies WHERE ${areTodays} AND kind = ${kind} AND count > 0
    UNION ALL SELECT * FROM (${afresh} LIMIT CASE WHEN ${areTodays} THEN 0 ELSE -1 END)`;
}

/** `countsIn` from the shows themselves, which can also give a `date` such as max(date). */
export function countedAfresh(
  kind: CountKind,
  scope: Scope,
  today: Day,
  date: string = 'NULL',
): Sql {
  const {rows, subject, amount, isOnceADay}: Counting = COUNTINGS[kind];
  const columns = `${subject} AS subjectId, ${isOnceADay ? 'count(DISTINCT outing)' : 'count(*)'} AS count,
    ${amount ? `sum(${amount})` : 0} AS amount, ${date} AS date`;
  // The plus keeps SQLite from choosing the subject's index for this test over a better one for the scope.
  const isKnown = `+${subject} IS NOT NULL AND ${amount ?? 0} IS NOT NULL`;
  return sql`SELECT ${raw(columns)} FROM ${rows(scope, today)} AND ${raw(isKnown)} GROUP BY subjectId`;
}
