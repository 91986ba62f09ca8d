import { hasSameContent } from '../../domain/backups/backups';
import type { BackupTrigger } from '../../domain/backups/backups';
import { removeMoment } from '../../domain/wedding/changes';
import type { Wedding } from '../../domain/wedding/schemas';
import { backupsText } from '../../i18n/backups';
import { rulesText } from '../../i18n/rules';
import { backUpWedding } from '../persistence/backupFiles';
import { checkEdit, editWedding } from './weddingEdits';
import type { EditResult } from './weddingEdits';
import { dropWedding, getWedding } from './weddingsStore';

const listeners = new Set<(wedding: Wedding) => void>();

/** Hears of each wedding that the user deletes, after its backup and just before it goes. */
export function onWeddingDeleted(listener: (wedding: Wedding) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Runs a delete or a replace only when a backup holds the wedding exactly as it then is. */
export async function afterBackup(
  weddingId: string,
  trigger: BackupTrigger,
  remove: (wedding: Wedding) => EditResult,
): Promise<EditResult> {
  let backedUp: Wedding | undefined;
  for (let wedding = getWedding(weddingId); wedding; wedding = getWedding(weddingId)) {
    if (backedUp && hasSameContent(backedUp, wedding)) return remove(wedding);
    try {
      await backUpWedding(wedding, trigger);
    } catch {
      return { ok: false, message: backupsText.nothingDeleted };
    }
    backedUp = wedding;
  }
  return { ok: false, message: rulesText.weddingGone };
}

export async function deleteMoment(weddingId: string, momentId: string): Promise<EditResult> {
  const change = removeMoment(momentId);
  const check = checkEdit(weddingId, change);
  if (!check.ok || check.wedding === getWedding(weddingId)) return check;
  return afterBackup(weddingId, 'preDeleteMoment', () => editWedding(weddingId, change));
}

export function deleteWedding(weddingId: string): Promise<EditResult> {
  return afterBackup(weddingId, 'preDeleteWedding', (wedding) => {
    listeners.forEach((listener) => listener(wedding));
    dropWedding(weddingId);
    return { ok: true, wedding };
  });
}
