import type { WeddingUpdate } from '../../src/domain/api/api';
import type { Database } from '../database/tables';
import { findGroupId, writeInGroup } from './groups';
import { rowAfterPut, updateSince, type WeddingRow } from './revisions';
import { readRow, refuseIfOverfull, writeDocument } from './weddingRows';

export function putWedding(
  db: Database,
  installId: string,
  put: Parameters<typeof rowAfterPut>[1],
): Promise<WeddingRow> {
  return writeInGroup(db, installId, async (trx, group) => {
    const before = await readRow(trx, group.id, put.id);
    const row = rowAfterPut(before, put, group.clock);
    if (row === before) return row;
    await writeDocument(trx, group, put.id, row.document, row.history);
    if ((row.document?.length ?? 0) > (before?.document?.length ?? 0)) await refuseIfOverfull(trx, group.id);
    return row;
  });
}

export async function readWedding(
  db: Database,
  installId: string,
  id: string,
  since: number,
): Promise<WeddingUpdate> {
  return updateSince(await readRow(db, await findGroupId(db, installId), id), since);
}

export function deleteWedding(db: Database, installId: string, id: string): Promise<void> {
  return writeInGroup(db, installId, async (trx, group) => {
    const row = await readRow(trx, group.id, id);
    if (row?.document === null) return;
    await writeDocument(trx, group, id, null);
    if (!row) await refuseIfOverfull(trx, group.id);
  });
}
