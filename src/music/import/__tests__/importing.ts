import { MPEGDecoder } from 'mpg123-decoder';
import { newMp3Encoder } from '../../../../e2e/support/tones';
import { aTrack } from '../../../__tests__/support/fixtures';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { openTrackAudio } from '../../track-audio';
import { importAudioFile } from '..';

export const importBytes = (bytes, name = 'Song.wav', options = {}) =>
  importAudioFile({ name, uri: localFiles.placeOutside(name, bytes) }, options);
export const importTrack = async (bytes) => aTrack(await importBytes(bytes));
export const storedPaths = () => [...localFiles.stored.keys()].sort();

export const peakDbfs = (samples) =>
  20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));

export async function encodeMp3(channels, sampleRate, quality) {
  const encoder = await newMp3Encoder();
  encoder.configure({ sampleRate, outputSampleRate: sampleRate, channels: channels.length, ...quality });
  return Buffer.concat([Buffer.from(encoder.encode(channels)), encoder.finalize()]);
}

/** As a player decodes it, heeding the encoder's note. Always two channels. */
export async function decodeMp3(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData } = decoder.decode(bytes);
  decoder.free();
  return channelData;
}

/** What a player that starts at `fromMs` is given. */
export async function given(track, fromMs = 0) {
  const { uri, close, ...rest } = await openTrackAudio(track, fromMs);
  const bytes = await localFiles.readBytes(uri.replace('memory:///', ''));
  close();
  return { ...rest, bytes, isMp3: uri.endsWith('.mp3') };
}

/** The samples that the player is given, at its volume: a 16-bit WAV's interleaved, or an MP3's on the right. */
export async function heard(track, fromMs = 0) {
  const { bytes, volume, isMp3 } = await given(track, fromMs);
  return isMp3
    ? Array.from((await decodeMp3(bytes))[1], (sample) => sample * volume)
    : Array.from(new Int16Array(bytes.buffer, 44), (sample) => (sample / 32768) * volume);
}
