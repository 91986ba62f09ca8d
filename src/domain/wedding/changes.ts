import { copyMoments, copyTrack } from './records';
import type { Moment, MOMENT_VALUES, TrackRef, Wedding } from './schemas';

/** A plain edit. Positions, times and tombstones are added afterwards by `stampChanges`. */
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

/** Adds moments after the one that is named or, if there is none, at the end. */
export const addMoments = (added: Moment[], afterId?: string): WeddingChange =>
  withMoments((moments) => {
    const at = moments.findIndex(({ id }) => id === afterId) + 1 || moments.length;
    return [...moments.slice(0, at), ...added, ...moments.slice(at)];
  });

export const updateMoment = (
  momentId: string,
  fields: Partial<Pick<Moment, keyof typeof MOMENT_VALUES.plan>>,
): WeddingChange => withMoment(momentId, (moment) => ({ ...moment, ...fields }));

export const moveMoment = (momentId: string, toIndex: number): WeddingChange =>
  withMoments((moments) => moved(moments, momentId, toIndex));

/** Puts a copy, with its music but not its time, straight after the moment. */
export const duplicateMoment = (momentId: string, name: string, newId: () => string): WeddingChange =>
  withMoments((moments) =>
    moments.flatMap((moment) =>
      moment.id === momentId
        ? [moment, ...copyMoments([{ ...moment, name, startsAt: null }], newId)]
        : [moment],
    ),
  );

export const removeMoment = (momentId: string): WeddingChange =>
  withMoments((moments) => moments.filter((moment) => moment.id !== momentId));

export const addTracks = (momentId: string, added: TrackRef[]): WeddingChange =>
  withTracks(momentId, (tracks) => [...tracks, ...added]);

/** Setting an end trim turns on its fade, unless the same edit says otherwise. */
export function editedTrack(track: TrackRef, fields: Partial<TrackRef>): TrackRef {
  const edited = { ...track, ...fields };
  const setsEndTrim = edited.trimEndMs !== track.trimEndMs && edited.trimEndMs < edited.durationMs;
  return setsEndTrim ? { ...edited, fadeAtEnd: fields.fadeAtEnd ?? true } : edited;
}

export const updateTrack = (momentId: string, trackId: string, fields: Partial<TrackRef>): WeddingChange =>
  withTracks(momentId, (tracks) =>
    tracks.map((track) => (track.id === trackId ? editedTrack(track, fields) : track)),
  );

export const moveTrack = (momentId: string, trackId: string, toIndex: number): WeddingChange =>
  withTracks(momentId, (tracks) => moved(tracks, trackId, toIndex));

/** Some of one moment's tracks. */
export interface TrackSelection {
  momentId: string;
  trackIds: ReadonlySet<string>;
}

export const removeTracks = ({ momentId, trackIds }: TrackSelection): WeddingChange =>
  withTracks(momentId, (tracks) => tracks.filter(({ id }) => !trackIds.has(id)));

export const removeTrack = (momentId: string, trackId: string): WeddingChange =>
  removeTracks({ momentId, trackIds: new Set([trackId]) });

/** Sets end trims so that no track plays for longer than `lengthMs` from its start trim. */
export const shortenTracks = ({ momentId, trackIds }: TrackSelection, lengthMs: number): WeddingChange =>
  withTracks(momentId, (tracks) =>
    tracks.map((track) => {
      const trimEndMs = track.trimStartMs + lengthMs;
      return trackIds.has(track.id) && trimEndMs < track.trimEndMs
        ? editedTrack(track, { trimEndMs })
        : track;
    }),
  );

const selected = ({ moments }: Wedding, { momentId, trackIds }: TrackSelection): TrackRef[] =>
  moments.find(({ id }) => id === momentId)?.tracks.filter(({ id }) => trackIds.has(id)) ?? [];

/** Adds copies, with their trims and fades, to the end of a moment. */
export const copyTracks =
  (selection: TrackSelection, toMomentId: string, newId: () => string): WeddingChange =>
  (wedding) => {
    const copies = selected(wedding, selection).map((track) => copyTrack(track, newId()));
    return addTracks(toMomentId, copies)(wedding);
  };

export const moveTracks =
  (selection: TrackSelection, toMomentId: string): WeddingChange =>
  (wedding) =>
    wedding.moments.some(({ id }) => id === toMomentId)
      ? addTracks(toMomentId, selected(wedding, selection))(removeTracks(selection)(wedding))
      : wedding;

/** A random order that differs from the current one. `random` works like `Math.random`. */
export const shuffleTracks = (momentId: string, random: () => number): WeddingChange =>
  withTracks(momentId, function shuffle(tracks): TrackRef[] {
    const shuffled = tracks
      .map((track) => ({ track, sortKey: random() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(({ track }) => track);
    const isSame = shuffled.every((track, index) => track === tracks[index]);
    return isSame && tracks.length > 1 ? shuffle(tracks) : shuffled;
  });
