import { passAfter, passLevel, planMoment, type Pass, type PlayableMoment } from '../../../playback/plan';

/** At true scale a 4 s join between songs is a hairline, so ramps are magnified: a slot is this long at its edges. */
const SLOT_MS = 16_000;
const RAMP_STEPS = 24;

export interface Point {
  x: number;
  /** From 0 to 1. */
  level: number;
}

/** Each track that plays and, in a moment that loops, the first repeat. A join lies between each two. */
export function passesToDraw(moment: PlayableMoment): Pass[] {
  const { passes } = planMoment(moment);
  const last = passes.at(-1);
  const repeat = last && passAfter(moment, last);
  return repeat ? [...passes, repeat] : passes;
}

/** Half the width of a join, in slots. */
const joinReach = (joinMs: number): number => joinMs / SLOT_MS / 2;

export const sampleRamp = (pointAt: (progress: number) => Point): Point[] =>
  Array.from({ length: RAMP_STEPS + 1 }, (_, step) => pointAt(step / RAMP_STEPS));

/** A pass's loudness, left to right. It fills the slot from x = 0 to 1, and its joins straddle the slot's edges. */
export function passOutline(pass: Pass): Point[] {
  const left = -joinReach(pass.joinInMs);
  const right = 1 + joinReach(pass.joinOutMs ?? 0);
  const tailMs = pass.joinOutMs ?? pass.closingFadeMs;
  const perMs = Math.min(1 / SLOT_MS, (right - left) / (pass.rampInMs + tailMs));
  const head = sampleRamp((progress) => {
    const offsetMs = pass.rampInMs * progress;
    return { x: left + offsetMs * perMs, level: passLevel(pass, offsetMs) };
  });
  const tail = sampleRamp((progress) => {
    const leftMs = tailMs * (1 - progress);
    return { x: right - leftMs * perMs, level: passLevel(pass, pass.lengthMs - leftMs) };
  });
  return [{ x: left, level: 0 }, ...head, ...tail, { x: right, level: 0 }];
}
