import { files, joinBytes, type OpenedUri } from '../../../shared/services/files';
import { marker } from '../formats/bytes';
import { readMp3Header, sideInfoBytes, sideInfoStart } from '../formats/mp3Header';
import type { Frame } from '../formats/types';
import { buildXingFrame, isRightFrameCount, readVbrHeader, silentFrame } from '../formats/xingHeader';
import type { StoredFrames } from '../storage/storedAudio';

const ENTRY_BYTES = Uint32Array.BYTES_PER_ELEMENT;
/** The pre-roll: how many samples a decoder needs before its output is correct. */
const PRE_ROLL = 1152;
/**
 * A frame's data can start in earlier frames (the bit reservoir). With the smallest frames, it reaches this far
 * back.
 */
const MOST_RESERVOIR_FRAMES = 85;
const LARGEST_FRAME_BYTES = 1441;
/** An ID3v2.3 header and ten bytes of padding. WebKitGTK often refuses an MP3 that opens with no tag. */
const EMPTY_ID3_TAG = joinBytes([marker('ID3'), Uint8Array.of(3, 0, 0, 0, 0, 0, 10), new Uint8Array(10)]);

/** One silent frame that carries the bit reservoir of the frames between `offsets`, and so can replace them. */
async function buildReservoirFrame(
  path: string,
  frames: StoredFrames,
  format: Frame,
  offsets: number[],
): Promise<Uint8Array> {
  const [start = 0, end = 0] = [offsets[0], offsets.at(-1)];
  const bytes = await (await files.openBytes(path)).read(frames.start + start, end - start);
  const data = joinBytes(
    offsets
      .slice(1)
      .map((next, index) =>
        bytes.subarray(sideInfoStart(bytes, offsets[index]! - start) + sideInfoBytes(format), next - start),
      ),
  );
  const reservoirFrame = silentFrame(frames.header);
  const reservoir = data.subarray(
    sideInfoStart(reservoirFrame, 0) + sideInfoBytes(format) - reservoirFrame.length,
  );
  reservoirFrame.set(reservoir, reservoirFrame.length - reservoir.length);
  return reservoirFrame;
}

/**
 * Whether the file has a Xing header with the right frame count. Without one a player estimates the length, and may
 * stop early.
 */
export async function statesItsLength(path: string, { start, count }: StoredFrames): Promise<boolean> {
  const size = Math.min(start, LARGEST_FRAME_BYTES);
  const before = await (await files.openBytes(path)).read(start - size, size);
  // The header's frame is the one that ends where the audio starts.
  const at = before.findIndex((_, index) => readMp3Header(before, index, 0)?.size === size - index);
  const header = at < 0 ? null : readVbrHeader(before.subarray(at));
  return header?.name === 'Xing' && isRightFrameCount(header.frameCount ?? 0, count);
}

/**
 * Opens part of an MP3 as a file of its own, because players seek a variable-rate MP3 inexactly but start a file
 * exactly. A frame depends on those before it, so the cut begins with a pre-roll, which its Xing header tells the
 * player to skip.
 */
export async function openMp3Cut(
  paths: { audio: string; index: string },
  frames: StoredFrames,
  fromMs: number,
  toMs: number,
): Promise<OpenedUri> {
  const format = readMp3Header(Uint8Array.from(frames.header), 0, 0)!;
  const sampleAt = (ms: number): number =>
    frames.skip + Math.min(frames.length, Math.round((ms * format.sampleRate) / 1000));
  const [from, to] = [sampleAt(fromMs), sampleAt(toMs)];
  const first = Math.max(0, Math.floor((from - PRE_ROLL) / format.length));
  const end = Math.min(frames.count, Math.ceil(to / format.length));
  const index = await files.openBytes(paths.index);
  async function readOffsets(fromFrame: number, toFrame: number): Promise<number[]> {
    const entries = await index.read(fromFrame * ENTRY_BYTES, (toFrame - fromFrame + 1) * ENTRY_BYTES);
    return Array.from(new Uint32Array(entries.slice().buffer));
  }

  const offsets = await readOffsets(first, end);
  const start = offsets[0]!;
  const reservoirOffsets = await readOffsets(Math.max(0, first - MOST_RESERVOIR_FRAMES), first);
  const reservoirFrame = await buildReservoirFrame(paths.audio, frames, format, reservoirOffsets);
  const skip = from - (first - 1) * format.length;
  const xingFrame = buildXingFrame(
    frames.header,
    [start - reservoirFrame.length, ...offsets],
    skip,
    to - from,
  );
  return files.openExcerpt(paths.audio, joinBytes([EMPTY_ID3_TAG, xingFrame, reservoirFrame]), {
    start: frames.start + start,
    size: offsets.at(-1)! - start,
  });
}
