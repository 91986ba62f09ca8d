import { useEffect, useRef, useState } from 'react';
import { keepAwake } from '../services/keep-awake';
import { newId } from '../utils/newId';

export interface WorkOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface LongWork {
  /** From 0 to 1 while it runs. */
  fraction: number | null;
  /** Why the last run failed. Null if it succeeded or was cancelled. */
  failure: string | null;
  /** Does nothing while another runs. */
  run: (work: (options: WorkOptions) => Promise<void>) => void;
  cancel: () => void;
}

/** Work that shows its progress and keeps the screen awake. Leaving the screen cancels it. */
export function useLongWork(describeFailure: (error: unknown) => string): LongWork {
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function run(work: (options: WorkOptions) => Promise<void>): void {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const letSleep = keepAwake(newId());
    setFailure(null);
    setFraction(0);
    // Rounded to whole percents, to avoid needless renders.
    work({ signal, onProgress: (done) => setFraction(Math.floor(done * 100) / 100) })
      .catch((error: unknown) => signal.aborted || setFailure(describeFailure(error)))
      .finally(() => {
        running.current = null;
        letSleep();
        setFraction(null);
      });
  }

  return { fraction, failure, run, cancel: () => running.current?.abort() };
}
