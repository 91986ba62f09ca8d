import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { decodeWithSystem, SYSTEM_DECODES_LOSSLESS } from '../systemDecoder';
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
/** About six minutes of stereo. Up to here the system decodes the whole file in one call. */
const MOST_SAMPLES_AT_ONCE = 32_000_000;
const MOST_BYTES_AT_ONCE = 64 * 1024 ** 2;

type Layout = Pick<AudioStream, 'sampleRate' | 'channelCount' | 'plays'>;

function toStream(
  source: ByteSource,
  track: Mp4Track,
  layout: Layout,
  codec: { systemDecodes: boolean; decodePackets: () => AsyncIterable<Samples> },
): AudioStream {
  const { sampleRate, channelCount } = layout;
  const length = Math.round(track.durationSec * sampleRate);
  const isShort = length * channelCount <= MOST_SAMPLES_AT_ONCE && source.size <= MOST_BYTES_AT_ONCE;
  async function* decodeWhole(): AsyncIterable<Samples> {
    yield await decodeWithSystem(await source.read(0, source.size), sampleRate);
  }
  const decode = (): AsyncIterable<Samples> =>
    codec.systemDecodes && track.isBrandedMp4 && isShort
      ? keepRange(decodeWhole(), 0, length)
      : keepRange(codec.decodePackets(), Math.round(track.skipSec * sampleRate), length);
  return { ...layout, extension: 'm4a', length, decode };
}

function openLossless(source: ByteSource, track: Mp4Track): AudioStream {
  // The settings end the description's last "alac" box, 8 bytes after its name.
  const settingsStart = markerAt(track.description, 0, 512).lastIndexOf('alac') + 8;
  const settings = readLosslessSettings(track.description.subarray(settingsStart));
  const { sampleRate, channelCount } = settings;
  return toStream(
    source,
    track,
    { sampleRate, channelCount, plays: 'never' },
    {
      systemDecodes: SYSTEM_DECODES_LOSSLESS,
      decodePackets: () => decodeLosslessPackets(source, track.packets, settings),
    },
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
  return toStream(source, track, layout, {
    systemDecodes: true,
    decodePackets: () => decodeAacPackets(source, track.packets, settings, sampleRate),
  });
}
