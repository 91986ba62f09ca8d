import { loadAxios } from '../../shared/services/api/connection';
import type { OutsideFile } from '../../shared/services/files';
import { fetchFile } from './fetchFile';
import type { FetchOptions } from './types';

const LONGEST_SILENCE_MS = 20_000;
/** A server that is still rendering says so this often, which tells it from one that has gone quiet. */
const PREFER_AN_ANSWER = { Prefer: 'respond-async, wait=5' };
const STATUS = { rendering: 202, notFound: 404, tooManyCalls: 429, serverFault: 500, signInFirst: 511 };

/** Why the server's audio did not come, where more is known than that the connection failed. */
export class NotServed extends Error {
  constructor(readonly reason: 'stalled' | 'withdrawn' | 'signInPage' | 'serverFault') {
    super(reason);
  }
}

/** Ends when `work` does, is cancelled or stops calling `onMoved`, even if the work ignores its signal. */
function whileMoving<Result>(
  cancel: AbortSignal,
  work: (signal: AbortSignal, onMoved: () => void) => Promise<Result>,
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
    function onMoved(): void {
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(() => giveUp(new NotServed('stalled')), LONGEST_SILENCE_MS);
    }
    if (cancel.aborted) return onCancel();
    cancel.addEventListener('abort', onCancel);
    onMoved();
    work(controller.signal, onMoved).then(resolve, reject).finally(finish);
  });
}

/** Resolves once the server has the audio ready. Neither a player nor Android's downloader would wait for a render. */
export async function whenServed(url: string, cancel: AbortSignal): Promise<void> {
  const { status, headers } = await whileMoving(cancel, async (signal) =>
    (await loadAxios()).head(url, { signal, headers: PREFER_AN_ANSWER, validateStatus: null }),
  );
  const isWebPage = String(headers['content-type']).startsWith('text/html');
  if (status === STATUS.signInFirst || (isWebPage && status < STATUS.serverFault))
    throw new NotServed('signInPage');
  if (status === STATUS.notFound) throw new NotServed('withdrawn');
  if (status === STATUS.tooManyCalls || status >= STATUS.serverFault) throw new NotServed('serverFault');
  if (status === STATUS.rendering) await whenServed(url, cancel);
}

/** Takes as long as it needs while bytes keep coming. */
export async function fetchServed(url: string, options: FetchOptions): Promise<OutsideFile> {
  await whenServed(url, options.signal);
  return whileMoving(options.signal, (signal, onMoved) =>
    fetchFile(url, {
      signal,
      onProgress(fraction) {
        onMoved();
        if (!signal.aborted) options.onProgress(fraction);
      },
    }),
  );
}
