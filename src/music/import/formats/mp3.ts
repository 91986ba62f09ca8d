import type { ByteSource } from '../../../shared/services/files';
import { readSpans, refuseIfCutOff } from './bytes';
import { decodeFrames, findFrames, isSameFormat, keepRange, lengthOf } from './frames';
import { DECODER_DELAY, HEADER_BYTES, readMp2Header, readMp3Header } from './mp3Header';
import type { AudioStream, Frame } from './types';
import { isRightFrameCount, readVbrHeader } from './xingHeader';

/** Allows for tags after the last frame. Players count trailing bytes as audio, so more would make the length wrong. */
const LONGEST_TRAILER_BYTES = 1024;

const eachFollows = (frames: Frame[], follows: (previous: Frame, frame: Frame) => boolean): boolean =>
  frames.every((frame, index) => index === 0 || follows(frames[index - 1]!, frame));

/** Null if the source holds no MP3 frames. `tagBytes` is how much of the file comes before the source. */
export async function openMp3(source: ByteSource, tagBytes = 0): Promise<AudioStream | null> {
  const found = await findFrames(source, readMp3Header);
  const [first] = found;
  if (!first) return null;
  const vbrHeader = readVbrHeader(await source.read(first.start, first.size));
  const frames = found.slice(vbrHeader ? 1 : 0).filter((frame) => frame.start + frame.size <= source.size);
  const { sampleRate, channelCount, start } = frames[0] ?? first;

  const statedCount = vbrHeader?.frameCount ?? frames.length;
  const last = found[found.length - 1] ?? first;
  // An edited file may have a stale frame count too, but only a broken download ends in the middle of a frame.
  if (last.start + last.size > source.size)
    refuseIfCutOff(statedCount, frames.length, sampleRate / first.length);

  const matchesHeader = isRightFrameCount(statedCount, frames.length);
  const isBare = first.start === 0 && source.size - (last.start + last.size) <= LONGEST_TRAILER_BYTES;
  const skip = vbrHeader?.gap ? vbrHeader.gap.before + DECODER_DELAY : 0;
  const tail = vbrHeader?.gap && matchesHeader ? Math.max(0, vbrHeader.gap.after - DECODER_DELAY) : 0;
  const length = lengthOf(frames, sampleRate) - skip - tail;
  const isUnbroken = eachFollows(frames, (previous, frame) => frame.start === previous.start + previous.size);
  // Players work out length and seeks from the first frame, which is right only if all the others are like it.
  const isConstantRate = eachFollows(frames, (previous, frame) => Math.abs(frame.size - previous.size) <= 1);
  const read = (slice: Frame[]): Promise<Uint8Array> => readSpans(source, slice);
  const header = [...(await source.read(start, HEADER_BYTES))];
  return {
    extension: 'mp3',
    sampleRate,
    channelCount,
    length,
    plays: isBare && matchesHeader && isUnbroken && isConstantRate ? 'exactly' : 'roughly',
    decode: () => keepRange(decodeFrames(frames, sampleRate, read), skip, length),
    mp3: eachFollows(frames, isSameFormat)
      ? { frames, read, header, skip, start: isUnbroken ? tagBytes + start : null }
      : undefined,
  };
}

/** Detects MP2, which is refused by name because not every player supports it. */
export async function holdsMp2(source: ByteSource): Promise<boolean> {
  return (await findFrames(source, readMp2Header)).length > 0;
}
