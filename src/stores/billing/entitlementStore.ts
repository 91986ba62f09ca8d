import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { entitlementSchema } from '../../domain/wedding/schemas';
import type { Entitlement, Tier } from '../../domain/wedding/schemas';
import { FREE_ENTITLEMENT } from '../../domain/tiers/tiers';
import { purchaseText } from '../../i18n/purchase';
import { billing } from '../../shared/services/billing';
import { showToast } from '../../shared/services/toast';
import { onForeground } from '../../shared/utils/onForeground';
import { whenNotLive } from '../liveGate';
import { persistStore } from '../persistence/storage';

/** A long wait is split into days, since `setTimeout` overflows at about 25 days. */
const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

/** The current entitlement. It follows Billing, but does not change during Live Mode. */
export const useEntitlement = create<Entitlement>(() => FREE_ENTITLEMENT);

export const currentTier = (): Tier => useEntitlement.getState().tier;

export const useTier = (): Tier => useEntitlement((entitlement) => entitlement.tier);

const loadStored = persistStore('entitlement', useEntitlement, entitlementSchema);

function adopt(entitlement: Entitlement): void {
  if (!shallow(entitlement, useEntitlement.getState())) useEntitlement.setState(entitlement, true);
}

export async function loadEntitlement(): Promise<void> {
  await loadStored();
  billing.open(useEntitlement.getState());
  adopt(await billing.getEntitlement());
}

async function refreshEntitlement(): Promise<void> {
  await whenNotLive();
  adopt(await billing.getEntitlement());
}

/** Follows purchases, renewals and the end of a subscription. */
export function watchEntitlement(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refresh = (): void => void refreshEntitlement();

  function awaitExpiry(): void {
    clearTimeout(timer);
    const { tier, proExpiresAt } = useEntitlement.getState();
    if (tier !== 'pro' || proExpiresAt === null) return;
    const leftMs = Date.parse(proExpiresAt) - Date.now();
    timer = setTimeout(leftMs > 0 ? awaitExpiry : refresh, Math.min(leftMs, LONGEST_WAIT_MS));
  }

  awaitExpiry();
  const stops = [
    () => clearTimeout(timer),
    useEntitlement.subscribe(awaitExpiry),
    billing.onChange(refresh),
    onForeground(refresh),
  ];
  return () => stops.forEach((stop) => stop());
}

export async function restorePurchase(): Promise<void> {
  const restored = await billing.restore();
  adopt(restored);
  showToast(purchaseText.restored[restored.tier], restored.tier === 'free' ? 'info' : 'success');
}
