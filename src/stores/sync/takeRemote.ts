import { losesEdit, reconcile, type Meeting } from '../../domain/merge/reconcile';
import { allTracks, indexById } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/replaceAudio';
import type { TrackRef, Wedding } from '../../domain/wedding/schemas';
import { isSameVersion, isSynced, mapRecords } from '../../domain/merge/syncCopies';
import { findPassedLimit } from '../../domain/wedding/weddingLimits';
import { syncText } from '../../i18n/sync';
import { checkTrackAudio, readTrackSound } from '../../music/track-audio';
import { showToast } from '../../shared/services/toast';
import { backUpWedding } from '../persistence/backupFiles';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { dropWedding, getWedding, putWedding } from '../weddings/weddingsStore';
import { isDeletedInGroup, stopTracking, type SyncProblem } from './syncState';
import type { Turn } from './turn';

export interface Arrival extends Omit<Meeting, 'ours'> {
  /** False where the server could not show that its copy grew from `base`, as after a restore or a pairing. */
  followsBase: boolean;
}

/** A track that another device has pointed at a different file is as new as one that it added. */
async function withNewAudioChecked(theirs: Wedding, turn: Turn): Promise<Wedding> {
  const ours = getWedding(theirs.id);
  const known = indexById(ours ? allTracks(ours) : []);
  const checked = new Map<string, Partial<TrackRef>>();
  for (const track of allTracks(theirs)) {
    const own = known.get(track.id);
    if (own && audioKey(own) === audioKey(track)) continue;
    await turn();
    const offlineState = await checkTrackAudio(track).catch(() => 'missing' as const);
    checked.set(track.id, {
      offlineState,
      sound: offlineState === 'ready' ? await readTrackSound(track).catch(() => null) : null,
    });
  }
  return mapRecords(theirs, (record) => ({ ...record, ...checked.get(record.id) }));
}

/** Backs up each side from which the merge takes something. Ours goes last, to head the list. */
async function backUpLosers(ours: Wedding, merged: Wedding, arrival: Arrival): Promise<void> {
  const { theirs, base, followsBase } = arrival;
  if (losesEdit(theirs, merged, base)) await backUpWedding(theirs, 'syncConflict');
  if (ours.moments.some(({ id }) => id in merged.deletions)) await backUpWedding(ours, 'preDeleteMoment');
  else if (losesEdit(ours, merged, followsBase ? base : undefined)) await backUpWedding(ours, 'syncConflict');
}

/** Merges the server's copy into the wedding as it is now, with whatever was edited during any wait. */
export async function takeWedding(arrival: Arrival, turn: Turn): Promise<'taken' | 'unwanted' | SyncProblem> {
  const theirs = await withNewAudioChecked(arrival.theirs, turn);
  for (;;) {
    await turn();
    const ours = getWedding(theirs.id);
    if (!isSynced(ours ?? theirs) || isDeletedInGroup(theirs.id)) return 'unwanted';
    const merged = ours ? reconcile({ ...arrival, ours, theirs }) : theirs;
    const limit = findPassedLimit(merged, ours);
    if (limit) return { code: 'wedding_too_large', weddingName: merged.name, limit };
    if (ours) await backUpLosers(ours, merged, arrival);
    await turn();
    if (getWedding(theirs.id) !== ours) continue;
    if (!ours || !isSameVersion(ours, merged)) putWedding(merged);
    if (!useSettings.getState().activeWeddingId) updateSettings({ activeWeddingId: theirs.id });
    return 'taken';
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
  await stopTracking(id);
}
