/** A browser counts a key press as a user gesture too, and that is what a clicker sends. */
export function onTap(listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['click', 'keydown'])
    window.addEventListener(type, listener, { capture: true, signal: listening.signal });
  return () => listening.abort();
}
