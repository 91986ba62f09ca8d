import { files, joinBytes, type OpenedUri } from '../../../shared/services/files';
import { marker } from '../formats/bytes';
import { readMp3Header, sideInfoBytes, sideInfoStart } from '../formats/mp3Header';
import type { Frame } from '../formats/types';
import type { StoredFrames } from '../storedAudio';
import { mp3Note, notedFrameCount, silentFrame } from './mp3Note';

const ENTRY_BYTES = Uint32Array.BYTES_PER_ELEMENT;
/** A decoder needs this many samples before its output is true. */
const RUN_UP = 1152;
/** A frame's data may begin in those before it: this many back, where they are as small as frames can be. */
const MOST_FRAMES_LENDING = 85;
const LARGEST_FRAME_BYTES = 1441;
/** An ID3v2.3 header and ten bytes of padding. WebKitGTK often refuses an MP3 that opens with no tag. */
const EMPTY_ID3_TAG = joinBytes([marker('ID3'), Uint8Array.of(3, 0, 0, 0, 0, 0, 10), new Uint8Array(10)]);

/** One silent frame that ends on the same data as the frames between `offsets`, and so can stand in for them all. */
async function standInFor(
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
  const standIn = silentFrame(frames.header);
  const lent = data.subarray(sideInfoStart(standIn, 0) + sideInfoBytes(format) - standIn.length);
  standIn.set(lent, standIn.length - lent.length);
  return standIn;
}

/** Whether a note before the frames gives their true number. A player that has to guess may stop early. */
export async function statesItsLength(path: string, { start, count }: StoredFrames): Promise<boolean> {
  const size = Math.min(start, LARGEST_FRAME_BYTES);
  const noted = notedFrameCount(await (await files.openBytes(path)).read(start - size, size));
  return noted !== null && Math.abs(noted - count) <= 1;
}

/**
 * Opens a stretch of an MP3 as a file of its own. No player seeks a variable-rate MP3 exactly, but each starts
 * one exactly. A frame leans on those before it, so the cut has a run-up, which its note says to pass over.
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
  const first = Math.max(0, Math.floor((from - RUN_UP) / format.length));
  const end = Math.min(frames.count, Math.ceil(to / format.length));
  const index = await files.openBytes(paths.index);
  async function readOffsets(fromFrame: number, toFrame: number): Promise<number[]> {
    const entries = await index.read(fromFrame * ENTRY_BYTES, (toFrame - fromFrame + 1) * ENTRY_BYTES);
    return Array.from(new Uint32Array(entries.slice().buffer));
  }

  const offsets = await readOffsets(first, end);
  const start = offsets[0]!;
  const lenders = await readOffsets(Math.max(0, first - MOST_FRAMES_LENDING), first);
  const standIn = await standInFor(paths.audio, frames, format, lenders);
  const skip = from - (first - 1) * format.length;
  const note = mp3Note(frames.header, [start - standIn.length, ...offsets], skip, to - from);
  return files.openExcerpt(paths.audio, joinBytes([EMPTY_ID3_TAG, note, standIn]), {
    start: frames.start + start,
    size: offsets.at(-1)! - start,
  });
}
