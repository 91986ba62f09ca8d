// Every write locks its install's row and then its group's. It locks a row by updating it, which works in both SQLite
// and PostgreSQL. Locks last until the commit, so a group's changes become visible in the order of its clock.
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Database } from '../database/tables';
import { ApiError } from '../errors';

export interface Group {
  id: string;
  /** The time for this write, which is later than every change in the group. */
  clock: number;
}

export const unknownInstall = (): ApiError =>
  new ApiError('unauthorised', 'This server does not know this install.');

export async function createGroup(trx: Database, clock = Date.now()): Promise<Group> {
  const group = { id: randomUUID(), clock };
  await trx.insertInto('sync_groups').values(group).execute();
  return group;
}

/** Keeps the install in its group until the commit, and returns that group's id. */
async function lockInstall(trx: Database, installId: string): Promise<string> {
  const { group_id } = await trx
    .updateTable('installs')
    .set({ last_write_at: Date.now() })
    .where('id', '=', installId)
    .returning('group_id')
    .executeTakeFirstOrThrow(unknownInstall);
  return group_id;
}

export async function findGroupId(db: Database, installId: string): Promise<string> {
  const { group_id } = await db
    .selectFrom('installs')
    .select('group_id')
    .where('id', '=', installId)
    .executeTakeFirstOrThrow(unknownInstall);
  return group_id;
}

/** Locks every install in the group. Locking in id order prevents a deadlock between two such calls. */
export async function lockMembers(trx: Database, installId: string): Promise<string> {
  const members = await trx
    .selectFrom('installs')
    .select('id')
    .where('group_id', '=', await findGroupId(trx, installId))
    .orderBy('id')
    .execute();
  const groupIds = new Map<string, string>();
  for (const { id } of members) groupIds.set(id, await lockInstall(trx, id));
  // Avoids updating a row twice: PostgreSQL would then also lock its group, which breaks the lock order.
  return groupIds.get(installId) ?? lockInstall(trx, installId);
}

/** Locks the group, and moves its clock to now, or on by 1 ms if it has already reached now. */
export function lockGroup(trx: Database, groupId: string): Promise<Group | undefined> {
  const now = Date.now();
  return trx
    .updateTable('sync_groups')
    .set({ clock: sql<number>`case when clock < ${now} then ${now} else clock + 1 end` })
    .where('id', '=', groupId)
    .returning(['id', 'clock'])
    .executeTakeFirst();
}

/** Runs `write` in a transaction that holds the locks on the install and its group. */
export function writeInGroup<Result>(
  db: Database,
  installId: string,
  write: (trx: Database, group: Group) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const group = await lockGroup(trx, await lockInstall(trx, installId));
    if (!group) throw unknownInstall();
    return write(trx, group);
  });
}

export async function countDevices(db: Database, installId: string): Promise<number> {
  const { count } = await db
    .selectFrom('installs as self')
    .innerJoin('installs as member', 'member.group_id', 'self.group_id')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('self.id', '=', installId)
    .executeTakeFirstOrThrow();
  if (count === 0) throw unknownInstall();
  return count;
}

/** Erases a group with its weddings. Its installs go too, or their devices would send everything back. */
export function eraseGroup(db: Database, installId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const groupId = await lockMembers(trx, installId);
    await lockGroup(trx, groupId);
    await trx.deleteFrom('installs').where('group_id', '=', groupId).execute();
    await trx.deleteFrom('sync_groups').where('id', '=', groupId).execute();
  });
}
