import type { Voice } from './voice';

/** Long enough for an output to glide to a new level. */
const TAIL_MS = 80;

/** The voices that have been cut. A player that is stopped clicks, so each runs on muted for a moment. */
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
