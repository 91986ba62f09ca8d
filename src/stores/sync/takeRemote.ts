import { LIMITS } from '../../domain/limits';
import { mergeWeddings } from '../../domain/merge';
import { allTracks } from '../../domain/records';
import type { OfflineState, TrackRef, Wedding } from '../../domain/schemas';
import { latestStamp } from '../../domain/stamps';
import { isSameVersion, isSynced, withOfflineStates } from '../../domain/syncCopies';
import { syncText } from '../../i18n/sync';
import { showToast } from '../../shared/services/toast';
import { checkTrackAudio } from '../../music/track-audio';
import { backUpWedding } from '../backups/backupFiles';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { dropWedding, getWedding, putWedding } from '../weddings/weddingsStore';
import { setAgreed, useLedger } from './syncState';
import type { Turn } from './turn';

/** A track that another device has pointed at a different file is as new as one that it added. */
const audioOf = ({ id, source, sourceId }: TrackRef): string => `${id} ${source} ${sourceId}`;

const offlineStatesOf = (wedding: Wedding | undefined): [string, OfflineState][] =>
  (wedding ? allTracks(wedding) : []).map((track) => [audioOf(track), track.offlineState]);

async function checkNewAudio(theirs: Wedding, turn: Turn): Promise<Map<string, OfflineState>> {
  const states = new Map(offlineStatesOf(getWedding(theirs.id)));
  for (const track of allTracks(theirs)) {
    if (states.has(audioOf(track))) continue;
    await turn();
    states.set(audioOf(track), await checkTrackAudio(track).catch(() => 'missing' as const));
  }
  return states;
}

function applyMerge(ours: Wedding | undefined, theirs: Wedding, checked: Map<string, OfflineState>): void {
  const merged = mergeWeddings(ours ?? theirs, theirs);
  // Stored, it could not be read back. Sending our copy makes the server name the limit.
  if (merged.moments.some(({ tracks }) => tracks.length > LIMITS.tracks)) return setAgreed(theirs.id, null);
  setAgreed(theirs.id, isSameVersion(merged, theirs) ? latestStamp(merged) : null);
  if (!ours || !isSameVersion(ours, merged)) {
    const states = new Map([...checked, ...offlineStatesOf(ours)]);
    putWedding(withOfflineStates(merged, (track) => states.get(audioOf(track)) ?? 'missing'));
  }
  if (!useSettings.getState().activeWeddingId) updateSettings({ activeWeddingId: theirs.id });
}

/** Merges the server's copy into the wedding as it is now, with whatever was edited during any wait. */
export async function takeWedding(theirs: Wedding, turn: Turn): Promise<void> {
  if (!isSynced(theirs)) return;
  const checked = await checkNewAudio(theirs, turn);
  let backedUp: Wedding | undefined;
  for (;;) {
    await turn();
    const ours = getWedding(theirs.id);
    if (ours ? !isSynced(ours) : useLedger.getState().unsentDeletes.includes(theirs.id)) return;
    const losesMoment = ours?.moments.some(({ id }) => id in theirs.deletions);
    if (!ours || !losesMoment || ours === backedUp) return applyMerge(ours, theirs, checked);
    await backUpWedding(ours, 'preDeleteMoment');
    backedUp = ours;
  }
}

/** Deletes a wedding that another device deleted, once a backup holds it as it is now. */
export async function takeDelete(id: string, turn: Turn): Promise<void> {
  let backedUp: Wedding | undefined;
  for (;;) {
    await turn();
    const ours = getWedding(id);
    if (!ours || !isSynced(ours)) break;
    if (ours === backedUp) {
      dropWedding(id);
      showToast(syncText.deletedElsewhere(ours.name), 'warning');
      break;
    }
    await backUpWedding(ours, 'preDeleteWedding');
    backedUp = ours;
  }
  setAgreed(id, undefined);
}
