import {countBy, groupBy, uniq} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import {mapValues} from 'es-toolkit/object';
import type {ConcertDraft} from '../src/domain/concert';
import {tierOf} from '../src/domain/venue';

// The counting rules once more, over plain drafts and with no SQL, to check the queries against.

type Shows = ConcertDraft[];
type Tally = Record<string, number>;

export function attendedShows<Show extends ConcertDraft>(
  shows: Show[],
  today: string,
  period = '',
): Show[] {
  return shows.filter(
    show =>
      !show.cancelled &&
      (show.markedSeen || show.date < today) &&
      show.date.startsWith(period),
  );
}

export function artistsSeenAt(show: ConcertDraft): string[] {
  return show.type === 'screening'
    ? []
    : [show.artist, ...show.acts.map(act => act.name)];
}

function songsHeardAt(show: ConcertDraft): string[] {
  const bill =
    show.type === 'screening'
      ? []
      : [{name: show.artist, setlist: show.setlist}, ...show.acts];
  return bill.flatMap(({name, setlist}) =>
    setlist.map(song => `${song.title}, ${name}`),
  );
}

function venueOf({venue}: ConcertDraft): string[] {
  return venue
    ? [venue.city ? `${venue.name}, ${venue.city}` : venue.name]
    : [];
}

const tally = (names: string[]): Tally => countBy(names, name => name);

function tallyOnceADay(
  shows: Shows,
  namesOf: (show: ConcertDraft) => string[],
): Tally {
  const days: Record<string, Set<unknown>> = {};
  for (const show of shows) {
    const isKnownDay = show.date.length === 10 || show.type === 'festivalSet';
    for (const name of namesOf(show)) {
      (days[name] ??= new Set()).add(isKnownDay ? show.date : show);
    }
  }
  return mapValues(days, set => set.size);
}

export const plainTallies = {
  artist: (shows: Shows) => tally(shows.flatMap(artistsSeenAt)),
  song: (shows: Shows) => tally(shows.flatMap(songsHeardAt)),
  venue: (shows: Shows) => tallyOnceADay(shows, venueOf),
  companion: (shows: Shows) => tallyOnceADay(shows, show => show.companions),
};

export function plainTotals(shows: Shows) {
  const venues = shows.flatMap(show => show.venue ?? []);
  const ratings = shows.flatMap(show => show.rating ?? []);
  return {
    shows: shows.length,
    artists: uniq(shows.flatMap(artistsSeenAt)).length,
    venues: uniq(shows.flatMap(venueOf)).length,
    cities: uniq(
      venues
        .filter(venue => venue.city)
        .map(venue => `${venue.city} ${venue.country}`),
    ).length,
    countries: uniq(venues.flatMap(venue => venue.country ?? [])).length,
    songs: sumBy(
      shows.filter(show => show.type !== 'screening'),
      show => show.setlist.length + sumBy(show.acts, act => act.setlist.length),
    ),
    ratedShows: ratings.length,
    averageRating:
      ratings.length > 0 ? sumBy(ratings, Number) / ratings.length : null,
    byType: {
      concert: 0,
      festivalSet: 0,
      screening: 0,
      ...tally(shows.map(show => show.type)),
    },
    byRating: {1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...tally(ratings.map(String))},
    byFamiliarity: {
      new: 0,
      casual: 0,
      fan: 0,
      superfan: 0,
      ...tally(shows.map(show => show.familiarity)),
    },
    byTier: {
      club: 0,
      theatre: 0,
      hall: 0,
      arena: 0,
      stadium: 0,
      ...tally(venues.map(tierOf)),
    },
  };
}

export function plainSpend(
  tickets: Pick<ConcertDraft, 'priceMinor' | 'currency'>[],
): Tally {
  const priced = tickets.filter(ticket => ticket.priceMinor !== null);
  return mapValues(
    groupBy(priced, ticket => String(ticket.currency)),
    group => sumBy(group, ticket => ticket.priceMinor ?? 0),
  );
}
