import { JOIN_MS, type Rest, type Sound } from '../domain/audio/sound';

/**
 * A rest is a quiet stretch in a song. The other song masks one in the first half of a crossfade, and nearly
 * always in the first three quarters, so these shares are tried in turn.
 */
const COVERED_SHARES = [0.5, 0.75];

/** The start nearest to `musicMs` that leaves no audible rest in or near the crossfade, or else `musicMs`. */
function clearStartMs(musicMs: number, rests: Rest[], crossfadeMs: number): number {
  if (rests.length === 0) return musicMs;
  const reachMs = crossfadeMs + JOIN_MS.nearRest;
  for (const share of COVERED_SHARES) {
    const coveredMs = crossfadeMs * share;
    const [nearest] = [
      musicMs,
      ...rests.flatMap(({ fromMs, untilMs }) => [fromMs - reachMs, untilMs - coveredMs]),
    ]
      .filter(
        (ms) => ms >= Math.max(0, musicMs - coveredMs) && Math.abs(ms - musicMs) <= JOIN_MS.furthestMove,
      )
      .filter((ms) =>
        rests.every(({ fromMs, untilMs }) => untilMs <= ms + coveredMs || fromMs >= ms + reachMs),
      )
      .sort((a, b) => Math.abs(a - musicMs) - Math.abs(b - musicMs));
    if (nearest !== undefined) return nearest;
  }
  return musicMs;
}

/** Where in a song's file a crossfade into it begins. */
export const joinStartMs = ({ musicStartMs, rests = [] }: Sound, crossfadeMs: number): number =>
  clearStartMs(musicStartMs, rests, crossfadeMs);

/** Where a crossfade out of it ends: the same rule, timed back from the end of the file. */
export function joinEndMs(
  { musicEndMs, rests = [] }: Sound,
  crossfadeMs: number,
  durationMs: number,
): number {
  const mirrored = rests.map(({ fromMs, untilMs }) => ({
    fromMs: durationMs - untilMs,
    untilMs: durationMs - fromMs,
  }));
  return durationMs - clearStartMs(durationMs - musicEndMs, mirrored, crossfadeMs);
}
