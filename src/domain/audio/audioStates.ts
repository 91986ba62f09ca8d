import type { AudioState, Moment, TrackRecord, TrackRef, Wedding, WeddingRecord } from '../wedding/schemas';
import { audioKey } from './audioKey';

/** By `audioKey`. */
export type AudioStates = Map<string, AudioState>;

type MaybeJoined = TrackRecord & Partial<AudioState>;

/** Like `map`, but returns the original array if no item changes. */
function mapIfChanged<Item, Result>(items: Item[], change: (item: Item) => Result): Result[] {
  const changed = items.map(change);
  return changed.every((item, index) => Object.is(item, items[index]))
    ? (items as unknown as Result[])
    : changed;
}

/**
 * Adds this device's audio state to each track. Audio that is not in `states` yet is added to it, with the track's
 * own state if it has one (as a newly added track does), and otherwise as missing. Track lists shared with
 * `joined`, an earlier result, are skipped.
 */
export function withAudioStates(wedding: WeddingRecord, states: AudioStates, joined?: Wedding): Wedding {
  function join(track: MaybeJoined): TrackRef {
    const { offlineState = 'missing', sound = null } = track;
    const key = audioKey(track);
    let state = states.get(key);
    if (!state) states.set(key, (state = { offlineState, sound }));
    const isJoined =
      track.offlineState === state.offlineState &&
      track.sound === state.sound &&
      track.copyName === state.copyName;
    return isJoined ? (track as TrackRef) : { ...strip(track), ...state };
  }
  const done = new Set<TrackRecord[]>(joined?.moments.map(({ tracks }) => tracks));
  const moments = mapIfChanged(wedding.moments, (moment) => {
    const tracks = done.has(moment.tracks) ? moment.tracks : mapIfChanged(moment.tracks, join);
    return (tracks === moment.tracks ? moment : { ...moment, tracks }) as Moment;
  });
  return moments === wedding.moments ? (wedding as Wedding) : { ...wedding, moments };
}

/** Caches `strip`, since an edit leaves most track objects unchanged. */
const stripped = new WeakMap<TrackRecord, TrackRecord>();

function strip(track: MaybeJoined): TrackRecord {
  const known = stripped.get(track);
  if (known) return known;
  const { offlineState: _state, sound: _sound, copyName: _copyName, ...record } = track;
  stripped.set(track, record);
  return record;
}

/** The records alone, to be stored or sent. */
export const withoutAudioStates = (wedding: WeddingRecord): WeddingRecord => ({
  ...wedding,
  moments: wedding.moments.map((moment) => ({ ...moment, tracks: moment.tracks.map(strip) })),
  tombstones: { ...wedding.tombstones, tracks: wedding.tombstones.tracks.map(strip) },
});
