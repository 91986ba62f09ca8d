import type { LiveState } from './state';

/** Times a rehearsed walk down the aisle, from Play to Fade Out, without its pauses. */
export class Stopwatch {
  private countedMs: number | null = null;
  private runningSince: number | null = null;
  private mode: 'armed' | 'timing' | 'held' = 'armed';

  /** It starts from zero at the next Play. Until then it keeps its last reading. */
  arm(): void {
    this.mode = 'armed';
  }

  /** Freezes the reading, so that jumping about in the music does not overwrite the walk's time. */
  hold(): void {
    this.mode = 'held';
  }

  follow({ phase }: LiveState, now: number): number | null {
    if (this.countedMs !== null) this.countedMs += now - (this.runningSince ?? now);
    if (phase === 'playing' && this.mode === 'armed') {
      this.mode = 'timing';
      this.countedMs = 0;
    }
    this.runningSince = phase === 'playing' && this.mode === 'timing' ? now : null;
    return this.countedMs === null ? null : Math.floor(this.countedMs / 1000);
  }
}
