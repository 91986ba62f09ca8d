import { JOIN_MS, type Rest, type Sound } from '../../../domain/audio/sound';
import { CROSSFADE_SEC } from '../../../domain/wedding/limits';

/** A recording's levels over time, one reading for each hop (a fixed step of `hopMs`). */
export interface Levels {
  hopMs: number;
  /** Each hop's K-weighted power, summed over the channels. */
  powers: number[];
  /** Each hop's largest sample. */
  peaks: number[];
  /** Outside these there is only silence. */
  signalFromMs: number;
  signalUntilMs: number;
}

/** BS.1770 judges loudness over this long, and leaves out what lies under either gate. */
const BLOCK_MS = 400;
const GATES = { absoluteLufs: -70, relativeLu: -10 };
const POWER_AT_0_LUFS = 10 ** 0.0691;
/**
 * Audio counts as sound if it is within `lu` of the song's loudness for `hops` hops of a block. Two would not do,
 * since one tick can span two hops.
 */
const SOUND = { lu: -40, hops: 3 };
/** Several short sounds that peak this high are a count-in, not ticks. */
const COUNT_IN_LU = -10;
/**
 * What counts as a rest. It is a little less deep and long than an audible gap, since a crossfade's ramp deepens
 * it.
 */
const REST = { lu: -23, shortestMs: 400 };
/** Until a song comes this near its loudness, it is still opening. */
const UNDER_WAY_LU = -8;
/** Relative to the song's loudness: the level at which its music starts, and the level under which it has ended. */
const OPENING_LU = -25;
const ENDING_LU = -12;
/** More than this of a faint opening or ending is part of the music. */
const MOST_PASSED_OVER_MS = 15_000;
const JOIN_REACH_MS = CROSSFADE_SEC.max * 1000 + JOIN_MS.nearRest + JOIN_MS.furthestMove;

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
  // The block's mean can reach the threshold while its first hops are still quiet, so this finds the hop within it.
  return block + powers.slice(block, block + hopsInBlock).findIndex((power) => power >= threshold);
}

/** How many hops go by before the first sound. `power` is the song's own. */
function hopsBeforeSound(powers: number[], peaks: number[], hopsInBlock: number, power: number): number {
  const floor = power * ratioOf(SOUND.lu);
  const lasts = (block: number[]): boolean =>
    meanOf(block) >= floor && block.filter((one) => one >= floor).length >= SOUND.hops;
  const first = powers.findIndex((one, hop) => one >= floor && lasts(powers.slice(hop, hop + hopsInBlock)));
  if (first <= 0) return 0;
  const isLoud = (peak: number): boolean => peak ** 2 >= power * ratioOf(COUNT_IN_LU);
  if (peaks.slice(0, first - 1).filter(isLoud).length >= SOUND.hops) return peaks.findIndex(isLoud);
  // Power is measured on only part of each hop, so it can miss an attack late in the hop before. That hop's peak shows
  // it.
  const before = peaks[first - 1]!;
  return before ** 2 >= floor && before > 2 * (peaks[first - 2] ?? 0) ? first - 1 : first;
}

/** The stretches in which the level stays under `threshold`, timed by the middles of their blocks. */
function restsIn(blocks: number[], hopMs: number, threshold: number): Rest[] {
  const rests: Rest[] = [];
  const msOf = (block: number): number => Math.round(block * hopMs + BLOCK_MS / 2);
  let from = 0;
  blocks.forEach((power, block) => {
    if (power < threshold) return;
    if ((block - from) * hopMs >= REST.shortestMs) rests.push({ fromMs: msOf(from), untilMs: msOf(block) });
    from = block + 1;
  });
  return rests;
}

const within = (ms: number, least: number, most: number): number =>
  Math.round(Math.min(most, Math.max(least, ms)));

export function findSound({ hopMs, powers, peaks, signalFromMs, signalUntilMs }: Levels): Sound {
  const hopsInBlock = Math.round(BLOCK_MS / hopMs);
  const blocks = blocksOf(powers, hopsInBlock);
  const power = integratedPower(blocks);
  if (Number.isNaN(power))
    return {
      loudnessLufs: null,
      firstSoundMs: signalFromMs,
      musicStartMs: signalFromMs,
      musicEndMs: signalUntilMs,
    };

  const backwards = [...powers].reverse();
  const hopsAfterSound = hopsBeforeSound(backwards, [...peaks].reverse(), hopsInBlock, power);
  const inSignal = (hop: number): number => within(hop * hopMs, signalFromMs, signalUntilMs);
  const firstSoundMs = inSignal(hopsBeforeSound(powers, peaks, hopsInBlock, power));
  const lastSoundMs = inSignal(powers.length - hopsAfterSound);

  const rests = restsIn(blocks, hopMs, power * ratioOf(REST.lu));
  const reachesMs = (lu: number): number =>
    within(
      hopsUnder(powers, hopsInBlock, power * ratioOf(lu)) * hopMs,
      firstSoundMs,
      firstSoundMs + MOST_PASSED_OVER_MS,
    );
  // A faint opening that keeps falling quiet lasts until the end of its last rest.
  const underWayMs = reachesMs(UNDER_WAY_LU);
  const restEnds = rests
    .filter(({ fromMs }) => fromMs < underWayMs)
    .map(({ untilMs }) => Math.min(untilMs, underWayMs));
  const musicStartMs = Math.max(reachesMs(OPENING_LU), ...restEnds);
  const diesMs = (powers.length - hopsUnder(backwards, hopsInBlock, power * ratioOf(ENDING_LU))) * hopMs;
  const musicEndMs = within(diesMs, lastSoundMs - MOST_PASSED_OVER_MS, lastSoundMs);
  return {
    loudnessLufs: Math.round(1000 * Math.log10(power / POWER_AT_0_LUFS)) / 100,
    firstSoundMs,
    lastSoundMs,
    musicStartMs,
    musicEndMs,
    rests: rests
      .filter(({ fromMs, untilMs }) => untilMs > musicStartMs && fromMs < musicEndMs)
      .filter(({ fromMs, untilMs }) => Math.min(fromMs - musicStartMs, musicEndMs - untilMs) < JOIN_REACH_MS),
  };
}
