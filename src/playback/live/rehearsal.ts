import type { Moment } from '../../domain/wedding/schemas';
import { beforeEnding, placeAt } from '../excerpts';
import type { RehearsalControl } from './controls';
import { planMoment } from '../plan';
import { placeIn, type Place } from '../route';

/** The start of the following song, which in a moment that loops may be the first. */
export function trackAfter(moment: Moment | undefined, trackId: string | null): Place | null {
  if (!moment || !trackId) return null;
  const { passes, loops } = planMoment(moment);
  const next = passes[passes.findIndex(({ track }) => track.id === trackId) + 1] ?? (loops && passes[0]);
  return next ? placeIn(next, 0) : null;
}

/** The place that a rehearsal control jumps to. Null is the moment's start. */
export function placeFor(
  tool: RehearsalControl,
  moment: Moment,
  trackId: string | null,
  momentMs: number,
): Place | null {
  if (tool === 'seek') return placeAt(moment, momentMs);
  if (tool === 'nextTrack') return trackAfter(moment, trackId);
  return tool === 'hearEnding' ? beforeEnding(moment) : null;
}
