import type { LiveState } from './liveState';

/** Times a moment from Play to Fade Out, pauses left out. */
export class Stopwatch {
  private momentIndex: number | null = null;
  private countedMs = 0;
  private runningSince: number | null = null;

  /** It starts from zero at the next Play. Until then it keeps its last reading. */
  private isArmed = true;

  arm(): void {
    this.isArmed = true;
  }

  follow({ phase, momentIndex }: LiveState, now: number): LiveState['stopwatch'] {
    this.countedMs += now - (this.runningSince ?? now);
    this.runningSince = phase === 'playing' ? now : null;
    if (phase === 'playing' && this.isArmed) {
      this.isArmed = false;
      this.momentIndex = momentIndex;
      this.countedMs = 0;
    }
    if (this.momentIndex === null) return null;
    return { momentIndex: this.momentIndex, seconds: Math.floor(this.countedMs / 1000) };
  }
}
