import { amplitudeOf, normalisationGainDb } from '../../../domain/audio/gain';
import { planPlayback } from '../copies/planPlayback';
import type { AudioStream } from '../formats/types';
import { checkedDurationMs, type Measurement } from './measure';
import { RECORD_VERSION, recordSchema } from '../storage/storedAudio';
import type { SentAudio } from '../types';

/** More than the waveform of the longest file. */
const LARGEST_BYTES = 4 * 1024 ** 2;

async function read({ record, waveform }: SentAudio, stream: AudioStream): Promise<Measurement | null> {
  if (!record || !waveform || record.size + waveform.size > LARGEST_BYTES) return null;
  const { version, durationMs, peakDbfs, sound } = recordSchema.parse(
    JSON.parse(new TextDecoder().decode(await record.bytes())),
  );
  const { extension, length, channelCount, sampleRate, decode: samples } = stream;
  if (
    version !== RECORD_VERSION ||
    durationMs !== checkedDurationMs(length, sampleRate) ||
    peakDbfs === null ||
    !sound
  )
    return null;

  const { lacks: _lackedBySender, ...measuredSound } = sound;
  const measured = {
    length,
    channelCount,
    samples,
    peak: amplitudeOf(peakDbfs),
    sound: measuredSound,
    waveform: await waveform.bytes(),
  };
  // A WAV copy's header needs the count of samples, which for compressed audio only this device's decoder can give.
  const isCountKnown = stream.mp3 || extension === 'wav' || extension === 'aif';
  return isCountKnown || !planPlayback(stream, measured, normalisationGainDb(peakDbfs)).copy
    ? measured
    : null;
}

/**
 * The sender's measurements. Null if they are missing, invalid or of another version; the song is then measured
 * here.
 */
export const readSentMeasurement = (sent: SentAudio, stream: AudioStream): Promise<Measurement | null> =>
  read(sent, stream).catch(() => null);
