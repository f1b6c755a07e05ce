import type {Badge} from '../badges';
import type {Concert, SetlistSong} from '../concert';
import type {Coordinates} from '../coordinates';
import type {ConcertDate, Day} from '../dates';
import type {Money} from '../money';
import type {Period, ShowCounts} from '../period';
import type {Contender} from '../plans/battle';
import type {BucketItem} from '../plans/bucket';
import type {Named} from '../scope';
import type {VenueTier} from '../venue';
import type {Personality} from './personality';

export interface Counted extends Named {
  count: number;
}

export type Tally = Record<
  'shows' | 'artists' | 'songs' | 'venues' | 'cities' | 'countries',
  number
>;

export interface ShowFacts extends Pick<
  Concert,
  | 'id'
  | 'type'
  | 'artist'
  | 'date'
  | 'doorsTime'
  | 'familiarity'
  | 'rating'
  | 'companions'
> {
  /** The festival, or else the venue. */
  place: string | null;
  city: string | null;
  otherActs: string[];
  price: Money | null;
  setlist: SetlistSong[];
  /** Its place in the diary, from 1. Null until it is attended. */
  number: number | null;
}

export interface StubFacts extends ShowFacts {
  badges: Badge[];
}

export interface Chart {
  period: Period;
  rows: Counted[];
}

/** What each card draws. */
export interface CardFacts {
  yearInReview: {
    period: Period;
    totals: Tally;
    artist?: string;
    venue?: string;
    bestNight?: string;
  };
  miniWrap: {
    period: Period;
    totals: Tally;
    shows: {id: string; artist: string; date: ConcertDate}[];
  };
  receipt: {
    period: Period;
    tickets: (Money & {id: string; name: string})[];
    spend: (Money & {tickets: number})[];
  };
  lineUp: Chart & {totals: Tally};
  personality: Personality & {period: Period};
  heatMap: {months: ShowCounts};
  boxOffice: StubFacts;
  laminate: StubFacts;
  wristband: StubFacts;
  photoTicket: StubFacts;
  milestone: ShowFacts;
  setlist: ShowFacts;
  anniversary: ShowFacts & {years: number; isToday: boolean};
  countdown: ShowFacts & {days: number};
  festival: {name: string; startDate: Day; sets: number; acts: string[]};
  collage: {period: Period; shows: number};
  topArtists: Chart;
  topSongs: Chart;
  artistHistory: {
    name: string;
    totals: Tally;
    shows: {
      id: string;
      date: ConcertDate;
      venueName: string | null;
      city: string | null;
    }[];
  };
  bestShows: {shows: Contender[]};
  discovery: {
    name: string;
    firstSeenAsSupport: ConcertDate;
    openedFor: string | null;
    firstVenue: string | null;
    headlinedLargeAt: ConcertDate | null;
    graduationVenue: string | null;
    isGraduated: boolean;
  };
  crew: Chart;
  map: {
    period: Period;
    totals: Tally;
    pins: (Coordinates & {name: string; city: string | null; visits: number})[];
  };
  passport: Chart & {totals: Tally};
  topVenues: Chart;
  venueHistory: {venue: Counted; years: Period[]; artists: Counted[]};
  ladder: {
    period: Period;
    rungs: {tier: VenueTier; shows: number; venue?: string}[];
  };
  bucketList: {items: BucketItem[]};
}
