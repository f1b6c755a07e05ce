import type {
  Billing,
  Entitlement,
  Offer,
  PurchaseOutcome,
} from '../../src/services/billing';
import type {Network} from '../../src/services/device';

/** A pretend app store, which can be reached only while the network is up. */
export class FakeBilling implements Billing {
  isSubscriber = false;
  nextOutcome: PurchaseOutcome = 'purchased';
  offer: Offer | null = {price: '£14.99', period: 'year'};
  private readonly network: Network;

  constructor(network: Network) {
    this.network = network;
  }

  async getOffer(): Promise<Offer | null> {
    this.connect();
    return this.offer;
  }

  async purchase(): Promise<PurchaseOutcome> {
    this.connect();
    this.isSubscriber ||= this.nextOutcome === 'purchased';
    return this.nextOutcome;
  }

  restore(): Promise<Entitlement> {
    return this.entitlement();
  }

  async entitlement(): Promise<Entitlement> {
    this.connect();
    return {isSubscriber: this.isSubscriber};
  }

  private connect(): void {
    if (!this.network.isOnline()) {
      throw new Error('The store is unreachable.');
    }
  }
}
