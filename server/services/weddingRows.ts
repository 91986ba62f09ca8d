import { LIMITS } from '../../src/domain/limits';
import type { Wedding } from '../../src/domain/schemas';
import type { Database } from '../database/tables';
import { ApiError, megabytes } from '../errors';
import type { Group } from './groups';

export const GROUP_LIMITS = { weddings: 10_000, bytes: 256 * 1024 ** 2 };

/** The wedding's JSON; null if it was deleted; undefined if the group never had it. */
export async function readDocument(
  trx: Database,
  groupId: string,
  id: string,
): Promise<string | null | undefined> {
  const row = await trx
    .selectFrom('weddings')
    .select('document')
    .where('group_id', '=', groupId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.document;
}

export async function writeDocument(
  trx: Database,
  group: Group,
  id: string,
  document: string | null,
): Promise<void> {
  await trx
    .insertInto('weddings')
    .values({
      group_id: group.id,
      id,
      changed_at: group.clock,
      bytes: Buffer.byteLength(document ?? ''),
      document,
    })
    .onConflict((conflict) =>
      conflict.columns(['group_id', 'id']).doUpdateSet(({ ref }) => ({
        changed_at: ref('excluded.changed_at'),
        bytes: ref('excluded.bytes'),
        document: ref('excluded.document'),
      })),
    )
    .execute();
}

/** Two copies within the limits can merge into one that no device could send back, or read. */
export function toDocument(wedding: Wedding): string {
  const document = JSON.stringify(wedding);
  const refuse = (limit: string) =>
    new ApiError(
      'wedding_too_large',
      `With its other devices' changes, "${wedding.name}" would pass the limit of ${limit}.`,
    );
  if (Buffer.byteLength(document) > LIMITS.requestBytes) throw refuse(megabytes(LIMITS.requestBytes));
  if (wedding.moments.some(({ tracks }) => tracks.length > LIMITS.tracks))
    throw refuse(`${LIMITS.tracks} tracks`);
  return document;
}

/** Called after a write that adds to a group: the refusal rolls that write back. */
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
