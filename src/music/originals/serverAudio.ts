import { loadAxios } from '../../shared/services/api/connection';
import { refuseSignInPage } from '../../shared/services/api/http';
import type { OutsideFile } from '../../shared/services/files';
import { fetchFile } from './fetchFile';
import type { FetchOptions } from './types';

const STALL_TIMEOUT_MS = 20_000;
/** Asks for a 202 after 5 s if the track is still rendering, so that a slow render is not mistaken for a stall. */
const PREFER_ASYNC = { Prefer: 'respond-async, wait=5' };
const STATUS = { rendering: 202, notFound: 404, tooManyCalls: 429, serverFault: 500 };

/** A download failure with a known cause, as opposed to a lost connection. */
export class NotServed extends Error {
  constructor(readonly reason: 'stalled' | 'withdrawn' | 'serverFault') {
    super(reason);
  }
}

/** Runs `work`, and rejects if it is cancelled or stops calling `resetTimeout`, even if it ignores its signal. */
function withStallTimeout<Result>(
  cancel: AbortSignal,
  work: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isOver = false;
    function finish(): void {
      isOver = true;
      clearTimeout(timer);
      cancel.removeEventListener('abort', onCancel);
    }
    function giveUp(error: Error): void {
      finish();
      reject(error);
      controller.abort();
    }
    function onCancel(): void {
      giveUp(new Error('Cancelled'));
    }
    function resetTimeout(): void {
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(() => giveUp(new NotServed('stalled')), STALL_TIMEOUT_MS);
    }
    if (cancel.aborted) return onCancel();
    cancel.addEventListener('abort', onCancel);
    resetTimeout();
    work(controller.signal, resetTimeout).then(resolve, reject).finally(finish);
  });
}

/** Resolves once the server has the audio ready. Neither a player nor Android's downloader would wait for a render. */
export async function whenServed(url: string, cancel: AbortSignal): Promise<void> {
  const { status, headers } = await withStallTimeout(cancel, async (signal) =>
    (await loadAxios()).head(url, { signal, headers: PREFER_ASYNC, validateStatus: null }),
  );
  refuseSignInPage({ status, headers });
  if (status === STATUS.notFound) throw new NotServed('withdrawn');
  if (status === STATUS.tooManyCalls || status >= STATUS.serverFault) throw new NotServed('serverFault');
  if (status === STATUS.rendering) await whenServed(url, cancel);
}

/** Downloads the file. There is no overall time limit, only the one for a stall. */
export async function fetchServed(url: string, options: FetchOptions): Promise<OutsideFile> {
  await whenServed(url, options.signal);
  return withStallTimeout(options.signal, (signal, resetTimeout) =>
    fetchFile(url, {
      signal,
      onProgress(fraction) {
        resetTimeout();
        if (!signal.aborted) options.onProgress(fraction);
      },
    }),
  );
}
