import type {ClockTime, ConcertDate} from './dates';
import type {Venue, VenueDraft} from './venue';

export const CONCERT_TYPES = ['concert', 'festivalSet', 'screening'] as const;
export type ConcertType = (typeof CONCERT_TYPES)[number];

export const FAMILIARITIES = ['new', 'casual', 'fan', 'superfan'] as const;
export type Familiarity = (typeof FAMILIARITIES)[number];

export const CONCERT_SOURCES = [
  'manual',
  'calendar',
  'email',
  'screenshot',
  'pdf',
  'pass',
  'history',
] as const;
export type ConcertSource = (typeof CONCERT_SOURCES)[number];

export const ACT_ROLES = ['support', 'coHeadliner'] as const;
export type ActRole = (typeof ACT_ROLES)[number];

export type ConcertStatus = 'upcoming' | 'attended' | 'cancelled';

export const TYPE_LABELS: Record<ConcertType, string> = {
  concert: 'Concert',
  festivalSet: 'Festival set',
  screening: 'Screening',
};

export const FAMILIARITY_LABELS: Record<Familiarity, string> = {
  new: 'Brand new',
  casual: 'Casual',
  fan: 'Fan',
  superfan: 'Superfan',
};

export const ROLE_LABELS: Record<ActRole, string> = {
  support: 'Support',
  coHeadliner: 'Co-headliner',
};

export interface SetlistSong {
  title: string;
  isEncore: boolean;
  isCover: boolean;
}

/** Someone on the bill besides the main artist. */
export interface Act {
  name: string;
  role: ActRole;
  setlist: SetlistSong[];
}

export interface Photo {
  id: string;
  cropJson: string | null;
}

/** A show as the form, an import or the festival planner describes it: by names, not ids. */
export interface ConcertDraft {
  type: ConcertType;
  artist: string;
  /** The main artist's. Each other act carries its own. */
  setlist: SetlistSong[];
  acts: Act[];
  venue: VenueDraft | null;
  festivalId: string | null;
  date: ConcertDate;
  doorsTime: ClockTime | null;
  setTime: ClockTime | null;
  familiarity: Familiarity;
  rating: number | null;
  moodNote: string | null;
  /** Null is unknown and 0 is free. */
  priceMinor: number | null;
  /** Present whenever there is a price. */
  currency: string | null;
  companions: string[];
  photos: Photo[];
  source: ConcertSource;
  cancelled: boolean;
  /** Attended at once, without waiting for midnight. */
  markedSeen: boolean;
}

/** A saved show. It is also a draft, so an edit starts from a copy of it. */
export interface Concert extends ConcertDraft {
  id: string;
  artistId: string;
  supportArtistIds: string[];
  venueId: string | null;
  venue: Venue | null;
  companionIds: string[];
  status: ConcertStatus;
  createdAt: string;
  updatedAt: string;
}

/** What a card in a list of shows needs. */
export interface ConcertSummary extends Pick<
  Concert,
  | 'id'
  | 'type'
  | 'artist'
  | 'festivalId'
  | 'date'
  | 'doorsTime'
  | 'setTime'
  | 'rating'
  | 'status'
> {
  venueName: string | null;
  city: string | null;
  coverPhotoId: string | null;
}

type Essentials = Pick<ConcertDraft, 'artist' | 'date' | 'familiarity'>;

export function concertDraft(
  known: Essentials & Partial<ConcertDraft>,
): ConcertDraft {
  return {
    type: 'concert',
    setlist: [],
    acts: [],
    venue: null,
    festivalId: null,
    doorsTime: null,
    setTime: null,
    rating: null,
    moodNote: null,
    priceMinor: null,
    currency: null,
    companions: [],
    photos: [],
    source: 'manual',
    cancelled: false,
    markedSeen: false,
    ...known,
  };
}
