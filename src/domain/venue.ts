import type {Coordinates} from './coordinates';
import {keysInVenueId} from './ids';

export const VENUE_TIERS = [
  'club',
  'theatre',
  'hall',
  'arena',
  'stadium',
] as const;
export type VenueTier = (typeof VENUE_TIERS)[number];

export const TIER_LABELS: Record<VenueTier, string> = {
  club: 'Club',
  theatre: 'Theatre',
  hall: 'Hall',
  arena: 'Arena',
  stadium: 'Stadium',
};

/** A venue as the user describes it. Its name and city say which venue it is. */
export interface VenueDraft {
  name: string;
  city: string | null;
  /** An ISO 3166 code. */
  country: string | null;
  lat: number | null;
  lng: number | null;
  capacity: number | null;
  /** Counts only while the capacity is unknown. */
  pickedTier: VenueTier | null;
}

export interface Venue extends VenueDraft {
  id: string;
  tier: VenueTier;
}

export function venueNamed(
  name: string,
  details: Partial<VenueDraft> = {},
): VenueDraft {
  return {
    name,
    city: null,
    country: null,
    lat: null,
    lng: null,
    capacity: null,
    pickedTier: null,
    ...details,
  };
}

/** Stands in for a venue that sync has yet to bring. Its name and city lead back to the same id. */
export function venueFromId(id: string): Venue {
  const {nameKey, cityKey} = keysInVenueId(id);
  const venue = venueNamed(nameKey, {city: cityKey || null});
  return {...venue, id, tier: tierOf(venue)};
}

export function hasDetails({
  city,
  country,
  lat,
  capacity,
  pickedTier,
}: VenueDraft): boolean {
  return [city, country, lat, capacity, pickedTier].some(
    detail => detail !== null,
  );
}

export function tierOf({
  capacity,
  pickedTier,
}: Pick<VenueDraft, 'capacity' | 'pickedTier'>): VenueTier {
  if (capacity === null) {
    return pickedTier ?? 'club';
  }
  if (capacity < 1_000) {
    return 'club';
  }
  if (capacity < 3_000) {
    return 'theatre';
  }
  if (capacity < 8_000) {
    return 'hall';
  }
  return capacity < 30_000 ? 'arena' : 'stadium';
}

export function isPlaced<Located extends Pick<VenueDraft, 'lat' | 'lng'>>(
  venue: Located,
): venue is Located & Coordinates {
  return venue.lat !== null && venue.lng !== null;
}
