import {subYears} from 'date-fns/subYears';
import {uniq} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {concertDraft, type ConcertDraft} from '../../src/domain/concert';
import {
  dayOf,
  momentOf,
  shiftDay,
  yearOf,
  type Day,
} from '../../src/domain/dates';
import type {VenueDraft} from '../../src/domain/venue';
import {
  ARENA,
  CINEMA,
  FESTIVAL_FIELD,
  FRIENDS,
  NOTES,
  OPENERS,
  OTHER_HEADLINERS,
  SONGS_BY_HEADLINER,
  UNPLACED_CLUB,
  VENUES,
} from './catalogue';
import {Dice} from './Dice';
import {pastFestivals, type PastFestival} from './sampleFestivals';

const HEADLINERS = [...Object.keys(SONGS_BY_HEADLINER), ...OTHER_HEADLINERS];
const CURRENCIES: Record<string, string> = {GB: 'GBP', US: 'USD', JP: 'JPY'};

/** About 150 shows over the ten years up to `today`, with a few still to come. */
export function sampleShows(today: Day): ConcertDraft[] {
  const dice = new Dice(11);
  const thisYear = Number(yearOf(today));
  const pastDates = range(122).map(index =>
    shiftDay(
      today,
      -Math.round(5 + index * 14 + index ** 2 / 8) - dice.between(0, 9),
    ),
  );

  return [
    ...[8, 40].map(days => ticketFor(dice, shiftDay(today, days))),
    ...pastDates.map(date => nightOut(dice, date)),
    {...nightOut(dice, dayOf(subYears(momentOf(today), 3))), rating: 5},
    {...ticketFor(dice, shiftDay(today, -100)), cancelled: true},
    concertDraft({
      type: 'screening',
      artist: 'Talking Heads',
      venue: CINEMA,
      date: shiftDay(today, -17),
      familiarity: 'superfan',
      rating: 4,
      priceMinor: 1400,
      currency: 'GBP',
    }),
    concertDraft({
      artist: 'Radiohead',
      date: String(thisYear - 11),
      familiarity: 'casual',
      moodNote: 'The one that started it.',
    }),
    ...openerWhoMadeIt(today, 'The Last Dinner Party', 1600),
    ...openerWhoMadeIt(today, 'Sam Fender', 3200),
    ...pastFestivals(today).flatMap(festival =>
      festivalWeekend(dice, festival),
    ),
  ];
}

function ticketFor(dice: Dice, date: Day): ConcertDraft {
  const artist = dice.favourite(HEADLINERS);
  const venue = dice.favourite(VENUES);
  const openers = uniq(
    range(dice.between(0, 2)).map(() => dice.pick(OPENERS)),
  ).filter(name => name !== artist);
  return concertDraft({
    artist,
    date,
    venue,
    acts: openers.map(name => ({name, role: 'support', setlist: []})),
    familiarity: dice.pick(
      artist in SONGS_BY_HEADLINER
        ? ['casual', 'fan', 'superfan']
        : ['new', 'casual'],
    ),
    doorsTime: dice.pick(['18:30', '19:00', '19:30']),
    setTime: dice.pick(['20:45', '21:00', null]),
    priceMinor: ticketPrice(dice, venue),
    currency: CURRENCIES[venue.country ?? ''] ?? 'EUR',
    companions: dice.several(FRIENDS, dice.between(0, 3)),
  });
}

function ticketPrice(dice: Dice, {capacity}: VenueDraft): number {
  return (
    (Math.round(Math.cbrt(capacity ?? 100) * 4) + dice.between(0, 14)) * 50
  );
}

function nightOut(dice: Dice, date: Day): ConcertDraft {
  const ticket = ticketFor(dice, date);
  const titles = dice.several(
    SONGS_BY_HEADLINER[ticket.artist]?.split('|') ?? [],
    dice.between(5, 10),
  );
  return {
    ...ticket,
    rating: dice.pick([5, 5, 4, 4, 4, 3, 3, 2, null]),
    moodNote: dice.chance(45) ? dice.pick(NOTES) : null,
    setlist: titles.map((title, index) => ({
      title,
      isEncore: index >= titles.length - 2,
      isCover: false,
    })),
  };
}

function openerWhoMadeIt(
  today: Day,
  name: string,
  daysAgo: number,
): ConcertDraft[] {
  return [
    concertDraft({
      artist: 'Shame',
      acts: [{name, role: 'support', setlist: []}],
      venue: UNPLACED_CLUB,
      date: shiftDay(today, -daysAgo),
      familiarity: 'new',
      rating: 4,
    }),
    concertDraft({
      artist: name,
      venue: ARENA,
      date: shiftDay(today, -daysAgo / 8),
      familiarity: 'fan',
      rating: 5,
    }),
  ];
}

function festivalWeekend(
  dice: Dice,
  {id, startDate}: PastFestival,
): ConcertDraft[] {
  return dice
    .several([...OTHER_HEADLINERS, ...OPENERS], 8)
    .map((artist, index) =>
      concertDraft({
        type: 'festivalSet',
        artist,
        festivalId: id,
        venue: FESTIVAL_FIELD,
        date: shiftDay(startDate, Math.floor(index / 3)),
        setTime: `${16 + (index % 3) * 3}:00`,
        familiarity: dice.pick(['new', 'casual', 'fan']),
        rating: dice.pick([5, 4, 3, null]),
        companions: ['Priya', 'Femi'],
      }),
    );
}
