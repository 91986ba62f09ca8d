import { checkStoredAudio, openStoredAudio } from '../import';
import type { TrackSource } from './types';

export const fileSource: TrackSource = {
  open: ({ sourceId, gainDb }) => openStoredAudio(sourceId, gainDb),
  check: async ({ sourceId }) => ((await checkStoredAudio(sourceId)) ? 'ready' : 'missing'),
  storedPath: async (sourceId) => sourceId,
};
