import pLimit from 'p-limit';
import { tabs } from '../../../shared/services/tabs';

const oneAtATime = pLimit(1);

/**
 * Runs changes to stored audio one at a time, across all tabs. Each can need hundreds of megabytes of memory. Also,
 * a failed import deletes its files, which a concurrent import of the same song might be relying on.
 */
export const withAudioLock = <Result>(work: () => Promise<Result>): Promise<Result> =>
  oneAtATime(() => tabs.withLock('stored-audio', work));
