import { useEffect, useState } from 'react';
import type { TrackRef } from '../../../domain/schemas';
import { readTrackWaveform } from '../../../music/track-audio';

/** Empty until it has been read, and for audio that was never measured here. */
export function useWaveform({ source, sourceId }: TrackRef): number[] {
  const [bars, setBars] = useState<number[]>([]);
  useEffect(() => {
    let isWanted = true;
    readTrackWaveform({ source, sourceId }).then(
      (found) => isWanted && setBars(found),
      () => undefined,
    );
    return () => void (isWanted = false);
  }, [source, sourceId]);
  return bars;
}
