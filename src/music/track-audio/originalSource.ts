import { playerVolume } from '../../domain/audio/gain';
import { checkStoredAudio, openStoredAudio } from '../import';
import { demoAudio } from '../bundled';
import { auditionUrlOf, readDownload } from '../originals';
import type { TrackSource } from './types';

const storedPath = async (sourceId: string): Promise<string | null> =>
  (await readDownload(sourceId))?.path ?? null;

/** A download from the catalogue, or one of the five Originals that the demo bundles. */
export const originalSource: TrackSource = {
  async open(track, fromMs) {
    const { sourceId, gainDb } = track;
    const demoId = demoAudio.idOf(sourceId);
    if (demoId) return { ...(await demoAudio.open(demoId)), volume: playerVolume(gainDb) };
    const path = await storedPath(sourceId);
    if (path) return openStoredAudio(path, track, fromMs);
    const uri = auditionUrlOf(track.id);
    if (!uri) throw new Error('This Original is not downloaded');
    return { uri, volume: playerVolume(gainDb), close: () => undefined };
  },
  async check({ sourceId }) {
    const demoId = demoAudio.idOf(sourceId);
    const isHere = demoId
      ? demoAudio.tryToKeep(demoId)
      : checkStoredAudio((await storedPath(sourceId)) ?? '');
    return (await isHere) ? 'ready' : 'needsDownload';
  },
  storedPath,
};
