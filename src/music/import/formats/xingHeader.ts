import { marker, markerAt, viewOf } from './bytes';
import { DECODER_DELAY, HEADER_BYTES, readMp3Header, sideInfoBytes } from './mp3Header';

/** At this bit rate, a frame of any sample rate has room for a Xing header or a full bit reservoir (511 bytes). */
const RATE_INDEX = 12;
/** Byte offsets from the word "Xing". */
const AT = { flags: 4, count: 8, size: 12, table: 16, encoder: 120, gaps: 140, checksum: 154 };
const EVERY_FIELD = 0xf;
const TABLE_ENTRIES = 100;
const LONGEST_GAP = 0xfff;

/** The LAME tag's CRC-16. Apple's players ignore the tag's delay and padding if it is wrong. */
function checksumOf(bytes: Uint8Array): number {
  let sum = 0;
  for (const byte of bytes) {
    sum ^= byte;
    for (let bit = 0; bit < 8; bit++) sum = (sum >> 1) ^ (sum & 1 ? 0xa001 : 0);
  }
  return sum;
}

interface VbrHeader {
  name: string;
  frameCount: number | null;
  /** The silence that the encoder added before and after, in samples. */
  gap: { before: number; after: number } | null;
}

/** Reads the Xing, Info or VBRI header that most encoders put in the first frame, in place of audio. */
export function readVbrHeader(frame: Uint8Array): VbrHeader | null {
  const view = viewOf(frame);
  if (markerAt(frame, 36) === 'VBRI') return { name: 'VBRI', frameCount: view.getUint32(50), gap: null };
  const start = [13, 21, 36].find((offset) => ['Xing', 'Info'].includes(markerAt(frame, offset)));
  if (start === undefined) return null;
  const flags = view.getUint32(start + AT.flags);
  const encoder = [4, 4, TABLE_ENTRIES, 4].reduce(
    (offset, size, bit) => offset + ((flags >> bit) & 1) * size,
    start + AT.count,
  );
  const gaps = /^(LAME|Lavf|Lavc)/.test(markerAt(frame, encoder))
    ? view.getUint32(encoder + AT.gaps - AT.encoder)
    : null;
  return {
    name: markerAt(frame, start),
    frameCount: flags & 1 ? view.getUint32(start + AT.count) : null,
    gap: gaps === null ? null : { before: (gaps >> 12) & LONGEST_GAP, after: gaps & LONGEST_GAP },
  };
}

/** Encoders differ on whether the header's own frame counts. */
export const isRightFrameCount = (stated: number, found: number): boolean => Math.abs(stated - found) <= 1;

/** An empty frame in the format of the one that `header` opens. */
export function silentFrame([sync = 0, kind = 0, speed = 0, mode = 0]: number[]): Uint8Array {
  const header = Uint8Array.of(sync, kind | 1, (RATE_INDEX << 4) | (speed & 0x0c), mode);
  const frame = new Uint8Array(readMp3Header(header, 0, 0)!.size);
  frame.set(header);
  return frame;
}

/**
 * Builds a Xing header frame, with a LAME tag, for the frames between `offsets`. It tells a player to skip `skip`
 * samples and then play `length`.
 */
export function buildXingFrame(
  header: number[],
  offsets: ArrayLike<number>,
  skip: number,
  length: number,
): Uint8Array {
  const xingFrame = silentFrame(header);
  const frame = readMp3Header(xingFrame, 0, 0)!;
  const nameStart = HEADER_BYTES + sideInfoBytes(frame);
  const fields = xingFrame.subarray(nameStart);
  const view = viewOf(fields);
  const count = offsets.length - 1;
  const bytesBefore = (index: number): number => xingFrame.length + offsets[index]! - offsets[0]!;
  fields.set(marker('Xing'));
  view.setUint32(AT.flags, EVERY_FIELD);
  view.setUint32(AT.count, count);
  view.setUint32(AT.size, bytesBefore(count));
  for (let entry = 1; entry < TABLE_ENTRIES; entry++)
    fields[AT.table + entry] =
      (256 * bytesBefore(Math.floor((entry * count) / TABLE_ENTRIES))) / bytesBefore(count);
  // Players add the decoder's delay to the delay in the LAME tag, so the tag cannot express a smaller skip.
  if (skip >= DECODER_DELAY) {
    const after = Math.min(LONGEST_GAP, count * frame.length - skip - length + DECODER_DELAY);
    fields.set(marker('LAME3.100'), AT.encoder);
    view.setUint32(AT.gaps, ((skip - DECODER_DELAY) << 12) | after);
    view.setUint16(AT.checksum, checksumOf(xingFrame.subarray(0, nameStart + AT.checksum)));
  }
  return xingFrame;
}
