import { z } from 'zod';
import { withoutAudioStates } from '../audio/audioStates';
import { stampChanges } from '../merge/stamps';
import { LIMITS } from '../wedding/limits';
import { copyMoments, newWedding } from '../wedding/records';
import { idSchema, stampSchema, weddingSchema } from '../wedding/schemas';
import type { WeddingRecord } from '../wedding/schemas';
import { decodeVersioned, FORMAT_VERSION } from '../formats/storedFormat';
import type { Decoded } from '../formats/storedFormat';
import { withSuffix } from '../text/text';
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

/** Leaves out tombstones and delete markers, since a restore gives every record a new id. */
export function encodeBackup(backup: Backup, indent = 0): string {
  const payload = { ...withoutAudioStates(backup.payload), tombstones: undefined, deletions: {} };
  return encodeDocument({ format: FILE_FORMAT, version: FORMAT_VERSION, ...backup, payload }, indent);
}

/** Reads a backup from app storage. The size limits are not checked, since sync may have taken the wedding past one. */
export const decodeBackup = (text: string): Decoded<Backup> =>
  decodeVersioned(text, (json) => backupSchema.parse(json));

export const decodeSavedBackup = (text: string): DecodedDocument<Backup> =>
  decodeDocument(text, backupSchema);

/** The original wedding's id, which is the same for that wedding and for every copy restored from it. */
export const originalIdOf = ({ id, restoredFrom }: WeddingRecord): string => restoredFrom ?? id;

/**
 * A new wedding with the same moments and music. Its name ends in one `suffix`, and is shortened if that would not
 * fit.
 */
export function restoredCopy(
  original: WeddingRecord,
  suffix: string,
  newId: () => string,
  now: Date,
): WeddingRecord {
  let plainName = original.name;
  while (plainName.endsWith(suffix)) plainName = plainName.slice(0, -suffix.length);
  const name = withSuffix(plainName, suffix, LIMITS.weddingName);
  const empty = {
    ...newWedding(newId(), { name, date: original.date }, now),
    syncEnabled: original.syncEnabled,
    restoredFrom: originalIdOf(original),
  };
  return stampChanges(empty, { ...empty, moments: copyMoments(original.moments, newId) }, now);
}
