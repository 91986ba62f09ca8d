/** To a browser a clicker's key is as good as a tap. */
export function onTap(listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['click', 'keydown'])
    window.addEventListener(type, listener, { capture: true, signal: listening.signal });
  return () => listening.abort();
}
