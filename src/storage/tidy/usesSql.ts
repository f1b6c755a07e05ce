import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {RecordKind} from '../../domain/records';
import type {NameKind} from '../../domain/scope';

type Use = [table: string, nameColumn: string, recordColumn: string];

/** Every kind of record that can refer to a name, and the table that says which ones do. */
const USES = {
  artist: {
    concert: ['acts', 'artistId', 'concertId'],
    festivalSet: ['festivalSets', 'artistId', 'id'],
    songWish: ['songWishes', 'artistId', 'id'],
    bucketItem: ['bucketItems', 'refId', 'id'],
  },
  venue: {
    concert: ['concerts', 'venueId', 'id'],
    festival: ['festivals', 'venueId', 'id'],
    bucketItem: ['bucketItems', 'refId', 'id'],
  },
  song: {
    concert: ['setlistSongs', 'songId', 'concertId'],
    songWish: ['songWishes', 'songId', 'id'],
  },
  companion: {concert: ['concertCompanions', 'companionId', 'concertId']},
} satisfies Record<NameKind, Partial<Record<RecordKind, Use>>>;

/** Selects the `kind` and `id` of each record that refers to a name. */
export function recordsUsing(kind: NameKind, id: string): Sql {
  return join(
    Object.entries<Use>(USES[kind]).map(
      ([recordKind, [table, nameColumn, recordColumn]]) =>
        sql`SELECT ${recordKind} AS kind, ${raw(recordColumn)} AS id FROM ${raw(table)} WHERE ${raw(nameColumn)} = ${id}`,
    ),
    ' UNION ',
  );
}

/** True if a show of any status holds the name in `named`. */
export function isOnAShow(kind: NameKind): Sql {
  const [table, nameColumn] = USES[kind].concert;
  return raw(`EXISTS (SELECT 1 FROM ${table} WHERE ${nameColumn} = named.id)`);
}

/** How many such shows there are. */
export function showCount(kind: NameKind): Sql {
  const [table, nameColumn, recordColumn] = USES[kind].concert;
  return raw(
    `(SELECT count(DISTINCT ${table}.${recordColumn}) FROM ${table} WHERE ${nameColumn} = named.id)`,
  );
}
