/** The service worker answers this path with the blob whose id follows it. */
export const BLOB_RELAY_PATH = '/blob/';

/**
 * The address from which to play a blob. WebKitGTK refuses a long file at a `blob:` address, stalls on it or loses
 * its first seconds, and plays the same bytes well over HTTP.
 */
export function playableUri(blobUri: string): string {
  const isWebKitGtk = navigator.vendor.startsWith('Apple') && navigator.platform.startsWith('Linux');
  if (!isWebKitGtk || !navigator.serviceWorker?.controller) return blobUri;
  return BLOB_RELAY_PATH + blobUri.slice(blobUri.lastIndexOf('/') + 1);
}
