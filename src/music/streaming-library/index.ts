export { streamingLibrary } from './library';
export type { LibraryTrack } from './types';
