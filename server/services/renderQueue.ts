import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { buffer, text } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import pLimit from 'p-limit';

import { RENDER_WORKER } from '../paths';

/** A render holds several hundred megabytes, and one core stays free for requests. */
const RENDERS_AT_ONCE = Math.max(1, Math.min(3, availableParallelism() - 1));
const RENDER_TIMEOUT_MS = 10 * 60_000;
const AUDIO_FD = 3;

/** Renders each score in a process of its own, which can run at a low priority and gives its memory back. */
export class RenderQueue {
  private readonly limit = pLimit(RENDERS_AT_ONCE);
  private readonly stopping = new AbortController();

  get isStopped(): boolean {
    return this.stopping.signal.aborted;
  }

  render(scorePath: string): Promise<Buffer> {
    return this.limit(() => this.runWorker(scorePath));
  }

  stop(): void {
    this.stopping.abort();
  }

  private async runWorker(scorePath: string): Promise<Buffer> {
    const { signal } = this.stopping;
    signal.throwIfAborted();
    const worker = fork(RENDER_WORKER, [scorePath, String(AUDIO_FD)], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'ipc'],
      timeout: RENDER_TIMEOUT_MS,
      signal,
    });
    const [audio, errors, [code, killedBy]] = await Promise.all([
      buffer(worker.stdio[AUDIO_FD] as Readable),
      text(worker.stderr as Readable),
      once(worker, 'exit'),
    ]);
    if (code !== 0) throw new Error(`Cannot render ${scorePath}: ${errors.trim() || killedBy}`);
    return audio;
  }
}
