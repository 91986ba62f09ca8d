import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { liveText } from '../../../i18n/live';
import { onForeground } from '../../utils/onForeground';
import { showToast } from '../toast';
import { onTap } from './onTap';

/** A browser throws on releasing a lock that it never gave. */
const ignore = (): void => {};

let hasWarned = false;

/** A page served over plain HTTP is refused every time. */
function warnOnce(isRefused: boolean): void {
  if (isRefused && !hasWarned) showToast(liveText.mayLock, 'warning');
  hasWarned ||= isRefused;
}

/**
 * Keeps the screen on until the returned function is called. Safari refuses unless it is asked during a tap, so a
 * refusal is reported only once that has failed too.
 */
export function keepAwake(tag: string, report: (isRefused: boolean) => void = warnOnce): () => void {
  let isRefused = false;
  function activate(isInTap = false): Promise<void> {
    isRefused = false;
    return activateKeepAwakeAsync(tag).then(
      () => report(false),
      () => {
        isRefused = true;
        if (isInTap) report(true);
      },
    );
  }
  let activation = activate();
  const release = (): Promise<void> => activation.then(() => deactivateKeepAwake(tag)).catch(ignore);
  const stops = [
    // The lock is lost when a tab is hidden or Android rebuilds the activity. It is released first, because Android
    // ignores a request for a tag that it thinks is still held.
    onForeground(() => (activation = release().then(() => activate()))),
    onTap(() => isRefused && (activation = activate(true))),
  ];
  return () => {
    stops.forEach((stop) => stop());
    void release();
  };
}
