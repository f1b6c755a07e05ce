import {z} from 'zod';
import {nameSchema, venueSchema} from '../concertSchema';
import type {ConcertDate} from '../dates';
import type {BucketKind} from '../records';

export const BUCKET_KINDS = ['artist', 'venue', 'festival'] as const;

export const BUCKET_KIND_LABELS: Record<BucketKind, string> = {
  artist: 'Artist',
  venue: 'Venue',
  festival: 'Festival',
};

/** A show or a festival in the diary that is still to come. */
export interface Ticket {
  kind: 'concert' | 'festival';
  id: string;
  date: ConcertDate;
}

export interface BucketItem {
  id: string;
  kind: BucketKind;
  refId: string | null;
  label: string;
  city: string | null;
  targetYear: number | null;
  done: boolean;
  doneConcertId: string | null;
  doneOn: ConcertDate | null;
  ticket: Ticket | null;
  elo: number;
}

export interface SongWish {
  id: string;
  title: string;
  artist: string;
  doneConcertId: string | null;
  doneOn: ConcertDate | null;
}

const YEAR = 'Use a year from 1900 to 2099.';

export const bucketItemSchema = z.object({
  kind: z.enum(BUCKET_KINDS),
  label: nameSchema('Give it a name.'),
  /** The details of an item that is a venue. */
  venue: venueSchema.nullable(),
  targetYear: z.int(YEAR).min(1900, YEAR).max(2099, YEAR).nullable(),
});
export type BucketItemDraft = z.infer<typeof bucketItemSchema>;

export const songWishSchema = z.object({
  title: nameSchema('Which song? Add its title.'),
  artist: nameSchema('Who plays it? Add the artist.'),
});
export type SongWishDraft = z.infer<typeof songWishSchema>;
