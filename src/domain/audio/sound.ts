import { z } from 'zod';

/** What import measured in a recording. Times are from the start of its file. */
export const soundSchema = z.object({
  /** Integrated loudness before any gain. Null for a recording that is wholly silent. */
  loudnessLufs: z.number().nullable(),
  /** Between these lies its sound, however faint. Release 1.1 did not measure the end. */
  firstSoundMs: z.int().nonnegative(),
  lastSoundMs: z.int().nonnegative().optional(),
  /** Between these lies its music, which is what a crossfade joins. */
  musicStartMs: z.int().nonnegative(),
  musicEndMs: z.int().nonnegative(),
  /** What the track plays without, where its playback copy did not fit on this device. */
  lacks: z.enum(['boost', 'exactness']).optional(),
});

export type Sound = z.infer<typeof soundSchema>;
