import {
  artistMatchesSchema,
  artistQuerySchema,
  type ArtistMatch,
} from '../../protocol/artists';
import {tidyName} from '../domain/names';
import type {SyncServices} from '../services/sync';
import type {Diary} from '../storage/Diary';
import {readSettings} from '../storage/settings';
import {asJson, callServer} from './callServer';

/** By then the user has typed on. */
const LOOKUP_TIMEOUT_MS = 4000;

/**
 * The server's suggestions for a name being typed. It sends nothing until the user has switched them on, and
 * never the sync token. Any failure gives no suggestions, and the typed text stands.
 */
export async function lookUpArtists(
  diary: Diary,
  {http, serverUrl}: Pick<SyncServices, 'http' | 'serverUrl'>,
  typed: string,
): Promise<ArtistMatch[]> {
  const {data: query} = artistQuerySchema.safeParse({q: tidyName(typed)});
  if (!query || !(await readSettings(diary)).searchArtistsOnline) {
    return [];
  }
  try {
    return await callServer(
      {http, serverUrl},
      {
        method: 'GET',
        path: `/artists?q=${encodeURIComponent(query.q)}`,
        read: asJson(artistMatchesSchema),
        timeoutMs: LOOKUP_TIMEOUT_MS,
      },
    );
  } catch {
    return [];
  }
}
