import type { LiveState } from './liveState';

/** Times a walk from Play to Fade Out, pauses left out. */
export class Stopwatch {
  private countedMs: number | null = null;
  private runningSince: number | null = null;
  private mode: 'armed' | 'timing' | 'held' = 'armed';

  /** It starts from zero at the next Play. Until then it keeps its last reading. */
  arm(): void {
    this.mode = 'armed';
  }

  /** It keeps its reading through listening that is no walk. */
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
