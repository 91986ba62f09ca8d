export { holdingStoredAudio, watchHolds } from './holds';
export { identifyAudioFile, importAudioFile, ImportError, readTrackPlace } from './importAudioFile';
export { pickAudioFiles } from './picker';
export { openStoredAudio, readStoredSound, readStoredWaveform, type PlayableAudio } from './playStored';
export { listSongs } from './listSongs';
export type { IdentifiedAudio, ImportedAudio, IncomingFile, SongFile } from './types';
export { checkStoredAudio, completeStoredAudio, listUnmeasuredAudio } from './upkeep';
