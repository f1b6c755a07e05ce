import sql, {type Sql} from 'sql-template-tag';
import {matchKey} from '../../domain/names';
import type {Named, NameKind} from '../../domain/scope';
import type {Database} from '../../services/database';
import {limitTo, queryByIds} from '../sql';
import {keyIn, matchesSearch, NAMES} from '../stats/namesSql';
import {isOnAShow, showCount} from './usesSql';

export interface UsedName extends Named {
  /** Upcoming and cancelled ones too. */
  shows: number;
}

export const SEARCH_LIMIT = 30;

/** An exact match comes first, so that a short list can still reach any name. */
export function searchNames(
  db: Database,
  kind: NameKind,
  search: string,
): Promise<UsedName[]> {
  return db.query(sql`${selectNames(kind)} WHERE ${matchesSearch(keyIn('id'), search)} AND ${isOnAShow(kind)}
    ORDER BY nameKey = ${matchKey(search)} DESC, nameKey, id ${limitTo(SEARCH_LIMIT)}`);
}

export function readUsedNames(
  db: Database,
  kind: NameKind,
  ids: string[],
): Promise<UsedName[]> {
  return queryByIds(
    db,
    ids,
    list => sql`${selectNames(kind)} WHERE id IN ${list}`,
  );
}

function selectNames(kind: NameKind): Sql {
  return sql`SELECT id, name, detail, ${showCount(kind)} AS shows FROM ${NAMES[kind]} AS named`;
}
