import type {Billing, Entitlement, PurchaseOutcome} from '../services/billing';

/** The native module in modules/store-billing. */
export interface StoreKit {
  /** Null if the App Store has no such subscription. `months` is 0 for a period of days or weeks. */
  readProduct(id: string): Promise<{price: string; months: number} | null>;
  purchase(id: string): Promise<PurchaseOutcome>;
  /** Asks the App Store for the account's purchases, which may mean signing in. */
  sync(): Promise<void>;
  /** From StoreKit's own copy of the purchases, so it also answers offline. */
  isEntitled(id: string): Promise<boolean>;
}

const APPLE_STANDARD_TERMS =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

const PERIODS = new Map([
  [1, 'month' as const],
  [12, 'year' as const],
]);

export function storeKitBilling(
  store: StoreKit,
  productId: string,
  privacyUrl?: string,
): Billing {
  const legalPages = [
    {title: 'Terms of use', url: APPLE_STANDARD_TERMS},
    ...(privacyUrl ? [{title: 'Privacy policy', url: privacyUrl}] : []),
  ];
  const entitlement = async (): Promise<Entitlement> => ({
    isSubscriber: await store.isEntitled(productId),
  });
  return {
    async getOffer() {
      const product = await store.readProduct(productId);
      const period = product && PERIODS.get(product.months);
      // No offer is better than a price beside the wrong period.
      return product && period
        ? {price: product.price, period, legalPages}
        : null;
    },
    purchase: () => store.purchase(productId),
    restore: () => store.sync().then(entitlement),
    entitlement,
  };
}
