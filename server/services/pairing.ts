import { randomInt } from 'node:crypto';

import { PAIRING_CODE, type PairingCode, type SyncGroup } from '../../src/domain/api/api';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import { copyWeddings, reportAllAsChanged } from './copyWeddings';
import { countDevices, createGroup, lockGroup, lockMembers, writeInGroup } from './groups';
import { refuseIfOverfull } from './weddingRows';

const NO_CODE = { pairing_code: null, pairing_expires_at: null };

const invalidCode = () =>
  new ApiError('pairing_code_invalid', 'This pairing code is wrong, used or expired.');

export function createPairingCode(db: Database, installId: string): Promise<PairingCode> {
  const { alphabet, length, minutes } = PAIRING_CODE;
  const code = Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
  const expiresAt = Date.now() + minutes * 60_000;
  return writeInGroup(db, installId, async (trx, group) => {
    await trx
      .updateTable('sync_groups')
      .set({ pairing_code: code, pairing_expires_at: expiresAt })
      .where('id', '=', group.id)
      .execute();
    return { code, expiresAt: new Date(expiresAt).toISOString() };
  });
}

/** Merges the install's whole group into the code's group, so that every existing pairing survives. */
export function joinGroup(db: Database, installId: string, code: string): Promise<SyncGroup> {
  return db.transaction().execute(async (trx) => {
    const fromId = await lockMembers(trx, installId);
    const { id: toId } = await trx
      .selectFrom('sync_groups')
      .select('id')
      .where('pairing_code', '=', code)
      .where('pairing_expires_at', '>', Date.now())
      .executeTakeFirstOrThrow(invalidCode);
    if (toId === fromId)
      throw new ApiError('already_paired', 'This device is already in the group of that code.');

    // Locked in one order, so that two devices joining each other cannot deadlock.
    let clock = 0;
    for (const id of [fromId, toId].sort()) clock = Math.max(clock, (await lockGroup(trx, id))?.clock ?? 0);
    // Checked again under the lock: of two joiners, only one finds the code still there.
    await trx
      .updateTable('sync_groups')
      .set(NO_CODE)
      .where('id', '=', toId)
      .where('pairing_code', '=', code)
      .returning('id')
      .executeTakeFirstOrThrow(invalidCode);

    await copyWeddings(trx, fromId, { id: toId, clock });
    await refuseIfOverfull(trx, toId);
    await reportAllAsChanged(trx, { id: toId, clock });
    await trx.updateTable('installs').set({ group_id: toId }).where('group_id', '=', fromId).execute();
    await trx.deleteFrom('sync_groups').where('id', '=', fromId).execute();
    return { deviceCount: await countDevices(trx, installId) };
  });
}

export function leaveGroup(db: Database, installId: string): Promise<SyncGroup> {
  return writeInGroup(db, installId, async (trx, group) => {
    if ((await countDevices(trx, installId)) > 1) {
      const own = await createGroup(trx, group.clock);
      await copyWeddings(trx, group.id, own);
      await trx.updateTable('installs').set({ group_id: own.id }).where('id', '=', installId).execute();
      // Cancels any pairing code, which the leaving device could otherwise use to come back.
      await trx.updateTable('sync_groups').set(NO_CODE).where('id', '=', group.id).execute();
    }
    return { deviceCount: 1 };
  });
}
