import { playerVolume } from '../../domain/audio/gain';
import type { OpenedAudio } from '../output/audioHost';
import { streamingLibrary } from '../streaming-library';
import type { TrackSource } from './types';

const isAuthorised = async (): Promise<boolean> =>
  (await streamingLibrary.authorisationStatus()) === 'granted';

export const streamingSource: TrackSource = {
  async open({ sourceId, gainDb }) {
    if (!(await isAuthorised())) throw new Error('The streaming library is not authorised');
    const audio: OpenedAudio = {
      ...(await streamingLibrary.prepareNext(sourceId)),
      volume: playerVolume(gainDb),
      start: (player) => streamingLibrary.play(sourceId, player),
    };
    return audio;
  },
  check: async ({ sourceId }) =>
    (await isAuthorised()) ? streamingLibrary.availability(sourceId) : 'unauthorised',
  storedPath: async () => null,
};
