import sql from 'sql-template-tag';
import {keysInVenueId, titleKeyInSongId} from '../../domain/ids';
import {
  findLookalikes,
  type Candidate,
  type IdPair,
} from '../../domain/lookalikes';
import type {NameKind} from '../../domain/scope';
import type {Database} from '../../services/database';
import {NAMES} from '../stats/namesSql';
import {isOnAShow} from './usesSql';

/** No id holds a line break. */
const SEPARATOR = '\n';

/** Among the names that are on a show. */
export async function readLookalikes(
  db: Database,
  kind: NameKind,
): Promise<IdPair[]> {
  if (kind === 'song') {
    return readLookalikeSongs(db);
  }
  const names = await db.query<Candidate>(
    sql`SELECT id, nameKey AS key FROM ${NAMES[kind]} AS named WHERE ${isOnAShow(kind)}`,
  );
  const pairs = await findLookalikes([names]);
  return kind === 'venue' ? pairs.filter(mayShareCity) : pairs;
}

/** A large diary has 200,000 songs, so they come as a row for each artist, and are unpacked an artist at a time. */
async function readLookalikeSongs(db: Database): Promise<IdPair[]> {
  const artists = await db.query<{songIds: string}>(
    sql`SELECT group_concat(id, ${SEPARATOR}) AS songIds FROM songs AS named WHERE ${isOnAShow('song')} GROUP BY artistId`,
  );
  return findLookalikes(songsOfEach(artists));
}

function* songsOfEach(artists: {songIds: string}[]): Generator<Candidate[]> {
  for (const {songIds} of artists) {
    yield songIds.split(SEPARATOR).map(id => ({id, key: titleKeyInSongId(id)}));
  }
}

function mayShareCity(venueIds: IdPair): boolean {
  const [first, second] = venueIds.map(id => keysInVenueId(id).cityKey);
  return !first || !second || first === second;
}
