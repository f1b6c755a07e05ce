import {z} from 'zod';
import {ACT_ROLES} from '../../domain/concert';
import {
  clockTimeSchema,
  concertSchema,
  venueSchema,
} from '../../domain/concertSchema';
import {isDay} from '../../domain/dates';
import type {DiaryRecord, RecordKind} from '../../domain/records';

const {type, date, familiarity, rating, priceMinor, currency} =
  concertSchema.shape;
const {country, lat, lng, capacity, pickedTier} = venueSchema.shape;
const text = z.string();
const day = text.refine(isDay);
const moment = z.iso.datetime({offset: true});
const setlist = z.array(
  z.object({
    artistId: text,
    title: text,
    isEncore: z.boolean(),
    isCover: z.boolean(),
  }),
);

/** A name that ends in a slash stands for every field that starts with it. */
const FIELD_SCHEMAS: Record<RecordKind, Record<string, z.ZodType>> = {
  concert: {
    type,
    date,
    familiarity,
    rating,
    priceMinor,
    currency,
    setlist,
    artistId: text,
    venueId: text,
    festivalId: text,
    doorsTime: clockTimeSchema,
    setTime: clockTimeSchema,
    moodNote: text,
    createdAt: moment,
    'act/': z.object({role: z.enum(ACT_ROLES), position: z.number()}),
    'photo/': z.object({orderIndex: z.number(), cropJson: text.nullish()}),
    'version/': z.union([text, setlist]),
  },
  artist: {name: text, externalId: text, imageUrl: text},
  venue: {
    name: text,
    city: text,
    country,
    place: z.object({lat, lng}),
    capacity,
    pickedTier,
  },
  companion: {name: text},
  bucketItem: {
    kind: z.enum(['artist', 'venue', 'festival']),
    refId: text,
    label: text,
    targetYear: z.int(),
    doneConcertId: text,
    createdAt: moment,
  },
  songWish: {
    artistId: text,
    title: text,
    doneConcertId: text,
    createdAt: moment,
  },
  matchResult: {pool: text, winnerId: text, loserId: text, playedAt: moment},
  festival: {
    name: text,
    startDate: day,
    endDate: day,
    venueId: text,
    priceMinor,
    currency,
    stages: z.array(text),
  },
  festivalSet: {
    festivalId: text,
    artistId: text,
    stage: text,
    day,
    start: clockTimeSchema,
    end: clockTimeSchema,
    concertId: text,
  },
};

const SCHEMAS_BY_KIND = new Map(
  Object.entries(FIELD_SCHEMAS).map(([kind, schemas]) => [
    kind,
    new Map(Object.entries(schemas)),
  ]),
);

/** The first field whose value would break a screen. Fields and kinds that only a newer app knows pass. */
export function findDamagedField({
  kind,
  fields,
}: DiaryRecord): string | undefined {
  const schemas = SCHEMAS_BY_KIND.get(kind);
  return Object.keys(fields).find(name => {
    const schema = schemas?.get(name.replace(/\/.*/, '/'));
    return (
      schema && fields[name] !== null && !schema.safeParse(fields[name]).success
    );
  });
}
