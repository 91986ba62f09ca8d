import { amplitudeOf } from '../domain/audio/gain';
import { fadeLevel, clamp01 } from './plan';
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

/** A linear change from `from` to a target that the caller supplies. */
interface Ramp {
  from: number;
  startedAt: number;
  lengthMs: number;
}

const NO_RAMP: Ramp = { from: 0, startedAt: -Infinity, lengthMs: 1 };

const rampValueAt = ({ from, startedAt, lengthMs }: Ramp, target: number, now: number): number =>
  target + (from - target) * (1 - clamp01((now - startedAt) / lengthMs));

const isRamping = ({ startedAt, lengthMs }: Ramp, now: number): boolean => now < startedAt + lengthMs;

/**
 * A moment's master level, which Fade Out, Bring it back and Lower music change. In a crossfade the plan divides
 * it between the two songs. During a fade it never rises, and no voice is louder than planned.
 */
export class Fader {
  fade: FadeOut | null = null;
  /** The lowest planned level so far in this fade. The fade stays under it, so that it never rises. */
  private ceiling = 1;
  private returning = NO_RAMP;
  private lowering = NO_RAMP;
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
    this.returning = {
      from: level - this.unfadedLevelAt(now, sounding),
      startedAt: now,
      lengthMs: RETURN_MS,
    };
  }

  setLowered(isLowered: boolean, now: number, isHeard: boolean): void {
    const from = rampValueAt(this.lowering, this.loweredDb, now);
    this.lowering = isHeard ? { from, startedAt: now, lengthMs: LOWERED.overMs } : NO_RAMP;
    this.loweredDb = isLowered ? LOWERED.db : 0;
  }

  isMoving(now: number): boolean {
    return this.fade !== null || isRamping(this.returning, now) || isRamping(this.lowering, now);
  }

  levelAt(now: number, sounding: Voice[]): number {
    if (this.fade) return Math.min(this.ceiling, this.fade.levelAt(now));
    return clamp01(this.unfadedLevelAt(now, sounding) + rampValueAt(this.returning, 0, now));
  }

  /** Each sounding voice's level. */
  levelsAt(now: number, sounding: Voice[]): number[] {
    const planned = this.plannedAt(now, sounding);
    if (!this.fade && !isRamping(this.returning, now))
      return planned.map((part) => part * this.loweringAt(now));
    if (sounding.length > 0) this.ceiling = Math.min(this.ceiling, this.unfadedLevelAt(now, sounding));
    const level = this.levelAt(now, sounding);
    const whole = isCrossfade(sounding) ? planned.reduce((sum, part) => sum + part) : Math.max(...planned);
    return planned.map((part) => (whole > 0 ? level * (part / whole) : 0));
  }

  /** In a crossfade the two levels add up. At a gapless join only one is heard at a time. */
  private unfadedLevelAt(now: number, sounding: Voice[]): number {
    const [first = 0, second = 0] = this.plannedAt(now, sounding);
    return clamp01(isCrossfade(sounding) ? first + second : Math.max(first, second)) * this.loweringAt(now);
  }

  /** Soft starts are left out during a fade: a reopened deck's level of 0 would pull `ceiling` down to silence. */
  private plannedAt(now: number, sounding: Voice[]): number[] {
    return sounding.map((voice) => voice.plannedLevelAt(now) * (this.fade ? 1 : voice.softStartAt(now)));
  }

  private loweringAt(now: number): number {
    return amplitudeOf(rampValueAt(this.lowering, this.loweredDb, now));
  }
}

const isCrossfade = ([, incoming]: Voice[]): boolean => Boolean(incoming?.pass.rampInMs);
