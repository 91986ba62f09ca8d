import type { Latency } from './latency';

/** A player's first reports run ahead of its sound, so they are not used. */
const UNRELIABLE_MS = 100;
/** A seek can land this far past its target with nothing played. */
const SEEK_OVERSHOOT_MS = 1;
const SETTLED_MS = 300;
const WINDOW_MS = 400;
/** A larger error is corrected at once. A smaller one is corrected gradually, so that it cannot be heard. */
const SNAP_MS = 25;
const SLEW = 0.005;
/** How far the clock runs on past the last report. */
const MAX_EXTRAPOLATION_MS = 1000;

/** Estimates a playing deck's position between its reports, which arrive late and unevenly. */
export class DeckClock {
  isSettled = false;
  advancedAt: number;
  /** The deck should have started by now, but still reports its starting position. */
  isLate = false;
  /** The furthest offset that the deck has reported. */
  reportedMs: number;
  /** The time at which the offset was, or would have been, zero. */
  private origin: number;
  private recent: { at: number; origin: number }[] = [];

  constructor(
    private readonly startedAt: number,
    private readonly fromMs: number,
    private readonly latency: Latency,
  ) {
    this.advancedAt = startedAt;
    this.reportedMs = fromMs;
    this.origin = startedAt + latency.usualStartMs - fromMs;
  }

  offsetAt(now: number): number {
    return Math.min(now - this.origin, this.reportedMs + MAX_EXTRAPOLATION_MS);
  }

  observe(now: number, offsetMs: number): void {
    this.isLate =
      offsetMs < this.fromMs + SEEK_OVERSHOOT_MS && this.offsetAt(now) > this.fromMs + SEEK_OVERSHOOT_MS;
    if (offsetMs <= this.reportedMs) return;
    const allowedMs = (now - this.advancedAt) * SLEW;
    this.reportedMs = offsetMs;
    this.advancedAt = now;
    const playedMs = offsetMs - this.fromMs;
    if (playedMs < UNRELIABLE_MS) return;

    this.recent = [
      ...this.recent.filter(({ at }) => now - at < WINDOW_MS),
      { at: now, origin: now - offsetMs },
    ];
    if (playedMs < SETTLED_MS) return;
    // A report can arrive late but never early, so the earliest origin is the most accurate.
    const measuredOrigin = Math.min(...this.recent.map(({ origin }) => origin));
    if (!this.isSettled) this.latency.recordStart(measuredOrigin + this.fromMs - this.startedAt);
    this.isSettled = true;

    const errorMs = measuredOrigin - this.origin;
    this.origin += Math.abs(errorMs) > SNAP_MS ? errorMs : Math.max(-allowedMs, Math.min(allowedMs, errorMs));
  }
}
