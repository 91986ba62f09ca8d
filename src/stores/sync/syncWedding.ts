import { mergeWeddings } from '../../domain/merge/merge';
import type { Wedding } from '../../domain/wedding/schemas';
import { latestStamp, withTimes } from '../../domain/merge/stamps';
import { changedIds, isSynced, mapRecords, partOf, toShared } from '../../domain/merge/syncCopies';
import { findPassedLimit } from '../../domain/wedding/weddingLimits';
import { api, failureCodeOf, type ApiFailureCode } from '../../shared/services/api';
import { saveNow } from '../persistence/writeQueue';
import { getWedding } from '../weddings/weddingsStore';
import { theirEditClock, type EditClock } from './clocks';
import { readServerCopy, writeServerCopy, type ServerCopy } from './serverCopies';
import { setAgreed, setRevision, useLedger, type SyncProblem } from './syncState';
import { takeDelete, takeWedding } from './takeRemote';
import type { Turn } from './turn';

export interface Round {
  turn: Turn;
  ourTime: EditClock;
}

/** Refusals of one wedding, which must not hold back the others. */
const REFUSALS: ApiFailureCode[] = [
  'invalid_request',
  'request_too_large',
  'wedding_too_large',
  'storage_full',
];
/** How often in a row another device may write first before the round gives up. */
const MOST_TRIES = 4;

/** By wedding, what a PUT carried whose reply never came. */
const unanswered = new Map<string, { part: Wedding; ids: string[] }>();

/** If that PUT did arrive, its edits are our own and not another device's, and undoing one is an edit too. */
function withUnanswered(base: Wedding | undefined, theirs: Wedding): Wedding | undefined {
  const sent = unanswered.get(theirs.id);
  if (!sent) return base;
  const differing = new Set(changedIds(theirs, sent.part));
  return sent.ids.some((id) => !differing.has(id)) ? mergeWeddings(base ?? sent.part, sent.part) : base;
}

async function fetchCopy(
  id: string,
  known: ServerCopy | undefined,
): Promise<ServerCopy & { isWhole: boolean }> {
  const update = await api.weddings.read(id, known?.revision);
  const arrived = toShared(update.wedding);
  if (update.isWhole || !known) return { ...update, wedding: arrived };
  return { ...update, wedding: mergeWeddings(known.wedding, arrived, (_known, newer) => newer) };
}

/** Sends what the server's copy lacks, if anything, and resolves to that copy as it then is. */
async function send(ours: Wedding, theirs: ServerCopy | undefined, { ourTime }: Round): Promise<ServerCopy> {
  const ids = theirs ? changedIds(theirs.wedding, ours) : [ours.id];
  if (theirs && ids.length === 0) return theirs;
  const part = mapRecords(toShared(theirs ? partOf(ours, ids) : ours), (record) =>
    withTimes(record, Date.parse(record.updatedAt), ourTime(record)),
  );
  // Noted first: the server may keep the wedding even though its reply is lost.
  setAgreed(ours.id, null);
  unanswered.set(ours.id, { part, ids });
  const revision = await api.weddings.put(part, theirs?.revision);
  const copy = { revision, wedding: mergeWeddings(theirs?.wedding ?? part, part) };
  await writeServerCopy(copy);
  unanswered.delete(ours.id);
  return copy;
}

async function exchange(id: string, listed: string | undefined, round: Round): Promise<SyncProblem | null> {
  const { turn, ourTime } = round;
  const known = await readServerCopy(id);
  await turn();
  const fetched = listed && listed !== known?.revision ? await fetchCopy(id, known) : undefined;
  const theirs = listed ? (fetched ?? known) : undefined;
  if (theirs) {
    const { agreed, revisions } = useLedger.getState();
    const outcome = await takeWedding(
      {
        theirs: theirs.wedding,
        base: withUnanswered(known?.wedding, theirs.wedding),
        followsBase: !fetched?.isWhole,
        wasFormat1: id in agreed && !(id in revisions),
        ourTime,
        theirTime: theirEditClock(theirs.revision),
      },
      turn,
    );
    if (outcome === 'unwanted') setRevision(id, theirs.revision);
    if (outcome !== 'taken') return outcome === 'unwanted' ? null : outcome;
    // The wedding is stored first, then the server's copy, then the ledger, so a kill means taking it again.
    if (!(await saveNow())) throw new Error('A synced change could not be stored.');
    if (fetched) await writeServerCopy(fetched);
  }

  await turn();
  const ours = getWedding(id);
  if (!ours || !isSynced(ours)) return null;
  try {
    setRevision(id, (await send(ours, theirs, round)).revision);
  } catch (error) {
    const code = failureCodeOf(error);
    if (!code || !REFUSALS.includes(code)) throw error;
    return { code, weddingName: ours.name, limit: findPassedLimit(ours, theirs?.wedding) ?? undefined };
  }
  setAgreed(id, latestStamp(ours));
  return null;
}

/** Brings one wedding level on both sides. `listed` is its revision, if the server has it. */
export async function syncWedding(
  id: string,
  listed: string | undefined,
  round: Round,
): Promise<SyncProblem | null> {
  for (let tries = 1, revision = listed; ; tries++) {
    try {
      return await exchange(id, revision, round);
    } catch (error) {
      const code = failureCodeOf(error);
      if (code === 'wedding_deleted') return takeDelete(id, round.turn).then(() => null);
      if (code !== 'wedding_changed' || tries === MOST_TRIES) throw error;
      await round.turn();
      revision = (await api.weddings.revisions()).weddings[id];
    }
  }
}
