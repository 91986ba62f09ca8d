import type { Moment, OfflineState, TrackRef, Wedding } from './schemas';

export type ReadinessProblem =
  | { kind: 'emptyMoment'; moment: Moment }
  | { kind: Exclude<OfflineState, 'ready'>; moment: Moment; track: TrackRef };

export function momentProblems(moment: Moment): ReadinessProblem[] {
  if (moment.tracks.length === 0) return [{ kind: 'emptyMoment', moment }];
  return moment.tracks.flatMap((track) =>
    track.offlineState === 'ready' ? [] : [{ kind: track.offlineState, moment, track }],
  );
}

export const weddingProblems = (wedding: Wedding): ReadinessProblem[] =>
  wedding.moments.flatMap(momentProblems);
