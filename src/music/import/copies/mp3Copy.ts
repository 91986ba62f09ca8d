import { viewOf } from '../formats/bytes';
import { HEADER_BYTES, isMpeg1, sideInfoBytes, sideInfoStart } from '../formats/mp3Header';
import type { Frame, Mp3Frames } from '../formats/types';
import type { Checkpoint } from '../pacing';

/** Each granule of each channel has a global_gain field, which scales it in steps of this much. */
const STEP_DB = 5 * Math.log10(2);
const FRAMES_A_PIECE = 1000;
/**
 * The side information's layout, in bits: its leading fields (mono, stereo), then one part for each granule of each
 * channel.
 */
const MPEG1_LAYOUT = { lead: [18, 20], part: 59, partsAChannel: 2 };
const MPEG2_LAYOUT = { lead: [9, 10], part: 63, partsAChannel: 1 };
const GAIN_BIT_IN_PART = 21;

/** `gainDb` rounded up to a whole step of global_gain. The player's volume takes off the excess. */
export const mp3GainDbFor = (gainDb: number): number => Math.max(0, Math.ceil(gainDb / STEP_DB)) * STEP_DB;

/** Where each frame begins once they are laid end to end, and where the last ends. */
export function frameOffsets(frames: Frame[]): Uint32Array {
  const offsets = new Uint32Array(frames.length + 1);
  frames.forEach(({ size }, index) => (offsets[index + 1] = offsets[index]! + size));
  return offsets;
}

function checksumOf(bytes: number[]): number {
  let sum = 0xffff;
  for (const byte of bytes) {
    sum ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) sum = ((sum << 1) ^ (sum & 0x8000 ? 0x8005 : 0)) & 0xffff;
  }
  return sum;
}

function raiseFrame(bytes: Uint8Array, view: DataView, start: number, frame: Frame, steps: number): void {
  const sideInfo = sideInfoStart(bytes, start);
  const hasChecksum = sideInfo > start + HEADER_BYTES;
  const { lead, part, partsAChannel } = isMpeg1(frame) ? MPEG1_LAYOUT : MPEG2_LAYOUT;
  for (let index = 0; index < partsAChannel * frame.channelCount; index++) {
    const bit = lead[frame.channelCount - 1]! + index * part + GAIN_BIT_IN_PART;
    const at = sideInfo + (bit >> 3);
    const shift = 8 - (bit & 7);
    const word = view.getUint16(at);
    view.setUint16(at, word + (Math.min(steps, 0xff - ((word >> shift) & 0xff)) << shift));
  }
  if (!hasChecksum) return;
  const covered = [
    ...bytes.subarray(start + 2, start + HEADER_BYTES),
    ...bytes.subarray(sideInfo, sideInfo + sideInfoBytes(frame)),
  ];
  view.setUint16(start + HEADER_BYTES, checksumOf(covered));
}

/**
 * Writes the Xing header, then the frames with their global_gain raised. Nothing is decoded, so the copy is
 * lossless.
 */
export async function* renderMp3Copy(
  { frames, read }: Mp3Frames,
  xingFrame: Uint8Array,
  gainDb: number,
  checkpoint: Checkpoint,
): AsyncIterable<Uint8Array> {
  yield xingFrame;
  const steps = Math.round(gainDb / STEP_DB);
  for (let first = 0; first < frames.length; first += FRAMES_A_PIECE) {
    await checkpoint(first / frames.length);
    const piece = frames.slice(first, first + FRAMES_A_PIECE);
    const bytes = await read(piece);
    const view = viewOf(bytes);
    let start = 0;
    for (const frame of piece) {
      raiseFrame(bytes, view, start, frame, steps);
      start += frame.size;
    }
    yield bytes;
  }
}
