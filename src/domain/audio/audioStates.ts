import type { AudioState, Moment, TrackRecord, TrackRef, Wedding, WeddingRecord } from '../wedding/schemas';
import { audioKey } from './audioKey';

/** By `audioKey`. */
export type AudioStates = Map<string, AudioState>;

type MaybeJoined = TrackRecord & Partial<AudioState>;

/** The same list if no item changes. */
function mapKeeping<Item, Result>(items: Item[], change: (item: Item) => Result): Result[] {
  const changed = items.map(change);
  return changed.every((item, index) => Object.is(item, items[index]))
    ? (items as unknown as Result[])
    : changed;
}

/**
 * Joins the records with what this device knows of their audio. Audio that is new to `states` is added to it: as
 * the track describes it, if it has just been made, and otherwise as missing. Moments of `joined` are left alone.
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
  const moments = mapKeeping(wedding.moments, (moment) => {
    const tracks = done.has(moment.tracks) ? moment.tracks : mapKeeping(moment.tracks, join);
    return (tracks === moment.tracks ? moment : { ...moment, tracks }) as Moment;
  });
  return moments === wedding.moments ? (wedding as Wedding) : { ...wedding, moments };
}

/** An edit shares most of its tracks with the wedding before it, so each is stripped once. */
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
