export const SAMPLE_RATE = 48_000;
/** A whole number of cycles of any tone at a multiple of 200 Hz, so that such tones can be told apart. */
export const FRAME_MS = 5;
const FRAME = (SAMPLE_RATE / 1000) * FRAME_MS;
const AUDIBLE = 0.001;

export interface Recording {
  samples: Float32Array;
  /** By `Date.now()`, the one clock that a page and this process share. All other times count from here. */
  startedAt: number;
}

export const toDbfs = (amplitude: number) => 20 * Math.log10(amplitude);

/** One tone's amplitude in each frame, by Goertzel's filter. */
export function levelsOf({ samples }: Recording, hz: number): number[] {
  const feedback = 2 * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
  return Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) => {
    let [last, beforeLast] = [0, 0];
    for (const sample of samples.subarray(frame * FRAME, (frame + 1) * FRAME)) {
      [last, beforeLast] = [sample + feedback * last - beforeLast, last];
    }
    return (2 / FRAME) * Math.sqrt(Math.max(0, last ** 2 + beforeLast ** 2 - feedback * last * beforeLast));
  });
}

/** The level at which a tone holds steady. */
export function fullLevel(levels: number[]): number {
  const highest = levels.reduce((a, b) => Math.max(a, b));
  const nearTop = levels.filter((level) => level > 0.97 * highest).sort((a, b) => a - b);
  return nearTop[Math.floor(nearTop.length * 0.75)];
}

const msOf = (sampleIndex: number) => (sampleIndex / SAMPLE_RATE) * 1000;

export const firstSoundMs = ({ samples }: Recording, floor = AUDIBLE) =>
  msOf(samples.findIndex((value) => Math.abs(value) > floor));

export const lastSoundMs = ({ samples }: Recording, floor = AUDIBLE) =>
  msOf(samples.findLastIndex((value) => Math.abs(value) > floor));

/** The length of every silence of a quarter of a millisecond or more between the first sound and the last. */
export function silencesMs({ samples }: Recording): number[] {
  const silences: number[] = [];
  let quiet = -Infinity;
  for (const value of samples) {
    if (Math.abs(value) > AUDIBLE && msOf(quiet) >= 0.25) silences.push(msOf(quiet));
    quiet = Math.abs(value) > AUDIBLE ? 0 : quiet + 1;
  }
  return silences;
}

/** How long each stretch lasts in which both tones sound. Frames that hold part of each count in part. */
export function overlapsMs(first: number[], second: number[]): number[] {
  const [fullFirst, fullSecond] = [fullLevel(first), fullLevel(second)];
  const overlaps = [0];
  first.forEach((level, frame) => {
    const shared = level / fullFirst + second[frame] / fullSecond - 1;
    if (shared > 0.1) overlaps[overlaps.length - 1] += Math.min(1, shared) * FRAME_MS;
    else if (overlaps.at(-1) > 0) overlaps.push(0);
  });
  return overlaps;
}

/** How many times the louder of two tones changes, looking ten times a second. */
export function countChanges(first: number[], second: number[]): number {
  const stride = 100 / FRAME_MS;
  const leads = first.flatMap((level, frame) =>
    frame % stride === 0 && Math.abs(level - second[frame]) > 0.2 ? [level > second[frame]] : [],
  );
  return leads.filter((lead, index) => index > 0 && lead !== leads[index - 1]).length;
}

export interface Ramp {
  startMs: number;
  endMs: number;
  lengthMs: number;
  /** The largest change from one frame to the next, and the largest rise, as shares of the full level. */
  largestStep: number;
  largestRise: number;
}

/** Each turns a share of the full level into how far along its ramp that is. */
const PROGRESS = {
  rise: (share: number) => share,
  fall: (share: number) => 1 - share,
  fade: (share: number) => Math.acos(2 * share - 1) / Math.PI,
};

/** A busy machine can drop this much sound, which is not the end of a ramp. */
const DROPOUT_FRAMES = 200 / FRAME_MS;

/** Fits a line to a tone's first rise, or to its last fall or raised-cosine fade, between 5% and 95%. */
export function findRamp(levels: number[], kind: keyof typeof PROGRESS): Ramp {
  const full = fullLevel(levels);
  const shares = levels.map((level) => level / full);
  // Searched outward from the top, since another tone's abrupt edge clicks at every pitch.
  const isFull = (share: number) => share > 0.95;
  const isQuiet = (...frames: number[]) => frames.every((frame) => (shares[frame] ?? 0) < 0.05);
  const top = kind === 'rise' ? shares.findIndex(isFull) : shares.findLastIndex(isFull) + 1;
  const [from, to] =
    kind === 'rise'
      ? [shares.findLastIndex((_, frame) => frame < top && isQuiet(frame, frame - DROPOUT_FRAMES)) + 1, top]
      : [top, shares.findIndex((_, frame) => frame >= top && isQuiet(frame, frame + DROPOUT_FRAMES))];
  const ramp = shares.slice(from, to);
  if (ramp.length < 5) throw new Error(`The tone is cut: it has no ${kind}.`);

  const points = ramp.flatMap((share, index) =>
    isQuiet(from + index) ? [] : [[(from + index + 0.5) * FRAME_MS, PROGRESS[kind](share)]],
  );
  const mean = (of: (point: number[]) => number) =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const [middleMs, middle] = [mean(([ms]) => ms), mean(([, progress]) => progress)];
  const lengthMs = mean(([ms]) => (ms - middleMs) ** 2) / mean(([ms, at]) => (ms - middleMs) * (at - middle));
  const steps = ramp.slice(1).map((share, index) => share - ramp[index]);
  return {
    startMs: middleMs - middle * lengthMs,
    endMs: middleMs + (1 - middle) * lengthMs,
    lengthMs,
    largestStep: Math.max(...steps.map(Math.abs)),
    largestRise: Math.max(0, ...steps),
  };
}
