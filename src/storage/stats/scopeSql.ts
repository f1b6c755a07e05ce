import sql, {raw, type Sql} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Period} from '../../domain/period';
import type {Scope} from '../../domain/scope';
import {allOf, attended} from '../sql';

// A figure and the list behind it take their conditions from here, so that they cannot disagree.

/** Two countries can each have a Birmingham. A venue with no country joins a city of its name that has one. */
export const CITY_ID = sql`venues.cityKey || char(9) || coalesce(venues.country,
  (SELECT min(country) FROM venues AS neighbours WHERE neighbours.cityKey = venues.cityKey), '')`;

/** `column` is a date, or starts with one. */
export function inPeriod(column: string, period?: Period): Sql | null {
  return period
    ? sql`${raw(column)} >= ${period} AND ${raw(column)} < ${`${period}~`}`
    : null;
}

/** A condition on `concerts`: the shows that count in the scope. */
export function showsIn(scope: Scope, today: Day): Sql {
  return allOf([isCountable(scope, today), ...subjectConditions(scope)]);
}

/** A table and a condition: a row for each show that counts in the scope, with its `id` and its counted columns. */
export function showRowsIn(scope: Scope, today: Day): Sql {
  const {companionId, ...others} = scope;
  if (!companionId || Object.values(others).some(Boolean)) {
    return sql`concerts WHERE ${showsIn(scope, today)}`;
  }
  return sql`(SELECT concertId AS id, * FROM concertCompanions) AS together
    WHERE companionId = ${companionId} AND ${attended('together', today)}`;
}

/** The part of `showsIn` that tells which of a subject's shows count. */
export function isCountable(scope: Scope, today: Day): Sql {
  return allOf([
    attended('concerts', today),
    inPeriod('concerts.sortKey', scope.period),
    isAboutLiveMusic(scope) && sql`concerts.type <> 'screening'`,
  ]);
}

/** A condition on a table that has rows for each show. For the whole diary it needs no join. */
export function rowsIn(
  table: 'acts' | 'concertCompanions' | 'setlistSongs',
  scope: Scope,
  today: Day,
): Sql {
  return allOf([
    attended(table, today),
    (Boolean(scope.period) || subjectConditions(scope).length > 0) &&
      sql`${raw(table)}.concertId IN (SELECT id FROM ${showRowsIn(scope, today)})`,
  ]);
}

/** A condition on `setlistSongs`. An artist's scope holds their own songs, not those of others on the bill. */
export function playsIn({artistId, songId, ...others}: Scope, today: Day): Sql {
  return allOf([
    rowsIn('setlistSongs', others, today),
    artistId !== undefined &&
      sql`songId IN (SELECT id FROM songs WHERE artistId = ${artistId})`,
    songId !== undefined && sql`songId = ${songId}`,
  ]);
}

export function isAboutLiveMusic({artistId, songId}: Scope): boolean {
  return artistId !== undefined || songId !== undefined;
}

/** Conditions on `concerts` for all that a scope says besides its period, attended or not. */
export function subjectConditions(scope: Scope): Sql[] {
  const {
    artistId,
    songId,
    companionId,
    venueId,
    festivalId,
    cityId,
    countryId,
    tier,
    type,
    familiarity,
    rating,
    isRated,
  } = scope;
  const listedIn = (rows: Sql): Sql =>
    sql`concerts.id IN (SELECT concertId FROM ${rows})`;
  const atVenues = (which: Sql): Sql =>
    sql`concerts.venueId IN (SELECT id FROM venues WHERE ${which})`;
  return [
    artistId && listedIn(sql`acts WHERE acts.artistId = ${artistId}`),
    songId && listedIn(sql`setlistSongs WHERE songId = ${songId}`),
    companionId &&
      listedIn(sql`concertCompanions WHERE companionId = ${companionId}`),
    venueId && sql`concerts.venueId = ${venueId}`,
    festivalId && sql`concerts.festivalId = ${festivalId}`,
    cityId && atVenues(sql`${CITY_ID} = ${cityId}`),
    countryId && atVenues(sql`country = ${countryId}`),
    tier && atVenues(sql`tier = ${tier}`),
    type && sql`concerts.type = ${type}`,
    familiarity && sql`concerts.familiarity = ${familiarity}`,
    rating && sql`concerts.rating = ${rating}`,
    isRated && sql`concerts.rating IS NOT NULL`,
  ].filter(condition => typeof condition === 'object');
}
