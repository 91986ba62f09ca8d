import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { decodeWithSystem } from './systemDecoder';
import { aacPlayingRate, decodeAacPackets } from './aac';
import { decodeLosslessPackets, readLosslessSettings } from './appleLossless';
import { markerAt, viewOf } from './bytes';
import { keepRange } from './frames';
import { readMp4Track, type Mp4Track } from './mp4Track';
import type { AudioStream, Samples } from './types';

const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const AAC_OBJECT_TYPES = [0x40, 0x66, 0x67, 0x68];
const CODEC_NAMES: Record<string, string | undefined> = {
  Opus: 'Opus',
  fLaC: 'FLAC',
  'ac-3': 'Dolby Digital',
  'ec-3': 'Dolby Digital Plus',
};
/** About six minutes of stereo. Up to here the system decodes a whole AAC file in one call. */
const MOST_SAMPLES_AT_ONCE = 32_000_000;
const MOST_BYTES_AT_ONCE = 64 * 1024 ** 2;

type Layout = Pick<AudioStream, 'sampleRate' | 'channelCount' | 'plays'>;

function toStream(track: Mp4Track, layout: Layout, decodePackets: () => AsyncIterable<Samples>): AudioStream {
  const length = Math.round(track.durationSec * layout.sampleRate);
  const skip = Math.round(track.skipSec * layout.sampleRate);
  return { ...layout, extension: 'm4a', length, decode: () => keepRange(decodePackets(), skip, length) };
}

function openLossless(source: ByteSource, track: Mp4Track): AudioStream {
  // The settings start 8 bytes after the last "alac" in the description.
  const settingsStart = markerAt(track.description, 0, 512).lastIndexOf('alac') + 8;
  const settings = readLosslessSettings(track.description.subarray(settingsStart));
  const { sampleRate, channelCount } = settings;
  return toStream(track, { sampleRate, channelCount, plays: 'never' }, () =>
    decodeLosslessPackets(source, track, settings),
  );
}

export async function openM4a(source: ByteSource): Promise<AudioStream> {
  const track = await readMp4Track(source);
  if (PROTECTED_CODECS.includes(track.codec)) throw new Refusal('protected');
  if (track.codec === 'alac') return openLossless(source, track);
  const settings = track.mpeg4?.settings;
  if (!settings || !AAC_OBJECT_TYPES.includes(track.mpeg4?.objectType ?? 0)) {
    throw new Refusal('otherFormat', CODEC_NAMES[track.codec] ?? 'neither AAC nor Apple Lossless');
  }
  const stated = viewOf(track.description);
  const sampleRate = aacPlayingRate(settings, stated.getUint16(32));
  const layout: Layout = {
    sampleRate,
    channelCount: stated.getUint16(24),
    plays: track.isPlain ? 'exactly' : 'roughly',
  };
  const stream = toStream(track, layout, () => decodeAacPackets(source, track.packets, settings, sampleRate));
  async function* decodeWhole(): AsyncIterable<Samples> {
    yield await decodeWithSystem(await source.read(0, source.size), sampleRate);
  }
  const isShort =
    stream.length * layout.channelCount <= MOST_SAMPLES_AT_ONCE && source.size <= MOST_BYTES_AT_ONCE;
  return track.isBrandedMp4 && isShort
    ? { ...stream, decode: () => keepRange(decodeWhole(), 0, stream.length) }
    : stream;
}
