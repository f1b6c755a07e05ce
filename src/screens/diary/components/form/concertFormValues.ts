import {useFormContext, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {concertDraft, type ConcertDraft} from '../../../../domain/concert';
import {
  concertSchema,
  optionalNameSchema,
} from '../../../../domain/concertSchema';
import {parsePrice, priceText} from '../../../../domain/money';
import {isSameName} from '../../../../domain/names';
import type {VenueDraft} from '../../../../domain/venue';

const fieldsSchema = concertSchema.omit({priceMinor: true}).extend({
  price: z.string(),
  currency: z.string(),
  // Names typed but not yet added as chips. Save takes them too.
  typedAct: optionalNameSchema,
  typedCompanion: optionalNameSchema,
  /** Save waits for this, or photos still being copied would be left out. */
  isAddingPhotos: z.boolean(),
  /** The venue before its details were edited, if they were. */
  originalVenue: z.custom<VenueDraft | null>(),
});

export type ConcertFormValues = z.input<typeof fieldsSchema>;

export interface ConcertFormResult {
  draft: ConcertDraft;
  originalVenue: VenueDraft | null;
}

export type ConcertFormMethods = UseFormReturn<
  ConcertFormValues,
  unknown,
  ConcertFormResult
>;

export function useConcertForm(): ConcertFormMethods {
  return useFormContext<ConcertFormValues, unknown, ConcertFormResult>();
}

export function concertFormSchema(
  decimalMark: string,
): z.ZodType<ConcertFormResult, ConcertFormValues> {
  return fieldsSchema.transform(
    ({price, typedAct, typedCompanion, originalVenue, ...values}, context) => {
      const acts = typedAct
        ? [
            ...values.acts,
            {name: typedAct, role: 'support' as const, setlist: []},
          ]
        : values.acts;
      const companions = typedCompanion
        ? [...values.companions, typedCompanion]
        : values.companions;
      if (acts.some(act => isSameName(act.name, values.artist))) {
        context.addIssue({
          code: 'custom',
          path: ['acts'],
          message: `${values.artist} is already the main artist.`,
        });
      }

      const parsedPrice = parsePrice(price, values.currency, decimalMark);
      if ('problem' in parsedPrice) {
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: parsedPrice.problem,
        });
        return z.NEVER;
      }
      return {
        draft: {...values, acts, companions, priceMinor: parsedPrice.minor},
        originalVenue,
      };
    },
  );
}

/** The date and the familiarity start unset unless they are known: a guess would be saved unnoticed. */
export function startingValues(
  known: Partial<ConcertDraft>,
  usualCurrency: string,
  decimalMark: string,
): Partial<ConcertFormValues> {
  const {priceMinor, ...draft} = concertDraft({
    artist: '',
    date: '',
    familiarity: 'new',
    ...known,
  });
  const currency = draft.currency ?? usualCurrency;
  return {
    ...draft,
    familiarity: known.familiarity,
    moodNote: draft.moodNote ?? '',
    currency,
    price:
      priceMinor === null
        ? ''
        : priceText({minor: priceMinor, currency}).replace('.', decimalMark),
    typedAct: '',
    typedCompanion: '',
    isAddingPhotos: false,
    originalVenue: null,
  };
}
