export interface Offer {
  /** Written by the store, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
  /** The pages that the store requires beside the price. */
  legalPages?: {title: string; url: string}[];
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused' | 'pending';

export interface Entitlement {
  isSubscriber: boolean;
}

/** The app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  /** Null when the store has nothing to sell. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
