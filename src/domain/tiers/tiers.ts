import type { Entitlement, Tier, Wedding } from '../wedding/schemas';

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  proExpiresAt: null,
  trialUsed: false,
  ownsFullAccess: false,
  renewal: undefined,
};

/** The tier in force, allowing for a Pro licence that has run out. */
export function tierAt(entitlement: Entitlement, now: Date): Tier {
  const { tier, proExpiresAt, ownsFullAccess } = entitlement;
  const hasLapsed = tier === 'pro' && proExpiresAt !== null && proExpiresAt <= now.toISOString();
  if (!hasLapsed) return tier;
  return ownsFullAccess ? 'full' : 'free';
}

export const hasFullAccess = (tier: Tier): boolean => tier !== 'free';

export const ownWeddings = (weddings: Wedding[]): Wedding[] => weddings.filter((wedding) => !wedding.isDemo);

export const canAddWedding = (tier: Tier, weddings: Wedding[]): boolean =>
  tier === 'pro' || ownWeddings(weddings).length === 0;

/** Below Pro one wedding is editable: the chosen one or, in the instant before one is chosen, the oldest. */
export function canEditWedding(
  wedding: Wedding,
  tier: Tier,
  weddings: Wedding[],
  chosenId: string | null,
): boolean {
  if (tier === 'pro' || wedding.isDemo) return true;
  const candidates = ownWeddings(weddings);
  const editable =
    candidates.find(({ id }) => id === chosenId) ??
    candidates.reduce(
      (oldest, other) => (other.createdAt + other.id < oldest.createdAt + oldest.id ? other : oldest),
      wedding,
    );
  return editable.id === wedding.id;
}
