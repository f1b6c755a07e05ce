import {uniq} from 'es-toolkit/array';
import type {ConcertDraft} from '../../src/domain/concert';
import {clockTimeAt, shiftDay, yearOf, type Day} from '../../src/domain/dates';
import {
  daysOf,
  type FestivalDates,
  type SetDraft,
} from '../../src/domain/plans/festival';
import {venueNamed} from '../../src/domain/venue';
import {stageVenue} from '../../src/storage/concerts/stageConcert';
import {stageSets} from '../../src/storage/festivals/saveSets';
import type {Change} from '../../src/storage/records/Change';
import {
  FESTIVAL_ACTS,
  FESTIVAL_FIELD,
  OPENERS,
  OTHER_HEADLINERS,
  SONGS_BY_HEADLINER,
} from './catalogue';
import {Dice} from './Dice';

export type SampleShow = ConcertDraft & {id: string};
export type PastFestival = FestivalDates & {id: string};

export const DAYS_TO_FESTIVAL = 22;
export const COMING_FESTIVAL = 'Harbour Lights';
const STAGES = ['Main', 'Big Top', 'Boatyard', 'Chapel', 'Pier'];
const SETS_A_STAGE = 6;

export function pastFestivals(today: Day): PastFestival[] {
  return [1, 3, 8]
    .map(yearsAgo => Number(yearOf(today)) - yearsAgo)
    .map(year => ({
      id: `sample-festival-${year}`,
      startDate: `${year}-08-21`,
      endDate: `${year}-08-23`,
    }));
}

/** The festivals of the sample's logged sets, and a made-up one to come with a full timetable. */
export function stageSampleFestivals(
  change: Change,
  shows: SampleShow[],
  today: Day,
): void {
  for (const {id, ...dates} of pastFestivals(today)) {
    const venueId = stageVenue(change, FESTIVAL_FIELD);
    change.set('festival', id, {
      name: 'Green Man',
      ...dates,
      venueId,
      priceMinor: 23500,
      currency: 'GBP',
    });
    const sets = shows
      .filter(show => show.festivalId === id)
      .map(({id: concertId, artist, date, setTime}, index) => ({
        id: `${concertId}-set`,
        concertId,
        draft: {
          artist,
          stage: index % 2 ? 'Far Out' : 'Mountain',
          day: date,
          start: setTime,
          end: null,
        },
      }));
    stageSets(change, {id, ...dates, stages: []}, sets);
    sets.forEach(set =>
      change.set('festivalSet', set.id, {concertId: set.concertId}),
    );
  }
  stageComingFestival(change, shiftDay(today, DAYS_TO_FESTIVAL));
}

function stageComingFestival(change: Change, startDate: Day): void {
  const id = 'sample-festival-coming';
  const dates = {startDate, endDate: shiftDay(startDate, 2)};
  const venueId = stageVenue(
    change,
    venueNamed('The Old Docks', {city: 'Bristol', country: 'GB'}),
  );
  change.set('festival', id, {
    name: COMING_FESTIVAL,
    ...dates,
    venueId,
    priceMinor: 18900,
    currency: 'GBP',
  });

  const dice = new Dice(5);
  const sets = timetable(dice, daysOf(dates)).map((draft, index) => ({
    id: `${id}-${index}`,
    draft,
  }));
  stageSets(change, {id, ...dates, stages: STAGES}, sets);
  sets
    .filter(() => dice.chance(24))
    .forEach(set => change.set('festivalSet', set.id, {planned: true}));
}

function timetable(dice: Dice, days: Day[]): SetDraft[] {
  const everyone = uniq([
    ...Object.keys(SONGS_BY_HEADLINER),
    ...OTHER_HEADLINERS,
    ...OPENERS,
    ...FESTIVAL_ACTS,
  ]);
  const acts = dice.several(
    everyone,
    days.length * STAGES.length * SETS_A_STAGE,
  );
  return STAGES.flatMap(stage =>
    days.flatMap(day => {
      let end = 16 * 60 + dice.between(0, 4) * 15;
      return acts.splice(0, SETS_A_STAGE).map(artist => {
        const start = end + 30;
        end = start + dice.pick([45, 60, 60, 75]);
        return {
          artist,
          stage,
          day,
          start: clockTimeAt(start),
          end: clockTimeAt(end),
        };
      });
    }),
  );
}
