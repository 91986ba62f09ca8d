import { AppState, Platform } from 'react-native';
import silence from '../../../assets/silence.wav';
import { Latency } from '../../playback/latency';
import { reportFailure } from '../../shared/services/crash-reports';
import { openTrackAudio } from '../track-audio';
import { createAudioOutput } from './createAudioOutput';
import { library } from './library';
import { hasExternalSpeaker } from './speaker';

export const audioOutput = createAudioOutput({
  ...library,
  os: Platform.OS,
  silence,
  isOnScreen: () => AppState.currentState === 'active',
  openTrackAudio,
  hasExternalSpeaker,
  reportFailure: (error) => reportFailure('audio', error),
  now: () => performance.now(),
  wakeAfter(delayMs, wake) {
    const timer = setTimeout(wake, delayMs);
    return () => clearTimeout(timer);
  },
});

/** Shared, so that a preview or a sound check teaches Live Mode the speaker's delay. */
export const audioLatency = new Latency();
