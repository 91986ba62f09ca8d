/** One write of a wedding: the revision that it replaced, and the records and markers that it changed. */
interface Write {
  from: number;
  ids: string[];
}

/** A device that is further behind than this gets the whole wedding. */
const KEPT = { writes: 50, ids: 1000 };

const readHistory = (history: string | null): Write[] => JSON.parse(history ?? '[]');

/** Newest first. */
export function withWrite(history: string | null, write: Write): string {
  let total = 0;
  const writes = [write, ...readHistory(history)].slice(0, KEPT.writes);
  return JSON.stringify(writes.filter(({ ids }) => (total += ids.length) <= KEPT.ids));
}

/** Null for a revision that is too old, or that this database never had, as after its restore from a copy. */
export function idsChangedSince(history: string | null, revision: number): string[] | null {
  const writes = readHistory(history);
  const index = writes.findIndex(({ from }) => from === revision);
  return index < 0 ? null : writes.slice(0, index + 1).flatMap(({ ids }) => ids);
}
