import type { TrackRef } from '../domain/wedding/schemas';
import type { Route } from './route';
import type { Voice } from './voice';

export interface Progress {
  track: TrackRef;
  next: TrackRef | null;
  elapsedMs: number;
  lengthMs: number;
  /** From the start of the moment. */
  momentMs: number;
  /** From the start of the track's file. */
  fileMs: number;
}

export function progressOf(voice: Voice, route: Route, now: number): Progress {
  const { track, lengthMs, startMs, fromMs } = voice.pass;
  const elapsedMs = Math.min(lengthMs, Math.max(voice.fromMs, voice.offsetAt(now)));
  const next = route.after(voice.pass)?.track ?? null;
  return { track, next, elapsedMs, lengthMs, momentMs: startMs + elapsedMs, fileMs: fromMs + elapsedMs };
}
