import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '../wedding/schemas';

export type ProPeriod = NonNullable<Entitlement['renewal']>;

const MONTHS: Record<ProPeriod, number> = { monthly: 1, yearly: 12 };
const FREE_MONTHS = 1;

export const withFullAccess = (entitlement: Entitlement): Entitlement => ({
  ...entitlement,
  tier: entitlement.tier === 'pro' ? 'pro' : 'full',
  ownsFullAccess: true,
});

/** The first start is a free month. Choosing again while Pro runs changes only how it renews. */
export function withPro(entitlement: Entitlement, renewal: ProPeriod, now: Date): Entitlement {
  if (entitlement.tier === 'pro') return { ...entitlement, renewal };
  const proExpiresAt = addMonths(now, entitlement.trialUsed ? MONTHS[renewal] : FREE_MONTHS).toISOString();
  return { ...entitlement, tier: 'pro', proExpiresAt, trialUsed: true, renewal };
}

/** Pro runs on to the end of its period. */
export const withoutRenewal = ({ renewal: _renewal, ...entitlement }: Entitlement): Entitlement =>
  entitlement;

/** Renews a subscription that was not cancelled, as many times as it takes to end after `now`. */
export function renewed(entitlement: Entitlement, now: Date): Entitlement {
  const { renewal, proExpiresAt } = entitlement;
  if (!renewal || proExpiresAt === null) return entitlement;
  let end = new Date(proExpiresAt);
  while (end <= now) end = addMonths(end, MONTHS[renewal]);
  return { ...entitlement, proExpiresAt: end.toISOString() };
}
