export { withCleanUpPaused, watchCleanUpPauses } from './storage/cleanUpPause';
export { identifyAudioFile, importAudioFile, readTrackPlace } from './importAudioFile';
export { ImportError } from './refusal';
export { pickAudioFiles } from './picking/picker';
export {
  openStoredAudio,
  readStoredSound,
  readStoredWaveform,
  type PlayableAudio,
} from './storage/playStored';
export { listSongs } from './picking/listSongs';
export type { IdentifiedAudio, ImportedAudio, IncomingFile, SongFile } from './types';
export { checkStoredAudio, completeStoredAudio, listUnmeasuredAudio } from './storage/repair';
