import { fadeLevel } from './plan';
import type { Voice } from './voice';

/** A fade from the present levels to silence. Under it no track's level rises. */
export class FadeOut {
  /** Each track's level at the tap. */
  private readonly ceilings = new Map<string, number>();

  constructor(
    readonly startedAt: number,
    readonly lengthMs: number,
    sounding: Voice[],
    /** The track that loops on itself and so carries on under the fade, if any. */
    readonly loopingTrackId: string | null,
  ) {
    for (const { pass, level } of sounding) {
      const shared = pass.joinInMs > 0 ? (this.ceilings.get(pass.track.id) ?? 0) : 0;
      this.ceilings.set(pass.track.id, Math.min(1, level + shared));
    }
  }

  leftAt(now: number): number {
    return this.startedAt + this.lengthMs - now;
  }

  levelOf(voice: Voice, sounding: Voice[], now: number): number {
    const trackId = voice.pass.track.id;
    const curve = fadeLevel((now - this.startedAt) / this.lengthMs);
    const ceiling = this.ceilings.get(trackId) ?? 0;
    if (trackId === this.loopingTrackId) return ceiling * curve * shareOf(voice, sounding, now);
    // The outgoing side of a crossfade must still be silent by its own end.
    const own = voice === sounding.at(-1) ? ceiling : Math.min(ceiling, voice.plannedLevelAt(now));
    return Math.min(voice.level, own * curve);
  }
}

/** Two passes of one track in a crossfade share its level. */
function shareOf(voice: Voice, sounding: Voice[], now: number): number {
  const [outgoing, incoming] = sounding;
  if (!outgoing?.pass.joinOutMs || outgoing.pass.track !== incoming?.pass.track) return 1;
  const falling = Math.min(1, Math.max(0, outgoing.leftAt(now) / outgoing.pass.joinOutMs));
  return voice === outgoing ? falling : 1 - falling;
}
