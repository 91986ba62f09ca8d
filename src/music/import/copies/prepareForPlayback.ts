import { normalisationGainDb, peakDbfsOf } from '../../../domain/audio/gain';
import { files } from '../../../shared/services/files';
import { planPlayback } from './planPlayback';
import type { AudioStream } from '../formats/types';
import { checkedDurationMs, measure, type Measurement } from '../measuring/measure';
import type { Checkpoint } from '../pacing';
import { refuseAsDamaged, DecoderUnavailable, Refusal } from '../refusal';
import {
  sidecarsOf,
  readRecordIfComplete,
  RECORD_VERSION,
  type AudioRecord,
  type Sidecars,
} from '../storage/storedAudio';

const COPY_FORMATS = ['wav', 'mp3'] as const;

/** Null if this build cannot decode the file but can still play it. */
export async function measureIfPossible(
  stream: AudioStream,
  checkpoint: Checkpoint,
): Promise<Measurement | null> {
  checkedDurationMs(stream.length, stream.sampleRate);
  return measure(stream, checkpoint).catch((error: unknown) =>
    error instanceof DecoderUnavailable && stream.plays !== 'never' ? null : refuseAsDamaged(error),
  );
}

/** Writes the info record, and only then deletes unused copies, so that the record never names a missing one. */
async function commit(sidecars: Sidecars, record: AudioRecord): Promise<AudioRecord> {
  await files.write(sidecars.record, JSON.stringify(record));
  for (const format of COPY_FORMATS) if (format !== record.copy?.format) await files.remove(sidecars[format]);
  return record;
}

/**
 * Writes the sidecar files for the original at `path`: its info record, waveform, and any frame index or playback
 * copy.
 */
export async function prepareForPlayback(
  path: string,
  stream: AudioStream,
  measured: Measurement | null,
  checkpoint: Checkpoint,
): Promise<AudioRecord> {
  const sidecars = sidecarsOf(path)!;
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
  if (!measured) return previous ?? commit(sidecars, bare);

  const { original, copy, index } = planPlayback(stream, measured, bare.gainDb);
  await files.write(sidecars.waveform, measured.waveform);
  if (index) await files.write(sidecars.frames, index);
  if (!copy) return commit(sidecars, { ...bare, ...original });

  const { render, frames, ...made } = copy;
  const earlier = previous?.copy && { ...bare, copy: previous.copy, frames: previous.frames };
  if (earlier?.copy.format === copy.format) return commit(sidecars, earlier);
  try {
    await files.write(sidecars[copy.format], render(checkpoint));
    return await commit(sidecars, { ...bare, copy: made, frames });
  } catch (error) {
    if (!original || (error instanceof Refusal && error.reason === 'stopped')) throw error;
    await files.remove(sidecars[copy.format]);
    const lacks = bare.gainDb > 0 ? 'boost' : 'exactness';
    return commit(sidecars, earlier ?? { ...bare, ...original, sound: { ...measured.sound, lacks } });
  }
}
