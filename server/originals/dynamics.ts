import { SAME_TIME, type Mark } from './readVoices';

const MEZZO_FORTE = 82;
const VELOCITIES: Record<string, number> = {
  ppp: 46,
  pp: 54,
  p: 63,
  mp: 72,
  mf: MEZZO_FORTE,
  f: 93,
  ff: 103,
  fff: 110,
};
const HAIRPIN_STEPS: Record<string, number> = { 'crescendo(': 10, 'diminuendo(': -10 };
const HAIRPIN_ENDS = ['crescendo)', 'diminuendo)'];
/** A dynamic mark within this many whole notes of a hairpin's end sets the level that the hairpin reaches. */
const HAIRPIN_REACH = 1;

export const DYNAMIC_MARKS = [...Object.keys(VELOCITIES), ...Object.keys(HAIRPIN_STEPS), ...HAIRPIN_ENDS];

interface Ramp {
  start: number;
  end: number;
  from: number;
  to: number;
}

/**
 * Maps a position to the MIDI velocity that a voice's marks ask for. abcjs's own velocities are not used, because
 * they jump, and reset on each line.
 */
export function createDynamics(marks: Mark[]): (position: number) => number {
  const ramps: Ramp[] = [];
  const velocityAt = (position: number): number => {
    const ramp = ramps.findLast(({ start }) => start < position + SAME_TIME);
    if (!ramp) return MEZZO_FORTE;
    if (position + SAME_TIME >= ramp.end) return ramp.to;
    return ramp.from + ((ramp.to - ramp.from) * (position - ramp.start)) / (ramp.end - ramp.start);
  };
  for (const { name, start } of marks) {
    const level = VELOCITIES[name];
    const step = HAIRPIN_STEPS[name];
    if (level !== undefined) ramps.push({ start, end: start, from: level, to: level });
    if (step === undefined) continue;
    const later = marks.filter((mark) => mark.start > start);
    const end = later.find((mark) => HAIRPIN_ENDS.includes(mark.name))?.start ?? start + HAIRPIN_REACH;
    const goal = later.find((mark) => mark.name in VELOCITIES && mark.start <= end + HAIRPIN_REACH);
    const from = velocityAt(start);
    const asked = VELOCITIES[goal?.name ?? ''] ?? from;
    ramps.push({ start, end, from, to: (asked - from) * step > 0 ? asked : from + step });
  }
  return velocityAt;
}
