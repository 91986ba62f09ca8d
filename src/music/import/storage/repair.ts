import { files } from '../../../shared/services/files';
import type { ImportOptions } from '../pacing';
import {
  AUDIO_FOLDER,
  sidecarsOf,
  isFinal,
  readAudioRecord,
  readRecordIfComplete,
  RECORD_VERSION,
  type AudioRecord,
} from './storedAudio';
import { withAudioLock } from './audioLock';

/** Rebuilds an original's sidecar files, unless its info record passes `isGoodEnough` once the lock is held. */
async function remeasureUnless(
  path: string,
  isGoodEnough: (record: AudioRecord) => boolean,
  options: ImportOptions,
): Promise<void> {
  const { remeasure } = await import('../pipeline');
  await withAudioLock(async () => {
    const record = await readRecordIfComplete(path);
    if (!(record && isGoodEnough(record)) && (await files.exists(path))) await remeasure(path, options);
  });
}

/** Whether imported audio is there and ready to play. A lost playback copy is made again on the way. */
export async function checkStoredAudio(path: string): Promise<boolean> {
  if (!sidecarsOf(path) || !(await files.exists(path))) return false;
  if (await readRecordIfComplete(path)) return true;
  return remeasureUnless(path, () => true, {}).then(
    () => true,
    () => false,
  );
}

/** Measures audio again if its info record is of an older version, or its playback copy did not fit before. */
export const completeStoredAudio = (path: string, options: ImportOptions): Promise<void> =>
  remeasureUnless(path, isFinal, options);

/** The originals that an earlier version stored, which lack some of today's measurements. */
export async function listUnmeasuredAudio(): Promise<string[]> {
  const unmeasured: string[] = [];
  for (const path of await files.list(AUDIO_FOLDER)) {
    const record = await readAudioRecord(path);
    if (record && record.version < RECORD_VERSION) unmeasured.push(path);
  }
  return unmeasured;
}
