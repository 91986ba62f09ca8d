import { v5 } from 'uuid';
import { newWedding } from '../../domain/wedding/records';
import type { TrackRef, Wedding } from '../../domain/wedding/schemas';
import { toShared } from '../../domain/merge/syncCopies';
import { isSamePlan, replacedBy } from '../../domain/formats/weddingFile';
import { weddingFileText as text } from '../../i18n/weddingFile';
import type { ImportOptions } from '../../music/import/pacing';
import { keepOwnCopy } from '../../music/own-copies';
import { withTrialImports } from '../../music/stored-files/withTrialImports';
import { newId } from '../../shared/utils/newId';
import { listBackedUpWeddings } from '../persistence/backupFiles';
import { recheckReadiness } from '../music/readiness';
import { updateSettings } from '../persistence/settingsStore';
import { useStorageHealth } from '../persistence/storageHealth';
import { isDeletedInGroup } from '../sync/syncState';
import { afterBackup } from '../weddings/deletions';
import { getWedding, putWedding, weddingIdOf } from '../weddings/weddingsStore';
import { WeddingFileError, type WeddingFile } from './read';
import { unpackSongs } from './unpack';

/**
 * A wedding keeps its id, so that a second opening, or pairing, finds it. Sync would delete it again under an id
 * that was deleted, so it then takes the next of a fixed series.
 */
async function idOnThisDevice(sent: Wedding): Promise<string> {
  const spent = new Set([
    ...(await listBackedUpWeddings()).map(({ id }) => id),
    ...Object.keys(useStorageHealth.getState().unreadable).map(weddingIdOf),
  ]);
  const isTaken = (id: string): boolean => getWedding(id)?.isDemo ?? (spent.has(id) || isDeletedInGroup(id));
  let { id } = sent;
  while (isTaken(id)) id = v5('again', id);
  return id;
}

/** This device's copy of the file's wedding, if it has one whose plan differs. */
export async function findEarlierCopy({ wedding }: WeddingFile): Promise<Wedding | null> {
  const ours = getWedding(await idOnThisDevice(wedding));
  return ours && !isSamePlan(ours, wedding) ? ours : null;
}

function add(sent: Wedding, id: string): void {
  const now = new Date();
  putWedding(id === sent.id ? sent : replacedBy(newWedding(id, sent, now), sent, newId, now));
}

async function replace(sent: Wedding, id: string): Promise<void> {
  const result = await afterBackup(id, 'preReplace', (ours) => {
    const wedding = replacedBy(ours, sent, newId, new Date());
    putWedding(wedding);
    return { ok: true, wedding };
  });
  if (!result.ok) throw new WeddingFileError(text.refusals.noBackup);
}

/**
 * Brings in the music and then the wedding, on any tier, and makes that the active one. An earlier copy keeps its
 * own plan unless `replaces`. A failure or a cancel leaves nothing behind.
 */
export async function openWeddingFile(
  file: WeddingFile,
  replaces: boolean,
  options: Required<ImportOptions>,
): Promise<{ id: string; damaged: TrackRef[] }> {
  const opened = await withTrialImports(async (trial) => {
    const { arrived, damaged } = await unpackSongs(file, trial, options);
    const [id, sent] = [await idOnThisDevice(file.wedding), toShared(file.wedding)];
    if (options.signal.aborted) throw new Error('Cancelled');
    for (const [track, audio] of arrived) await keepOwnCopy(track, audio);
    if (!getWedding(id)) add(sent, id);
    else if (replaces) await replace(sent, id);
    arrived.forEach(trial.keep);
    return { id, damaged };
  });
  updateSettings({ activeWeddingId: opened.id });
  await recheckReadiness(opened.id);
  return opened;
}
