import { useMemo } from 'react';
import { naturalOrder } from '../../../domain/audio/fileOrder';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import type { SourceTrack } from './useAudition';

/** Each imported file that a wedding on this device plays, once, by title. It is tagged with where it is used. */
export function useDeviceMusic(weddingId: string): SourceTrack[] {
  const weddings = useWeddings(({ byId }) => byId);
  return useMemo(() => {
    const found = new Map<string, SourceTrack>();
    // This wedding's own name for a song comes before another's.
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
