import type { Moment, TrackRef, Wedding } from './schemas';

/** A plain edit. Positions, times and delete markers are added afterwards by `stampChanges`. */
export type WeddingChange = (wedding: Wedding) => Wedding;

const withMoments =
  (change: (moments: Moment[]) => Moment[]): WeddingChange =>
  (wedding) => ({ ...wedding, moments: change(wedding.moments) });

const withMoment = (momentId: string, change: (moment: Moment) => Moment): WeddingChange =>
  withMoments((moments) => moments.map((moment) => (moment.id === momentId ? change(moment) : moment)));

const withTracks = (momentId: string, change: (tracks: TrackRef[]) => TrackRef[]): WeddingChange =>
  withMoment(momentId, (moment) => ({ ...moment, tracks: change(moment.tracks) }));

function moved<Item extends { id: string }>(items: Item[], id: string, toIndex: number): Item[] {
  const others = items.filter((item) => item.id !== id);
  const at = Math.max(0, toIndex);
  return [...others.slice(0, at), ...items.filter((item) => item.id === id), ...others.slice(at)];
}

export const updateWedding =
  (fields: Partial<Pick<Wedding, 'name' | 'date' | 'syncEnabled'>>): WeddingChange =>
  (wedding) => ({ ...wedding, ...fields });

export const addMoments = (added: Moment[]): WeddingChange =>
  withMoments((moments) => [...moments, ...added]);

export const updateMoment = (
  momentId: string,
  fields: Partial<Omit<Moment, 'id' | 'weddingId' | 'position' | 'updatedAt' | 'tracks'>>,
): WeddingChange => withMoment(momentId, (moment) => ({ ...moment, ...fields }));

export const moveMoment = (momentId: string, toIndex: number): WeddingChange =>
  withMoments((moments) => moved(moments, momentId, toIndex));

export const removeMoment = (momentId: string): WeddingChange =>
  withMoments((moments) => moments.filter((moment) => moment.id !== momentId));

export const addTracks = (momentId: string, added: TrackRef[]): WeddingChange =>
  withTracks(momentId, (tracks) => [...tracks, ...added]);

export const updateTrack = (momentId: string, trackId: string, fields: Partial<TrackRef>): WeddingChange =>
  withTracks(momentId, (tracks) =>
    tracks.map((track) => (track.id === trackId ? { ...track, ...fields } : track)),
  );

export const moveTrack = (momentId: string, trackId: string, toIndex: number): WeddingChange =>
  withTracks(momentId, (tracks) => moved(tracks, trackId, toIndex));

export const removeTrack = (momentId: string, trackId: string): WeddingChange =>
  withTracks(momentId, (tracks) => tracks.filter((track) => track.id !== trackId));
