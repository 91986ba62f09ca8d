import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from '../../utils/onForeground';

/** A browser may have no wake lock, or refuse one. The music plays either way. */
const ignoreRefusal = (): void => {};

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag: string): () => void {
  const activate = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  let activation = activate();
  const release = (): Promise<void> => activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  // A hidden tab loses the lock, as does an activity that Android rebuilds. Android ignores a tag that it holds.
  const stopRenewing = onForeground(() => (activation = release().then(activate)));
  return () => {
    stopRenewing();
    void release();
  };
}
