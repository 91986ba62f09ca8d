import { LIMITS } from '../../../domain/wedding/limits';
import type { TrackRef } from '../../../domain/wedding/schemas';

export type TrimEdge = 'trimStartMs' | 'trimEndMs';
type Trimmed = Pick<TrackRef, TrimEdge | 'durationMs'>;

/** The finest step of a trim, by drag or by nudge. */
export const TRIM_STEP_MS = 100;

/** How far one trim can move with the other left where it is. A typed time may lie past the track's end. */
export function trimRange(track: Trimmed, edge: TrimEdge): { minMs: number; maxMs: number } {
  const { trimStartMs, trimEndMs, durationMs } = track;
  return edge === 'trimStartMs'
    ? { minMs: 0, maxMs: Math.max(0, Math.min(trimEndMs, durationMs) - LIMITS.shortestSectionMs) }
    : { minMs: Math.min(durationMs, trimStartMs + LIMITS.shortestSectionMs), maxMs: durationMs };
}

/** Clamps a move to the allowed range. A trim that is already outside it may move back gradually. */
export function clampTrim(track: Trimmed, edge: TrimEdge, ms: number): number {
  const { minMs, maxMs } = trimRange(track, edge);
  return Math.min(Math.max(maxMs, track[edge]), Math.max(Math.min(minMs, track[edge]), ms));
}

/** Steps from the time as it is shown, which is rounded down to tenths. */
export const nudged = (track: Trimmed, edge: TrimEdge, direction: 1 | -1): number =>
  clampTrim(track, edge, (Math.floor(track[edge] / TRIM_STEP_MS) + direction) * TRIM_STEP_MS);
