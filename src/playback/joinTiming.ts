import type { Latency } from './latency';
import type { Voice } from './voice';

const NEAR_JOIN_MS = 400;
/** The next deck loads this long before its join. Much sooner, and a browser would suspend it. */
const PRELOAD_MS = 8000;
/** Loading waits until the playing deck's clock has settled, unless the join is this near. */
const LATEST_PRELOAD_MS = 1500;
/** A start is heard up to one output buffer after it is asked for. */
const START_SPREAD_MS = 20;
/** At a gapless join the old track overlaps the new one by this much, in case the new one starts late. */
const HANDOVER_MS = 8;
/** The longest overlap, used while the new track reports that it has not started. */
const LATE_HANDOVER_MS = 150;
/** The last file is allowed to end by itself. If it never reports its end, it is cut this long after it was due. */
const PLAY_OUT_MS = 300;

export const hasMoreToPlay = (voice: Voice, now: number): boolean => voice.leftAt(now) > START_SPREAD_MS;

/** Whether it is time to load the deck that follows `last`. */
export const isStandbyDue = (last: Voice, now: number): boolean =>
  last.hasEnded || last.untilJoinAt(now) <= (last.isSettled ? PRELOAD_MS : LATEST_PRELOAD_MS);

/** Whether it is time to start the deck that follows `previous`. The next tick may be `gapMs` away. */
export function isJoinDue(previous: Voice, now: number, latency: Latency, gapMs: number): boolean {
  const { usualStartMs, slowStartMs } = latency;
  // A crossfade starts on the nearest tick. A gapless join must not be late, so it starts a tick early.
  const gaplessLeadMs = (previous.runsOut ? slowStartMs + START_SPREAD_MS : usualStartMs) + gapMs;
  const leadMs = previous.pass.joinOutMs ? usualStartMs + gapMs / 2 : gaplessLeadMs;
  return previous.hasStarted && previous.untilJoinAt(now) <= leadMs;
}

/** Whether the oldest voice has finished and can be removed. */
export function isOver([voice, next]: Voice[], now: number): boolean {
  if (!voice?.hasStarted) return false;
  if (voice.hasEnded) return true;
  if (next?.hasStarted && !voice.pass.joinOutMs)
    return next.offsetAt(now) >= next.fromMs + (next.isLate ? LATE_HANDOVER_MS : HANDOVER_MS);
  return voice.leftAt(now) <= (voice.runsOut && !next ? -PLAY_OUT_MS : 0);
}

export const needsFineTicks = (voice: Voice, now: number, latency: Latency): boolean =>
  !voice.isSettled ||
  voice.plannedLevelAt(now) * voice.softStartAt(now) < 1 ||
  voice.untilJoinAt(now) < NEAR_JOIN_MS + latency.slowStartMs + voice.pass.closingFadeMs;
