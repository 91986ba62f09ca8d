import type { ByteSource } from '../../../shared/services/files';
import { joinBytes } from '../../../shared/services/files/joinBytes';
import { Refusal } from '../refusal';
import type { Span } from './types';

/** A file counts as cut off if it holds this much less audio than its header declares. */
const CUT_OFF_SEC = 0.5;

/** The amounts may be in bytes or in frames. */
export function refuseIfCutOff(declared: number, present: number, perSec: number): void {
  if (declared - present > perSec * CUT_OFF_SEC) throw new Refusal('cutOff');
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Bytes read as the one-byte characters that formats use as markers. */
export const markerAt = (bytes: Uint8Array, start: number, length = 4): string =>
  String.fromCharCode(...bytes.subarray(start, start + length));

export const marker = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

export function narrow(source: ByteSource, { start, size }: Span): ByteSource {
  return {
    size,
    read: (from, length) => source.read(start + from, Math.max(0, Math.min(length, size - from))),
  };
}

/** The bytes of each span, with one read for spans that follow each other. */
export async function readSpans(source: ByteSource, spans: Span[]): Promise<Uint8Array> {
  const runs: Span[] = [];
  for (const { start, size } of spans) {
    const last = runs[runs.length - 1];
    if (last && last.start + last.size === start) last.size += size;
    else runs.push({ start, size });
  }
  return joinBytes(await Promise.all(runs.map(({ start, size }) => source.read(start, size))));
}

const MOST_CHUNKS = 1000;

/** The first chunk of each name in a RIFF or AIFF file. Sizes are as declared, and may overrun the file. */
export async function readChunks(source: ByteSource, littleEndian: boolean): Promise<Map<string, Span>> {
  const chunks = new Map<string, Span>();
  let position = 12;
  for (let count = 0; count < MOST_CHUNKS && position + 8 <= source.size; count += 1) {
    const header = await source.read(position, 8);
    const chunk = { start: position + 8, size: viewOf(header).getUint32(4, littleEndian) };
    if (!chunks.has(markerAt(header, 0))) chunks.set(markerAt(header, 0), chunk);
    position = chunk.start + chunk.size;
    // A chunk of odd size should be followed by a zero, which some writers leave out.
    if (chunk.size % 2 === 1 && (await source.read(position, 1))[0] === 0) position += 1;
  }
  return chunks;
}
