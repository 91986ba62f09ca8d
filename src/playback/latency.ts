import type { AudioOutput } from './output';

const FIRST_GUESS_MS = 80;
const STARTS_REMEMBERED = 5;
/** Starts on one speaker differ by about an output buffer. Beyond that a deck was slow to wake. */
const USUAL_SPREAD_MS = 15;
const WIDEST_SPREAD_MS = 40;

/** How long the output takes to act, learnt from each deck that starts. It differs by speaker. */
export class Latency {
  /** From asking for a start to hearing it. */
  usualStartMs = FIRST_GUESS_MS;
  /** The same, on a bad day. */
  slowStartMs = FIRST_GUESS_MS;
  private starts: number[] = [];

  constructor(private readonly output: Pick<AudioOutput, 'volumeLagsLikeStart'>) {}

  /** From setting a volume to hearing it, on a deck that took `startMs` to start. */
  volumeLagMs(startMs = this.usualStartMs): number {
    if (!this.output.volumeLagsLikeStart) return 0;
    return (
      this.usualStartMs + Math.max(-USUAL_SPREAD_MS, Math.min(USUAL_SPREAD_MS, startMs - this.usualStartMs))
    );
  }

  recordStart(startMs: number): void {
    this.starts = [...this.starts, Math.max(0, startMs)].slice(-STARTS_REMEMBERED);
    const sorted = [...this.starts].sort((a, b) => a - b);
    const middle = (sorted.length - 1) / 2;
    this.usualStartMs = ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
    // An idle output starts sooner than a busy one, so the first starts alone would promise too much.
    const slowestMs = Math.max(...sorted, sorted.length < STARTS_REMEMBERED ? FIRST_GUESS_MS : 0);
    this.slowStartMs = Math.min(slowestMs, this.usualStartMs + WIDEST_SPREAD_MS);
  }
}
