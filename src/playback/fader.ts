import { amplitudeOf } from '../domain/audio/gain';
import { fadeLevel, unit } from './plan';
import type { Voice } from './voice';

const RETURN_MS = 1500;
const LOWERED = { db: -15, overMs: 1000 };

/** A fall from the level at the tap to silence, by the wall clock. */
export class FadeOut {
  constructor(
    private readonly startedAt: number,
    readonly lengthMs: number,
    private readonly fromLevel: number,
  ) {}

  leftAt(now: number): number {
    return this.startedAt + this.lengthMs - now;
  }

  levelAt(now: number): number {
    return this.leftAt(now) > 0 ? this.fromLevel * fadeLevel((now - this.startedAt) / this.lengthMs) : 0;
  }
}

/** A move from a value towards a target that may itself be moving. */
interface Glide {
  from: number;
  startedAt: number;
  lengthMs: number;
}

const AT_REST: Glide = { from: 0, startedAt: -Infinity, lengthMs: 1 };

const glideAt = ({ from, startedAt, lengthMs }: Glide, target: number, now: number): number =>
  target + (from - target) * (1 - unit((now - startedAt) / lengthMs));

const isGliding = ({ startedAt, lengthMs }: Glide, now: number): boolean => now < startedAt + lengthMs;

/**
 * The operator's hand on a moment's overall level. The plan still shares that level out between the two sides
 * of a crossfade, so the playlist goes on beneath a fade and nothing in it can raise the level.
 */
export class Fader {
  fade: FadeOut | null = null;
  private returning = AT_REST;
  private lowering = AT_REST;
  private loweredDb = 0;

  fadeOut(now: number, lengthMs: number, sounding: Voice[]): void {
    this.fade = new FadeOut(now, lengthMs, this.levelAt(now, sounding));
  }

  bringBack(now: number, sounding: Voice[]): void {
    this.returnFrom(this.levelAt(now, sounding), now);
    this.fade = null;
  }

  /** Goes smoothly from `level` to whatever the plan says. */
  returnFrom(level: number, now: number): void {
    this.returning = { from: level, startedAt: now, lengthMs: RETURN_MS };
  }

  setLowered(isLowered: boolean, now: number, isHeard: boolean): void {
    const from = glideAt(this.lowering, this.loweredDb, now);
    this.lowering = isHeard ? { from, startedAt: now, lengthMs: LOWERED.overMs } : AT_REST;
    this.loweredDb = isLowered ? LOWERED.db : 0;
  }

  isMoving(now: number): boolean {
    return this.fade !== null || isGliding(this.returning, now) || isGliding(this.lowering, now);
  }

  levelAt(now: number, sounding: Voice[]): number {
    if (this.fade) return this.fade.levelAt(now);
    return glideAt(this.returning, plannedTotal(now, sounding) * this.loweringAt(now), now);
  }

  /** Each sounding voice's level. */
  levelsAt(now: number, sounding: Voice[]): number[] {
    if (!this.fade && !isGliding(this.returning, now))
      return sounding.map((voice) => voice.plannedLevelAt(now) * this.loweringAt(now));
    const level = this.levelAt(now, sounding);
    if (!isCrossfade(sounding)) return sounding.map(() => level);
    const planned = sounding.map((voice) => voice.plannedLevelAt(now));
    const total = planned.reduce((sum, part) => sum + part);
    return planned.map((part) => level * (total > 0 ? part / total : 1 / planned.length));
  }

  private loweringAt(now: number): number {
    return amplitudeOf(glideAt(this.lowering, this.loweredDb, now));
  }
}

const isCrossfade = ([outgoing, incoming]: Voice[]): boolean =>
  incoming !== undefined && Boolean(outgoing?.pass.joinOutMs);

/** The sides of a crossfade add up. At a gapless seam one only takes over from the other. */
function plannedTotal(now: number, sounding: Voice[]): number {
  const [first = 0, second = 0] = sounding.map((voice) => voice.plannedLevelAt(now));
  return isCrossfade(sounding) ? Math.min(1, first + second) : Math.max(first, second);
}
