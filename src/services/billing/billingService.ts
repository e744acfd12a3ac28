import type { Entitlement } from '../../domain/api/schemas';

export interface Offer {
  /** The price of a month, as the store writes it. */
  priceText: string;
  /** Zero once the trial is used. */
  trialDays: number;
  /** True when buying charges no money. */
  simulated: boolean;
}

/** Each call rejects, and never hangs, when the store can't be reached. `purchase` also rejects on a refusal. */
export interface BillingService {
  getOffer(): Promise<Offer>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
