import type { Samples } from './formats/types';
import { Refusal } from './refusal';

export interface ImportOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports progress, stops an abandoned import, and lets the screen draw. */
export type Checkpoint = (fraction: number) => Promise<void>;

const LONGEST_TURN_MS = 30;
const STEP_LENGTH = 131_072;

export function createCheckpoint({ onProgress, signal }: ImportOptions = {}): Checkpoint {
  let turnStart = Date.now();
  return async (fraction) => {
    if (signal?.aborted) throw new Refusal('stopped');
    if (Date.now() - turnStart < LONGEST_TURN_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    turnStart = Date.now();
  };
}

/** A checkpoint for one stage of the work, which spans `from` to `to` of the whole. */
export const stageOf =
  (checkpoint: Checkpoint, from: number, to: number): Checkpoint =>
  (fraction) =>
    checkpoint(from + Math.min(1, fraction) * (to - from));

/** Cuts slices of any size into steps short enough for a phone to take between two frames of drawing. */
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
