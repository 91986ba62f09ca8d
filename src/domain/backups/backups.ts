import { z } from 'zod';
import { LIMITS } from '../wedding/limits';
import { allRecords, copyMoments, newWedding } from '../wedding/records';
import { idSchema, stampSchema, weddingSchema } from '../wedding/schemas';
import type { Wedding } from '../wedding/schemas';
import { contentOf, stampChanges } from '../merge/stamps';
import { decodeVersioned, FORMAT_VERSION } from '../formats/storedFormat';
import type { Decoded } from '../formats/storedFormat';
import { shorten } from '../text/text';
import { decodeDocument, encodeDocument, type DecodedDocument } from '../formats/weddingDocument';

const FILE_FORMAT = 'wedding-music-playlist-backup';

export const triggerSchema = z.enum([
  'daily',
  'change',
  'manual',
  'preDeleteMoment',
  'preDeleteWedding',
  'preReplace',
  'syncConflict',
]);

const backupSchema = z.object({
  id: idSchema,
  weddingId: idSchema,
  createdAt: stampSchema,
  trigger: triggerSchema,
  payload: weddingSchema,
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupTrigger = Backup['trigger'];

export const encodeBackup = (backup: Backup, indent = 0): string =>
  encodeDocument({ format: FILE_FORMAT, version: FORMAT_VERSION, ...backup }, indent);

/** One of this device's own, which may hold a wedding that sync has taken past a limit. */
export const decodeBackup = (text: string): Decoded<Backup> =>
  decodeVersioned(text, (json) => backupSchema.parse(json));

export const decodeSavedBackup = (text: string): DecodedDocument<Backup> =>
  decodeDocument(text, backupSchema);

/** Whether two copies differ in nothing but times, delete markers and `offlineState`. */
export function hasSameContent(first: Wedding, second: Wedding): boolean {
  const [ours, theirs] = [allRecords(first), allRecords(second)];
  return (
    ours.length === theirs.length &&
    ours.every((record, index) => {
      const other = theirs[index];
      return record === other || (other !== undefined && contentOf(record) === contentOf(other));
    })
  );
}

/** A new wedding with the same moments and music, and its name shortened to take the suffix once. */
export function restoredCopy(original: Wedding, suffix: string, newId: () => string, now: Date): Wedding {
  let plainName = original.name;
  while (plainName.endsWith(suffix)) plainName = plainName.slice(0, -suffix.length);
  const name = shorten(plainName, LIMITS.weddingName - suffix.length).trimEnd() + suffix;
  const empty = {
    ...newWedding(newId(), { name, date: original.date }, now),
    syncEnabled: original.syncEnabled,
  };
  return stampChanges(empty, { ...empty, moments: copyMoments(original.moments, newId) }, now);
}
