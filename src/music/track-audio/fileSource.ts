import { checkStoredAudio, openStoredAudio } from '../import';
import type { TrackSource } from './types';

export const fileSource: TrackSource = {
  open: (track, fromMs) => openStoredAudio(track.sourceId, track, fromMs),
  check: async ({ sourceId }) => ((await checkStoredAudio(sourceId)) ? 'ready' : 'missing'),
  storedPath: async (sourceId) => sourceId,
};
