import { useQuery } from '@tanstack/react-query';
import type { TrackRef } from '../../domain/wedding/schemas';
import { readTrackWaveform } from '../../music/track-audio';

const NO_BARS: number[] = [];

/** Empty until it has been read, and for audio that was never measured here. */
export function useWaveform({ source, sourceId, offlineState, sound }: TrackRef): number[] {
  const { data } = useQuery({
    // It is read again once the audio has arrived, or has been measured.
    queryKey: ['waveform', source, sourceId, offlineState, sound !== null],
    queryFn: () => readTrackWaveform({ source, sourceId }),
  });
  return data ?? NO_BARS;
}
