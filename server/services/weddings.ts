import { mergeWeddings } from '../../src/domain/merge';
import type { Wedding } from '../../src/domain/schemas';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import { writeInGroup } from './groups';
import { readDocument, refuseIfOverfull, toDocument, writeDocument } from './weddingRows';

/** Returns the merged wedding's JSON. */
export function putWedding(db: Database, installId: string, wedding: Wedding): Promise<string> {
  return writeInGroup(db, installId, async (trx, group) => {
    const stored = await readDocument(trx, group.id, wedding.id);
    if (stored === null) throw new ApiError('wedding_deleted', `"${wedding.name}" has been deleted.`);
    // A first copy is merged with itself, which puts it in the order that every later merge keeps.
    const merged = toDocument(mergeWeddings(stored ? JSON.parse(stored) : wedding, wedding));
    // Were a repeat reported as a change, two devices could echo it to each other for ever.
    if (merged === stored) return merged;
    await writeDocument(trx, group, wedding.id, merged);
    if (merged.length > (stored?.length ?? 0)) await refuseIfOverfull(trx, group.id);
    return merged;
  });
}

export function deleteWedding(db: Database, installId: string, id: string): Promise<void> {
  return writeInGroup(db, installId, async (trx, group) => {
    const stored = await readDocument(trx, group.id, id);
    if (stored === null) return;
    await writeDocument(trx, group, id, null);
    if (stored === undefined) await refuseIfOverfull(trx, group.id);
  });
}
