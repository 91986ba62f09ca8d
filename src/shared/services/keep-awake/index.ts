import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

/** A browser may have no wake lock, or refuse one. The music plays either way. */
const ignoreRefusal = (): void => {};

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag: string): () => void {
  const activate = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  let activation = activate();
  // A browser drops the lock whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && Platform.OS === 'web') activation = activate();
  });
  return () => {
    subscription.remove();
    activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  };
}
