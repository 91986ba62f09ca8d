import { useState } from 'react';
import { describeFailure } from '../describeProblem';

interface Request {
  run: (action: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, in words. */
  failure?: string;
}

export function useRequest(): Request {
  const [state, setState] = useState<Omit<Request, 'run'>>({ isBusy: false });
  async function run(action: () => Promise<unknown>): Promise<void> {
    setState({ isBusy: true });
    const failure = await action().then(() => undefined, describeFailure);
    setState({ isBusy: false, failure });
  }
  return { ...state, run };
}
