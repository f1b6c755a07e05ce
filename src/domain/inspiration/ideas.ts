import {
  countries,
  type TContinentCode,
  type TCountryCode,
} from 'countries-list';
import {once} from 'es-toolkit/function';
import {venueIdOf} from '../ids';
import {matchKey} from '../names';
import {targetOfItem, type Target} from '../plans/targets';
import {venueNamed, type Venue} from '../venue';
import {ICONIC_FESTIVALS} from './iconicFestivals';
import {ICONIC_VENUES} from './iconicVenues';

export type Region = TContinentCode;

/** A venue or a festival that is worth a journey. */
export interface Idea {
  kind: 'venue' | 'festival';
  name: string;
  city: string;
  country: TCountryCode;
  line: string;
  venue: Venue | null;
  target: Target;
}

const MAX_SUGGESTIONS = 4;

const venueIdeas = once(() =>
  ICONIC_VENUES.map(
    ([name, city, country, tier, lat, lng, line]): Idea & {venue: Venue} => {
      const draft = venueNamed(name, {
        city,
        country,
        lat,
        lng,
        pickedTier: tier,
      });
      const venue = {...draft, id: venueIdOf(draft), tier};
      return {
        kind: 'venue',
        name,
        city,
        country,
        line,
        venue,
        target: targetOfItem('venue', name, venue.id),
      };
    },
  ),
);

const festivalIdeas = once(() =>
  ICONIC_FESTIVALS.map(([name, city, country, line]): Idea => ({
    kind: 'festival',
    name,
    city,
    country,
    line,
    venue: null,
    target: targetOfItem('festival', name),
  })),
);

export function listIdeas(
  kind: Idea['kind'],
  region: Region | null = null,
): Idea[] {
  const ideas = kind === 'venue' ? venueIdeas() : festivalIdeas();
  return ideas.filter(
    idea => !region || countries[idea.country].continent === region,
  );
}

/** The iconic venues with a word that starts as typed. */
export function iconicVenuesLike(typed: string): Venue[] {
  const key = matchKey(typed);
  if (key.length < 2) {
    return [];
  }
  return venueIdeas()
    .filter(({name}) => ` ${matchKey(name)}`.includes(` ${key}`))
    .slice(0, MAX_SUGGESTIONS)
    .map(idea => idea.venue);
}
