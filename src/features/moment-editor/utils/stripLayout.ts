import { passAfter, passLevel, planMoment, type Pass, type PlayableMoment } from '../../../playback/plan';

/** At true scale a 4 s join between songs is a hairline, so ramps are magnified: a slot is this long at its edges. */
const SLOT_MS = 16_000;
const MAGNIFIED_EDGE_MS = 6000;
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

/** Where a time of the moment falls on the strip, in slots. Null once it has run past the last pass drawn. */
export function stripPosition(passes: Pass[], momentMs: number): number | null {
  const slotEndMs = (pass: Pass): number => pass.startMs + pass.lengthMs - (pass.joinOutMs ?? 0) / 2;
  const slot = passes.findIndex((pass) => momentMs < slotEndMs(pass));
  const pass = passes[slot];
  if (!pass) return null;
  const sinceMs = momentMs - pass.startMs - pass.joinInMs / 2;
  const spanMs = sinceMs + slotEndMs(pass) - momentMs;
  // The edges pass at the ramps' scale, and the rest of the track shares what is left of the slot.
  const edgeMs = Math.min(MAGNIFIED_EDGE_MS, spanMs * 0.49);
  const middleMs = spanMs - 2 * edgeMs;
  const inMiddleMs = Math.min(middleMs, Math.max(0, sinceMs - edgeMs));
  return slot + (sinceMs - inMiddleMs) / SLOT_MS + (inMiddleMs / middleMs) * (1 - (2 * edgeMs) / SLOT_MS);
}
