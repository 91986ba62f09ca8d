let queue: Promise<unknown> = Promise.resolve();

/** Runs changes to stored audio one at a time: each can take hundreds of megabytes, and two may share a file. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}
