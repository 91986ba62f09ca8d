import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '../wedding/schemas';

export type ProPeriod = NonNullable<Entitlement['renewal']>;

const MONTHS: Record<ProPeriod, number> = { monthly: 1, yearly: 12 };
const FREE_MONTHS = 1;

export const withFullAccess = (held: Entitlement): Entitlement => ({
  ...held,
  tier: held.tier === 'pro' ? 'pro' : 'full',
  ownsFullAccess: true,
});

/** The first start is a free month. Choosing again while Pro runs changes only how it renews. */
export function withPro(held: Entitlement, renewal: ProPeriod, now: Date): Entitlement {
  if (held.tier === 'pro') return { ...held, renewal };
  const proExpiresAt = addMonths(now, held.trialUsed ? MONTHS[renewal] : FREE_MONTHS).toISOString();
  return { ...held, tier: 'pro', proExpiresAt, trialUsed: true, renewal };
}

/** Pro runs on to the end of its period. */
export const withoutRenewal = ({ renewal: _renewal, ...held }: Entitlement): Entitlement => held;

/** Carries a subscription that was not cancelled into the period that holds `now`. */
export function renewed(held: Entitlement, now: Date): Entitlement {
  const { renewal, proExpiresAt } = held;
  if (!renewal || proExpiresAt === null) return held;
  let end = new Date(proExpiresAt);
  while (end <= now) end = addMonths(end, MONTHS[renewal]);
  return { ...held, proExpiresAt: end.toISOString() };
}
