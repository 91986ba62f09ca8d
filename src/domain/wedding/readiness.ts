import type { Moment, OfflineState, TrackRef, Wedding } from './schemas';

export type ReadinessProblem =
  | { kind: 'emptyMoment'; moment: Moment }
  | { kind: Exclude<OfflineState, 'ready'>; moment: Moment; track: TrackRef };

/** A reading, the vows or the speeches. The switch "No music here" counts only while the moment has no tracks. */
export const isNoMusic = (moment: Pick<Moment, 'noMusic' | 'tracks'>): boolean =>
  moment.noMusic && moment.tracks.length === 0;

/** Each moment's number as Live Mode counts them, or null for one with no music. */
export function momentNumbers(moments: Moment[]): (number | null)[] {
  let count = 0;
  return moments.map((moment) => (isNoMusic(moment) ? null : ++count));
}

export function momentProblems(moment: Moment): ReadinessProblem[] {
  if (isNoMusic(moment)) return [];
  if (moment.tracks.length === 0) return [{ kind: 'emptyMoment', moment }];
  return moment.tracks.flatMap((track) =>
    track.offlineState === 'ready' ? [] : [{ kind: track.offlineState, moment, track }],
  );
}

export const weddingProblems = (wedding: Wedding): ReadinessProblem[] =>
  wedding.moments.flatMap(momentProblems);

/** One entry for each problem, so that all counts agree. A wedding with no moments counts as one empty moment. */
export const problemKinds = (wedding: Wedding): ReadinessProblem['kind'][] =>
  wedding.moments.length === 0 ? ['emptyMoment'] : weddingProblems(wedding).map(({ kind }) => kind);

/** A track that plays without its gain boost or with inexact trims, as there was no room for its playback copy. */
export interface DegradedTrack {
  kind: 'unboosted' | 'inexact';
  moment: Moment;
  track: TrackRef;
}

export const degradedTracks = (wedding: Wedding): DegradedTrack[] =>
  wedding.moments.flatMap((moment) =>
    moment.tracks.flatMap((track): DegradedTrack[] => {
      const lacks = track.offlineState === 'ready' && track.sound?.lacks;
      return lacks ? [{ kind: lacks === 'boost' ? 'unboosted' : 'inexact', moment, track }] : [];
    }),
  );
