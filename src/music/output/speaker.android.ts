import { isHeadphonesConnected } from 'react-native-device-info';
import type { AudioHost } from './audioHost';

/** Despite its name, this counts any wired or Bluetooth output. The library's events miss Bluetooth speakers. */
export const hasExternalSpeaker: AudioHost['hasExternalSpeaker'] = isHeadphonesConnected;
