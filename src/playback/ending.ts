import type { TrackRef } from '../domain/wedding/schemas';
import { isSilentTrack, sectionOf } from './section';

/** Music that ends closer than this to the track's end stops at full level. An encoder's padding is shorter. */
const SHORTEST_ENDING_MS = 200;

/** What happens at a track's end trim. "Fade at the end" chooses between the last two, and does nothing otherwise. */
export type EndTrim = 'none' | 'repeat' | 'crossfade' | 'gapless' | 'fade' | 'cut';

/** `next` is what follows the track, if anything does. */
export function endTrimOf(track: TrackRef, next: TrackRef | undefined, isCrossfaded: boolean): EndTrim {
  if (track.trimEndMs >= track.durationMs) return 'none';
  if (next === track) return 'repeat';
  if (isCrossfaded) return 'crossfade';
  if (track.source === 'streaming' && next?.source === 'streaming') return 'gapless';
  return (track.fadeAtEnd ?? !next) ? 'fade' : 'cut';
}

/** Where in its file the track would fall silent if nothing followed it. Null if it would stop at full level. */
export function silentAtMs(track: TrackRef, endTrim: EndTrim): number | null {
  const fades = endTrim === 'fade' || (endTrim === 'crossfade' && track.fadeAtEnd === true);
  const diesAway = track.trimEndMs - (track.sound?.musicEndMs ?? Infinity) >= SHORTEST_ENDING_MS;
  if (!fades && !diesAway && !isSilentTrack(track)) return null;
  const { fromMs, lengthMs } = sectionOf(track, 'file', 'lastSound');
  return fromMs + lengthMs;
}
