import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {
  optionalNameSchema,
  venueSchema,
} from '../../../../domain/concertSchema';
import {parseCoordinates} from '../../../../domain/coordinates';
import type {VenueDraft} from '../../../../domain/venue';

/** "20,000", "20.000" and "20 000" are all twenty thousand. */
export function typedCapacity(text: string): number | null {
  const digits = text.trim().replace(/[\s.,'’](?=\d{3}(\D|$))/g, '');
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const venueFormSchema = venueSchema
  .pick({name: true, country: true, pickedTier: true})
  .extend({
    city: optionalNameSchema,
    capacity: z
      .string()
      .transform(typedCapacity)
      .pipe(venueSchema.shape.capacity),
    coordinates: z
      .string()
      .refine(
        text => text.trim() === '' || parseCoordinates(text) !== null,
        'Give a latitude (−90 to 90) and a longitude (−180 to 180), like 52.3622, 4.8838.',
      ),
  })
  .transform(({city, coordinates, ...venue}): VenueDraft => ({
    ...venue,
    city: city || null,
    ...(parseCoordinates(coordinates) ?? {lat: null, lng: null}),
  }));

export type VenueFormValues = z.input<typeof venueFormSchema>;
export type VenueControl = Control<VenueFormValues, unknown, VenueDraft>;

export function venueFormValues({
  name,
  city,
  country,
  capacity,
  pickedTier,
  lat,
  lng,
}: VenueDraft): VenueFormValues {
  return {
    name,
    city: city ?? '',
    country,
    capacity: capacity === null ? '' : String(capacity),
    pickedTier,
    coordinates: lat === null ? '' : `${lat}, ${lng}`,
  };
}
