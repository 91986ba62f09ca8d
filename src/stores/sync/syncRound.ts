import type { Wedding } from '../../domain/schemas';
import { latestStamp } from '../../domain/stamps';
import { isSynced, toShared } from '../../domain/syncCopies';
import { api, failureCodeOf, type ApiFailureCode } from '../../shared/services/api';
import { getWedding, getWeddings } from '../weddings/weddingsStore';
import { saveNow } from '../persistence/writeQueue';
import { distrustLedger, setAgreed, useLedger, type SyncProblem } from './syncState';
import { takeDelete, takeWedding } from './takeRemote';
import type { Turn } from './turn';

/** Refusals of one wedding, which must not hold back the others. */
const REFUSALS: ApiFailureCode[] = [
  'invalid_request',
  'request_too_large',
  'wedding_too_large',
  'storage_full',
];

/** A copy that was too large is not uploaded again until it changes. */
const tooLarge = new WeakMap<Wedding, SyncProblem>();

export const isUnsent = (wedding: Wedding): boolean =>
  isSynced(wedding) && useLedger.getState().agreed[wedding.id] !== latestStamp(wedding);

async function checkLedger(): Promise<void> {
  const installId = await api.install.identify();
  const { installId: known, agreed, unsentDeletes } = useLedger.getState();
  if (installId !== known) {
    distrustLedger();
    useLedger.setState({ installId });
  }
  // Gone from this device without being deleted, as after damage to its storage: fetch it again.
  const lost = Object.keys(agreed).filter((id) => !getWedding(id) && !unsentDeletes.includes(id));
  if (lost.length > 0) useLedger.setState({ cursor: null });
  for (const id of lost) setAgreed(id, undefined);
}

async function sendDeletes(turn: Turn): Promise<void> {
  for (const id of useLedger.getState().unsentDeletes) {
    await turn();
    await api.weddings.remove(id).catch((error: unknown) => {
      // A full group refuses only a marker for a wedding that it never held.
      if (failureCodeOf(error) !== 'storage_full') throw error;
    });
    setAgreed(id, undefined);
    useLedger.setState(({ unsentDeletes }) => ({
      unsentDeletes: unsentDeletes.filter((other) => other !== id),
    }));
  }
}

async function readChanges(turn: Turn): Promise<void> {
  for (let hasMore = true; hasMore;) {
    await turn();
    const { cursor } = useLedger.getState();
    const page = await api.weddings.changes(cursor ?? undefined);
    for (const id of page.deletedIds) await takeDelete(id, turn);
    for (const wedding of page.weddings) await takeWedding(wedding, turn);
    // The cursor passes a change only once it is stored, so a kill at any point means reading it again.
    if (!(await saveNow())) throw new Error('A synced change could not be stored.');
    if (page.cursor !== cursor && useLedger.getState().cursor === cursor)
      useLedger.setState({ cursor: page.cursor });
    hasMore = page.hasMore;
  }
}

async function sendWedding(wedding: Wedding, turn: Turn): Promise<SyncProblem | null> {
  // Noted first: the server may keep the wedding even though its reply is lost.
  setAgreed(wedding.id, null);
  try {
    await takeWedding(await api.weddings.put(toShared(wedding)), turn);
  } catch (error) {
    const code = failureCodeOf(error);
    if (code === 'wedding_deleted') await takeDelete(wedding.id, turn);
    else if (code && REFUSALS.includes(code)) {
      const problem = { code, weddingName: wedding.name };
      if (code.endsWith('too_large')) tooLarge.set(wedding, problem);
      return problem;
    } else throw error;
  }
  return null;
}

async function sendEdits(turn: Turn): Promise<SyncProblem | null> {
  let problem: SyncProblem | null = null;
  for (const { id } of getWeddings()) {
    await turn();
    const wedding = getWedding(id);
    if (wedding && isUnsent(wedding))
      problem = tooLarge.get(wedding) ?? (await sendWedding(wedding, turn)) ?? problem;
  }
  return problem;
}

/** One exchange with the server. Every step can be repeated. Resolves to the refusal of a wedding, if any. */
export async function runRound(turn: Turn): Promise<SyncProblem | null> {
  await turn();
  await checkLedger();
  await sendDeletes(turn);
  await readChanges(turn);
  return sendEdits(turn);
}
