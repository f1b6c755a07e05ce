import type {
  ActRole,
  ConcertSource,
  ConcertType,
  Familiarity,
  SetlistSong,
} from './concert';
import type {ClockTime, ConcertDate, Day} from './dates';
import type {VenueTier} from './venue';

// The diary's stored form: records, each a flat set of fields. See docs/storage.md.

export interface StoredSong extends SetlistSong {
  artistId: string;
}

interface ConcertFields {
  type: ConcertType;
  artistId: string;
  venueId: string;
  festivalId: string;
  date: ConcertDate;
  doorsTime: ClockTime;
  setTime: ClockTime;
  familiarity: Familiarity;
  rating: number;
  moodNote: string;
  priceMinor: number;
  currency: string;
  source: ConcertSource;
  cancelled: true;
  markedSeen: true;
  liveStatusOff: true;
  stubStyle: string;
  /** Every act's songs, in the order played. */
  setlist: StoredSong[];
  createdAt: string;
  // Each member has a field of its own, so that additions made on two devices both survive.
  [act: `act/${string}`]: {role: ActRole; position: number};
  [companion: `companion/${string}`]: true;
  [photo: `photo/${string}`]: {orderIndex: number; cropJson: string | null};
  [version: `version/setlist/${string}`]: StoredSong[];
}

interface ArtistFields {
  name: string;
  externalId: string;
  imageUrl: string;
  /** The user's own say. Graduation by show dates is worked out, not stored. */
  markedGraduated: true;
}

interface VenueFields {
  name: string;
  city: string;
  country: string;
  /** One field, so that a latitude never pairs with another device's longitude. */
  place: {lat: number; lng: number};
  capacity: number;
  pickedTier: VenueTier;
}

export type BucketKind = 'artist' | 'venue' | 'festival';

interface BucketItemFields {
  kind: BucketKind;
  refId: string;
  label: string;
  targetYear: number;
  doneConcertId: string;
  createdAt: string;
}

interface SongWishFields {
  artistId: string;
  title: string;
  doneConcertId: string;
  createdAt: string;
}

export type BattlePool = 'bucket' | 'bestShows' | 'songsToHear';

/** Ratings are worked out by replaying these. */
interface MatchResultFields {
  pool: BattlePool;
  winnerId: string;
  loserId: string;
  playedAt: string;
}

interface FestivalFields {
  name: string;
  startDate: Day;
  endDate: Day;
  venueId: string;
  priceMinor: number;
  currency: string;
  /** In the order of the timetable's columns. */
  stages: string[];
}

interface FestivalSetFields {
  festivalId: string;
  artistId: string;
  stage: string;
  day: Day;
  start: ClockTime;
  end: ClockTime;
  planned: true;
  /** It was planned, and a newer timetable no longer has it. */
  dropped: true;
  /** Only for a show that was in the diary first. Otherwise the show's id is `concertIdOfSet`. */
  concertId: string;
}

interface FieldsByKind {
  concert: ConcertFields;
  artist: ArtistFields;
  venue: VenueFields;
  companion: {name: string};
  bucketItem: BucketItemFields;
  songWish: SongWishFields;
  matchResult: MatchResultFields;
  festival: FestivalFields;
  festivalSet: FestivalSetFields;
}

export const RECORD_KINDS = [
  'concert',
  'artist',
  'venue',
  'companion',
  'bucketItem',
  'songWish',
  'matchResult',
  'festival',
  'festivalSet',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A field is absent if it was never set, and null once cleared. Both read as blank. */
export type Fields<Kind extends RecordKind> = {
  [Name in keyof FieldsByKind[Kind]]?: FieldsByKind[Kind][Name] | null;
};

/** The fields of a record of any kind, including those that only a newer app knows. */
export type AnyFields = Record<string, unknown>;

export interface DiaryRecord {
  id: string;
  kind: RecordKind;
  fields: AnyFields;
  /** When each field was last changed. */
  stamps: Record<string, string>;
}

/** A concert's members of one group, by their ids: `membersOf(fields, 'photo')`. */
export function membersOf<
  Group extends 'act' | 'companion' | 'photo' | 'version/setlist',
>(
  fields: Fields<'concert'>,
  group: Group,
): [id: string, value: ConcertFields[`${Group}/${string}`]][] {
  const prefix = `${group}/`;
  const values: AnyFields = fields;
  return Object.keys(values)
    .filter(name => name.startsWith(prefix) && values[name])
    .map(name => [
      name.slice(prefix.length),
      values[name] as ConcertFields[`${Group}/${string}`],
    ]);
}
