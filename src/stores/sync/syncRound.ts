import type { Revisions } from '../../domain/api/api';
import type { Wedding } from '../../domain/wedding/schemas';
import { api, failureCodeOf } from '../../shared/services/api';
import { noteServerTime } from '../persistence/serverClock';
import { useSettings } from '../persistence/settingsStore';
import { getWedding, getWeddings, localVersionOf } from '../weddings/weddingsStore';
import {
  isDeletedInGroup,
  isSynced,
  setRevision,
  stopTracking,
  useLedger,
  type SyncProblem,
} from './syncState';
import { syncWedding } from './syncWedding';
import { takeDelete } from './takeRemote';
import type { Turn } from './turn';

/** A wedding that was too large is not tried again until it changes on one side. */
const tooLarge = new Map<string, { ours?: Wedding; listed?: string; problem: SyncProblem }>();

export const isUnsent = (wedding: Wedding): boolean =>
  isSynced(wedding) && useLedger.getState().agreed[wedding.id] !== localVersionOf(wedding.id);

async function sendDelete(id: string, turn: Turn): Promise<void> {
  await turn();
  await api.weddings.remove(id).catch((error: unknown) => {
    // A full group refuses only a marker for a wedding that it never held.
    if (failureCodeOf(error) !== 'storage_full') throw error;
  });
}

async function sendDeletes(turn: Turn): Promise<void> {
  for (const id of useLedger.getState().unsentDeletes) {
    await sendDelete(id, turn);
    await stopTracking(id);
    useLedger.setState(({ unsentDeletes }) => ({
      unsentDeletes: unsentDeletes.filter((other) => other !== id),
    }));
  }
}

async function takeDeletes(listing: Revisions, turn: Turn): Promise<void> {
  const before = useLedger.getState().deleted;
  const deleted = { ...listing.deleted };
  for (const [id, deletedAt] of Object.entries(before)) {
    // Only a server restored from an older copy holds a wedding from before its delete.
    if ((listing.weddings[id] ?? deletedAt) >= deletedAt) continue;
    await sendDelete(id, turn);
    deleted[id] = deletedAt;
  }
  if (JSON.stringify(deleted) !== JSON.stringify(before)) useLedger.setState({ deleted });
  const { agreed } = useLedger.getState();
  for (const id of Object.keys(deleted)) if (id in agreed || getWedding(id)) await takeDelete(id, turn);
}

function differs(id: string, listed: string | undefined): boolean {
  const { agreed, revisions } = useLedger.getState();
  const ours = getWedding(id);
  // One that is tracked but not here was lost without being deleted, as after damage to the storage.
  return !listed || listed !== revisions[id] || (ours ? isUnsent(ours) : id in agreed);
}

async function syncIfNeeded(id: string, listed: string | undefined, turn: Turn): Promise<SyncProblem | null> {
  const ours = getWedding(id);
  if (ours && !isSynced(ours)) {
    if (listed) setRevision(id, listed);
    return null;
  }
  if (isDeletedInGroup(id) || !differs(id, listed)) return null;
  const refused = tooLarge.get(id);
  if (refused && refused.ours === ours && refused.listed === listed) return refused.problem;
  const problem = await syncWedding(id, listed, turn);
  if (problem?.code.endsWith('too_large')) tooLarge.set(id, { ours, listed, problem });
  else tooLarge.delete(id);
  return problem;
}

/** One exchange with the server. Every step can be repeated. Resolves to the refusal of a wedding, if any. */
export async function runRound(turn: Turn): Promise<SyncProblem | null> {
  await turn();
  const installId = await api.install.identify();
  if (installId !== useLedger.getState().installId) useLedger.setState({ installId });
  await sendDeletes(turn);
  await turn();
  const askedAt = Date.now();
  const listing = await api.weddings.revisions();
  noteServerTime(listing.now, askedAt);
  await takeDeletes(listing, turn);

  const ids = [...Object.keys(listing.weddings), ...getWeddings().map(({ id }) => id)];
  // The wedding in use goes first, since Go Live may be waiting for it.
  const inUse = ids.filter((id) => id === useSettings.getState().activeWeddingId);
  let problem: SyncProblem | null = null;
  for (const id of new Set([...inUse, ...ids])) {
    await turn();
    problem = (await syncIfNeeded(id, listing.weddings[id], turn)) ?? problem;
  }
  return problem;
}
