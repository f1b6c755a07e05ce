import {uniq} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import type {ConcertDraft} from '../../domain/concert';
import {artistIdOf} from '../../domain/ids';
import type {Database} from '../../services/database';
import {queryByIds} from '../sql';

type Identity = Pick<ConcertDraft, 'artist' | 'date'>;

/** Shows with the same main artist and date share this key. */
export function duplicateKey({artist, date}: Identity): string {
  return keyOf(date, artistIdOf(artist));
}

/** The ids of the saved shows that these drafts would repeat, by `duplicateKey`. */
export async function findDuplicates(
  db: Database,
  drafts: Identity[],
): Promise<Map<string, string[]>> {
  const dates = drafts.map(draft => draft.date).sort();
  const rows = await queryByIds<{
    concertId: string;
    artistId: string;
    date: string;
  }>(
    db,
    uniq(drafts.map(draft => artistIdOf(draft.artist))),
    artistIds => sql`SELECT concertId, artistId, date FROM acts
      WHERE artistId IN ${artistIds} AND date BETWEEN ${dates[0]} AND ${dates.at(-1)} AND role = 'main'`,
  );

  const wanted = new Set(drafts.map(duplicateKey));
  const duplicates = new Map<string, string[]>();
  for (const {concertId, artistId, date} of rows) {
    const key = keyOf(date, artistId);
    if (wanted.has(key)) {
      duplicates.set(key, [...(duplicates.get(key) ?? []), concertId]);
    }
  }
  return duplicates;
}

function keyOf(date: string, artistId: string): string {
  return `${date} ${artistId}`;
}
