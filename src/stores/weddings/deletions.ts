import type { BackupTrigger } from '../../domain/backups/backups';
import { isSamePlan, removesMoment } from '../../domain/merge/compare';
import { removeMoment } from '../../domain/wedding/changes';
import type { Wedding } from '../../domain/wedding/schemas';
import { backupsText } from '../../i18n/backups';
import { rulesText } from '../../i18n/rules';
import { backUpWedding } from '../persistence/backupFiles';
import { checkEdit, editWedding } from './weddingEdits';
import type { Change, EditOptions, EditResult } from './weddingEdits';
import { dropWedding, getWedding } from './weddingsStore';

const listeners = new Set<(wedding: Wedding) => void>();

/** Calls the listener for each wedding that the user deletes, after its backup and just before its removal. */
export function onWeddingDeleted(listener: (wedding: Wedding) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Backs the wedding up, then runs `remove`. If it is edited during the backup, it is backed up again first. */
export async function afterBackup(
  weddingId: string,
  trigger: BackupTrigger,
  remove: (wedding: Wedding) => EditResult,
): Promise<EditResult> {
  let backedUp: Wedding | undefined;
  for (let wedding = getWedding(weddingId); wedding; wedding = getWedding(weddingId)) {
    if (backedUp && isSamePlan(backedUp, wedding)) return remove(wedding);
    try {
      await backUpWedding(wedding, trigger);
    } catch {
      return { ok: false, message: backupsText.nothingDeleted, canRetry: true };
    }
    backedUp = wedding;
  }
  return { ok: false, message: rulesText.weddingGone };
}

/** Makes an edit, after a backup if it removes a moment. */
export async function editWithBackup(
  weddingId: string,
  change: Change,
  options?: EditOptions,
): Promise<EditResult> {
  const [before, check] = [getWedding(weddingId), checkEdit(weddingId, change, options)];
  const edit = (): EditResult => editWedding(weddingId, change, options);
  return before && check.ok && removesMoment(before, check.wedding)
    ? afterBackup(weddingId, 'preDeleteMoment', edit)
    : edit();
}

export const deleteMoment = (weddingId: string, momentId: string): Promise<EditResult> =>
  editWithBackup(weddingId, removeMoment(momentId));

export function deleteWedding(weddingId: string): Promise<EditResult> {
  return afterBackup(weddingId, 'preDeleteWedding', (wedding) => {
    listeners.forEach((listener) => listener(wedding));
    dropWedding(weddingId);
    return { ok: true, wedding };
  });
}
