import type { AudioStream } from '../formats/types';
import { buildXingFrame } from '../formats/xingHeader';
import type { Measurement } from '../measuring/measure';
import type { Checkpoint } from '../pacing';
import type { Copy, StoredFrames } from '../storage/storedAudio';
import { frameOffsets, mp3GainDbFor, renderMp3Copy } from './mp3Copy';
import { renderWavCopy } from './wavCopy';

/** How a file can be played: from the original, or from a playback copy if it needs one. */
export interface PlaybackPlan {
  /** Null if players cannot play the original. `frames` is set for an MP3 that can be cut to start exactly. */
  original: { frames: StoredFrames | null } | null;
  copy:
    | (Copy & { frames: StoredFrames | null; render: (checkpoint: Checkpoint) => AsyncIterable<Uint8Array> })
    | null;
  /** The MP3's frame offsets, for the `.frames` sidecar file. */
  index: Uint8Array | null;
}

/** A player's volume can only turn down, so any boost needs a copy. */
export function planPlayback(stream: AudioStream, measured: Measurement, gainDb: number): PlaybackPlan {
  const { mp3, plays, sampleRate, length } = stream;
  const asItIs = plays === 'never' ? null : { frames: null };
  if (!mp3) {
    if (plays === 'exactly' && gainDb <= 0) return { original: asItIs, copy: null, index: null };
    // Float samples can lie so far over full scale that the largest cut would still leave them clipping.
    const inCopy = Math.min(gainDb, -20 * Math.log10(measured.peak));
    const render = (checkpoint: Checkpoint): AsyncIterable<Uint8Array> =>
      renderWavCopy(sampleRate, measured, inCopy, checkpoint);
    return { original: asItIs, copy: { format: 'wav', gainDb: inCopy, frames: null, render }, index: null };
  }
  const { header, skip, start } = mp3;
  const offsets = frameOffsets(mp3.frames);
  const framesAt = (at: number, isSteady = false): StoredFrames => ({
    header,
    count: mp3.frames.length,
    skip,
    length,
    start: at,
    isSteady,
  });
  const inPlace =
    plays !== 'never' && start !== null ? { frames: framesAt(start, plays === 'exactly') } : null;
  const xingFrame = buildXingFrame(header, offsets, skip, length);
  const inCopy = mp3GainDbFor(gainDb);
  return {
    original: inPlace ?? asItIs,
    copy:
      inPlace && gainDb <= 0
        ? null
        : {
            format: 'mp3',
            gainDb: inCopy,
            frames: framesAt(xingFrame.length),
            render: (checkpoint) => renderMp3Copy(mp3, xingFrame, inCopy, checkpoint),
          },
    index: new Uint8Array(offsets.buffer),
  };
}
