import type { AudioHost } from './audioHost';

/** iOS pauses its players when a speaker disconnects, and a browser leaves that to the system. */
export const hasExternalSpeaker: AudioHost['hasExternalSpeaker'] = undefined;
