import { createHash, randomUUID, type KeyObject } from 'node:crypto';

import type { Tokens } from '../../src/domain/api/api';
import type { Database } from '../database/tables';
import { createGroup, unknownInstall } from './groups';
import { randomSecret, signToken } from './tokens';

const hashOf = (refreshToken: string) => createHash('sha256').update(refreshToken).digest('hex');

export async function createInstall(db: Database, key: KeyObject): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomSecret();
  await db.transaction().execute(async (trx) => {
    const group = await createGroup(trx);
    await trx
      .insertInto('installs')
      .values({ id, group_id: group.id, refresh_hash: hashOf(refreshToken), last_write_at: Date.now() })
      .execute();
  });
  return { token: signToken(key, id), refreshToken };
}

/** The refresh token is not rotated, because a device that missed the reply would be locked out. */
export async function refreshInstall(db: Database, key: KeyObject, refreshToken: string): Promise<Tokens> {
  const { id } = await db
    .selectFrom('installs')
    .select('id')
    .where('refresh_hash', '=', hashOf(refreshToken))
    .executeTakeFirstOrThrow(unknownInstall);
  return { token: signToken(key, id), refreshToken };
}
