import type { Samples } from './formats/types';
import { Refusal } from './refusal';

export interface ImportOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Awaited between steps of long work. It reports progress, throws if the work was cancelled, and lets the screen
 * draw.
 */
export type Checkpoint = (fraction?: number) => Promise<void>;

const YIELD_EVERY_MS = 30;
const STEP_LENGTH = 131_072;

export function createCheckpoint(
  { onProgress, signal }: ImportOptions = {},
  yieldEveryMs = YIELD_EVERY_MS,
): Checkpoint {
  let lastYieldAt = Date.now();
  return async (fraction = 0) => {
    if (signal?.aborted) throw new Refusal('stopped');
    if (Date.now() - lastYieldAt < yieldEveryMs) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldAt = Date.now();
  };
}

/** A checkpoint for one stage of the work, which spans `from` to `to` of the whole. */
export const stageOf =
  (checkpoint: Checkpoint, from: number, to: number): Checkpoint =>
  (fraction = 0) =>
    checkpoint(from + Math.min(1, fraction) * (to - from));

/** Splits decoded audio into steps that a phone can process between two screen frames. */
export async function* inSteps(
  slices: AsyncIterable<Samples> | Iterable<Samples>,
  expectedLength: number,
  checkpoint: Checkpoint,
): AsyncIterable<Samples> {
  let position = 0;
  for await (const slice of slices) {
    const length = slice[0]?.length ?? 0;
    for (let start = 0; start < length; start += STEP_LENGTH) {
      await checkpoint((position + start) / expectedLength);
      yield slice.map((channel) => channel.subarray(start, start + STEP_LENGTH));
    }
    position += length;
  }
}
