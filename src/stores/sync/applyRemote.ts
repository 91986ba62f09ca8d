import { changedIds, losesEdit, removesMoment } from '../../domain/merge/compare';
import { mergeWeddings } from '../../domain/merge/merge';
import type { Wedding, WeddingRecord } from '../../domain/wedding/schemas';
import { findExceededLimit } from '../../domain/wedding/weddingLimits';
import { syncText } from '../../i18n/sync';
import { showToast } from '../../shared/services/toast';
import { backUpWedding } from '../persistence/backupFiles';
import { useSettings } from '../persistence/settingsStore';
import { carryOnWith } from '../weddings/editableWedding';
import { dropWedding, getWedding, getWeddings, putWedding } from '../weddings/weddingsStore';
import { isDeletedInGroup, isSynced, stopTracking, type SyncProblem } from './syncState';
import type { SyncCheckpoint } from './checkpoint';

interface RemoteWedding {
  theirs: WeddingRecord;
  /** The server's copy as this device last saw it. */
  sent: WeddingRecord | undefined;
  /**
   * The server sent the whole wedding, as after a pairing. It may not be based on `sent`, so even edits that were
   * sent can lose.
   */
  isWhole: boolean;
}

/** True, for example, on a device that made an empty wedding only to reach the Sync screen. */
const hasOnlyEmptyWeddings = (): boolean => getWeddings().every(({ moments }) => moments.length === 0);

/**
 * Merges the server's copy into the local wedding, after a backup if the merge would lose anything. It loops
 * because the user may edit the wedding while the backup is written.
 */
export async function applyRemoteWedding(
  { theirs, sent, isWhole }: RemoteWedding,
  checkpoint: SyncCheckpoint,
): Promise<'taken' | 'unwanted' | SyncProblem> {
  for (let backedUp: Wedding | undefined; ;) {
    await checkpoint();
    const ours = getWedding(theirs.id);
    if (!isSynced(ours ?? theirs) || isDeletedInGroup(theirs.id)) return 'unwanted';
    const merged = ours ? mergeWeddings(ours, theirs) : theirs;
    const limit = findExceededLimit(merged, ours);
    if (limit) return { code: 'wedding_too_large', weddingName: merged.name, limit };
    if (ours && ours !== backedUp) {
      const isRemoval = removesMoment(ours, merged);
      if (isRemoval || losesEdit(ours, merged, isWhole ? undefined : sent)) {
        await backUpWedding((backedUp = ours), isRemoval ? 'preDeleteMoment' : 'syncConflict');
        continue;
      }
    }
    const shouldOpen =
      !useSettings.getState().activeWeddingId ||
      (!ours && merged.moments.length > 0 && hasOnlyEmptyWeddings());
    if (!ours || changedIds(ours, merged).length > 0) putWedding(merged);
    if (backedUp && losesEdit(backedUp, merged, sent)) showToast(syncText.editLost(merged.name), 'warning');
    if (shouldOpen) carryOnWith(theirs.id);
    return 'taken';
  }
}

/** Deletes a wedding that another device deleted, after a backup. If it is edited meanwhile, it is backed up again. */
export async function applyRemoteDelete(id: string, checkpoint: SyncCheckpoint): Promise<void> {
  let backedUp: Wedding | undefined;
  for (;;) {
    await checkpoint();
    const ours = getWedding(id);
    if (ours && !isDeletedInGroup(id)) return;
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
