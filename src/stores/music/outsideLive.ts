import { useIsLive, whenNotLive } from '../liveGate';

/** Runs heavy work outside Live Mode: going live aborts it, and it restarts after Exit. `stop` cancels it for good. */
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
