import type {Billing} from '../services/billing';

/** Billing where no store can be reached: nothing is on sale, and the trial still works. */
export const noStoreBilling: Billing = {
  getOffer: async () => null,
  purchase: async () => 'refused',
  restore: async () => ({isSubscriber: false}),
  entitlement: async () => ({isSubscriber: false}),
};
