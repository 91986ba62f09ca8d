import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { mergeIntoDocument } from './documents';
import type { Group } from './groups';
import { readRow, writeDocument } from './weddingRows';

/** Adds one group's weddings to another's. A wedding that one group has and the other has deleted is kept. */
export async function copyWeddings(trx: Database, fromId: string, to: Group): Promise<void> {
  const shared = await trx
    .selectFrom('weddings as source')
    .innerJoin('weddings as target', 'target.id', 'source.id')
    .select('source.id')
    .where('source.group_id', '=', fromId)
    .where('target.group_id', '=', to.id)
    .execute();
  for (const { id } of shared) {
    const incoming = (await readRow(trx, fromId, id))?.document;
    if (!incoming) continue;
    const existing = (await readRow(trx, to.id, id))?.document ?? incoming;
    await writeDocument(trx, to, id, mergeIntoDocument(id, JSON.parse(incoming), existing).document);
  }

  const copied = ['id', 'changed_at', 'bytes', 'document'] as const;
  await trx
    .insertInto('weddings')
    .columns(['group_id', ...copied])
    .expression(
      trx
        .selectFrom('weddings')
        .select([sql.val(to.id).as('group_id'), ...copied])
        .where('group_id', '=', fromId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Gives each wedding a distinct change time after `clock`, so that every device's next read returns them all. */
export async function reportAllAsChanged(trx: Database, { id, clock }: Group): Promise<void> {
  const ticks = trx
    .selectFrom('weddings')
    .select(['id', sql<number>`${clock} + row_number() over (order by changed_at, id)`.as('tick')])
    .where('group_id', '=', id);
  const { numUpdatedRows } = await trx
    .updateTable('weddings')
    .from(ticks.as('ticks'))
    .set(({ ref }) => ({ changed_at: ref('ticks.tick') }))
    .where('weddings.group_id', '=', id)
    .whereRef('weddings.id', '=', 'ticks.id')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('sync_groups')
    .set({ clock: clock + Number(numUpdatedRows) })
    .where('id', '=', id)
    .execute();
}
