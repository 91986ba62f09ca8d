import type { OutsideFile } from '../../shared/services/files';

export interface FetchOptions {
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Downloads to a temporary place, with no time limit. Pass the result to `files.discardOutside` when done. */
export type FetchFile = (url: string, options: FetchOptions) => Promise<OutsideFile>;
