import { anonymise } from './anonymise';
import { openCrashLog } from './crashLog';

type FailureArea = 'audio' | 'sync' | 'storage' | 'reminders' | 'screen';

/** Records a failure that the app survived. It never throws or waits, and sends no message text. */
export function reportFailure(area: FailureArea, error: unknown): void {
  try {
    openCrashLog()?.(anonymise(error), area);
  } catch {
    // A failure to report must not break the caller.
  }
}

/** Starts recording unhandled errors, in a build that has Firebase configured. */
export function startCrashReports(): void {
  openCrashLog();
}
