import { LIMITS } from '../domain/wedding/limits';
import type { TrackRef } from '../domain/wedding/schemas';
import { planMoment } from './plan';
import type { PlayableMoment } from './plan';
import { placeIn } from './route';
import type { Place } from './route';

const LEAD_IN_MS = 3000;
/** How much of a moment's ending is heard, before any closing fade. */
const ENDING_MS = 8000;
const PREVIEW_FADE_MS = 1000;

/** A part of a moment, for a preview. */
export interface Excerpt {
  moment: PlayableMoment;
  from: Place | null;
  /** Without one, the excerpt runs until the moment ends. */
  fade: { afterMs: number; lengthMs: number } | null;
}

export const wholeMoment = (moment: PlayableMoment): Excerpt => ({ moment, from: null, fade: null });

/** One track, as it would sound alone in a moment. */
export const singleTrack = (track: TrackRef, fadeOutSec: number): Excerpt =>
  wholeMoment({ tracks: [track], fadeOutSec, crossfadeSec: 0, loopMode: 'off' });

/** A track from a time in its file, which may lie outside its trims. */
export function trackFrom(track: TrackRef, fadeOutSec: number, fileMs: number): Excerpt {
  const trimStartMs = Math.max(0, Math.min(Math.round(fileMs), track.durationMs - LIMITS.shortestSectionMs));
  const trimEndMs = trimStartMs < track.trimEndMs ? track.trimEndMs : track.durationMs;
  return singleTrack(
    { ...track, trimStartMs, trimEndMs, fadeInSec: 0, loop: false, sound: null },
    fadeOutSec,
  );
}

export function trackEnding(track: TrackRef, fadeOutSec: number): Excerpt {
  const excerpt = singleTrack({ ...track, loop: false }, fadeOutSec);
  return { ...excerpt, from: beforeEnding(excerpt.moment) };
}

/** The place at a time from the moment's start, on its first time through. Null for an empty moment. */
export function placeAt(moment: PlayableMoment, momentMs: number): Place | null {
  const { passes } = planMoment(moment);
  const pass = passes.find(({ startMs, lengthMs }) => momentMs < startMs + lengthMs) ?? passes.at(-1);
  return pass ? placeIn(pass, Math.min(pass.lengthMs, Math.max(0, momentMs - pass.startMs))) : null;
}

/** A little before the moment's music ends or, if it loops, starts again. */
export function beforeEnding(moment: PlayableMoment): Place | null {
  const last = planMoment(moment).passes.at(-1);
  if (!last) return null;
  const musicEndMs = (last.endTrim === 'none' && last.track.sound?.musicEndMs) || Infinity;
  const musicMs =
    musicEndMs > last.fromMs ? Math.min(last.lengthMs, musicEndMs - last.fromMs) : last.lengthMs;
  return placeAt(moment, last.startMs + musicMs - (last.joinOutMs ?? last.closingFadeMs) - ENDING_MS);
}

/** From just before the join that follows the track at `trackIndex` to just after it. Null if it has none. */
export function aroundJoin(moment: PlayableMoment, trackIndex = 0): Excerpt | null {
  const pass = planMoment(moment).passes[trackIndex];
  if (!pass || pass.joinOutMs === null) return null;
  const joinAtMs = pass.lengthMs - pass.joinOutMs;
  const offsetMs = Math.max(0, joinAtMs - LEAD_IN_MS);
  const afterMs = joinAtMs - offsetMs + pass.joinOutMs + LEAD_IN_MS;
  return { moment, from: placeIn(pass, offsetMs), fade: { afterMs, lengthMs: PREVIEW_FADE_MS } };
}

/** A little of the middle of the first track that is long enough, then the moment's Fade Out. */
export function withFadeOut(moment: PlayableMoment): Excerpt | null {
  const { passes } = planMoment(moment);
  const lengthMs = moment.fadeOutSec * 1000;
  const pass = passes.find((candidate) => candidate.lengthMs >= lengthMs + LEAD_IN_MS) ?? passes[0];
  if (!pass) return null;
  const spareMs = Math.max(0, pass.lengthMs - (pass.joinOutMs ?? 0) - lengthMs);
  const afterMs = Math.min(LEAD_IN_MS, Math.max(spareMs, pass.lengthMs / 4));
  return { moment, from: placeIn(pass, Math.max(0, (spareMs - afterMs) / 2)), fade: { afterMs, lengthMs } };
}
