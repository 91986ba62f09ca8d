import { degradedTracks, type DegradedTrack } from '../../../domain/wedding/readiness';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { shortagesIn, timingOf, type Shortage } from '../../../playback/schedule';

/** The wedding plays, but perhaps not as its owner expects. */
export type Warning =
  DegradedTrack | (Shortage & { kind: 'shortage' }) | { kind: 'neverPlay'; moment: Moment; count: number };

export function weddingWarnings(wedding: Wedding): Warning[] {
  const cutShort = wedding.moments.flatMap((moment): Warning[] => {
    const count = timingOf(moment).unreachableCount;
    return count > 0 ? [{ kind: 'neverPlay', moment, count }] : [];
  });
  const shortages = shortagesIn(wedding.moments).map((shortage): Warning => ({
    ...shortage,
    kind: 'shortage',
  }));
  return [...shortages, ...cutShort, ...degradedTracks(wedding)];
}
