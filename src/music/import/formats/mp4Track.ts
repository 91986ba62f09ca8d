import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { markerAt, viewOf } from './bytes';
import type { Span } from './types';

export interface Mp4Track {
  /** The container's four-letter name for the codec. */
  codec: string;
  /** The whole sample description, which holds the codec's settings. */
  description: Uint8Array;
  /** MPEG-4's number for the codec, and that codec's settings. */
  mpeg4?: { objectType: number; settings?: Uint8Array };
  packets: Span[];
  /** The encoder delay (priming), which players skip. */
  skipSec: number;
  durationSec: number;
  /** False for a fragmented file or one with video, which players seek slowly or whose length they misjudge. */
  isPlain: boolean;
  /** False for a QuickTime file or one with no `ftyp` brand, which a phone's decoder mistakes for another format. */
  isBrandedMp4: boolean;
}

const LARGEST_INDEX_BYTES = 64 * 1024 ** 2;
const BOX_HEADER_BYTES = 16;
const INDEX_BOXES = ['moov', 'moof'];

/** The top-level boxes. One that overruns the file is still listed, since stray bytes may follow a whole file. */
async function* topBoxes(source: ByteSource): AsyncIterable<Span & { type: string }> {
  for (let start = 0; start + 8 <= source.size;) {
    const header = await source.read(start, BOX_HEADER_BYTES);
    const view = viewOf(header);
    const stated = view.getUint32(0);
    const size =
      stated === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : stated || source.size - start;
    if (size < 8) return;
    yield { type: markerAt(header, 4), start, size };
    start += size;
  }
}

export async function readMp4Track(source: ByteSource): Promise<Mp4Track> {
  const { createFile, MP4BoxBuffer } = await import('mp4box');
  const file = createFile(false);
  for await (const { type, start, size } of topBoxes(source)) {
    const isIndex = INDEX_BOXES.includes(type);
    if (start + size > source.size) {
      if (isIndex || type === 'mdat') throw new Refusal('cutOff');
      break;
    }
    if (type !== 'mdat' && size > LARGEST_INDEX_BYTES) throw new Refusal('damaged');
    const bytes = await source.read(start, type === 'mdat' ? Math.min(size, BOX_HEADER_BYTES) : size);
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.slice().buffer, start));
  }
  if (!file.moov) throw new Refusal('cutOff');
  const handlers = file.moov.traks.map((trak) => trak.mdia.hdlr.handler);
  const trak = file.moov.traks[handlers.indexOf('soun')];
  const entry = trak?.mdia.minf.stbl.stsd.entries[0];
  if (!trak || !entry) throw new Refusal('notAudio');

  const packets = trak.samples.map(({ offset, size }) => ({ start: offset, size }));
  if (packets.length === 0 || packets.some(({ start, size }) => start + size > source.size))
    throw new Refusal('cutOff');
  const description = await source.read(entry.start ?? 0, entry.size);
  const { timescale } = trak.mdia.mdhd;
  const edit = trak.edts?.elst?.entries.find(({ media_time: from }) => from >= 0);
  const skipSec = (edit?.media_time ?? 0) / timescale;
  const codedSec = trak.samples.reduce((total, { duration }) => total + duration, 0) / timescale;
  const editedSec = (edit?.segment_duration ?? 0) / file.moov.mvhd.timescale || Infinity;
  return {
    codec: markerAt(description, 4),
    description,
    mpeg4: readMpeg4Codec(entry),
    packets,
    skipSec,
    durationSec: Math.min(editedSec, codedSec - skipSec),
    isPlain: file.moofs.length === 0 && !handlers.includes('vide'),
    isBrandedMp4: /^ftyp(?!qt  )/.test(markerAt(await source.read(4, 8), 0, 8)),
  };
}

interface Descriptor {
  oti?: number;
  data?: Uint8Array;
  descs: Descriptor[];
}
interface DescribedEntry {
  esds?: { esd: Descriptor };
  wave?: DescribedEntry;
}

function readMpeg4Codec(entry: object): Mp4Track['mpeg4'] {
  const { esds, wave } = entry as DescribedEntry;
  const codec = (esds ?? wave?.esds)?.esd.descs[0];
  return codec?.oti === undefined ? undefined : { objectType: codec.oti, settings: codec.descs[0]?.data };
}
