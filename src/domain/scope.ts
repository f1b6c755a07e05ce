import type {ConcertType, Familiarity} from './concert';
import type {Period} from './period';
import type {VenueTier} from './venue';

/** The attended shows that a figure is about. Each field narrows it, so `{}` is the whole diary. */
export interface Scope {
  period?: Period;
  artistId?: string;
  songId?: string;
  venueId?: string;
  companionId?: string;
  festivalId?: string;
  /** As a ranking of cities gives it. */
  cityId?: string;
  /** An ISO 3166 code. */
  countryId?: string;
  tier?: VenueTier;
  type?: ConcertType;
  familiarity?: Familiarity;
  rating?: number;
  isRated?: true;
}

/** The things that have a page of their own, and can be renamed and merged. */
export type NameKind = 'artist' | 'song' | 'venue' | 'companion';

export type SubjectKind = NameKind | 'city' | 'country';

export function scopeOf(kind: SubjectKind, id: string): Scope {
  const field: keyof Scope = `${kind}Id`;
  return {[field]: id};
}

export interface Named {
  id: string;
  name: string;
  /** What tells it from a namesake: a song's artist, a venue's city or a city's country. */
  detail: string | null;
}
