import { create } from 'zustand';
import { inPlayingOrder } from '../../domain/audio/fileOrder';
import { replaceSong } from '../../domain/audio/replaceAudio';
import { addTracks } from '../../domain/wedding/changes';
import { newTrack } from '../../domain/wedding/records';
import { addTracksText } from '../../i18n/addTracks';
import { withCleanUpPaused, importAudioFile, listSongs, readTrackPlace } from '../../music/import';
import type { IncomingFile, SongFile } from '../../music/import';
import { files } from '../../shared/services/files';
import { showToast } from '../../shared/services/toast';
import { newId } from '../../shared/utils/newId';
import { whenNotLive } from '../liveGate';
import { saveNow } from '../persistence/writeQueue';
import { editWedding } from '../weddings/weddingEdits';
import { getWedding, getWeddings } from '../weddings/weddingsStore';
import { outsideLive } from './outsideLive';
import { recheckReadiness } from './readiness';
import { readUnfinishedImports, storeAwaitedFiles } from './unfinishedImports';

const text = addTracksText.files;

interface Request {
  weddingId: string;
  momentId: string;
  picked: IncomingFile[];
  /** The tracks that the one file is to replace. */
  replacedIds?: string[];
}

/** Files that were picked together for one moment. Undo takes them back as one. */
interface Batch extends Request {
  /** The picked files. Once a zip has been opened, its songs replace it here. */
  songs: SongFile[];
}

interface ImportProgress {
  fileName: string;
  /** Counted over every batch, including those picked since the first began. */
  index: number;
  count: number;
  fraction: number;
  targets: Pick<Request, 'weddingId' | 'momentId'>[];
}

/** A file that did not come in. */
interface Failure {
  weddingId: string;
  /** Names the file and the cause. */
  message: string;
}

interface ImportReport {
  importIds: string[];
  title: string;
  failures: Failure[];
}

interface Run {
  id: string;
  batches: Batch[];
  stopping: AbortController;
  /** The id of the track that each file became. */
  added: Map<SongFile, string>;
  failures: Failure[];
  doneCount: number;
}

/** `report` is set only if some file was not imported, and stays until the user dismisses it. */
export const useFileImport = create<{ progress: ImportProgress | null; report: ImportReport | null }>(() => ({
  progress: null,
  report: null,
}));

let current: { run: Run; finished: Promise<boolean> } | null = null;

const momentNameOf = ({ weddingId, momentId }: Batch): string | undefined =>
  getWedding(weddingId)?.moments.find(({ id }) => id === momentId)?.name;

function showProgress({ batches, doneCount }: Run, fileName: string, fraction: number): void {
  const count = batches.reduce((sum, { songs }) => sum + songs.length, 0);
  useFileImport.setState({
    progress: { fileName, index: doneCount, count, fraction, targets: [...batches] },
  });
}

function savePendingFiles({ id, batches, added }: Run): Promise<void> {
  const awaited = batches.flatMap((batch) => {
    const target = { weddingId: batch.weddingId, moment: momentNameOf(batch) ?? '' };
    return batch.songs.flatMap((song) => (added.has(song) ? [] : { name: song.name, ...target }));
  });
  return storeAwaitedFiles(id, awaited);
}

async function addFile(run: Run, batch: Batch, file: SongFile): Promise<void> {
  const { weddingId, momentId, replacedIds } = batch;
  function requireMoment(): void {
    if (!momentNameOf(batch)) throw new Error(text.notAdded(file.name, text.momentGone));
  }
  requireMoment();
  showProgress(run, file.name, 0);
  const onProgress = (fraction: number): void => showProgress(run, file.name, fraction);
  const audio = await outsideLive(
    (signal) => importAudioFile(file, { signal, onProgress }),
    run.stopping.signal,
  );
  const track = newTrack(newId(), { ...audio, source: 'file' });
  requireMoment();
  const change = replacedIds ? replaceSong(replacedIds, track) : addTracks(momentId, [track]);
  const result = editWedding(weddingId, change, { group: batch });
  if (!result.ok) throw new Error(text.notAdded(file.name, result.message));
  if (replacedIds) showToast(addTracksText.replace.done(track.title), 'success');
  await saveNow();
  run.added.set(file, track.id);
  await savePendingFiles(run);
}

async function addBatch(run: Run, batch: Batch): Promise<void> {
  const { signal } = run.stopping;
  const fail = (message: string): void => void run.failures.push({ weddingId: batch.weddingId, message });
  if (!batch.replacedIds && !signal.aborted) {
    const { songs, failures } = await listSongs(batch.picked);
    failures.forEach(fail);
    batch.songs = await inPlayingOrder(songs, (song) =>
      whenNotLive().then(() => readTrackPlace(song, signal)),
    );
  }
  for (const file of batch.songs) {
    try {
      if (!signal.aborted) await addFile(run, batch, file);
    } catch (error) {
      if (!signal.aborted) fail((error as Error).message);
    }
    run.doneCount += 1;
    if (!('zipped' in file)) await files.discardOutside(file).catch(() => undefined);
  }
  await Promise.allSettled(
    batch.picked.filter((file) => !batch.songs.includes(file)).map(files.discardOutside),
  );
  await whenNotLive();
  // One of these may be the file that another track was missing.
  void recheckReadiness(batch.weddingId);
}

async function work(run: Run): Promise<boolean> {
  // The list grows if more files are picked meanwhile.
  for (const batch of run.batches) await addBatch(run, batch);
  current = null;

  // Undo or a delete may have taken some out again, so the weddings are counted as they are now.
  const addedIds = new Set(run.added.values());
  const places = getWeddings()
    .flatMap(({ moments }) => moments)
    .flatMap(({ name, tracks }) => tracks.flatMap(({ id }) => (addedIds.has(id) ? name : [])));
  const { failures } = run;
  const isStopped = run.stopping.signal.aborted;
  const title = (isStopped ? text.stopped : text.added)(places.length);
  const report = failures.length > 0 ? { importIds: [run.id], title, failures } : null;
  useFileImport.setState({ progress: null, report });
  if (report) return false;
  void storeAwaitedFiles(run.id, []);
  if (places.length > 0 && !isStopped)
    showToast(text.addedTo(places.length, [...new Set(places)]), 'success');
  else if (run.batches.some(({ replacedIds }) => !replacedIds)) showToast(title);
  return !isStopped;
}

/** Adds files to a moment one by one, whichever screen is open. Resolves true if every one went in. */
export function importFiles(request: Request): Promise<boolean> {
  if (current?.run.stopping.signal.aborted) return current.finished.then(() => importFiles(request));
  const run: Run = current?.run ?? {
    id: newId(),
    batches: [],
    stopping: new AbortController(),
    added: new Map(),
    failures: [],
    doneCount: 0,
  };
  const { progress } = useFileImport.getState();
  run.batches.push({ ...request, songs: request.picked });
  dismissImportReport();
  showProgress(run, progress?.fileName ?? '', progress?.fraction ?? 0);
  void savePendingFiles(run);
  current ??= { run, finished: withCleanUpPaused(() => work(run)) };
  return current.finished;
}

/** Cancels the rest of the import. Files that are already imported stay. */
export const stopImport = (): void => current?.run.stopping.abort();

/** Null unless files are on their way into this wedding. */
export function importProgressOf(weddingId: string): ImportProgress | null {
  const { progress } = useFileImport.getState();
  return progress?.targets.some((target) => target.weddingId === weddingId) ? progress : null;
}

export async function whenImported(weddingId: string): Promise<void> {
  while (current && importProgressOf(weddingId)) await current.finished;
}

export function dismissImportReport(): void {
  for (const id of useFileImport.getState().report?.importIds ?? []) void storeAwaitedFiles(id, []);
  useFileImport.setState({ report: null });
}

/** Names the files that had not come in when the app was last closed. */
export async function loadImportReport(): Promise<void> {
  const imports = await readUnfinishedImports();
  const failures = imports.flatMap(({ awaited }) =>
    awaited.map(({ name, moment, weddingId }) => ({ weddingId, message: text.notReached(name, moment) })),
  );
  const report = { importIds: imports.map(({ id }) => id), title: text.unfinished, failures };
  useFileImport.setState({ report: failures.length > 0 ? report : null });
}
