// The rules for reading and writing one wedding's row. They use no database, so the tests' stand-in server shares them.
import type { WeddingUpdate } from '../../src/domain/api/api';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';
import { mergeIntoDocument, partOfDocument } from './documents';

/** Without a document, the wedding was deleted. */
export type WeddingRow = Pick<Tables['weddings'], 'changed_at' | 'document' | 'history'>;

/** One write of a wedding: the revision that it replaced, and the records and markers that it changed. */
interface Write {
  from: number;
  ids: string[];
}

/** How much history a row keeps. A device that is further behind gets the whole wedding. */
const HISTORY_LIMITS = { writes: 50, ids: 1000 };

/** Newest first. */
const writesOf = ({ history }: WeddingRow): Write[] => JSON.parse(history ?? '[]');

function historyAfter(row: WeddingRow, ids: string[]): string {
  let total = 0;
  const writes = [{ from: row.changed_at, ids }, ...writesOf(row)].slice(0, HISTORY_LIMITS.writes);
  return JSON.stringify(writes.filter((write) => (total += write.ids.length) <= HISTORY_LIMITS.ids));
}

export const revisionOf = (row: WeddingRow | undefined): string =>
  row ? new Date(row.changed_at).toISOString() : 'none';

const deleted = (): ApiError => new ApiError('wedding_deleted', 'This wedding has been deleted.');

/**
 * The row after a PUT at `time`, or the same object if nothing changed. Throws if `expected` is given and is not
 * the row's revision.
 */
export function rowAfterPut(
  row: WeddingRow | undefined,
  { id, json, expected }: { id: string; json: unknown; expected?: string },
  time: number,
): WeddingRow {
  const revision = revisionOf(row);
  if (row?.document === null && expected !== revision) throw deleted();
  if (expected && expected !== revision)
    throw new ApiError('wedding_changed', `The wedding is at revision ${revision}.`);
  const { document, ids } = mergeIntoDocument(id, json, row?.document);
  // A PUT that changes nothing keeps the revision. Otherwise two devices could send the same wedding back and forth for
  // ever.
  if (row && ids.length === 0) return row;
  return { changed_at: time, document, history: row?.document ? historyAfter(row, ids) : null };
}

/** What has changed since a revision. One that is too old, or that this database never had, gets the whole wedding. */
export function updateSince(row: WeddingRow | undefined, since: number): WeddingUpdate {
  if (!row) throw new ApiError('not_found', 'There is no such wedding.');
  if (row.document === null) throw deleted();
  const writes = writesOf(row);
  const count = writes.findIndex(({ from }) => from === since) + 1;
  const isWhole = count === 0 && since !== row.changed_at;
  const ids = writes.slice(0, count).flatMap((write) => write.ids);
  const wedding = isWhole ? JSON.parse(row.document) : partOfDocument(row.document, ids);
  return { revision: revisionOf(row), isWhole, wedding };
}
