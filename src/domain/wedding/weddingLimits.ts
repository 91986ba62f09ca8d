import { LIMITS } from './limits';

export type CountLimit = 'moments' | 'tracks';

function listIn(value: unknown, field: CountLimit): unknown[] {
  const list: unknown = value && typeof value === 'object' && Reflect.get(value, field);
  return Array.isArray(list) ? list : [];
}

const trackCounts = (wedding: unknown): number[] =>
  listIn(wedding, 'moments').map((moment) => listIn(moment, 'tracks').length);

const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

/**
 * The limit that a wedding exceeds, if any. One that was over a limit `before` may stay there but not get worse.
 * It takes unchecked JSON, so that what is too large is refused before any other work.
 */
export function findExceededLimit(wedding: unknown, before?: unknown): CountLimit | null {
  if (listIn(wedding, 'moments').length > Math.max(LIMITS.moments, listIn(before, 'moments').length))
    return 'moments';
  const counts = trackCounts(wedding);
  // Refused even if it was so before, because the schema would reject such a moment when it is next loaded.
  if (counts.some((count) => count > LIMITS.tracks)) return 'tracks';
  return sum(counts) > Math.max(LIMITS.tracks, sum(trackCounts(before))) ? 'tracks' : null;
}
