import { v5 } from 'uuid';
import { changedIds, isSamePlan } from '../../domain/merge/compare';
import { mergeWeddings } from '../../domain/merge/merge';
import { stampChanges } from '../../domain/merge/stamps';
import type { TrackRecord, Wedding, WeddingRecord } from '../../domain/wedding/schemas';
import { findExceededLimit } from '../../domain/wedding/weddingLimits';
import { weddingFileText as text } from '../../i18n/weddingFile';
import { withCleanUpPaused } from '../../music/import';
import { keepOwnCopy } from '../../music/own-copies';
import { describeLimit } from '../../shared/utils/describeRules';
import { cleanUpAudio, unreadableWeddingIds } from '../backups/audioCleanUp';
import { recheckReadiness } from '../music/readiness';
import { serverNow } from '../persistence/serverClock';
import { updateSettings } from '../persistence/settingsStore';
import { markReopened } from '../sync/syncState';
import { afterBackup } from '../weddings/deletions';
import { recordEdit } from '../weddings/editHistory';
import { getWedding, putWedding } from '../weddings/weddingsStore';
import { WeddingFileError, type WeddingFile } from './read';
import { unpackSongs, type OpenOptions } from './unpack';

/**
 * Keeps the wedding's id, unless the demo or unreadable data has it on this device. A new id is derived from the
 * old, so opening the file again gives the same one.
 */
function withFreeId(sent: WeddingRecord): WeddingRecord {
  const unreadable = unreadableWeddingIds();
  let { id } = sent;
  while (getWedding(id)?.isDemo ?? unreadable.includes(id)) id = v5('again', id);
  return { ...sent, id };
}

/** This device's copy of the file's wedding, if it has edits that the file lacks. */
export function findEditedCopy(file: WeddingFile): Wedding | null {
  const sent = withFreeId(file.wedding);
  const ours = getWedding(sent.id);
  return ours && !isSamePlan(mergeWeddings(ours, sent), sent) ? ours : null;
}

/**
 * Merges the file's wedding into ours. With `replaces`, the file's contents are then applied as a new edit, so that
 * they win on paired devices too.
 */
function updated(ours: Wedding, sent: WeddingRecord, replaces: boolean): WeddingRecord {
  const merged = mergeWeddings(ours, sent);
  const { name, date, moments } = replaces ? sent : merged;
  const wedding = stampChanges(
    merged,
    { ...merged, name, date, moments, syncEnabled: ours.syncEnabled },
    serverNow(),
  );
  const limit = findExceededLimit(wedding, ours);
  if (limit) throw new WeddingFileError(text.refusals.overLimit(describeLimit(limit)));
  return wedding;
}

async function storeWedding(sent: WeddingRecord, replaces: boolean): Promise<void> {
  const ours = getWedding(sent.id);
  if (!ours) {
    markReopened(sent.id);
    return putWedding(mergeWeddings(sent, sent));
  }
  const wedding = updated(ours, sent, replaces);
  if (isSamePlan(ours, wedding))
    return changedIds(ours, wedding).length > 0 ? putWedding(wedding) : undefined;
  const result = await afterBackup(sent.id, 'preReplace', (before) => {
    putWedding(updated(before, sent, replaces));
    const after = getWedding(sent.id) ?? before;
    recordEdit({ before, after }, { summary: { kind: 'weddingFile' } });
    return { ok: true, wedding: after };
  });
  if (!result.ok) throw new WeddingFileError(text.refusals.noBackup);
}

/**
 * Imports the music and then the wedding, on any tier, and makes it the active one. An existing copy keeps its own
 * edits unless `replaces` is set. After a failure or a cancel, the clean-up removes the imported songs.
 */
export async function openWeddingFile(
  file: WeddingFile,
  replaces: boolean,
  options: OpenOptions,
): Promise<{ id: string; damaged: TrackRecord[] }> {
  const opened = await withCleanUpPaused(async () => {
    const { arrived, damaged } = await unpackSongs(file, options);
    if (options.signal.aborted) throw new Error('Cancelled');
    for (const [track, audio] of arrived) await keepOwnCopy(track, audio);
    const sent = withFreeId(file.wedding);
    await storeWedding(sent, replaces);
    return { id: sent.id, damaged };
  }).finally(cleanUpAudio);
  updateSettings({ activeWeddingId: opened.id });
  await recheckReadiness(opened.id);
  return opened;
}
