import { playerVolume } from '../../domain/gain';
import { files, type OpenedUri } from '../../shared/services/files';
import { companionsOf, readAudioRecord, readRecordIfComplete } from './storedAudio';
import { inTurn } from './workQueue';

export interface PlayableAudio extends OpenedUri {
  /** From 0 to 1: the part of the track's gain that is not in the audio already. */
  volume: number;
}

/** Opens imported audio so that it sounds at `gainDb`. It reads no audio and waits on no timer. */
export async function openStoredAudio(path: string, gainDb: number): Promise<PlayableAudio> {
  const companions = companionsOf(path);
  if (!companions) throw new Error(`Not imported audio: ${path}`);
  const record = await readAudioRecord(path);
  const copyGainDb = record?.copyGainDb ?? null;
  // If the copy has gone, the original without its boost is better than silence.
  const playsCopy = copyGainDb !== null && (!record?.originalPlays || (await files.exists(companions.copy)));
  const opened = await files.openUri(playsCopy ? companions.copy : path);
  return { ...opened, volume: playerVolume(gainDb - (playsCopy ? copyGainDb : 0)) };
}

/** Whether imported audio is there and ready to play. A lost playback copy is made again on the way. */
export async function checkStoredAudio(path: string): Promise<boolean> {
  if (!companionsOf(path) || !(await files.exists(path))) return false;
  if (await readRecordIfComplete(path)) return true;
  try {
    const { rebuildFromOriginal } = await import('./pipeline');
    await inTurn(() => rebuildFromOriginal(path));
    return true;
  } catch {
    return false;
  }
}

/** Each bar's height from 0 to 100. Empty if the audio is not there or was not measured. */
export async function readStoredWaveform(path: string): Promise<number[]> {
  return (await readAudioRecord(path))?.waveform ?? [];
}
