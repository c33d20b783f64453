import type { OfferId } from '@meal-decider/core/billing/offers';
import type { Entitlement } from '@meal-decider/core/billing/tier';

export interface Offer {
  id: OfferId;
  /** As the seller writes it, ready to show. */
  price: string;
}

/** Whoever sells Premium. A call that fails rejects, and leaves the tier as it was. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: OfferId): Promise<Entitlement | 'cancelled'>;
  /** Brings what the account holds to this device. */
  restore(): Promise<Entitlement>;
  /** What this device holds. It needs no connection. */
  entitlement(): Promise<Entitlement>;
  /** Ends the subscription, once the person has confirmed it. */
  cancel(): Promise<void>;
}
