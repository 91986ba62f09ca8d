import { DecoderUnavailable } from '../refusal';

export const SYSTEM_DECODES_LOSSLESS = true;

type AudioApi = typeof import('react-native-audio-api');
let loading: Promise<AudioApi> | undefined;

async function loadAudioApi(): Promise<AudioApi> {
  try {
    const api = await import('react-native-audio-api');
    // It is only a decoder here. The audio session belongs to the player.
    api.AudioManager.disableSessionManagement();
    return api;
  } catch {
    throw new DecoderUnavailable();
  }
}

/**
 * Keeps each buffer from being garbage-collected while it is decoded, since the native thread holds only a raw
 * pointer.
 */
const beingDecoded = new Set<ArrayBuffer>();

/** Decodes MP3, AAC or M4A bytes off the JavaScript thread. */
export async function decodeWithSystem(bytes: Uint8Array, sampleRate: number): Promise<Float32Array[]> {
  const { decodeAudioData } = await (loading ??= loadAudioApi());
  const { buffer } = bytes.slice();
  beingDecoded.add(buffer);
  const audio = await decodeAudioData(buffer, sampleRate).finally(() => beingDecoded.delete(buffer));
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
}
