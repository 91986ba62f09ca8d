import { weddingShortfalls, type Shortfall } from '../../../domain/wedding/readiness';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { planMoment } from '../../../playback/plan';

/** The wedding plays, but perhaps not as its owner expects. */
export type Warning = Shortfall | { kind: 'neverPlay'; moment: Moment; count: number };

export function weddingWarnings(wedding: Wedding): Warning[] {
  const cutShort = wedding.moments.flatMap((moment): Warning[] => {
    const count = planMoment(moment).unreachable.length;
    return count > 0 ? [{ kind: 'neverPlay', moment, count }] : [];
  });
  return [...cutShort, ...weddingShortfalls(wedding)];
}
