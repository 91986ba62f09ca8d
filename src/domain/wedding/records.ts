import { normalisationGainDb } from '../audio/gain';
import { FADE_OUT_SEC, LIMITS } from './limits';
import { MOMENT_DEFAULTS } from './schemas';
import type { Moment, MomentRecord, TrackRecord, TrackRef, Wedding } from './schemas';
import { shorten } from '../text/text';

/** `stampChanges` gives a new record its parent, position and time when it joins a wedding. */
const UNPLACED = { position: 0, updatedAt: '' };

export function newWedding(id: string, details: Pick<Wedding, 'name' | 'date'>, now: Date): Wedding {
  const createdAt = now.toISOString();
  return {
    id,
    name: details.name.trim(),
    date: details.date,
    isDemo: false,
    createdAt,
    updatedAt: createdAt,
    syncEnabled: true,
    moments: [],
    tombstones: { moments: [], tracks: [] },
    deletions: {},
  };
}

export function newMoment(id: string, name: string): Moment {
  return {
    ...UNPLACED,
    id,
    weddingId: '',
    name: name.trim(),
    note: '',
    fadeOutSec: FADE_OUT_SEC.initial,
    crossfadeSec: 0,
    loopMode: 'off',
    ...MOMENT_DEFAULTS,
    tracks: [],
  };
}

export type TrackDetails = Pick<
  TrackRef,
  'source' | 'sourceId' | 'title' | 'artist' | 'durationMs' | 'peakDbfs'
> &
  Partial<Pick<TrackRef, 'fileName' | 'gainDb' | 'offlineState' | 'sound'>>;

export function newTrack(id: string, details: TrackDetails): TrackRef {
  return {
    ...UNPLACED,
    id,
    momentId: '',
    source: details.source,
    sourceId: details.sourceId,
    title: shorten(details.title, LIMITS.trackText),
    artist: shorten(details.artist, LIMITS.trackText),
    fileName: shorten(details.fileName ?? '', LIMITS.trackText),
    durationMs: details.durationMs,
    trimStartMs: 0,
    trimEndMs: details.durationMs,
    fadeInSec: 0,
    loop: false,
    peakDbfs: details.peakDbfs,
    gainDb: details.gainDb ?? normalisationGainDb(details.peakDbfs),
    offlineState: details.offlineState ?? 'ready',
    sound: details.sound ?? null,
  };
}

export const copyTrack = <Track extends TrackRecord>(track: Track, id: string): Track => ({
  ...track,
  ...UNPLACED,
  id,
});

/** The same moments and music under new ids, for a duplicate or a restore. */
export const copyMoments = <Item extends MomentRecord>(moments: Item[], newId: () => string): Item[] =>
  moments.map((moment) => ({
    ...moment,
    ...UNPLACED,
    id: newId(),
    tracks: moment.tracks.map((track) => copyTrack(track, newId())),
  }));

export const allTracks = <Track>(wedding: { moments: { tracks: Track[] }[] }): Track[] =>
  wedding.moments.flatMap((moment) => moment.tracks);

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const index = new Map<string, Item>();
  items.forEach((item) => index.set(item.id, item));
  return index;
}
