import { z } from 'zod';
import { soundSchema } from '../../../domain/audio/sound';
import { files } from '../../../shared/services/files';

export const AUDIO_FOLDER = 'audio';
export const RECORD_VERSION = 3;
const ORIGINAL_PATH = /^audio\/([0-9a-f]{32})\.(mp3|m4a|aac|wav|aif)$/;

/** What is needed, with the `.frames` index, to cut an MP3 at any frame. */
const framesSchema = z.object({
  /** The four bytes that open the first frame. */
  header: z.array(z.int()),
  count: z.int().positive(),
  /** The samples to pass over at the start, and those of the music after them. */
  skip: z.int(),
  length: z.int(),
  /** Where the frames begin in the file that plays. */
  start: z.int(),
  /** True for a constant bit rate, which players can seek to within a frame or so. */
  isSteady: z.boolean(),
});
export type StoredFrames = z.infer<typeof framesSchema>;

const measured = {
  durationMs: z.int().positive(),
  peakDbfs: z.number().nullable(),
  gainDb: z.number(),
  originalPlays: z.boolean(),
};

/**
 * The info record (`.info.json`): what import learned about a file. It is written after the files that it
 * describes.
 */
export const recordSchema = z.object({
  ...measured,
  /** Version 2 counted ticks and hiss as sound, and has no `rests`. */
  version: z.literal([2, RECORD_VERSION]),
  /** Null where this build could not decode the file. */
  sound: soundSchema.nullable(),
  /** The playback copy and the gain in it, or null if the original is what plays. */
  copy: z.object({ format: z.enum(['wav', 'mp3']), gainDb: z.number() }).nullable(),
  /** Null unless what plays is an MP3 that can be cut. */
  frames: framesSchema.nullable(),
});

/** Version 1 has no loudness, only WAV copies, and a coarse waveform inside the record. */
const firstRecordSchema = z
  .object({
    ...measured,
    version: z.literal(1),
    copyGainDb: z.number().nullable(),
    waveform: z.array(z.number()),
  })
  .transform(({ copyGainDb, ...record }) => ({
    ...record,
    sound: null,
    copy: copyGainDb === null ? null : { format: 'wav' as const, gainDb: copyGainDb },
    frames: null,
  }));

const anyRecordSchema = z.union([recordSchema, firstRecordSchema]);
export type AudioRecord = z.infer<typeof anyRecordSchema>;
export type Copy = NonNullable<AudioRecord['copy']>;

export const originalPathOf = (hash: string, extension: string): string =>
  `${AUDIO_FOLDER}/${hash}.${extension}`;

export type Sidecars = Record<Copy['format'] | 'record' | 'waveform' | 'frames', string>;

/** The paths of an original's sidecar files. Null for a path that import did not make, which a backup might hold. */
export function sidecarsOf(path: string): Sidecars | null {
  const hash = ORIGINAL_PATH.exec(path)?.[1];
  if (!hash) return null;
  const stem = `${AUDIO_FOLDER}/${hash}`;
  return {
    wav: `${stem}.play.wav`,
    mp3: `${stem}.play.mp3`,
    record: `${stem}.info.json`,
    waveform: `${stem}.bars`,
    frames: `${stem}.frames`,
  };
}

/** Null if the record is absent or unreadable; either way it can be made again from the original. */
export async function readAudioRecord(path: string): Promise<AudioRecord | null> {
  const sidecars = sidecarsOf(path);
  try {
    return sidecars && anyRecordSchema.parse(JSON.parse(await files.readText(sidecars.record)));
  } catch {
    return null;
  }
}

/** The record, if it and the files that it needs to play are all there. */
export async function readRecordIfComplete(path: string): Promise<AudioRecord | null> {
  const [record, sidecars] = [await readAudioRecord(path), sidecarsOf(path)];
  if (!record || !sidecars) return null;
  if (record.copy && !(await files.exists(sidecars[record.copy.format]))) return null;
  return !record.frames || (await files.exists(sidecars.frames)) ? record : null;
}

/**
 * Whether the record is of the current version and lacks no playback copy, so that measuring again would add
 * nothing.
 */
export const isFinal = (record: AudioRecord): boolean =>
  record.version === RECORD_VERSION && !record.sound?.lacks;
