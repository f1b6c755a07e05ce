import type {CardFacts} from './facts';

export type CardId = keyof CardFacts;

export const STUB_STYLES = [
  'boxOffice',
  'laminate',
  'wristband',
  'photoTicket',
] as const;
export type StubStyle = (typeof STUB_STYLES)[number];

export const FREE_STUB_STYLE: StubStyle = 'boxOffice';

export const CARD_GROUPS = {
  Recaps: [
    'yearInReview',
    'miniWrap',
    'receipt',
    'lineUp',
    'personality',
    'heatMap',
  ],
  Stubs: STUB_STYLES,
  Nights: [
    'milestone',
    'setlist',
    'anniversary',
    'countdown',
    'festival',
    'collage',
  ],
  Favourites: [
    'topArtists',
    'topSongs',
    'artistHistory',
    'bestShows',
    'discovery',
    'crew',
  ],
  'Places and plans': [
    'map',
    'passport',
    'topVenues',
    'venueHistory',
    'ladder',
    'bucketList',
  ],
} as const satisfies Record<string, readonly CardId[]>;
export type CardGroup = keyof typeof CARD_GROUPS;

/** What a card can be about, besides a period. */
export type SubjectList =
  | 'show'
  | 'setlist'
  | 'pastShow'
  | 'comingShow'
  | 'milestone'
  | 'artist'
  | 'discovery'
  | 'venue'
  | 'festival';

/** The editor lists this many subjects. A search finds the rest. */
export const SUBJECTS_LISTED = 30;

export interface CardKind {
  title: string;
  about: SubjectList | 'period' | null;
  /** What would fill it, while the diary cannot. */
  needs: string;
  isFree?: true;
  hasPhoto?: true;
  hasPrices?: true;
  /** Of companions. */
  hasNames?: true;
  /** It has badges that move, so it can be a video. */
  moves?: true;
}

const A_SHOW = 'Log a show you’ve been to.';
const A_LIVE_SHOW = 'Log a concert or a festival set.';
const A_VENUE = 'Add a venue to a show.';
const STUB = {
  about: 'show',
  needs: 'Add a show, past or coming.',
  hasPhoto: true,
  moves: true,
} as const;

export const CARDS: Record<CardId, CardKind> = {
  yearInReview: {
    title: 'Year in review',
    about: 'period',
    needs: A_SHOW,
    hasPhoto: true,
  },
  miniWrap: {
    title: 'Mini wrap-up',
    about: 'period',
    needs: A_SHOW,
    isFree: true,
  },
  receipt: {
    title: 'Spending receipt',
    about: 'period',
    needs: 'Add a ticket price to a show.',
    hasPrices: true,
  },
  lineUp: {title: 'Line-up poster', about: 'period', needs: A_LIVE_SHOW},
  personality: {
    title: 'Concert personality',
    about: 'period',
    needs: 'Log five shows to find yours.',
    moves: true,
  },
  heatMap: {
    title: 'Heat map',
    about: null,
    needs: 'Log a show with its month.',
  },
  boxOffice: {...STUB, title: 'Box office', isFree: true, hasPrices: true},
  laminate: {...STUB, title: 'Backstage laminate', hasNames: true},
  wristband: {...STUB, title: 'Wristband'},
  photoTicket: {...STUB, title: 'Photo ticket'},
  milestone: {
    title: 'Milestone',
    about: 'milestone',
    needs: A_SHOW,
    isFree: true,
    moves: true,
  },
  setlist: {
    title: 'Setlist',
    about: 'setlist',
    needs: 'Add a setlist to a show.',
  },
  anniversary: {
    title: 'Anniversary',
    about: 'pastShow',
    needs: 'Log a show from a year ago or more.',
    hasPhoto: true,
  },
  countdown: {
    title: 'Countdown',
    about: 'comingShow',
    needs: 'Add a show that’s coming up.',
    hasPhoto: true,
  },
  festival: {
    title: 'Festival recap',
    about: 'festival',
    needs: 'Mark a festival set as seen.',
    moves: true,
  },
  collage: {
    title: 'Photo collage',
    about: 'period',
    needs: 'Add photos to a show.',
    hasPhoto: true,
  },
  topArtists: {title: 'Top artists', about: 'period', needs: A_LIVE_SHOW},
  topSongs: {
    title: 'Most-heard songs',
    about: 'period',
    needs: 'Add a setlist to a show.',
  },
  artistHistory: {title: 'Artist history', about: 'artist', needs: A_LIVE_SHOW},
  bestShows: {
    title: 'Best shows',
    about: null,
    needs: 'Battle your best shows in Plan.',
  },
  discovery: {
    title: 'Saw them first',
    about: 'discovery',
    needs: 'Add a support act to a show.',
    moves: true,
  },
  crew: {
    title: 'Crew',
    about: 'period',
    needs: 'Add who you went with.',
    hasNames: true,
  },
  map: {
    title: 'Concert map',
    about: 'period',
    needs: 'Drop a pin for a venue.',
  },
  passport: {
    title: 'Passport',
    about: 'period',
    needs: 'Give a venue its country.',
  },
  topVenues: {title: 'Top venues', about: 'period', needs: A_VENUE},
  venueHistory: {title: 'Venue history', about: 'venue', needs: A_VENUE},
  ladder: {title: 'Venue ladder', about: 'period', needs: A_VENUE},
  bucketList: {
    title: 'Bucket list',
    about: null,
    needs: 'Start a bucket list in Plan.',
    moves: true,
  },
};

export function isStubStyle(id: unknown): id is StubStyle {
  return STUB_STYLES.some(style => style === id);
}
