import { z } from 'zod';
import { LIMITS } from './limits';
import { allRecords, copyMoments, newWedding } from './records';
import { idSchema, stampSchema, weddingSchema } from './schemas';
import type { Wedding } from './schemas';
import { contentOf, stampChanges } from './stamps';
import { decodeVersioned, FORMAT_VERSION } from './storedFormat';
import type { Decoded } from './storedFormat';
import { shorten } from './text';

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

const escapeCharacter = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Plain ASCII, so that no editor's choice of code page can change a name. */
export function encodeBackup(backup: Backup, indent = 0): string {
  const json = JSON.stringify({ format: FILE_FORMAT, version: FORMAT_VERSION, ...backup }, null, indent);
  return `${json.replace(/[^\n -~]/g, escapeCharacter)}\n`;
}

export function decodeBackup(text: string): Decoded<Backup> {
  // Left by bytes that were not text. `encodeBackup` escapes a title's own.
  if (text.includes('\uFFFD')) return { ok: false, reason: 'damaged' };
  return decodeVersioned(text, (json) => backupSchema.parse(json));
}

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

/** A new wedding with the same moments and music, and its name shortened to take the suffix. */
export function restoredCopy(original: Wedding, suffix: string, newId: () => string, now: Date): Wedding {
  const name = shorten(original.name, LIMITS.weddingName - suffix.length).trimEnd() + suffix;
  const empty = {
    ...newWedding(newId(), { name, date: original.date }, now),
    syncEnabled: original.syncEnabled,
  };
  return stampChanges(empty, { ...empty, moments: copyMoments(original.moments, newId) }, now);
}
