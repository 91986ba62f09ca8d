import pLimit from 'p-limit';

/** Runs changes to stored audio one at a time: each can take hundreds of megabytes, and two may share a file. */
export const inTurn = pLimit(1);
