import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { PlayerLibrary } from './audioHost';

export const library: PlayerLibrary = { createAudioPlayer, setAudioModeAsync };
