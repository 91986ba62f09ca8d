import type { Voice } from './voice';

/** Long enough for the output to ramp down to zero. */
const TAIL_MS = 80;

/** Voices that are muted and about to be disposed of. Stopping a player while it sounds would click. */
export class Tails {
  private readonly cutAt = new Map<Voice, number>();

  get isEmpty(): boolean {
    return this.cutAt.size === 0;
  }

  add(voice: Voice, now: number): void {
    if (voice.hasEnded || voice.level === 0) return voice.dispose();
    voice.setLevel(0);
    this.cutAt.set(voice, now);
  }

  disposeDue(now: number): void {
    for (const [voice, at] of this.cutAt)
      if (now - at >= TAIL_MS && this.cutAt.delete(voice)) voice.dispose();
  }
}
