import type { AudioOutput } from './output';

/** The gap between ticks on a locked phone. A longer one is a one-off freeze, so the estimate stops here. */
const LONGEST_USUAL_GAP_MS = 60;
const GAP_DECAY = 0.9;

/** Runs a job on a timer and on every event, so that either alone is enough. */
export class Ticker {
  /** How long it may be until the next tick. */
  gapMs = 0;
  private lastAt = 0;
  private isTicking = false;
  private isStopped = false;
  private cancelWake: (() => void) | null = null;

  /** The job returns how soon it wants to run again. */
  constructor(
    private readonly output: AudioOutput,
    private readonly job: () => number,
  ) {}

  tick = (): void => {
    if (this.isTicking || this.isStopped) return;
    const now = this.output.now();
    this.gapMs = Math.max(Math.min(now - this.lastAt, LONGEST_USUAL_GAP_MS), this.gapMs * GAP_DECAY);
    this.lastAt = now;
    this.cancelWake?.();
    this.isTicking = true;
    try {
      const delayMs = this.job();
      if (!this.isStopped) this.cancelWake = this.output.wakeAfter(delayMs, this.tick);
    } finally {
      this.isTicking = false;
    }
  };

  stop(): void {
    this.isStopped = true;
    this.cancelWake?.();
  }
}
