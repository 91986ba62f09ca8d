import { peakDbfsOf } from '../../domain/gain';
import { LIMITS } from '../../domain/limits';
import { files } from '../../shared/services/files';
import type { AudioStream } from './formats/types';
import { measure, type Measurement } from './measure';
import { stageOf, type Checkpoint } from './pacing';
import { planGain, renderPlaybackCopy } from './playbackCopy';
import { DecoderUnavailable, Refusal } from './refusal';
import { companionsOf, type AudioRecord } from './storedAudio';

const MEASURING_SHARE = 0.7;

function checkedDurationMs(length: number, sampleRate: number): number {
  // Rounded down, so that the player always reaches it.
  const durationMs = Math.floor((length * 1000) / sampleRate);
  if (durationMs < LIMITS.shortestSectionMs) throw new Refusal('tooShort');
  return durationMs;
}

async function measureIfPossible(stream: AudioStream, checkpoint: Checkpoint): Promise<Measurement | null> {
  try {
    return await measure(stream, checkpoint);
  } catch (error) {
    if (error instanceof DecoderUnavailable && stream.plays !== 'never') return null;
    throw error;
  }
}

/** Measures the audio, and stores the record and playback copy that belong to the original at `path`. */
export async function prepareForPlayback(
  path: string,
  stream: AudioStream,
  checkpoint: Checkpoint,
): Promise<AudioRecord> {
  const companions = companionsOf(path)!;
  const expectedMs = checkedDurationMs(stream.length, stream.sampleRate);
  const measured = await measureIfPossible(stream, stageOf(checkpoint, 0, MEASURING_SHARE));
  const record: AudioRecord = {
    version: 1,
    durationMs: measured ? checkedDurationMs(measured.length, stream.sampleRate) : expectedMs,
    peakDbfs: measured && peakDbfsOf(measured.peak),
    ...(measured ? planGain(stream, measured) : { gainDb: 0, copyGainDb: null }),
    originalPlays: stream.plays !== 'never',
    waveform: measured?.waveform ?? [],
  };
  if (measured && record.copyGainDb !== null) {
    const copying = stageOf(checkpoint, MEASURING_SHARE, 1);
    await files.write(companions.copy, renderPlaybackCopy(stream, measured, record.copyGainDb, copying));
  }
  await files.write(companions.record, JSON.stringify(record));
  return record;
}
