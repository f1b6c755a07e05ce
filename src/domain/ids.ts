import {matchKey} from './names';

// Named things take their id from their name, so two devices that both add "Radiohead" add one artist.

/** No matching key holds a tab, so it safely joins the parts of an id. */
const JOINER = '\t';

export function artistIdOf(name: string): string {
  return `artist:${matchKey(name)}`;
}

export function companionIdOf(name: string): string {
  return `companion:${matchKey(name)}`;
}

export function venueIdOf(venue: {name: string; city: string | null}): string {
  return `venue:${matchKey(venue.name)}${JOINER}${matchKey(venue.city ?? '')}`;
}

export function songIdOf(artistId: string, title: string): string {
  return `song:${matchKeyInId(artistId)}${JOINER}${matchKey(title)}`;
}

/** The matching key that one of the ids above was made from. */
export function matchKeyInId(id: string): string {
  return id.slice(id.indexOf(':') + 1);
}

export function titleKeyInSongId(id: string): string {
  return id.slice(id.lastIndexOf(JOINER) + 1);
}

/** The matching keys of a venue's name and city. The city's is blank when it is not known. */
export function keysInVenueId(id: string): {nameKey: string; cityKey: string} {
  const [nameKey = '', cityKey = ''] = matchKeyInId(id).split(JOINER);
  return {nameKey, cityKey};
}

/** Two devices that mark one set as seen make one show. */
export function concertIdOfSet(setId: string): string {
  return `seen-${setId}`;
}
