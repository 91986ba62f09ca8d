import { z } from 'zod';

/** A rest this near a crossfade is heard as a hole in it. The crossfade moves at most this far to avoid one. */
export const JOIN_MS = { nearRest: 2000, furthestMove: 5000 };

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
  /** Where the music falls quiet for a while. Only those that a crossfade could come near. */
  rests: z.array(z.object({ fromMs: z.int(), untilMs: z.int() })).optional(),
  /** What the track plays without, where its playback copy did not fit on this device. */
  lacks: z.enum(['boost', 'exactness']).optional(),
});

export type Sound = z.infer<typeof soundSchema>;
export type Rest = NonNullable<Sound['rests']>[number];
