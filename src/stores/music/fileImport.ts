import { create } from 'zustand';
import { addTracks } from '../../domain/wedding/changes';
import { inPlayingOrder } from '../../domain/audio/fileOrder';
import { replaceSong } from '../../domain/audio/replaceAudio';
import { newTrack } from '../../domain/wedding/records';
import { addTracksText } from '../../i18n/addTracks';
import { importAudioFile, readTrackPlace, type IncomingFile } from '../../music/import';
import { files } from '../../shared/services/files';
import { keepAwake } from '../../shared/services/keep-awake';
import { showToast } from '../../shared/services/toast';
import { newId } from '../../shared/utils/newId';
import { whenNotLive } from '../liveGate';
import { editWedding } from '../weddings/weddingEdits';
import { getWedding } from '../weddings/weddingsStore';
import { outsideLive } from './outsideLive';
import { recheckReadiness } from './readiness';

const text = addTracksText.files;

/** Files that were picked together for one moment. Undo takes them back as one. */
interface Batch {
  weddingId: string;
  momentId: string;
  picked: IncomingFile[];
  /** The tracks that the one file is to replace. */
  replacedIds?: string[];
}

export interface ImportProgress {
  fileName: string;
  /** Counted over every batch, including those picked since the first began. */
  index: number;
  count: number;
  fraction: number;
  momentIds: string[];
}

export interface ImportAccount {
  addedCount: number;
  momentNames: string[];
  /** For each file that was refused, its name and the cause. */
  failures: string[];
  isStopped: boolean;
}

interface Run {
  batches: Batch[];
  stopping: AbortController;
  account: ImportAccount;
  doneCount: number;
}

/** `account` is kept only when something was refused, and until it has been read. */
export const useFileImport = create<{ progress: ImportProgress | null; account: ImportAccount | null }>(
  () => ({
    progress: null,
    account: null,
  }),
);

let current: { run: Run; finished: Promise<boolean> } | null = null;

function report({ batches, doneCount }: Run, fileName: string, fraction: number): void {
  const count = batches.reduce((sum, { picked }) => sum + picked.length, 0);
  const momentIds = batches.map(({ momentId }) => momentId);
  useFileImport.setState({ progress: { fileName, index: doneCount, count, fraction, momentIds } });
}

async function addFile(run: Run, batch: Batch, file: IncomingFile): Promise<void> {
  const { weddingId, momentId, replacedIds } = batch;
  const requireMomentName = (): string => {
    const moment = getWedding(weddingId)?.moments.find(({ id }) => id === momentId);
    if (!moment) throw new Error(text.notAdded(file.name, text.momentGone));
    return moment.name;
  };
  requireMomentName();
  report(run, file.name, 0);
  const onProgress = (fraction: number): void => report(run, file.name, fraction);
  const audio = await outsideLive(
    (signal) => importAudioFile(file, { signal, onProgress }),
    run.stopping.signal,
  );
  const track = newTrack(newId(), { ...audio, source: 'file' });
  const momentName = requireMomentName();
  const change = replacedIds ? replaceSong(replacedIds, track) : addTracks(momentId, [track]);
  const result = editWedding(weddingId, change, { group: batch });
  if (!result.ok) throw new Error(text.notAdded(file.name, result.message));
  run.account.addedCount += 1;
  if (!run.account.momentNames.includes(momentName)) run.account.momentNames.push(momentName);
}

async function addBatch(run: Run, batch: Batch): Promise<void> {
  const { signal } = run.stopping;
  for (const file of signal.aborted ? batch.picked : await inPlayingOrder(batch.picked, readTrackPlace)) {
    try {
      if (!signal.aborted) await addFile(run, batch, file);
    } catch (error) {
      if (!signal.aborted) run.account.failures.push((error as Error).message);
    }
    run.doneCount += 1;
    await files.discardOutside(file).catch(() => undefined);
  }
  await whenNotLive();
  // One of these may be the file that another track was missing.
  void recheckReadiness(batch.weddingId);
}

async function work(run: Run): Promise<boolean> {
  // Held between files too, when a screen that is past its time would go off at once.
  const allowSleep = keepAwake('file-import');
  // The list grows if more files are picked meanwhile.
  for (const batch of run.batches) await addBatch(run, batch);
  allowSleep();
  current = null;

  const account = { ...run.account, isStopped: run.stopping.signal.aborted };
  const hasFailures = account.failures.length > 0;
  useFileImport.setState({ progress: null, account: hasFailures ? account : null });
  if (hasFailures) return false;
  if (account.isStopped) showToast(text.stopped(account.addedCount));
  else showToast(text.addedTo(account.addedCount, account.momentNames), 'success');
  return !account.isStopped;
}

/** Adds files to a moment one by one, whichever screen is open. Resolves true if every one went in. */
export function importFiles(batch: Batch): Promise<boolean> {
  if (current?.run.stopping.signal.aborted) return current.finished.then(() => importFiles(batch));
  if (current) {
    current.run.batches.push(batch);
    const { progress } = useFileImport.getState();
    report(current.run, progress?.fileName ?? '', progress?.fraction ?? 0);
    return current.finished;
  }
  const account = { addedCount: 0, momentNames: [], failures: [], isStopped: false };
  const run = { batches: [batch], stopping: new AbortController(), account, doneCount: 0 };
  dismissImportAccount();
  report(run, '', 0);
  current = { run, finished: work(run) };
  return current.finished;
}

/** What is in stays in. */
export const stopImport = (): void => current?.run.stopping.abort();

export const dismissImportAccount = (): void => useFileImport.setState({ account: null });
