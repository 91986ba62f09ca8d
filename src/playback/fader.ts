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

/** A move from a value towards a target. */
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
 * of a crossfade. Under a fade the level never rises, and no voice is louder than its plan.
 */
export class Fader {
  fade: FadeOut | null = null;
  /** The lowest that the plan has been during this fade. */
  private ceiling = 1;
  private returning = AT_REST;
  private lowering = AT_REST;
  private loweredDb = 0;

  fadeOut(now: number, lengthMs: number, sounding: Voice[]): void {
    this.fade = new FadeOut(now, lengthMs, this.levelAt(now, sounding));
    this.ceiling = 1;
  }

  bringBack(now: number, sounding: Voice[]): void {
    const level = this.levelAt(now, sounding);
    this.fade = null;
    this.returnFrom(level, now, sounding);
  }

  /** Goes smoothly from `level` to whatever the plan says, by closing the gap between them. */
  returnFrom(level: number, now: number, sounding: Voice[]): void {
    this.returning = { from: level - this.untouchedAt(now, sounding), startedAt: now, lengthMs: RETURN_MS };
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
    if (this.fade) return Math.min(this.ceiling, this.fade.levelAt(now));
    return unit(this.untouchedAt(now, sounding) + glideAt(this.returning, 0, now));
  }

  /** Each sounding voice's level. */
  levelsAt(now: number, sounding: Voice[]): number[] {
    const planned = this.plannedAt(now, sounding);
    if (!this.fade && !isGliding(this.returning, now))
      return planned.map((part) => part * this.loweringAt(now));
    if (sounding.length > 0) this.ceiling = Math.min(this.ceiling, this.untouchedAt(now, sounding));
    const level = this.levelAt(now, sounding);
    const whole = isCrossfade(sounding) ? planned.reduce((sum, part) => sum + part) : Math.max(...planned);
    return planned.map((part) => (whole > 0 ? level * (part / whole) : 0));
  }

  /** The sides of a crossfade add up. At a gapless seam one only takes over from the other. */
  private untouchedAt(now: number, sounding: Voice[]): number {
    const [first = 0, second = 0] = this.plannedAt(now, sounding);
    return unit(isCrossfade(sounding) ? first + second : Math.max(first, second)) * this.loweringAt(now);
  }

  /** A deck that is reopened under a fade has no soft start, which would hold the rest of the fade at silence. */
  private plannedAt(now: number, sounding: Voice[]): number[] {
    return sounding.map((voice) => voice.plannedLevelAt(now) * (this.fade ? 1 : voice.softStartAt(now)));
  }

  private loweringAt(now: number): number {
    return amplitudeOf(glideAt(this.lowering, this.loweredDb, now));
  }
}

const isCrossfade = ([, incoming]: Voice[]): boolean => Boolean(incoming?.pass.rampInMs);
