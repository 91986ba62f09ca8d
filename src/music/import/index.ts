export { holdingStoredAudio, removeStoredAudioExcept } from './cleanUp';
export { importAudioFile, ImportError } from './importAudioFile';
export { pickAudioFiles } from './picker';
export { checkStoredAudio, openStoredAudio, readStoredWaveform, type PlayableAudio } from './playStored';
export type { IncomingFile } from './types';
