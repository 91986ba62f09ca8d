import type { Latency } from './latency';

/** A player's first reports run ahead of its sound, so they are not used. */
const UNRELIABLE_MS = 100;
const SETTLED_MS = 300;
const WINDOW_MS = 400;
/** A smaller error is worked off gradually, where it cannot be heard. */
const SNAP_MS = 25;
const SLEW = 0.005;
/** How far the clock runs on past the last report. */
const COAST_MS = 1000;

/**
 * Where a playing deck has got to, between and despite its reports. It gives the offset at which a
 * change of volume made now will be heard.
 */
export class DeckClock {
  isSettled = false;
  advancedAt: number;
  /** How far this clock is ahead of what is being heard. It is fixed on settling, so that it bends no ramp. */
  lagMs: number;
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
    this.lagMs = latency.volumeLagMs();
    this.origin = startedAt + latency.usualStartMs - this.lagMs - fromMs;
  }

  offsetAt(now: number): number {
    return Math.min(now - this.origin, this.reportedMs + COAST_MS);
  }

  observe(now: number, offsetMs: number): void {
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
    // A report can arrive late but never early, so the earliest origin is the truest.
    const heardOrigin = Math.min(...this.recent.map(({ origin }) => origin));
    if (!this.isSettled) {
      const startMs = heardOrigin + this.fromMs - this.startedAt;
      this.latency.recordStart(startMs);
      this.lagMs = this.latency.volumeLagMs(startMs);
      this.isSettled = true;
    }

    const errorMs = heardOrigin - this.lagMs - this.origin;
    this.origin += Math.abs(errorMs) > SNAP_MS ? errorMs : Math.max(-allowedMs, Math.min(allowedMs, errorMs));
  }
}
