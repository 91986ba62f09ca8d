import type { Latency } from './latency';

/** A player's first reports run ahead of its sound, so they are not used. */
const UNRELIABLE_MS = 100;
/** A seek can land this far past its target with nothing played. */
const STIRRED_MS = 1;
const SETTLED_MS = 300;
const WINDOW_MS = 400;
/** A smaller error is worked off gradually, where it cannot be heard. */
const SNAP_MS = 25;
const SLEW = 0.005;
/** How far the clock runs on past the last report. */
const COAST_MS = 1000;

/** Where a playing deck has got to, between and despite its reports. */
export class DeckClock {
  isSettled = false;
  advancedAt: number;
  /** It should be moving by now, and has said that it is not. */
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
    return Math.min(now - this.origin, this.reportedMs + COAST_MS);
  }

  observe(now: number, offsetMs: number): void {
    this.isLate = offsetMs < this.fromMs + STIRRED_MS && this.offsetAt(now) > this.fromMs + STIRRED_MS;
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
    if (!this.isSettled) this.latency.recordStart(heardOrigin + this.fromMs - this.startedAt);
    this.isSettled = true;

    const errorMs = heardOrigin - this.origin;
    this.origin += Math.abs(errorMs) > SNAP_MS ? errorMs : Math.max(-allowedMs, Math.min(allowedMs, errorMs));
  }
}
