import type { TrackRef } from '../domain/schemas';
import { fadeLevel } from './plan';
import type { Voice } from './voice';

/** A fade from the present levels to silence. Under it no track's level rises. */
export class FadeOut {
  private readonly levelsAtTap: Map<TrackRef, number>;

  constructor(
    readonly startedAt: number,
    readonly lengthMs: number,
    sounding: Voice[],
    /** The track that loops on itself and so carries on under the fade, if any. */
    readonly loopingTrack: TrackRef | null,
  ) {
    this.levelsAtTap = new Map(sounding.map(({ pass }) => [pass.track, trackLevel(pass.track, sounding)]));
  }

  leftAt(now: number): number {
    return this.startedAt + this.lengthMs - now;
  }

  levelsAt(now: number, sounding: Voice[]): number[] {
    const curve = fadeLevel((now - this.startedAt) / this.lengthMs);
    return sounding.map((voice) => {
      const { track } = voice.pass;
      // The outgoing side of a crossfade must still be silent by its own end.
      const isOutgoing = track !== sounding.at(-1)?.pass.track;
      const ceiling = Math.min(this.levelsAtTap.get(track) ?? 0, isOutgoing ? voice.plannedLevelAt(now) : 1);
      return Math.min(trackLevel(track, sounding), ceiling * curve) * shareOf(voice, sounding, now);
    });
  }
}

/** Two passes of one track add up in a crossfade. At a gapless seam one only takes over from the other. */
function trackLevel(track: TrackRef, sounding: Voice[]): number {
  const [first, second] = sounding.filter((voice) => voice.pass.track === track);
  const levels = [first?.level ?? 0, second?.level ?? 0] as const;
  return Math.min(1, first?.pass.joinOutMs ? levels[0] + levels[1] : Math.max(...levels));
}

/** A voice's part of its track's level. */
function shareOf(voice: Voice, [outgoing, incoming]: Voice[], now: number): number {
  if (!outgoing?.pass.joinOutMs || outgoing.pass.track !== incoming?.pass.track) return 1;
  const falling = Math.min(1, Math.max(0, outgoing.leftAt(now) / outgoing.pass.joinOutMs));
  return voice === outgoing ? falling : 1 - falling;
}
