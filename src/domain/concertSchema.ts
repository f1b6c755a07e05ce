import {z} from 'zod';
import {
  ACT_ROLES,
  CONCERT_SOURCES,
  CONCERT_TYPES,
  FAMILIARITIES,
} from './concert';
import {isCountry} from './countries';
import {isClockTime, isConcertDate} from './dates';
import {isCurrency, MAX_PRICE_MINOR} from './money';
import {tidyName} from './names';
import {VENUE_TIERS} from './venue';

// What a show may hold, whichever way it reaches the diary. The messages are shown to the user.

const MAX_NAME_LENGTH = 200;
const MAX_SETLIST_SONGS = 200;
export const MAX_PHOTOS = 50;
const MAX_PEOPLE = 100;

export const optionalNameSchema = z
  .string()
  .overwrite(tidyName)
  .max(
    MAX_NAME_LENGTH,
    `A name can have ${MAX_NAME_LENGTH} characters at most.`,
  );

export function nameSchema(whenBlank: string): z.ZodString {
  return optionalNameSchema.min(1, whenBlank);
}

export const clockTimeSchema = z
  .string()
  .refine(isClockTime, 'That isn’t a time of day.');

const LATITUDE = 'Latitude is a number from −90 to 90.';
const LONGITUDE = 'Longitude is a number from −180 to 180.';
const CAPACITY = 'Capacity is a whole number from 1 to 5,000,000.';

export const venueSchema = z.object({
  name: nameSchema('Give the venue a name.'),
  city: nameSchema('Name the city.').nullable(),
  country: z
    .string()
    .refine(
      (code): boolean => isCountry(code),
      'Choose a country from the list.',
    )
    .nullable(),
  lat: z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE).nullable(),
  lng: z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE).nullable(),
  capacity: z
    .int(CAPACITY)
    .min(1, CAPACITY)
    .max(5_000_000, CAPACITY)
    .nullable(),
  pickedTier: z.enum(VENUE_TIERS).nullable(),
});

export const setlistSchema = z
  .array(
    z.object({
      title: nameSchema('Give each song a title.'),
      isEncore: z.boolean(),
      isCover: z.boolean(),
    }),
  )
  .max(
    MAX_SETLIST_SONGS,
    `A setlist can have ${MAX_SETLIST_SONGS} songs at most.`,
  );

const actSchema = z.object({
  name: nameSchema('Give each act a name.'),
  role: z.enum(ACT_ROLES),
  setlist: setlistSchema,
});

const RATING = 'A rating is 1 to 5 stars.';

export const concertSchema = z.object({
  type: z.enum(CONCERT_TYPES),
  artist: nameSchema('Who did you see? Add the artist.'),
  setlist: setlistSchema,
  acts: z
    .array(actSchema)
    .max(MAX_PEOPLE, `A show can have ${MAX_PEOPLE} other acts at most.`),
  venue: venueSchema.nullable(),
  festivalId: z.string().nullable(),
  date: z
    .string()
    .min(1, 'When was it? Choose a date.')
    .refine(isConcertDate, 'Use a real date from 1900 to 2099.'),
  doorsTime: clockTimeSchema.nullable(),
  setTime: clockTimeSchema.nullable(),
  familiarity: z.enum(FAMILIARITIES, 'Choose how well you knew them.'),
  rating: z.int(RATING).min(1, RATING).max(5, RATING).nullable(),
  moodNote: z
    .string()
    .trim()
    .max(10_000, 'A note can have 10,000 characters at most.')
    .nullable(),
  priceMinor: z
    .int()
    .min(0, 'A price can’t be less than 0.')
    .max(MAX_PRICE_MINOR, 'That price is too high.')
    .nullable(),
  currency: z
    .string()
    .refine(
      (code): boolean => isCurrency(code),
      'Choose a currency from the list.',
    )
    .nullable(),
  companions: z
    .array(nameSchema('Give each companion a name.'))
    .max(MAX_PEOPLE, `A show can have ${MAX_PEOPLE} companions at most.`),
  photos: z
    .array(z.object({id: z.string(), cropJson: z.string().nullable()}))
    .max(MAX_PHOTOS, `A show can have ${MAX_PHOTOS} photos at most.`),
  source: z.enum(CONCERT_SOURCES),
  cancelled: z.boolean(),
  markedSeen: z.boolean(),
});
