export { holdingStoredAudio, removeStoredAudioExcept } from './cleanUp';
export { importAudioFile, ImportError, readTrackPlace } from './importAudioFile';
export { pickAudioFiles } from './picker';
export { openStoredAudio, readStoredSound, readStoredWaveform, type PlayableAudio } from './playStored';
export type { IncomingFile } from './types';
export { checkStoredAudio, completeStoredAudio, listUnmeasuredAudio } from './upkeep';
