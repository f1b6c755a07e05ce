import {z} from 'zod';
import {parsePrice, priceText} from '../../../../domain/money';
import {
  festivalSchema,
  type Festival,
  type FestivalDraft,
} from '../../../../domain/plans/festival';
import {placeSchema, placeValuesOf, venueFrom} from './placeValues';

const fieldsSchema = placeSchema.extend({
  name: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  price: z.string(),
  currency: z.string(),
});
type FestivalValues = z.input<typeof fieldsSchema>;

export function festivalFormSchema(
  decimalMark: string,
): z.ZodType<FestivalDraft, FestivalValues> {
  return fieldsSchema
    .transform((values, context): FestivalDraft => {
      const price = parsePrice(values.price, values.currency, decimalMark);
      if ('problem' in price) {
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: price.problem,
        });
        return z.NEVER;
      }
      return {...values, venue: venueFrom(values), priceMinor: price.minor};
    })
    .pipe(festivalSchema);
}

export function festivalValuesOf(
  festival: Festival | undefined,
  usualCurrency: string,
  decimalMark: string,
): FestivalValues {
  const {
    name = '',
    startDate = '',
    endDate = '',
    venue = null,
    priceMinor: minor = null,
  } = festival ?? {};
  const currency = festival?.currency ?? usualCurrency;
  const price =
    minor === null
      ? ''
      : priceText({minor, currency}).replace('.', decimalMark);
  return {name, startDate, endDate, price, currency, ...placeValuesOf(venue)};
}
