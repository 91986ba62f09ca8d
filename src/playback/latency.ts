const FIRST_GUESS_MS = 80;
const STARTS_REMEMBERED = 5;
/** Start delays on one speaker vary by about an output buffer. Anything wider is an outlier. */
const WIDEST_SPREAD_MS = 40;
/** One start slower than this was a stall. Two in a row are a slow speaker. */
const SUSPECT_START_MS = 500;

/** How long a deck takes to start, learnt from each one that does. It differs by speaker. */
export class Latency {
  /** From asking for a start until the deck moves. */
  usualStartMs = FIRST_GUESS_MS;
  /** The slowest of the recent starts, outliers aside. */
  slowStartMs = FIRST_GUESS_MS;
  private starts: number[] = [];
  private lastStartMs = 0;

  recordStart(startMs: number): void {
    const wasStall = startMs > SUSPECT_START_MS && this.lastStartMs <= SUSPECT_START_MS;
    this.lastStartMs = startMs;
    if (wasStall) return;
    this.starts = [...this.starts, Math.max(0, startMs)].slice(-STARTS_REMEMBERED);
    const sorted = [...this.starts].sort((a, b) => a - b);
    const middle = (sorted.length - 1) / 2;
    this.usualStartMs = ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
    this.slowStartMs = Math.min(Math.max(...sorted), this.usualStartMs + WIDEST_SPREAD_MS);
  }
}
