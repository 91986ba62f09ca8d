import type { Database } from '../database/tables';
import { ApiError, megabytes } from '../errors';
import type { Group } from './groups';
import type { WeddingRow } from './revisions';

export const GROUP_LIMITS = { weddings: 10_000, bytes: 256 * 1024 ** 2 };

/** Undefined if the group never had the wedding. */
export function readRow(trx: Database, groupId: string, id: string): Promise<WeddingRow | undefined> {
  return trx
    .selectFrom('weddings')
    .select(['changed_at', 'document', 'history'])
    .where('group_id', '=', groupId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function writeDocument(
  trx: Database,
  group: Group,
  id: string,
  document: string | null,
  history: string | null = null,
): Promise<void> {
  await trx
    .insertInto('weddings')
    .values({
      group_id: group.id,
      id,
      changed_at: group.clock,
      bytes: Buffer.byteLength(document ?? ''),
      document,
      history,
    })
    .onConflict((conflict) =>
      conflict.columns(['group_id', 'id']).doUpdateSet(({ ref }) => ({
        changed_at: ref('excluded.changed_at'),
        bytes: ref('excluded.bytes'),
        document: ref('excluded.document'),
        history: ref('excluded.history'),
      })),
    )
    .execute();
}

/**
 * Call this in the transaction, after a write that adds to a group. It throws if the group is full, which rolls the
 * write back.
 */
export async function refuseIfOverfull(trx: Database, groupId: string): Promise<void> {
  const { count, bytes } = await trx
    .selectFrom('weddings')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number>('bytes').as('bytes')])
    .where('group_id', '=', groupId)
    .executeTakeFirstOrThrow();
  if (count <= GROUP_LIMITS.weddings && bytes <= GROUP_LIMITS.bytes) return;
  const limits = `${GROUP_LIMITS.weddings} weddings and ${megabytes(GROUP_LIMITS.bytes)}`;
  throw new ApiError('storage_full', `A sync group holds at most ${limits}.`);
}
