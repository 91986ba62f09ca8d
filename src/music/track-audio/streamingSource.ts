import { playerVolume } from '../../domain/gain';
import { streamingLibrary } from '../streaming-library';
import type { TrackSource } from './types';

const isAuthorised = async (): Promise<boolean> =>
  (await streamingLibrary.authorisationStatus()) === 'granted';

export const streamingSource: TrackSource = {
  async open({ sourceId, gainDb }) {
    if (!(await isAuthorised())) throw new Error('The streaming library is not authorised');
    return { ...(await streamingLibrary.open(sourceId)), volume: playerVolume(gainDb) };
  },
  check: async ({ sourceId }) =>
    (await isAuthorised()) ? streamingLibrary.availability(sourceId) : 'unauthorised',
  storedPath: async () => null,
};
