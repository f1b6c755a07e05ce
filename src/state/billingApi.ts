import {Refusal} from '../domain/Refusal';
import type {Entitlement, Offer, PurchaseOutcome} from '../services/billing';
import type {Diary} from '../storage/Diary';
import {readSettings, saveSettings, startTrial} from '../storage/settings';
import {api, run} from './api';

function storeUnreachable(): never {
  throw new Refusal(
    'unavailable',
    'The store can’t be reached. Check your connection and try again.',
  );
}

/** Keeps the store's answer for use offline. */
export async function keepEntitlement(
  diary: Diary,
  {isSubscriber}: Entitlement,
): Promise<void> {
  if ((await readSettings(diary)).isSubscriber !== isSubscriber) {
    await saveSettings(diary, {isSubscriber, hasSubscribed: true});
  }
}

export const billingApi = api.injectEndpoints({
  endpoints: build => ({
    getOffer: build.query<Offer | null, void>({
      queryFn: run(({services}) =>
        services.billing.getOffer().catch(storeUnreachable),
      ),
    }),
    startTrial: build.mutation<void, void>({
      queryFn: run(({diary}) => startTrial(diary)),
    }),
    purchase: build.mutation<PurchaseOutcome, void>({
      queryFn: run(async ({diary, services}) => {
        const outcome = await services.billing
          .purchase()
          .catch(storeUnreachable);
        if (outcome === 'purchased') {
          await keepEntitlement(diary, {isSubscriber: true});
        }
        return outcome;
      }),
    }),
    restorePurchase: build.mutation<Entitlement, void>({
      queryFn: run(async ({diary, services}) => {
        const entitlement = await services.billing
          .restore()
          .catch(storeUnreachable);
        await keepEntitlement(diary, entitlement);
        return entitlement;
      }),
    }),
  }),
});

export const {
  useGetOfferQuery,
  useStartTrialMutation,
  usePurchaseMutation,
  useRestorePurchaseMutation,
} = billingApi;
