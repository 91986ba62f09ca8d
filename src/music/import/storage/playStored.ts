import { heardGainDb, playerVolume } from '../../../domain/audio/gain';
import type { TrackRef } from '../../../domain/wedding/schemas';
import type { Sound } from '../../../domain/audio/sound';
import { files, type OpenedUri } from '../../../shared/services/files';
import { openMp3Cut, statesItsLength } from '../copies/mp3Cut';
import { sidecarsOf, readAudioRecord, type StoredFrames } from './storedAudio';

/** A cut runs on past the end trim, since a deck is stopped just after the next one is heard. */
const CUT_MARGIN_MS = 2000;
/** A phone writes each cut to a file. Past this length that costs too much, so a nearly exact seek is preferred. */
const LONG_CUT_MS = 15 * 60_000;
/** A seek in a variable-rate file misses in proportion to its distance, so this near the start it is close enough. */
const OPENING_MS = 5000;

export interface PlayableAudio extends OpenedUri {
  /** From 0 to 1: the part of the track's gain that is not in the audio already. */
  volume: number;
  /** The place in the track at which the audio begins, where that is not its start. */
  startsAtMs?: number;
}

async function isLeftWhole(
  audio: string,
  frames: StoredFrames,
  track: TrackRef,
  fromMs: number,
): Promise<boolean> {
  const isLong = track.trimEndMs - fromMs > LONG_CUT_MS;
  if (frames.isSteady) return fromMs === 0 || isLong;
  return isLong && track.trimStartMs === 0 && fromMs <= OPENING_MS && statesItsLength(audio, frames);
}

/** Opens imported audio to sound at the track's gain from `fromMs`. It decodes nothing and waits on no timer. */
export async function openStoredAudio(path: string, track: TrackRef, fromMs: number): Promise<PlayableAudio> {
  const sidecars = sidecarsOf(path);
  if (!sidecars) throw new Error(`Not imported audio: ${path}`);
  const {
    copy = null,
    frames = null,
    sound = null,
    originalPlays = true,
  } = (await readAudioRecord(path)) ?? {};
  // If the copy has gone, the original without its boost is better than silence.
  if (copy && originalPlays && !(await files.exists(sidecars[copy.format])))
    return { ...(await files.openUri(path)), volume: playerVolume(track.gainDb) };

  const audio = copy ? sidecars[copy.format] : path;
  const volume = playerVolume(heardGainDb({ ...track, sound }) - (copy?.gainDb ?? 0));
  // If there is no room for a cut, a rough seek is better than silence too.
  const cut =
    frames &&
    !(await isLeftWhole(audio, frames, track, fromMs)) &&
    (await openMp3Cut(
      { audio, index: sidecars.frames },
      frames,
      fromMs,
      track.trimEndMs + CUT_MARGIN_MS,
    ).catch(() => null));
  return cut ? { ...cut, volume, startsAtMs: fromMs } : { ...(await files.openUri(audio)), volume };
}

/** Null if the audio is not there or has not been measured. */
export const readStoredSound = async (path: string): Promise<Sound | null> =>
  (await readAudioRecord(path))?.sound ?? null;

/** Each bar's height from 0 to 100. Empty if the audio is not there or was not measured. */
export async function readStoredWaveform(path: string): Promise<number[]> {
  const [record, sidecars] = [await readAudioRecord(path), sidecarsOf(path)];
  if (record?.version === 1) return record.waveform;
  return record && sidecars ? files.readBytes(sidecars.waveform).then(Array.from<number>, () => []) : [];
}
