import type { TrackRef } from '../domain/wedding/schemas';
import { OPENING, passAfter, planPass, repeating, underFadeOut } from './plan';
import type { Pass, PassEntry, PlayableMoment } from './plan';

/** A point in a moment. It is plain data, so it can be stored. */
export interface Place extends PassEntry {
  trackId: string;
  offsetMs: number;
}

export function placeIn(pass: Pass, offsetMs: number): Place {
  const { startMs, joinInMs, isRepeat } = pass;
  return { trackId: pass.track.id, startMs, joinInMs, isRepeat, offsetMs };
}

/** Steps through a moment's plan, skipping the tracks that have failed. */
export class Route {
  private playable: PlayableMoment;
  /** Caches `after`, which every tick calls. An entry is valid until `playable` changes. */
  private readonly following = new WeakMap<Pass, { on: PlayableMoment; next: Pass | null }>();
  private remaining: { from: Pass | null; ms: number } = { from: null, ms: 0 };

  constructor(private moment: PlayableMoment) {
    this.playable = moment;
  }

  opening(): Pass | null {
    return planPass(this.playable, 0, OPENING);
  }

  /** Null for a track that has failed or is not in the moment. */
  passOf(trackId: string, entry: PassEntry): Pass | null {
    const index = this.playable.tracks.findIndex((track) => track.id === trackId);
    return planPass(this.playable, index, entry);
  }

  avoid(failed: TrackRef): void {
    this.playable = { ...this.playable, tracks: this.playable.tracks.filter((track) => track !== failed) };
  }

  /** Puts the failed tracks back in the route. False if there are none. */
  retryFailed(): boolean {
    const hasFailed = this.playable.tracks !== this.moment.tracks;
    this.playable = this.moment;
    return hasFailed;
  }

  keepPlaying(): void {
    this.moment = repeating(this.moment);
    this.playable = repeating(this.playable);
  }

  after(pass: Pass): Pass | null {
    const known = this.following.get(pass);
    if (known?.on === this.playable) return known.next;
    const next = this.planAfter(pass);
    this.following.set(pass, { on: this.playable, next });
    return next;
  }

  private planAfter(pass: Pass): Pass | null {
    if (pass.joinOutMs === null) return null;
    const isCurrent = this.playable.tracks[pass.trackIndex] === pass.track;
    const current = isCurrent ? pass : this.passOf(pass.track.id, pass);
    return current ? passAfter(this.playable, current) : this.insteadOf(pass);
  }

  /** The next playable track after one that failed. */
  insteadOf(pass: Pass): Pass | null {
    const later = new Set(this.moment.tracks.slice(this.moment.tracks.indexOf(pass.track) + 1));
    const index = this.playable.tracks.findIndex((track) => later.has(track));
    const wraps = index < 0 && this.moment.loopMode === 'moment';
    return planPass(this.playable, wraps ? 0 : index, {
      ...pass,
      joinInMs: 0,
      isRepeat: pass.isRepeat || wraps,
    });
  }

  /** How long the moment goes on after the pass. Infinity if it repeats. */
  msAfter(pass: Pass): number {
    const first = this.after(pass);
    if (this.remaining.from === first) return this.remaining.ms;
    let ms = 0;
    for (let next = first, index = -1; next && ms < Infinity; next = passAfter(this.playable, next)) {
      ms += next.trackIndex > index ? next.lengthMs - next.joinInMs : Infinity;
      index = next.trackIndex;
    }
    this.remaining = { from: first, ms };
    return ms;
  }

  /** How long the music would go on from `offsetMs` under a Fade Out, counted no further than `limitMs`. */
  msUnderFadeOut(pass: Pass, offsetMs: number, limitMs: number): number {
    const faded = underFadeOut(pass, offsetMs);
    const untilJoinMs = faded.lengthMs - (faded.joinOutMs ?? 0) - offsetMs;
    const next = faded === pass && untilJoinMs < limitMs ? this.after(pass) : null;
    return untilJoinMs + (next ? this.msUnderFadeOut(next, 0, limitMs - untilJoinMs) : 0);
  }
}
