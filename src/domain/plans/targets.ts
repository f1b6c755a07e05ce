import {billOf, songsOf} from '../concertFields';
import {artistIdOf, keysInVenueId, songIdOf, venueIdOf} from '../ids';
import {matchKey} from '../names';
import type {BucketKind, Fields} from '../records';

/** Something that a bucket item or a song wish waits for, and that a show can bring. */
export interface Target {
  targetKey: string;
  /** Tells venues of one name apart. Blank matches any city. */
  cityKey: string;
}

const EDITION_WORDS =
  /\b(?:19|20)\d\d\b|'\d\d\b|\bfestival\b|^the\b|[(),:–—-]/g;

/** "Green Man 2024" and "Green Man Festival" are one target. */
export function festivalTarget(name: string): Target {
  const key = matchKey(name);
  return anywhere(
    `festival:${matchKey(key.replace(EDITION_WORDS, ' ')) || key}`,
  );
}

export function isFestivalTarget({targetKey}: Target): boolean {
  return targetKey.startsWith('festival:');
}

export function targetOfItem(
  kind: BucketKind,
  label: string,
  refId?: string | null,
): Target {
  switch (kind) {
    case 'artist':
      return anywhere(refId ?? artistIdOf(label));
    case 'venue':
      return venueTarget(refId ?? venueIdOf({name: label, city: null}));
    case 'festival':
      return festivalTarget(label);
  }
}

/** At a screening nobody is seen and nothing is heard live, so it brings only its place. */
export function targetsOfShow(
  show: Fields<'concert'>,
  festivalName?: string | null,
): Target[] {
  const liveIds =
    show.type === 'screening'
      ? []
      : [
          ...billOf(show).map(act => act.artistId),
          ...songsOf(show).map(song => songIdOf(song.artistId, song.title)),
        ];
  return [
    ...liveIds.map(anywhere),
    ...(show.venueId ? [venueTarget(show.venueId)] : []),
    ...(festivalName ? [festivalTarget(festivalName)] : []),
  ];
}

export function isSameTarget(first: Target, second: Target): boolean {
  return (
    first.targetKey === second.targetKey &&
    (first.cityKey === second.cityKey || !first.cityKey || !second.cityKey)
  );
}

function anywhere(targetKey: string): Target {
  return {targetKey, cityKey: ''};
}

function venueTarget(venueId: string): Target {
  const {nameKey, cityKey} = keysInVenueId(venueId);
  return {targetKey: `venue:${nameKey}`, cityKey};
}
