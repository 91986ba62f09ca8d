import { z } from 'zod';

/**
 * A rest (a quiet stretch in a song) within `nearRest` of a crossfade sounds like a gap in it. The crossfade moves
 * by up to `furthestMove` to avoid one.
 */
export const JOIN_MS = { nearRest: 2000, furthestMove: 5000 };

/** What import measured in a recording. Times are from the start of its file. */
export const soundSchema = z.object({
  /** Integrated loudness before any gain. Null for a recording that is wholly silent. */
  loudnessLufs: z.number().nullable(),
  /** The start and end of its sound, however faint. Release 1.1 did not measure the end. */
  firstSoundMs: z.int().nonnegative(),
  lastSoundMs: z.int().nonnegative().optional(),
  /** The start and end of its music, without a faint opening or a dying ending. Crossfades use these. */
  musicStartMs: z.int().nonnegative(),
  musicEndMs: z.int().nonnegative(),
  /** The quiet stretches in the music that are near enough to either end to affect a crossfade. */
  rests: z.array(z.object({ fromMs: z.int(), untilMs: z.int() })).optional(),
  /** Set if there was no room for a playback copy, so the track plays without its gain boost or exact trims. */
  lacks: z.enum(['boost', 'exactness']).optional(),
});

export type Sound = z.infer<typeof soundSchema>;
export type Rest = NonNullable<Sound['rests']>[number];
