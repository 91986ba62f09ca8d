import { AudioManager } from 'react-native-audio-api';
import type { AudioHost } from './audioHost';

/** The library has no name for these, and gives their `AudioDeviceInfo` type. */
const OTHER_TYPES = {
  line: [5, 6, 19],
  hdmi: [9, 10, 29],
  usb: [11, 12, 22],
  dock: [13, 31],
  leAudio: [26, 27, 30],
};

const EXTERNAL = new Set([
  'Wired Headset',
  'Wired Headphones',
  'Bluetooth A2DP',
  ...Object.values(OTHER_TYPES).flatMap((types) => types.map((type) => `Other (${type})`)),
]);

export const hasExternalSpeaker: AudioHost['hasExternalSpeaker'] = async () =>
  (await AudioManager.getDevicesInfo()).availableOutputs.some(({ category }) => EXTERNAL.has(category));
