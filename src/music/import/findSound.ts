import type { Sound } from '../../domain/audio/sound';

/** A recording's course, in even hops. */
export interface Levels {
  hopMs: number;
  /** Each hop's K-weighted power, summed over the channels. */
  powers: number[];
  /** Where its silence ends and where it returns for good. */
  firstSoundMs: number;
  lastSoundMs: number;
}

/** BS.1770 judges loudness over this long, and leaves out what lies under either gate. */
const BLOCK_MS = 400;
const GATES = { absoluteLufs: -70, relativeLu: -10 };
const POWER_AT_0_LUFS = 10 ** 0.0691;
/** How far under its own loudness a song has yet to begin, and has died away. */
const OPENING_LU = -25;
const ENDING_LU = -12;
/** More than this of a faint opening or ending is part of the music. */
const MOST_PASSED_OVER_MS = 15_000;

const ratioOf = (decibels: number): number => 10 ** (decibels / 10);
const meanOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The power of the block that begins at each hop. */
function blocksOf(powers: number[], hopsInBlock: number): number[] {
  const blocks: number[] = [];
  let sum = 0;
  for (let hop = 0; hop < powers.length; hop++) {
    sum += powers[hop]! - (powers[hop - hopsInBlock] ?? 0);
    if (hop >= hopsInBlock - 1) blocks.push(sum / hopsInBlock);
  }
  return blocks;
}

/** NaN where no block passes the gates. */
function integratedPower(blocks: number[]): number {
  const floor = POWER_AT_0_LUFS * ratioOf(GATES.absoluteLufs);
  const audible = blocks.filter((power) => power > floor);
  const gate = meanOf(audible) * ratioOf(GATES.relativeLu);
  return meanOf(audible.filter((power) => power > gate));
}

/** How many hops go by before the level reaches `threshold`. */
function hopsUnder(powers: number[], hopsInBlock: number, threshold: number): number {
  const block = blocksOf(powers, hopsInBlock).findIndex((power) => power >= threshold);
  // A block reaches it as soon as a loud start enters its far end.
  return block + powers.slice(block, block + hopsInBlock).findIndex((power) => power >= threshold);
}

export function findSound({ hopMs, powers, firstSoundMs, lastSoundMs }: Levels): Sound {
  const hopsInBlock = Math.round(BLOCK_MS / hopMs);
  const power = integratedPower(blocksOf(powers, hopsInBlock));
  if (Number.isNaN(power))
    return { loudnessLufs: null, firstSoundMs, musicStartMs: firstSoundMs, musicEndMs: lastSoundMs };
  const risesMs = hopsUnder(powers, hopsInBlock, power * ratioOf(OPENING_LU)) * hopMs;
  const diesMs =
    (powers.length - hopsUnder([...powers].reverse(), hopsInBlock, power * ratioOf(ENDING_LU))) * hopMs;
  const within = (ms: number, least: number, most: number): number =>
    Math.round(Math.min(most, Math.max(least, ms)));
  return {
    loudnessLufs: Math.round(1000 * Math.log10(power / POWER_AT_0_LUFS)) / 100,
    firstSoundMs,
    musicStartMs: within(risesMs, firstSoundMs, firstSoundMs + MOST_PASSED_OVER_MS),
    musicEndMs: within(diesMs, lastSoundMs - MOST_PASSED_OVER_MS, lastSoundMs),
  };
}
