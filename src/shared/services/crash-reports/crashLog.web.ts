import type { CrashLog } from './types';

/** Crashlytics has no browser version. */
export const openCrashLog = (): CrashLog | null => null;
