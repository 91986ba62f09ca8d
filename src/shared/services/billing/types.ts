import type { Entitlement } from '../../../domain/wedding/schemas';
import type { ProPeriod } from '../../../domain/tiers/subscription';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

export interface Billing {
  /** Starts from the last stored entitlement. */
  open(lastKnown: Entitlement): void;
  getEntitlement(): Promise<Entitlement>;
  buyFull(): Promise<PurchaseOutcome>;
  startPro(period: ProPeriod): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Returns the function that stops listening. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

/** Simulates what happens outside the app, in an app store. */
export interface BillingSimulator {
  answerNextPurchase(outcome: PurchaseOutcome): void;
  cancelSubscription(): void;
  lapse(): void;
}
