import { z } from 'zod';
import { create } from 'zustand';
import { idSchema, stampSchema } from '../../domain/schemas';
import { hasFullAccess } from '../../domain/tiers';
import type { ApiFailureCode } from '../../shared/services/api';
import { currentTier, useTier } from '../billing/entitlementStore';
import { persistStore } from '../persistence/storage';

export const LEDGER_KEY = 'sync';

const ledgerSchema = z.object({
  isOn: z.boolean(),
  /** The install that the fields below describe. */
  installId: z.string().nullable(),
  cursor: stampSchema.nullable(),
  /**
   * For each wedding that the server may have, its latest stamp when both copies last agreed, or null if they
   * did not. Every edit raises that stamp, so unsent work is found again after the app is killed.
   */
  agreed: z.record(idSchema, stampSchema.nullable()),
  unsentDeletes: z.array(idSchema),
});

export const useLedger = create<z.infer<typeof ledgerSchema>>(() => ({
  isOn: false,
  installId: null,
  cursor: null,
  agreed: {},
  unsentDeletes: [],
}));

export const loadLedger = persistStore(LEDGER_KEY, useLedger, ledgerSchema);

/** `undefined` drops the wedding from the ledger. */
export function setAgreed(id: string, stamp: string | null | undefined): void {
  const { [id]: before, ...others } = useLedger.getState().agreed;
  if (before !== stamp)
    useLedger.setState({ agreed: stamp === undefined ? others : { ...others, [id]: stamp } });
}

/** Makes the next round read and compare everything. */
export function distrustLedger(): void {
  useLedger.setState(({ agreed }) => ({
    cursor: null,
    agreed: Object.fromEntries(Object.keys(agreed).map((id) => [id, null])),
  }));
}

export const isSyncActive = (): boolean => useLedger.getState().isOn && hasFullAccess(currentTier());

export interface SyncProblem {
  /** `device` is a failure of this device's storage. */
  code: ApiFailureCode | 'device';
  /** Set when the server refuses one wedding, and the others carry on. */
  weddingName?: string;
}

export const useSyncProgress = create<{ isBehind: boolean; problem: SyncProblem | null }>(() => ({
  isBehind: true,
  problem: null,
}));

export type SyncStatus = 'locked' | 'off' | 'paused' | 'syncing' | 'upToDate';

export function useSyncStatus(): SyncStatus {
  const tier = useTier();
  const isOn = useLedger((ledger) => ledger.isOn);
  return useSyncProgress(({ isBehind, problem }) => {
    if (!hasFullAccess(tier)) return 'locked';
    if (!isOn) return 'off';
    if (problem) return 'paused';
    return isBehind ? 'syncing' : 'upToDate';
  });
}
