import type {z} from 'zod';
import {optionalNameSchema} from '../../../../domain/concertSchema';
import {
  bucketItemSchema,
  type BucketItem,
  type BucketItemDraft,
} from '../../../../domain/plans/bucket';
import type {BucketKind} from '../../../../domain/records';
import {venueNamed} from '../../../../domain/venue';
import {placeSchema, placeValuesOf, venueFrom} from './placeValues';

/** Each kind of goal keeps its name in a field of its own. */
const NAME_FIELDS = {
  artist: 'artist',
  venue: 'venueName',
  festival: 'festival',
} as const;

export const goalFormSchema = bucketItemSchema
  .pick({kind: true, targetYear: true})
  .extend({
    ...placeSchema.shape,
    artist: optionalNameSchema,
    festival: optionalNameSchema,
  })
  .transform((values, context): BucketItemDraft => {
    const {kind, targetYear} = values;
    const label = values[NAME_FIELDS[kind]];
    if (!label) {
      context.addIssue({
        code: 'custom',
        path: [NAME_FIELDS[kind]],
        message: `Name the ${kind}.`,
      });
    }
    return {
      kind,
      label,
      targetYear,
      venue: kind === 'venue' ? venueFrom(values) : null,
    };
  });

export function goalValuesOf(
  kind: BucketKind,
  item?: BucketItem,
): z.input<typeof goalFormSchema> {
  const {label = '', city = null, targetYear = null} = item ?? {};
  return {
    kind,
    targetYear,
    artist: kind === 'artist' ? label : '',
    festival: kind === 'festival' ? label : '',
    ...placeValuesOf(kind === 'venue' ? venueNamed(label, {city}) : null),
  };
}
