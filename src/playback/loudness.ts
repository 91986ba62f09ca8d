import { amplitudeOf, heardGainDb } from '../domain/audio/gain';
import type { Moment, TrackRef } from '../domain/wedding/schemas';

export const LARGEST_MATCH_DB = 9;

export type MomentLevels = Pick<Moment, 'tracks'> & Partial<Pick<Moment, 'matchLoudness' | 'volumeDb'>>;

/** The track's loudness with its gain applied. Null if it is silent or not yet measured. */
function heardLufs(track: TrackRef): number | null {
  const lufs = track.sound?.loudnessLufs ?? null;
  return lufs === null ? null : lufs + heardGainDb(track);
}

/** Cached per playlist, since each of its passes needs the same value. */
const quietest = new WeakMap<TrackRef[], number>();

function quietestLufs(tracks: TrackRef[]): number {
  const lufs = quietest.get(tracks) ?? Math.min(...tracks.map((track) => heardLufs(track) ?? Infinity));
  quietest.set(tracks, lufs);
  return lufs;
}

/** From 0 to 1: how far the moment's Volume and Match loudness turn one of its tracks down. */
export function volumeOf(moment: MomentLevels, track: TrackRef): number {
  const lufs = moment.matchLoudness ? heardLufs(track) : null;
  const matchDb = lufs === null ? 0 : Math.min(LARGEST_MATCH_DB, lufs - quietestLufs(moment.tracks));
  return amplitudeOf((moment.volumeDb ?? 0) - matchDb);
}

/** The largest difference between neighbouring songs, before any matching. */
export function loudnessJumpLu({ tracks, loopMode }: Pick<Moment, 'tracks' | 'loopMode'>): number {
  const levels = tracks.flatMap((track) => heardLufs(track) ?? []);
  const wrap = loopMode === 'moment' ? levels[0] : undefined;
  return Math.max(0, ...levels.map((lufs, index) => Math.abs((levels[index + 1] ?? wrap ?? lufs) - lufs)));
}
