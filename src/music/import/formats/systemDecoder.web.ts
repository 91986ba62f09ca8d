export const SYSTEM_DECODES_LOSSLESS = false;

export async function decodeWithSystem(bytes: Uint8Array, sampleRate: number): Promise<Float32Array[]> {
  // A context resamples to its own rate, which would move the peak.
  const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes.slice().buffer);
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
}
