import type { ByteSource } from '../../../shared/services/files';
import { decodeWithSystem } from './systemDecoder';
import type { Frame, Samples } from './types';

/** Reads the frame header at `index`, if there is one. `start` is that index's place in the file. */
export type HeaderReader = (bytes: Uint8Array, index: number, start: number) => Frame | null;

const WINDOW_BYTES = 2 * 1024 ** 2;
/** Junk and cover art can look like a frame header by chance, so this many consecutive frames are required. */
const FRAMES_TO_SYNC = 4;
const LOOKAHEAD_BYTES = FRAMES_TO_SYNC * 8192;
const SLICE_FRAMES = 800;
/** A frame depends on those before it, so each slice is decoded with a pre-roll, which is then dropped. */
const PRE_ROLL_FRAMES = 32;
const SLICES_AT_ONCE = 3;

export const isSameFormat = (one: Frame, other: Frame): boolean =>
  one.sampleRate === other.sampleRate && one.channelCount === other.channelCount;

function startsRun(bytes: Uint8Array, index: number, first: Frame, readHeader: HeaderReader): boolean {
  for (let count = 1, next = index + first.size; count < FRAMES_TO_SYNC; count += 1) {
    const frame = readHeader(bytes, next, 0);
    if (!frame || frame.sampleRate !== first.sampleRate) return false;
    next += frame.size;
  }
  return true;
}

/** Finds every frame, passing over junk. The last may overrun a file that was cut off. */
export async function findFrames(source: ByteSource, readHeader: HeaderReader): Promise<Frame[]> {
  const frames: Frame[] = [];
  let previous: Frame | null = null;
  let position = 0;
  do {
    const bytes = await source.read(position, WINDOW_BYTES + LOOKAHEAD_BYTES);
    const end = Math.min(bytes.length, WINDOW_BYTES);
    let index = 0;
    while (index < end) {
      const frame = readHeader(bytes, index, position + index);
      if (
        frame &&
        (frame.sampleRate === previous?.sampleRate || startsRun(bytes, index, frame, readHeader))
      ) {
        frames.push(frame);
        previous = frame;
        index += frame.size;
      } else {
        previous = null;
        const nextSync = bytes.indexOf(0xff, index + 1);
        index = nextSync === -1 ? end : nextSync;
      }
    }
    position += index || WINDOW_BYTES;
  } while (position < source.size && frames.length > 0);
  return frames;
}

/** How many samples the frames give at `sampleRate`. */
export const lengthOf = (frames: Frame[], sampleRate: number): number =>
  Math.round(frames.reduce((total, frame) => total + (frame.length * sampleRate) / frame.sampleRate, 0));

function* planSlices(frames: Frame[]): Iterable<{ preRoll: Frame[]; own: Frame[] }> {
  let formatStart = 0;
  let start = 0;
  for (let end = 1; end <= frames.length; end += 1) {
    const formatEnds = end === frames.length || !isSameFormat(frames[end]!, frames[start]!);
    if (!formatEnds && end - start < SLICE_FRAMES) continue;
    yield {
      preRoll: frames.slice(Math.max(formatStart, start - PRE_ROLL_FRAMES), start),
      own: frames.slice(start, end),
    };
    start = end;
    if (formatEnds) formatStart = end;
  }
}

/** Decoders differ in how much of the pre-roll they return, so a slice's samples are counted from its end. */
function lastSamples(channel: Float32Array, length: number): Float32Array {
  if (channel.length >= length) return channel.subarray(channel.length - length);
  const padded = new Float32Array(length);
  padded.set(channel, length - channel.length);
  return padded;
}

/** Decodes frames a slice at a time. `readFrames` gives them as a stream that the system's decoder accepts. */
export async function* decodeFrames(
  frames: Frame[],
  sampleRate: number,
  readFrames: (frames: Frame[]) => Promise<Uint8Array>,
): AsyncIterable<Samples> {
  const underWay: Promise<Samples>[] = [];
  for (const { preRoll, own } of planSlices(frames)) {
    const slice = readFrames([...preRoll, ...own])
      .then((bytes) => decodeWithSystem(bytes, sampleRate))
      .then((channels) => channels.map((channel) => lastSamples(channel, lengthOf(own, sampleRate))));
    // Avoids an unhandled rejection. The error is still thrown when the slice is awaited.
    slice.catch(() => undefined);
    underWay.push(slice);
    if (underWay.length === SLICES_AT_ONCE) yield await underWay.shift()!;
  }
  for (const slice of underWay) yield await slice;
}

/** Drops the silence that an encoder puts around the music. */
export async function* keepRange(
  slices: AsyncIterable<Samples>,
  skip: number,
  length: number,
): AsyncIterable<Samples> {
  let position = 0;
  for await (const slice of slices) {
    const [from, to] = [Math.max(0, skip - position), Math.max(0, skip + length - position)];
    yield slice.map((channel) => channel.subarray(from, to));
    position += slice[0]?.length ?? 0;
  }
}
