import { Asset } from 'expo-asset';
import type { AudioSource } from 'expo-audio';
import type { PlayerLibrary } from './audioHost';
import { ElementPlayer } from './web/elementPlayer';
import { ElementPool } from './web/elementPool';
import { createGainMixer, directMixer, usesGainNodes } from './web/mixer';

const pool = new ElementPool(() => (usesGainNodes() ? createGainMixer() : directMixer));

for (const gesture of ['click', 'keydown']) {
  // The capture phase unlocks the elements before the tap starts any playback. Some keys, such as Escape, are no
  // user activation.
  window.addEventListener(gesture, () => navigator.userActivation?.isActive !== false && pool.unlock(), true);
}

const uriOf = (source: AudioSource): string =>
  typeof source === 'object' ? (source?.uri ?? '') : Asset.fromModule(source).uri;

export const library: PlayerLibrary = {
  createAudioPlayer: (source) => new ElementPlayer(pool.lend(), uriOf(source)),
  async setAudioModeAsync() {
    // Without it an iPhone's silent switch mutes a gain node.
    const { audioSession } = navigator as { audioSession?: { type: string } };
    if (audioSession) audioSession.type = 'playback';
  },
};
