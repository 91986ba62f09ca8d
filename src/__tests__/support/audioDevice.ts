import { Platform } from 'react-native';
import { FakeAudioDevice } from './fakeAudioDevice';

/** Stands in for expo-audio in screen tests. It runs on Jest's timers, real or fake. */
export const audioDevice = new FakeAudioDevice({
  os: Platform.OS as 'ios' | 'android',
  clock: {
    now: () => performance.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      timer.unref?.();
      return () => clearTimeout(timer);
    },
  },
});
