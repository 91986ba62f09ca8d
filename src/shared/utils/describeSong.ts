import { formatClock } from '../../domain/text/clockTime';
import type { TrackRef } from '../../domain/wedding/schemas';
import { isolated } from '../../i18n/names';

/** What to look for: the file's name, the artist and the length, where each is known. */
export const describeSong = ({
  fileName,
  artist,
  durationMs,
}: Pick<TrackRef, 'fileName' | 'artist' | 'durationMs'>): string =>
  [fileName, artist, formatClock(durationMs)].filter(Boolean).map(isolated).join(' · ');
