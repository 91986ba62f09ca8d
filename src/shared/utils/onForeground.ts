import { AppState } from 'react-native';

/** Calls back whenever the app returns to the front. Returns the function that stops it. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
