import { originalIdOf, restoredCopy } from '../../domain/backups/backups';
import type { Backup } from '../../domain/backups/backups';
import type { WeddingRecord } from '../../domain/wedding/schemas';
import { backupsText } from '../../i18n/backups';
import { newId } from '../../shared/utils/newId';
import { serverNow } from '../persistence/serverClock';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { getWedding, putWedding, useWeddings } from '../weddings/weddingsStore';
import { readBackup, readIndex } from '../persistence/backupFiles';

export const markCopyOffered = (id: string): void =>
  updateSettings({ offeredCopyIds: [...(useSettings.getState().offeredCopyIds ?? []), id] });

/** A restored copy that has not been offered yet, if this device also has its original or an older copy of that. */
export function useCopyToOffer(): WeddingRecord | undefined {
  const offeredIds = useSettings((settings) => settings.offeredCopyIds);
  return useWeddings(({ byId }) => {
    const weddings = Object.values(byId);
    return weddings.find(
      (copy) =>
        copy.restoredFrom &&
        !offeredIds?.includes(copy.id) &&
        weddings.some(
          (other) =>
            originalIdOf(other) === copy.restoredFrom &&
            (!other.restoredFrom || other.createdAt < copy.createdAt),
        ),
    );
  });
}

/** Adds a copy on every tier. Over the cap of one, the user chooses which wedding is editable. */
export function restoreAsCopy(backup: Backup): WeddingRecord {
  const copy = restoredCopy(backup.payload, backupsText.restoredSuffix, newId, serverNow());
  // The screen that restores it makes its own offer to switch, so `useCopyToOffer` must not.
  markCopyOffered(copy.id);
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
