import { normalisationGainDb, peakDbfsOf } from '../../domain/audio/gain';
import { files } from '../../shared/services/files';
import { planPlayback } from './copies/planPlayback';
import type { AudioStream } from './formats/types';
import { checkedDurationMs, measure, type Measurement } from './measure';
import type { Checkpoint } from './pacing';
import { blameFile, DecoderUnavailable, Refusal } from './refusal';
import {
  companionsOf,
  readRecordIfComplete,
  RECORD_VERSION,
  type AudioRecord,
  type Companions,
} from './storedAudio';

const COPY_FORMATS = ['wav', 'mp3'] as const;

/** Null where this build has no decoder for a file that its players can play all the same. */
export async function measureIfPossible(
  stream: AudioStream,
  checkpoint: Checkpoint,
): Promise<Measurement | null> {
  checkedDurationMs(stream.length, stream.sampleRate);
  return measure(stream, checkpoint).catch((error: unknown) =>
    error instanceof DecoderUnavailable && stream.plays !== 'never' ? null : blameFile(error),
  );
}

/** The record is the switch from one way of playing to the next, so the old copy goes only after it. */
async function commit(companions: Companions, record: AudioRecord): Promise<AudioRecord> {
  await files.write(companions.record, JSON.stringify(record));
  for (const format of COPY_FORMATS)
    if (format !== record.copy?.format) await files.remove(companions[format]);
  return record;
}

/** Stores the record, and whatever else it needs to play, beside the original at `path`. */
export async function prepareForPlayback(
  path: string,
  stream: AudioStream,
  measured: Measurement | null,
  checkpoint: Checkpoint,
): Promise<AudioRecord> {
  const companions = companionsOf(path)!;
  const previous = await readRecordIfComplete(path);
  const peakDbfs = measured && peakDbfsOf(measured.peak);
  const bare: AudioRecord = {
    version: RECORD_VERSION,
    durationMs: checkedDurationMs((measured ?? stream).length, stream.sampleRate),
    peakDbfs,
    gainDb: normalisationGainDb(peakDbfs),
    originalPlays: stream.plays !== 'never',
    sound: measured?.sound ?? null,
    copy: null,
    frames: null,
  };
  if (!measured) return previous ?? commit(companions, bare);

  const { original, copy, index } = planPlayback(stream, measured, bare.gainDb);
  await files.write(companions.waveform, measured.waveform);
  if (index) await files.write(companions.frames, index);
  if (!copy) return commit(companions, { ...bare, ...original });

  const { render, frames, ...made } = copy;
  const earlier = previous?.copy && { ...bare, copy: previous.copy, frames: previous.frames };
  if (earlier?.copy.format === copy.format) return commit(companions, earlier);
  try {
    await files.write(companions[copy.format], render(checkpoint));
    return await commit(companions, { ...bare, copy: made, frames });
  } catch (error) {
    if (!original || (error instanceof Refusal && error.reason === 'stopped')) throw error;
    await files.remove(companions[copy.format]);
    const lacks = bare.gainDb > 0 ? 'boost' : 'exactness';
    return commit(companions, earlier ?? { ...bare, ...original, sound: { ...measured.sound, lacks } });
  }
}
