import { z } from 'zod';
import { create } from 'zustand';
import { idSchema, stampSchema, type WeddingRecord } from '../../domain/wedding/schemas';
import { hasFullAccess } from '../../domain/tiers/tiers';
import type { ApiFailureCode } from '../../shared/services/api';
import { currentTier, useTier } from '../billing/entitlementStore';
import { persistStore } from '../persistence/storage';
import { removeServerCopy } from './serverCopies';

export const SYNC_METADATA_KEY = 'sync';

const metadataSchema = z.object({
  isOn: z.boolean(),
  /** Null until this device has first synced. */
  installId: z.string().nullable(),
  /**
   * For each wedding that the server may have, its `localVersion` at the last complete sync. Null while an upload
   * is unconfirmed.
   */
  agreed: z.record(idSchema, z.string().nullable()),
  /** The last server revision that this device has processed, for each wedding. */
  revisions: z.record(idSchema, stampSchema).default({}),
  /** The server's delete markers, as last listed. */
  deleted: z.record(idSchema, stampSchema).default({}),
  unsentDeletes: z.array(idSchema),
  /**
   * Weddings opened from a wedding file and not yet uploaded. Sync uploads them even if the server has them as
   * deleted.
   */
  reopened: z.array(idSchema).default([]),
});

export const useSyncMetadata = create<z.infer<typeof metadataSchema>>(() => ({
  isOn: false,
  installId: null,
  agreed: {},
  revisions: {},
  deleted: {},
  unsentDeletes: [],
  reopened: [],
}));

export const loadSyncMetadata = persistStore(SYNC_METADATA_KEY, useSyncMetadata, metadataSchema);

export function setAgreed(id: string, version: string | null): void {
  const { agreed } = useSyncMetadata.getState();
  if (agreed[id] !== version) useSyncMetadata.setState({ agreed: { ...agreed, [id]: version } });
}

const without = (ids: string[], id: string): string[] => ids.filter((other) => other !== id);

export const markReopened = (id: string): void =>
  useSyncMetadata.setState(({ reopened, unsentDeletes }) => ({
    reopened: [...without(reopened, id), id],
    unsentDeletes: without(unsentDeletes, id),
  }));

/** Call this once the server has the wedding. A reopened wedding then stops overriding deletes. */
export function markSent(id: string): void {
  const { reopened, deleted } = useSyncMetadata.getState();
  const { [id]: _overruled, ...others } = deleted;
  if (reopened.includes(id)) useSyncMetadata.setState({ reopened: without(reopened, id), deleted: others });
}

export function setRevision(id: string, revision: string): void {
  const { revisions } = useSyncMetadata.getState();
  if (revisions[id] !== revision) useSyncMetadata.setState({ revisions: { ...revisions, [id]: revision } });
}

/** For a wedding that has left this device. Its revision stays, so that only a new edit of it is fetched. */
export async function stopTracking(id: string): Promise<void> {
  const { [id]: dropped, ...agreed } = useSyncMetadata.getState().agreed;
  if (dropped !== undefined) useSyncMetadata.setState({ agreed });
  await removeServerCopy(id);
}

/** Whether sync would delete a wedding that had this id. */
export function isDeletedInGroup(id: string): boolean {
  const { deleted, unsentDeletes, reopened } = useSyncMetadata.getState();
  return unsentDeletes.includes(id) || (id in deleted && !reopened.includes(id));
}

export const isSynced = (wedding: WeddingRecord): boolean => wedding.syncEnabled && !wedding.isDemo;

export const isSyncActive = (): boolean => useSyncMetadata.getState().isOn && hasFullAccess(currentTier());

/** Whether the server may hold weddings from this device. */
export const useHasSynced = (): boolean => useSyncMetadata((metadata) => metadata.installId !== null);

export interface SyncProblem {
  /** `device` is a failure of this device's storage. */
  code: ApiFailureCode | 'device';
  /** Set when the server refuses one wedding, and the others carry on. */
  weddingName?: string;
  /** Which limit that wedding is over. */
  limit?: 'moments' | 'tracks';
}

export const useSyncProgress = create<{ isBehind: boolean; problem: SyncProblem | null }>(() => ({
  isBehind: true,
  problem: null,
}));

export type SyncStatus = 'locked' | 'off' | 'paused' | 'syncing' | 'upToDate';

export function useSyncStatus(): SyncStatus {
  const tier = useTier();
  const isOn = useSyncMetadata((metadata) => metadata.isOn);
  return useSyncProgress(({ isBehind, problem }) => {
    // If sync was on when the plan lapsed, it shows as paused, so that the user notices.
    if (!hasFullAccess(tier)) return isOn ? 'paused' : 'locked';
    if (!isOn) return 'off';
    if (problem) return 'paused';
    return isBehind ? 'syncing' : 'upToDate';
  });
}
