import pLimit from 'p-limit';
import { tabs } from '../../shared/services/tabs';

const oneAtATime = pLimit(1);

/**
 * Runs changes to stored audio one at a time, across all tabs. Each can take hundreds of megabytes, and an import that
 * fails takes back its files, which another import of the same song must not have found meanwhile.
 */
export const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
  oneAtATime(() => tabs.withLock('stored-audio', work));
