import { z } from 'zod';
import { triggerSchema } from './backups';
import type { Backup } from './backups';
import { allTracks } from '../wedding/records';
import { audioKey } from '../audio/audioKey';
import { stampSchema, TRACK_VALUES } from '../wedding/schemas';
import type { TrackRef } from '../wedding/schemas';
import { latestStamp } from '../merge/stamps';

export const BACKUPS_KEPT = 30;

const entrySchema = z.object({
  /** Counts up within a wedding, so that the order survives a clock that is put back. */
  serial: z.int().positive(),
  createdAt: stampSchema,
  trigger: triggerSchema,
  /** Null where the file could not be read. */
  contents: z.object({ moments: z.int(), tracks: z.int(), changedAt: stampSchema }).nullable(),
  /** The backup itself, where there was no room for its file. */
  text: z.string().optional(),
});

/** A summary of one wedding's backup files. It can be rebuilt from them. */
export const backupIndexSchema = z.object({
  weddingName: z.string().nullable(),
  /** Newest first. */
  entries: z.array(entrySchema),
  /**
   * For each `audioKey`, the serial of the newest backup that uses it. Backups are removed oldest first, so the
   * audio is needed until that one goes.
   */
  audio: z.record(z.string(), z.int()),
});

export type BackupEntry = z.infer<typeof entrySchema>;
export type BackupIndex = z.infer<typeof backupIndexSchema>;
export type BackupFile = Omit<BackupEntry, 'contents'>;

export const EMPTY_INDEX: BackupIndex = { weddingName: null, entries: [], audio: {} };

export const fileNameOf = ({ serial, createdAt, trigger }: BackupFile): string =>
  `${serial}-${Date.parse(createdAt)}-${trigger}.json`;

export function parseFileName(name: string): BackupFile | null {
  const [, serial, time, kind] = /^([1-9]\d{0,8})-(\d{1,14})-(\w+)\.json$/.exec(name) ?? [];
  const trigger = triggerSchema.safeParse(kind).data;
  return trigger
    ? { serial: Number(serial), createdAt: new Date(Number(time)).toISOString(), trigger }
    : null;
}

/** Adds a file to the index, with its backup or with null if that could not be read. */
export function withEntry(index: BackupIndex, file: BackupFile, backup: Backup | null): BackupIndex {
  const wedding = backup?.payload;
  const tracks = wedding ? allTracks(wedding) : [];
  const contents = wedding
    ? { moments: wedding.moments.length, tracks: tracks.length, changedAt: latestStamp(wedding) }
    : null;
  const entries = [{ ...file, contents }, ...index.entries].sort((a, b) => b.serial - a.serial);
  const audio = new Map(Object.entries(index.audio));
  for (const track of tracks) {
    const key = audioKey(track);
    audio.set(key, Math.max(file.serial, audio.get(key) ?? 0));
  }
  const isNewest = entries.find((entry) => entry.contents)?.serial === file.serial;
  const weddingName = wedding && isNewest ? wedding.name : index.weddingName;
  return { weddingName, entries, audio: Object.fromEntries(audio) };
}

/** The music that a wedding's backups play. */
export const audioOf = (index: BackupIndex): Pick<TrackRef, 'source' | 'sourceId'>[] =>
  Object.keys(index.audio).map((key) => {
    const [source, ...sourceId] = key.split(' ');
    return { source: TRACK_VALUES.plan.source.parse(source), sourceId: sourceId.join(' ') };
  });

/** Keeps only some entries, and only the audio that those may need. */
export function keepEntries(index: BackupIndex, keeps: (entry: BackupEntry) => boolean): BackupIndex {
  const entries = index.entries.filter(keeps);
  const oldest = entries.at(-1)?.serial ?? Infinity;
  const audio = Object.fromEntries(Object.entries(index.audio).filter(([, serial]) => serial >= oldest));
  return { ...index, entries, audio };
}
