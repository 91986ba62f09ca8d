import { withoutAudioStates } from '../../domain/audio/audioStates';
import { shownRecords } from '../../domain/merge/assemble';
import { changedIds, partOf } from '../../domain/merge/compare';
import { mergeWeddings } from '../../domain/merge/merge';
import { indexById } from '../../domain/wedding/records';
import { weddingSchema, type WeddingRecord } from '../../domain/wedding/schemas';
import { findExceededLimit } from '../../domain/wedding/weddingLimits';
import { api, failureCodeOf, type ApiFailureCode } from '../../shared/services/api';
import { saveNow } from '../persistence/writeQueue';
import { getWedding, localVersionOf } from '../weddings/weddingsStore';
import { readServerCopy, writeServerCopy, type ServerCopy } from './serverCopies';
import {
  isDeletedInGroup,
  isSynced,
  setAgreed,
  markSent,
  setRevision,
  useSyncMetadata,
  type SyncProblem,
} from './syncState';
import { applyRemoteDelete, applyRemoteWedding } from './applyRemote';
import type { SyncCheckpoint } from './checkpoint';

/** Refusals of one wedding, which must not hold back the others. */
const REFUSALS: ApiFailureCode[] = [
  'invalid_request',
  'request_too_large',
  'wedding_too_large',
  'storage_full',
];
/** How often in a row another device may write first before the round gives up. */
const MOST_TRIES = 4;

/** With more changed records than this, the deleted ones go in a separate request, to stay under the size limit. */
const MOST_IN_ONE_REQUEST = 1000;

async function fetchCopy(
  id: string,
  known: ServerCopy | undefined,
): Promise<(ServerCopy & { isWhole: boolean }) | SyncProblem> {
  const { revision, isWhole, wedding: json } = await api.weddings.read(id, known?.revision);
  const limit = findExceededLimit(json, getWedding(id));
  if (limit)
    return { code: 'wedding_too_large', weddingName: String(Reflect.get(Object(json), 'name')), limit };
  const arrived = weddingSchema.safeParse(json).data;
  if (arrived?.id !== id) return { code: 'bad_reply' };
  return { revision, isWhole, wedding: mergeWeddings(isWhole || !known ? arrived : known.wedding, arrived) };
}

function partsToSend(ours: WeddingRecord, theirs: WeddingRecord | undefined): WeddingRecord[] {
  const blank = { ...partOf(ours, []), id: '' };
  const ids = changedIds(theirs ?? blank, ours);
  const shown = indexById([ours, ...shownRecords(ours)]);
  const [kept, deleted] = [ids.filter((id) => shown.has(id)), ids.filter((id) => !shown.has(id))];
  // Deletes go first, to make room for what is added.
  const batches = ids.length <= MOST_IN_ONE_REQUEST ? [ids] : theirs ? [deleted, kept] : [kept, deleted];
  return batches.filter(({ length }) => length > 0).map((batch) => partOf(ours, batch));
}

/** Sends what the server's copy lacks, if anything. */
async function send(ours: WeddingRecord, theirs: ServerCopy | undefined): Promise<void> {
  let copy = theirs;
  for (const part of partsToSend(withoutAudioStates(ours), theirs?.wedding)) {
    // Marked before the request, since the server may store the wedding even if its reply is lost.
    setAgreed(ours.id, null);
    const revision = await api.weddings.put(
      part,
      copy?.revision ?? useSyncMetadata.getState().deleted[ours.id],
    );
    copy = { revision, wedding: mergeWeddings(copy?.wedding ?? part, part) };
    await writeServerCopy(copy);
  }
  if (copy) setRevision(ours.id, copy.revision);
}

async function exchange(
  id: string,
  listed: string | undefined,
  checkpoint: SyncCheckpoint,
): Promise<SyncProblem | null> {
  const known = await readServerCopy(id);
  await checkpoint();
  const fetched = listed && listed !== known?.revision ? await fetchCopy(id, known) : undefined;
  if (fetched && 'code' in fetched) return fetched;
  const theirs = listed ? (fetched ?? known) : undefined;
  if (theirs) {
    const remote = { theirs: theirs.wedding, sent: known?.wedding, isWhole: fetched?.isWhole ?? false };
    const outcome = await applyRemoteWedding(remote, checkpoint);
    if (outcome === 'unwanted') setRevision(id, theirs.revision);
    if (outcome !== 'taken') return outcome === 'unwanted' ? null : outcome;
    // Saves the wedding, then the server's copy, then the sync metadata. After a crash in between, the merge is simply
    // repeated.
    if (!(await saveNow())) throw new Error('A synced change could not be stored.');
    if (fetched) await writeServerCopy(fetched);
  }

  await checkpoint();
  const [ours, version] = [getWedding(id), localVersionOf(id)];
  if (!ours || !isSynced(ours) || isDeletedInGroup(id)) return null;
  try {
    await send(ours, theirs);
  } catch (error) {
    const code = failureCodeOf(error);
    if (!code || !REFUSALS.includes(code)) throw error;
    return { code, weddingName: ours.name, limit: findExceededLimit(ours, theirs?.wedding) ?? undefined };
  }
  setAgreed(id, version);
  markSent(id);
  return null;
}

/**
 * Syncs one wedding both ways, and retries if another device writes first. `listed` is its revision, if the server
 * has it.
 */
export async function syncWedding(
  id: string,
  listed: string | undefined,
  checkpoint: SyncCheckpoint,
): Promise<SyncProblem | null> {
  for (let tries = 1, revision = listed; ; tries++) {
    try {
      return await exchange(id, revision, checkpoint);
    } catch (error) {
      const code = failureCodeOf(error);
      if ((code !== 'wedding_changed' && code !== 'wedding_deleted') || tries === MOST_TRIES) throw error;
      await checkpoint();
      const listing = await api.weddings.revisions();
      const deletedAt = listing.deleted[id];
      if (deletedAt) {
        useSyncMetadata.setState(({ deleted }) => ({ deleted: { ...deleted, [id]: deletedAt } }));
        await applyRemoteDelete(id, checkpoint);
      }
      revision = listing.weddings[id];
    }
  }
}
