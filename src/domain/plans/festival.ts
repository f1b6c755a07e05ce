import {range} from 'es-toolkit/math';
import {z} from 'zod';
import {clockTimeSchema, concertSchema, nameSchema} from '../concertSchema';
import {daysBetween, isDay, shiftDay, type Day} from '../dates';
import type {Formatter} from '../format';
import type {Venue} from '../venue';
import {joinKnown} from '../words';
import {problemWithTimes, timesLabel, type SetTimes} from './setTimes';

export const MAX_FESTIVAL_DAYS = 31;
export const MAX_FESTIVAL_SETS = 10_000;

export const festivalSchema = concertSchema
  .pick({venue: true, priceMinor: true, currency: true})
  .extend({
    name: nameSchema('Give the festival a name.'),
    startDate: z.string().refine(isDay, 'Choose the first day.'),
    endDate: z.string().refine(isDay, 'Choose the last day.'),
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first.',
  })
  .refine(
    ({startDate, endDate}) =>
      daysBetween(startDate, endDate) < MAX_FESTIVAL_DAYS,
    {
      path: ['endDate'],
      error: `A festival can last ${MAX_FESTIVAL_DAYS} days at most.`,
    },
  )
  .refine(
    ({priceMinor, currency}) => priceMinor === null || currency !== null,
    'A price needs a currency.',
  );
export type FestivalDraft = z.infer<typeof festivalSchema>;

export interface Festival extends FestivalDraft {
  id: string;
  venueId: string | null;
  venue: Venue | null;
  stages: string[];
}

export type FestivalDates = Pick<Festival, 'startDate' | 'endDate'>;

/** Only the artist is needed, since a line-up is announced long before its times. */
export const setSchema = z
  .object({
    artist: nameSchema('Who is playing? Add the artist.'),
    stage: nameSchema('Name the stage.').nullable(),
    /** The festival day: a set at 00:30 on Sunday has Saturday's date. */
    day: z.string().nullable(),
    start: clockTimeSchema.nullable(),
    end: clockTimeSchema.nullable(),
  })
  .superRefine((set, context) => {
    const message = problemWithTimes(set);
    if (message) {
      context.addIssue({code: 'custom', path: ['end'], message});
    }
  });
export type SetDraft = z.infer<typeof setSchema>;

export interface FestivalSet extends SetDraft, SetTimes {
  id: string;
  festivalId: string;
  artistId: string;
  planned: boolean;
  /** It was planned, and a newer timetable no longer has it. */
  dropped: boolean;
  /** Its show, once it is marked as seen. */
  concertId: string | null;
}

export function daysOf({startDate, endDate}: FestivalDates): Day[] {
  return range(daysBetween(startDate, endDate) + 1).map(days =>
    shiftDay(startDate, days),
  );
}

export function isDuring(
  {startDate, endDate}: FestivalDates,
  day: Day,
): boolean {
  return startDate <= day && day <= endDate;
}

/** A seen set counts as attended at once, so it waits for its day. One with no day waits for the festival's first. */
export function hasDayCome(
  {startDate}: FestivalDates,
  day: Day | null,
  today: Day,
): boolean {
  return (day ?? startDate) <= today;
}

/** "Sat 21 · 19:00–20:00 · Mountain" */
export function whenAndWhere(set: SetDraft, format: Formatter): string {
  return joinKnown([
    set.day && format.dayInMonth(set.day),
    timesLabel(set, format) ?? 'No time yet',
    set.stage,
  ]);
}
