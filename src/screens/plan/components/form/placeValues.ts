import {z} from 'zod';
import {optionalNameSchema} from '../../../../domain/concertSchema';
import {venueIdOf} from '../../../../domain/ids';
import {venueNamed, type VenueDraft} from '../../../../domain/venue';

/** The values that `PlaceFields` adds to a form. */
export const placeSchema = z.object({
  venueName: optionalNameSchema,
  city: optionalNameSchema,
  pickedVenue: z.custom<VenueDraft | null>(),
});
export type PlaceValues = z.infer<typeof placeSchema>;

export function placeValuesOf(venue: VenueDraft | null): PlaceValues {
  return {
    venueName: venue?.name ?? '',
    city: venue?.city ?? '',
    pickedVenue: venue,
  };
}

/** A picked venue brings its details only while the typed name and city still mean it. */
export function venueFrom({
  venueName,
  city,
  pickedVenue,
}: PlaceValues): VenueDraft | null {
  if (!venueName) {
    return null;
  }
  const typed = venueNamed(venueName, {city: city || null});
  return pickedVenue && venueIdOf(pickedVenue) === venueIdOf(typed)
    ? pickedVenue
    : typed;
}
