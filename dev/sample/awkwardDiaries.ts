import {range} from 'es-toolkit/math';
import {concertDraft, type ConcertDraft} from '../../src/domain/concert';
import {shiftDay, type Day} from '../../src/domain/dates';
import {venueNamed} from '../../src/domain/venue';
import {
  stageArtist,
  stageNewConcert,
} from '../../src/storage/concerts/stageConcert';
import type {Diary} from '../../src/storage/Diary';
import {storePhoto} from '../../src/storage/photos';

interface Recipe {
  shows: number;
  artists: string[];
  /** For venues, songs, companions and the festival. */
  names: string[];
}

const EVERYDAY = {
  artists: ['Wet Leg', 'Mogwai', 'Little Simz', 'Squid'],
  names: ['Paradiso', 'Juniper', 'Roundhouse'],
};

/** Diaries that a layout could trip over. The preview opens one with `?diary=`. */
const RECIPES: Record<string, Recipe> = {
  one: {shows: 1, ...EVERYDAY},
  three: {shows: 3, ...EVERYDAY},
  huge: {shows: 2000, ...EVERYDAY},
  long: {
    shows: 40,
    artists: [
      'The World Is a Beautiful Place & I Am No Longer Afraid to Die',
      '…And You Will Know Us by the Trail of Dead with Full Orchestra',
      'W'.repeat(60),
    ],
    names: [
      'The Royal Metropolitan Memorial Assembly Rooms and Gardens',
      'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Montgomery',
    ],
  },
  japanese: {
    shows: 40,
    artists: [
      'きゃりーぱみゅぱみゅ',
      '東京スカパラダイスオーケストラ',
      'ずっと真夜中でいいのに。',
      '椎名林檎',
      'Мумий Тролль',
    ],
    names: ['日本武道館', 'さいたまスーパーアリーナ', '丸ノ内サディスティック'],
  },
};

const PLACES = [
  {
    city: 'London',
    country: 'GB',
    lat: 51.5,
    lng: -0.12,
    capacity: 300,
    currency: 'GBP',
  },
  {
    city: 'Amsterdam',
    country: 'NL',
    lat: 52.36,
    lng: 4.88,
    capacity: 1500,
    currency: 'EUR',
  },
  {
    city: 'Glasgow',
    country: 'GB',
    lat: 55.86,
    lng: -4.25,
    capacity: 4000,
    currency: 'GBP',
  },
  {
    city: '東京',
    country: 'JP',
    lat: 35.69,
    lng: 139.75,
    capacity: 14000,
    currency: 'JPY',
  },
  {
    city: 'Kingstown',
    country: 'VC',
    lat: 13.16,
    lng: -61.22,
    capacity: 50000,
    currency: 'GBP',
  },
] as const;

function showsOf({shows, artists, names}: Recipe, today: Day): ConcertDraft[] {
  const nth = (list: string[], index: number, variants: number): string => {
    const variant = Math.floor(index / list.length) % variants;
    return `${list[index % list.length]}${variant > 0 ? ` ${variant + 1}` : ''}`;
  };
  const daysApart = shows > 3 ? 11 : 200;
  // The last is still to come.
  return range(shows + 1).map(index => {
    const {currency, ...place} = PLACES[index % PLACES.length] ?? PLACES[0];
    return concertDraft({
      artist: nth(artists, index, 3),
      date: shiftDay(today, index === shows ? 123 : -20 - index * daysApart),
      type: index === 1 ? 'festivalSet' : 'concert',
      festivalId: index === 1 ? 'awkward-festival' : null,
      familiarity: 'superfan',
      rating: 5 - (index % 3),
      venue: {...venueNamed(nth(names, index, 1)), ...place},
      acts: [{name: nth(artists, index + 1, 6), role: 'support', setlist: []}],
      setlist: range(index === 0 ? Math.min(50, shows + 2) : 2).map(song => ({
        title: nth(names, song, 30),
        isEncore: song > 37,
        isCover: false,
      })),
      companions: [nth(names, index, 2)],
      priceMinor: 4850 + (index % 9) * 1300,
      currency,
    });
  });
}

export async function loadAwkwardDiary(
  diary: Diary,
  name: string,
  drawPhoto: (seed: number) => string,
): Promise<void> {
  const recipe = RECIPES[name];
  if (!recipe) {
    throw new Error(`Choose a diary from: ${Object.keys(RECIPES).join(', ')}.`);
  }
  const shows = showsOf(recipe, diary.today());
  for (const [index, show] of shows.slice(0, 3).entries()) {
    show.photos.push(await storePhoto(diary, drawPhoto(index)));
  }
  await diary.write(change => {
    const now = diary.services.clock.now();
    const day = shows[1]?.date;
    shows.forEach((show, index) =>
      stageNewConcert(change, `awkward-${index}`, show, now),
    );
    change.set('festival', 'awkward-festival', {
      name: recipe.names[1],
      startDate: day,
      endDate: day,
    });
    recipe.artists.slice(0, recipe.shows).forEach((label, index) => {
      change.set('bucketItem', `awkward-goal-${index}`, {
        kind: 'artist',
        label,
        refId: stageArtist(change, label),
        doneConcertId: index === 0 ? 'awkward-0' : null,
        createdAt: now.toISOString(),
      });
      change.set('matchResult', `awkward-match-${index}`, {
        pool: 'bestShows',
        winnerId: `awkward-${index}`,
        loserId: `awkward-${index + 1}`,
        playedAt: now.toISOString(),
      });
    });
  });
}
