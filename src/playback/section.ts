import { LIMITS } from '../domain/wedding/limits';
import type { TrackRef } from '../domain/wedding/schemas';
import { joinEndMs, joinStartMs } from './rests';

/** The part of a file that one pass plays. */
export interface Section {
  fromMs: number;
  lengthMs: number;
}

export type SectionStart = 'file' | 'firstSound' | 'music';
export type SectionEnd = 'file' | 'lastSound' | 'music';

/** A wholly silent track is a pause that someone put there. */
export const isSilentTrack = (track: TrackRef): boolean => track.sound?.loudnessLufs === null;

/**
 * A trim overrules the measurements at its end of the track. `crossfadeMs` matters only at a 'music' start or end,
 * which moves to avoid rests.
 */
export function sectionOf(track: TrackRef, start: SectionStart, end: SectionEnd, crossfadeMs = 0): Section {
  const { trimStartMs, trimEndMs, durationMs, sound } = track;
  const trimmed = { fromMs: trimStartMs, lengthMs: trimEndMs - trimStartMs };
  if (!sound || isSilentTrack(track)) return trimmed;
  const starts = { file: 0, firstSound: sound.firstSoundMs, music: joinStartMs(sound, crossfadeMs) };
  const fromMs = trimStartMs > 0 ? trimStartMs : starts[start];
  const ends = {
    file: durationMs,
    lastSound: sound.lastSoundMs ?? durationMs,
    music: joinEndMs(sound, crossfadeMs, durationMs),
  };
  const lengthMs = (trimEndMs < durationMs ? trimEndMs : Math.min(ends[end], trimEndMs)) - fromMs;
  // A trim can lie in the silence that the other end skips, which would leave nothing to play.
  return lengthMs < LIMITS.shortestSectionMs ? trimmed : { fromMs, lengthMs };
}
