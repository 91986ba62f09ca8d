/** Stores the app in the browser. A page served over plain HTTP, other than from localhost, may not. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A refusal, as in some private windows, leaves an app that works while online.
  void Promise.allSettled([
    navigator.serviceWorker.register('/service-worker.js'),
    navigator.storage?.persist?.(),
  ]);
}
