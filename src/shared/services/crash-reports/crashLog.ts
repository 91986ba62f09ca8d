import Constants from 'expo-constants';
import { anonymise } from './anonymise';
import type { CrashLog } from './types';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

function connect(): CrashLog {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws in a build without Firebase.
  const { getCrashlytics, recordError }: Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const log: CrashLog = (error, area) => recordError(crashlytics, error, area);
  if (!__DEV__) watchUnhandled(log);
  return log;
}

function watchUnhandled(log: CrashLog): void {
  // Crashlytics has just installed its own handler, which would send the message as it is.
  const handleCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleCrash(anonymise(error), isFatal));
  // Crashlytics tracks unhandled rejections only in the Promise polyfill, which Hermes does not use.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => log(anonymise(reason), 'unhandled'),
  });
}

let opened: CrashLog | null | undefined;

/** Null where Firebase is not configured or cannot start. */
export function openCrashLog(): CrashLog | null {
  if (opened !== undefined) return opened;
  try {
    opened = Constants.expoConfig?.extra?.hasCrashReports === true ? connect() : null;
  } catch {
    opened = null;
  }
  return opened;
}
