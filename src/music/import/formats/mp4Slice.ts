import { joinBytes } from '../../../shared/services/files/joinBytes';
import { marker, viewOf } from './bytes';

function words(...values: number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * 4);
  const view = viewOf(bytes);
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return bytes;
}

const box = (type: string, ...parts: Uint8Array[]): Uint8Array =>
  joinBytes([words(parts.reduce((size, part) => size + part.length, 8)), marker(type), ...parts]);

interface PacketFormat {
  /** The track's sample description, which holds the codec's settings. */
  description: Uint8Array;
  sampleRate: number;
  packetLength: number;
}

/** A run of a track's packets as an M4A of its own, with only the boxes that a decoder needs. */
export function mp4Slice(packets: Uint8Array, sizes: number[], format: PacketFormat): Uint8Array {
  const { description, sampleRate, packetLength } = format;
  const brand = box('ftyp', marker('M4A '), words(0));
  const sampleTable = box(
    'stbl',
    box('stsd', words(0, 1), description),
    box('stts', words(0, 1, sizes.length, packetLength)),
    box('stsc', words(0, 1, 1, sizes.length, 1)),
    box('stsz', words(0, 0, sizes.length, ...sizes)),
    box('stco', words(0, 1, brand.length + 8)),
  );
  const media = box(
    'mdia',
    box('mdhd', words(0, 0, 0, sampleRate, sizes.length * packetLength, 0)),
    box('hdlr', words(0, 0), marker('soun'), words(0, 0, 0, 0)),
    box('minf', sampleTable),
  );
  return joinBytes([brand, box('mdat', packets), box('moov', box('trak', media))]);
}
