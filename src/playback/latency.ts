import type { AudioOutput } from './output';

const FIRST_GUESS_MS = 70;
const STARTS_REMEMBERED = 5;

/** How long the output takes to act, learnt from each deck that starts. It differs by speaker. */
export class Latency {
  private startDelays: number[] = [];
  private startDelayMs = FIRST_GUESS_MS;

  constructor(private readonly output: Pick<AudioOutput, 'volumeLagsLikeStart'>) {}

  /** From setting a volume to hearing it. */
  get volumeLagMs(): number {
    return this.output.volumeLagsLikeStart ? this.startDelayMs : 0;
  }

  /** How much sooner than a change of volume a start must be asked for, to be heard with it. */
  get startLeadMs(): number {
    return this.startDelayMs - this.volumeLagMs;
  }

  recordStart(delayMs: number): void {
    this.startDelays = [...this.startDelays, Math.max(0, delayMs)].slice(-STARTS_REMEMBERED);
    const sorted = [...this.startDelays].sort((a, b) => a - b);
    this.startDelayMs = sorted[Math.floor((sorted.length - 1) / 2)] ?? delayMs;
  }
}
