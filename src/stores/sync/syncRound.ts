import type { Revisions } from '../../domain/api/api';
import type { Wedding } from '../../domain/wedding/schemas';
import { api, failureCodeOf } from '../../shared/services/api';
import { updateClockOffset } from '../persistence/serverClock';
import { useSettings } from '../persistence/settingsStore';
import { getWedding, getWeddings, localVersionOf } from '../weddings/weddingsStore';
import {
  isDeletedInGroup,
  isSynced,
  setRevision,
  stopTracking,
  useSyncMetadata,
  type SyncProblem,
} from './syncState';
import { syncWedding } from './syncWedding';
import { applyRemoteDelete } from './applyRemote';
import type { SyncCheckpoint } from './checkpoint';

/** A wedding that was too large is not tried again until it changes on one side. */
const tooLarge = new Map<string, { ours?: Wedding; listed?: string; problem: SyncProblem }>();

export const isUnsent = (wedding: Wedding): boolean =>
  isSynced(wedding) && useSyncMetadata.getState().agreed[wedding.id] !== localVersionOf(wedding.id);

async function sendDelete(id: string, checkpoint: SyncCheckpoint): Promise<void> {
  await checkpoint();
  await api.weddings.remove(id).catch((error: unknown) => {
    // A delete gets `storage_full` only if the server never had the wedding, so there is nothing to delete.
    if (failureCodeOf(error) !== 'storage_full') throw error;
  });
}

async function sendDeletes(checkpoint: SyncCheckpoint): Promise<void> {
  for (const id of useSyncMetadata.getState().unsentDeletes) {
    await sendDelete(id, checkpoint);
    await stopTracking(id);
    useSyncMetadata.setState(({ unsentDeletes }) => ({
      unsentDeletes: unsentDeletes.filter((other) => other !== id),
    }));
  }
}

async function applyRemoteDeletes(listing: Revisions, checkpoint: SyncCheckpoint): Promise<void> {
  const before = useSyncMetadata.getState().deleted;
  const deleted = { ...listing.deleted };
  for (const [id, deletedAt] of Object.entries(before)) {
    // A revision older than a known delete means that the server was restored from a backup, so the delete is sent
    // again.
    if ((listing.weddings[id] ?? deletedAt) >= deletedAt) continue;
    await sendDelete(id, checkpoint);
    deleted[id] = deletedAt;
  }
  if (JSON.stringify(deleted) !== JSON.stringify(before)) useSyncMetadata.setState({ deleted });
  const { agreed } = useSyncMetadata.getState();
  for (const id of Object.keys(deleted))
    if (id in agreed || getWedding(id)) await applyRemoteDelete(id, checkpoint);
}

function differs(id: string, listed: string | undefined): boolean {
  const { agreed, revisions } = useSyncMetadata.getState();
  const ours = getWedding(id);
  // A wedding that is tracked but not on this device was lost, as to damaged storage, so it is fetched again.
  return !listed || listed !== revisions[id] || (ours ? isUnsent(ours) : id in agreed);
}

async function syncIfNeeded(
  id: string,
  listed: string | undefined,
  checkpoint: SyncCheckpoint,
): Promise<SyncProblem | null> {
  const ours = getWedding(id);
  if (ours && !isSynced(ours)) {
    if (listed) setRevision(id, listed);
    return null;
  }
  if (isDeletedInGroup(id) || !differs(id, listed)) return null;
  const refused = tooLarge.get(id);
  if (refused && refused.ours === ours && refused.listed === listed) return refused.problem;
  const problem = await syncWedding(id, listed, checkpoint);
  if (problem?.code.endsWith('too_large')) tooLarge.set(id, { ours, listed, problem });
  else tooLarge.delete(id);
  return problem;
}

/** Syncs every wedding once. Each step is safe to repeat. If a wedding was refused, it resolves to that problem. */
export async function runRound(checkpoint: SyncCheckpoint): Promise<SyncProblem | null> {
  await checkpoint();
  const installId = await api.install.identify();
  if (installId !== useSyncMetadata.getState().installId) useSyncMetadata.setState({ installId });
  await sendDeletes(checkpoint);
  await checkpoint();
  const askedAt = Date.now();
  const listing = await api.weddings.revisions();
  updateClockOffset(listing.now, askedAt);
  await applyRemoteDeletes(listing, checkpoint);

  const ids = [...Object.keys(listing.weddings), ...getWeddings().map(({ id }) => id)];
  // The wedding in use goes first, since Go Live may be waiting for it.
  const inUse = ids.filter((id) => id === useSettings.getState().activeWeddingId);
  let problem: SyncProblem | null = null;
  for (const id of new Set([...inUse, ...ids])) {
    await checkpoint();
    problem = (await syncIfNeeded(id, listing.weddings[id], checkpoint)) ?? problem;
  }
  return problem;
}
