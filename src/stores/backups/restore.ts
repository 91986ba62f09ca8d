import { restoredCopy } from '../../domain/backups/backups';
import type { Backup } from '../../domain/backups/backups';
import type { Wedding } from '../../domain/wedding/schemas';
import { backupsText } from '../../i18n/backups';
import { newId } from '../../shared/utils/newId';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { getWedding, putWedding } from '../weddings/weddingsStore';
import { readBackup, readIndex } from '../persistence/backupFiles';

/** Adds a copy on every tier. Over the cap of one, the user chooses which wedding is editable. */
export function restoreAsCopy(backup: Backup): Wedding {
  const copy = restoredCopy(backup.payload, backupsText.restoredSuffix, newId, new Date());
  putWedding(copy);
  if (!getWedding(useSettings.getState().activeWeddingId ?? '')) updateSettings({ activeWeddingId: copy.id });
  return copy;
}

/** The newest of a wedding's backups that can be read. */
export async function findLatestBackup(weddingId: string): Promise<Backup | null> {
  for (const entry of (await readIndex(weddingId)).entries) {
    const backup = await readBackup(weddingId, entry);
    if (backup.ok) return backup.value;
  }
  return null;
}
