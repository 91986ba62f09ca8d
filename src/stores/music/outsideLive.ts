import { useIsLive, whenNotLive } from '../liveGate';

/** Runs heavy work that gives way to Live Mode at once and begins again after Exit. `stop` ends it for good. */
export async function outsideLive<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  stop?: AbortSignal,
): Promise<Result> {
  await whenNotLive();
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const stopWatching = useIsLive.subscribe(abort);
  stop?.addEventListener('abort', abort);
  if (stop?.aborted) abort();
  try {
    return await work(attempt.signal);
  } catch (error) {
    if (attempt.signal.aborted && !stop?.aborted) return outsideLive(work, stop);
    throw error;
  } finally {
    stopWatching();
    stop?.removeEventListener('abort', abort);
  }
}
