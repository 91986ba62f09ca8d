import type { Latency } from './latency';
import type { Voice } from './voice';

const NEAR_JOIN_MS = 400;
/** The next deck opens this long before its join. Much sooner, and a browser would put it to sleep. */
const OPENING_MS = 8000;
/** Opening waits for the present deck to settle, unless the join is this near. */
const LATEST_OPENING_MS = 1500;
/** A start is heard up to one output buffer after it is asked for. */
const START_SPREAD_MS = 20;
/** At a gapless join the old track stays this long, so that the new one is surely there. */
const HANDOVER_MS = 8;
/** For a new track that says it has not begun, the old one stays up to this long. */
const LATE_HANDOVER_MS = 150;
/** A file's own ending is left to play out, even if its end is never reported. */
const PLAY_OUT_MS = 300;

export const hasMoreToPlay = (voice: Voice, now: number): boolean => voice.leftAt(now) > START_SPREAD_MS;

/** Whether it is time to load the deck that follows `last`. */
export const isStandbyDue = (last: Voice, now: number): boolean =>
  last.hasEnded || last.untilJoinAt(now) <= (last.isSettled ? OPENING_MS : LATEST_OPENING_MS);

/** Whether it is time to start the deck that follows `previous`. The next tick may be `gapMs` away. */
export function isJoinDue(previous: Voice, now: number, latency: Latency, gapMs: number): boolean {
  const { usualStartMs, slowStartMs } = latency;
  // A crossfade starts on the nearest tick. A gapless join must not be late, so it takes the one before.
  const gaplessLeadMs = (previous.runsOut ? slowStartMs + START_SPREAD_MS : usualStartMs) + gapMs;
  const leadMs = previous.pass.joinOutMs ? usualStartMs + gapMs / 2 : gaplessLeadMs;
  return previous.hasStarted && previous.untilJoinAt(now) <= leadMs;
}

/** Whether the oldest voice has nothing more to give. */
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
