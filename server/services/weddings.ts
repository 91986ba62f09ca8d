import type { WeddingUpdate } from '../../src/domain/api/api';
import type { Wedding } from '../../src/domain/wedding/schemas';
import { changedIds, partOf } from '../../src/domain/merge/syncCopies';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import { mergeDocuments, toDocument } from './documents';
import { findGroupId, writeInGroup } from './groups';
import { idsChangedSince, withWrite } from './history';
import { readRow, refuseIfOverfull, writeDocument } from './weddingRows';

const revisionAt = (time: number): string => new Date(time).toISOString();

/** Returns the merged wedding's JSON. With `expected`, the stored copy must be at that revision. */
export function putWedding(
  db: Database,
  installId: string,
  wedding: Wedding,
  expected?: string,
): Promise<{ document: string; revision: string }> {
  return writeInGroup(db, installId, async (trx, group) => {
    const row = await readRow(trx, group.id, wedding.id);
    if (row?.document === null) throw new ApiError('wedding_deleted', `"${wedding.name}" has been deleted.`);
    const revision = row ? revisionAt(row.changed_at) : 'none';
    if (expected && expected !== revision)
      throw new ApiError('wedding_changed', `"${wedding.name}" is at revision ${revision}.`);

    const stored: Wedding | undefined = row && JSON.parse(row.document);
    // A first copy is merged with itself, which puts it in the order that every later merge keeps.
    const merged = mergeDocuments(stored ?? wedding, wedding);
    const document = toDocument(merged, stored);
    // Were a repeat reported as a change, two devices could echo it to each other for ever.
    if (document === row?.document) return { document, revision };
    const history =
      row && stored && withWrite(row.history, { from: row.changed_at, ids: changedIds(stored, merged) });
    await writeDocument(trx, group, wedding.id, document, history);
    if (document.length > (row?.document.length ?? 0)) await refuseIfOverfull(trx, group.id);
    return { document, revision: revisionAt(group.clock) };
  });
}

/** What has changed since a revision, or the whole wedding where that cannot be told. */
export async function readWedding(
  db: Database,
  installId: string,
  id: string,
  since: number,
): Promise<WeddingUpdate> {
  const row = await readRow(db, await findGroupId(db, installId), id);
  if (!row) throw new ApiError('not_found', 'There is no such wedding.');
  if (row.document === null) throw new ApiError('wedding_deleted', 'This wedding has been deleted.');
  const wedding: Wedding = JSON.parse(row.document);
  const ids = since === row.changed_at ? [] : idsChangedSince(row.history, since);
  return {
    revision: revisionAt(row.changed_at),
    isWhole: !ids,
    wedding: ids ? partOf(wedding, ids) : wedding,
  };
}

export function deleteWedding(db: Database, installId: string, id: string): Promise<void> {
  return writeInGroup(db, installId, async (trx, group) => {
    const row = await readRow(trx, group.id, id);
    if (row?.document === null) return;
    await writeDocument(trx, group, id, null);
    if (!row) await refuseIfOverfull(trx, group.id);
  });
}
