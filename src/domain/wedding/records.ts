import { normalisationGainDb } from '../audio/gain';
import { FADE_OUT_SEC, LIMITS } from './limits';
import type { Moment, TrackRef, Wedding } from './schemas';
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
    closeGaps: true,
    matchLoudness: false,
    volumeDb: 0,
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

/** The same moments and music under new ids, for a duplicate or a restore. */
export const copyMoments = (moments: Moment[], newId: () => string): Moment[] =>
  moments.map((moment) => ({
    ...moment,
    id: newId(),
    tracks: moment.tracks.map((track) => ({ ...track, id: newId() })),
  }));

export const allTracks = (wedding: Wedding): TrackRef[] => wedding.moments.flatMap((moment) => moment.tracks);

export const allRecords = (wedding: Wedding): (Wedding | Moment | TrackRef)[] => [
  wedding,
  ...wedding.moments,
  ...allTracks(wedding),
];

export const indexById = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));
