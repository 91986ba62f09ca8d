import type { TrackRef } from '../domain/wedding/schemas';
import type { Voice } from './voice';

export interface Progress {
  track: TrackRef;
  elapsedMs: number;
  lengthMs: number;
  /** From the start of the moment. */
  momentMs: number;
  /** From the start of the track's file. */
  fileMs: number;
}

export function progressOf(voice: Voice, now: number): Progress {
  const { track, lengthMs, startMs, fromMs } = voice.pass;
  const elapsedMs = Math.min(lengthMs, Math.max(voice.fromMs, voice.offsetAt(now)));
  return { track, elapsedMs, lengthMs, momentMs: startMs + elapsedMs, fileMs: fromMs + elapsedMs };
}
