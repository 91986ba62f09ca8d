import { LIMITS } from './limits';

/** Enough of a wedding to count, so that a file can be refused before it is checked in full. */
interface Countable {
  moments: { tracks: unknown[] }[];
}

const countTracks = ({ moments }: Countable): number =>
  moments.reduce((sum, { tracks }) => sum + tracks.length, 0);

/** The limit that a wedding passes. One that was over a limit `before` may stay there but not get worse. */
export function findPassedLimit(
  wedding: Countable,
  before: Countable = { moments: [] },
): 'moments' | 'tracks' | null {
  if (wedding.moments.length > Math.max(LIMITS.moments, before.moments.length)) return 'moments';
  // The schema could not read such a moment back.
  if (wedding.moments.some(({ tracks }) => tracks.length > LIMITS.tracks)) return 'tracks';
  return countTracks(wedding) > Math.max(LIMITS.tracks, countTracks(before)) ? 'tracks' : null;
}
