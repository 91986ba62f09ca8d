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

/** What a store or its customer can do, outside the app. */
export interface BillingSimulator {
  answerNextPurchase(outcome: PurchaseOutcome): void;
  cancelSubscription(): void;
  lapse(): void;
}
