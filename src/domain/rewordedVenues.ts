import {groupBy} from 'es-toolkit/array';
import {keysInVenueId} from './ids';
import type {IdPair} from './lookalikes';
import {mapInSlices} from './mapInSlices';

/** One word, such as "Park" or "Academy", is in too many names to say much. */
const MIN_SHARED_WORDS = 2;
const FILLER_WORDS = ['', 'the', 'and'];

interface Wording {
  id: string;
  wordCount: number;
  /** The city, and the name's words in sorted order. */
  key: string;
  keyWithoutFirstWord: string;
}

/**
 * Venues of one city whose names have the same words in any order, or do but for a first word, which is where a
 * sponsor goes: "Brixton Academy" and "O2 Academy Brixton". An extra word elsewhere tends to name another room.
 */
export async function findRewordedVenues(
  venueIds: string[],
): Promise<IdPair[]> {
  const venues = (await mapInSlices(venueIds, wordingOf)).filter(
    ({wordCount}) => wordCount >= MIN_SHARED_WORDS,
  );
  const venuesByKey = groupBy(venues, ({key}) => key);
  return venues.flatMap(({id, key, keyWithoutFirstWord}) => {
    const reordered = (venuesByKey[key] ?? []).filter(other => other.id > id);
    const unsponsored = venuesByKey[keyWithoutFirstWord] ?? [];
    return [...reordered, ...unsponsored].map((other): IdPair => [
      id,
      other.id,
    ]);
  });
}

function wordingOf(id: string): Wording {
  const {nameKey, cityKey} = keysInVenueId(id);
  const words = nameKey
    .replace(/['.]/g, '')
    .split(/[\s\p{P}+]+/u)
    .filter(word => !FILLER_WORDS.includes(word));
  const keyOf = (some: string[]): string =>
    `${cityKey}: ${[...some].sort().join(' ')}`;
  return {
    id,
    wordCount: words.length,
    key: keyOf(words),
    keyWithoutFirstWord: keyOf(words.slice(1)),
  };
}
