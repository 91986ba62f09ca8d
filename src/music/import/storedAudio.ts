import { z } from 'zod';
import { files } from '../../shared/services/files';

export const AUDIO_FOLDER = 'audio';
const ORIGINAL_PATH = /^audio\/([0-9a-f]{32})\.\w+$/;

/** What import learned about a file. It is written after the playback copy that it describes. */
const recordSchema = z.object({
  version: z.literal(1),
  durationMs: z.int().positive(),
  peakDbfs: z.number().nullable(),
  gainDb: z.number(),
  /** The gain in the playback copy's samples, or null if the original is what plays. */
  copyGainDb: z.number().nullable(),
  originalPlays: z.boolean(),
  waveform: z.array(z.number()),
});
export type AudioRecord = z.infer<typeof recordSchema>;

export const originalPathOf = (hash: string, extension: string): string =>
  `${AUDIO_FOLDER}/${hash}.${extension}`;

/** The files that belong to an original. Null for a path that import did not make, as a backup might hold. */
export function companionsOf(path: string): { copy: string; record: string } | null {
  const hash = ORIGINAL_PATH.exec(path)?.[1];
  return hash
    ? { copy: `${AUDIO_FOLDER}/${hash}.play.wav`, record: `${AUDIO_FOLDER}/${hash}.info.json` }
    : null;
}

/** Null if the record is absent or unreadable; either way it can be made again from the original. */
export async function readAudioRecord(path: string): Promise<AudioRecord | null> {
  const companions = companionsOf(path);
  try {
    return companions && recordSchema.parse(JSON.parse(await files.readText(companions.record)));
  } catch {
    return null;
  }
}

/** The record, if it and the playback copy that it calls for are both there. */
export async function readRecordIfComplete(path: string): Promise<AudioRecord | null> {
  const [record, companions] = [await readAudioRecord(path), companionsOf(path)];
  if (!record || !companions) return null;
  return record.copyGainDb === null || (await files.exists(companions.copy)) ? record : null;
}
