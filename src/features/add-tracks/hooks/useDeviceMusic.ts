import { useMemo } from 'react';
import { naturalOrder } from '../../../domain/text/text';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import type { SourceTrack } from './useAudition';

/**
 * The imported files that this device's weddings use, without duplicates and sorted by title. `tags` says where
 * each is used.
 */
export function useDeviceMusic(weddingId: string): SourceTrack[] {
  const weddings = useWeddings(({ byId }) => byId);
  return useMemo(() => {
    const found = new Map<string, SourceTrack>();
    // This wedding goes first, so that its title for a song is the one shown.
    for (const wedding of new Set([weddings[weddingId], ...Object.values(weddings)])) {
      for (const moment of wedding?.moments ?? []) {
        const tags = wedding?.id === weddingId ? moment.name : wedding?.name;
        for (const track of moment.tracks) {
          const isOnDevice = track.source === 'file' && track.offlineState === 'ready';
          if (isOnDevice && !found.has(track.sourceId)) found.set(track.sourceId, { ...track, tags });
        }
      }
    }
    const compare = naturalOrder();
    return [...found.values()].sort((a, b) => compare(a.title, b.title));
  }, [weddings, weddingId]);
}
