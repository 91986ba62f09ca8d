import pLimit from 'p-limit';
import { create } from 'zustand';
import { isSamePlan } from '../../domain/merge/compare';
import {
  backupIndexSchema,
  BACKUPS_KEPT,
  EMPTY_INDEX,
  fileNameOf,
  keepEntries,
  parseFileName,
  withEntry,
} from '../../domain/backups/backupIndex';
import type { BackupEntry, BackupFile, BackupIndex } from '../../domain/backups/backupIndex';
import { decodeBackup, encodeBackup } from '../../domain/backups/backups';
import type { Backup, BackupTrigger } from '../../domain/backups/backups';
import type { Wedding } from '../../domain/wedding/schemas';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import type { Decoded } from '../../domain/formats/storedFormat';
import { files, isStorageFull } from '../../shared/services/files';
import { keyValue } from '../../shared/services/key-value';
import { newId } from '../../shared/utils/newId';

const INDEX_PREFIX = 'backups:';

const folderOf = (weddingId: string): string => `backups/${weddingId}`;
const pathOf = (weddingId: string, file: BackupFile): string => `${folderOf(weddingId)}/${fileNameOf(file)}`;

const oneAtATime = pLimit(1);

/** Counts the changes to backups since launch, so that a list on screen can follow. */
export const useBackupChanges = create<number>(() => 0);

const notifyChange = (): void => useBackupChanges.setState((count) => count + 1);

const storeIndex = (weddingId: string, index: BackupIndex): Promise<void> =>
  keyValue.set(INDEX_PREFIX + weddingId, encodeEnvelope(index));

export async function readBackup(weddingId: string, file: BackupFile): Promise<Decoded<Backup>> {
  return decodeBackup(file.text ?? (await files.readText(pathOf(weddingId, file)).catch(() => '')));
}

const decodeIndex = (text: string | null): BackupIndex => {
  const decoded = decodeEnvelope(text ?? '', backupIndexSchema);
  return decoded.ok ? decoded.value : EMPTY_INDEX;
};

/** A wedding's backup index, corrected against the files on disk in case it is damaged or out of date. */
export async function readIndex(weddingId: string): Promise<BackupIndex> {
  const [text, paths] = await Promise.all([
    keyValue.get(INDEX_PREFIX + weddingId),
    files.list(folderOf(weddingId)),
  ]);
  const unlisted = new Set(paths);
  let index = keepEntries(
    decodeIndex(text),
    (entry) => unlisted.delete(pathOf(weddingId, entry)) || entry.text !== undefined,
  );
  for (const path of unlisted) {
    const file = parseFileName(path.slice(path.lastIndexOf('/') + 1));
    if (!file) continue;
    const backup = await readBackup(weddingId, file);
    index = withEntry(index, file, backup.ok ? backup.value : null);
  }
  return index;
}

/** Every wedding that has been backed up, deleted ones included, with its name where that is known. */
export async function listBackedUpWeddings(): Promise<{ id: string; name: string | null }[]> {
  const texts = await keyValue.getAll(INDEX_PREFIX);
  return [...texts].map(([key, text]) => ({
    id: key.slice(INDEX_PREFIX.length),
    name: decodeIndex(text).weddingName,
  }));
}

async function equalsBackup(wedding: Wedding, entry: BackupEntry | undefined): Promise<boolean> {
  const backup = entry && (await readBackup(wedding.id, entry));
  return backup?.ok === true && isSamePlan(backup.value.payload, wedding);
}

/**
 * Drops old backups that are stored inline in the index. One more than the limit is kept, since the newest backup
 * may still fail to be written.
 */
function withoutOldInlineBackups(index: BackupIndex): BackupIndex {
  const old = new Set(index.entries.slice(BACKUPS_KEPT + 1));
  return keepEntries(index, (entry) => entry.text === undefined || !old.has(entry));
}

async function writeBackup(wedding: Wedding, trigger: BackupTrigger): Promise<void> {
  const index = await readIndex(wedding.id);
  const [latest] = index.entries;
  if (trigger === 'change' && (await equalsBackup(wedding, latest))) return;

  const createdAt = new Date().toISOString();
  const file = { serial: (latest?.serial ?? 0) + 1, createdAt, trigger };
  const backup = { id: newId(), weddingId: wedding.id, createdAt, trigger, payload: wedding };
  const [grown, text] = [withEntry(index, file, backup), encodeBackup(backup)];
  // The index goes first: it is how a deleted wedding's files are found.
  await storeIndex(wedding.id, withoutOldInlineBackups(grown));
  await files.write(pathOf(wedding.id, file), text).catch((error: unknown) => {
    // A full device must still be able to delete, so the backup before a delete is stored inline in the index.
    // AsyncStorage may have room when the file store has none.
    if (!isStorageFull(error) || !trigger.startsWith('preDelete')) throw error;
    return storeIndex(wedding.id, withoutOldInlineBackups(withEntry(index, { ...file, text }, backup)));
  });
  // One that cannot be removed now goes with the next backup.
  await Promise.allSettled(
    grown.entries.slice(BACKUPS_KEPT).map((old) => files.remove(pathOf(wedding.id, old))),
  );
  notifyChange();
}

/** Resolves once the backup is stored, and rejects if it could not be. The demo is never backed up. */
export async function backUpWedding(wedding: Wedding, trigger: BackupTrigger): Promise<void> {
  if (!wedding.isDemo) await oneAtATime(() => writeBackup(wedding, trigger));
}

/** The bytes that a wedding's backups take. */
export async function measureBackups(weddingId: string, { entries }: BackupIndex): Promise<number> {
  const sizeOf = async (entry: BackupEntry): Promise<number> =>
    entry.text?.length ?? (await files.openBytes(pathOf(weddingId, entry)).catch(() => ({ size: 0 }))).size;
  return (await Promise.all(entries.map(sizeOf))).reduce((total, size) => total + size, 0);
}

/** Removes all but a wedding's newest `keptCount` backups, the oldest first. It needs no free space. */
export function removeBackups(weddingId: string, keptCount: number): Promise<void> {
  return oneAtATime(async () => {
    const index = await readIndex(weddingId);
    const old = index.entries.slice(keptCount).reverse();
    for (const entry of old) await files.remove(pathOf(weddingId, entry));
    if (keptCount === 0) return keyValue.remove(INDEX_PREFIX + weddingId);
    // `readIndex` drops entries whose files are gone, so the index needs writing only to remove inline backups.
    if (old.some(({ text }) => text !== undefined))
      await storeIndex(
        weddingId,
        keepEntries(index, (entry) => !old.includes(entry)),
      );
  }).finally(notifyChange);
}
