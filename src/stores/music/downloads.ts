import pLimit from 'p-limit';
import { create } from 'zustand';
import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/audioKey';
import { replaceAudio } from '../../domain/audio/replaceAudio';
import { changedRecords } from '../../domain/merge/compare';
import { isTrack } from '../../domain/merge/values';
import type { TrackRef } from '../../domain/wedding/schemas';
import { sourcesText as text } from '../../i18n/sources';
import { ImportError } from '../../music/import';
import { demoAudio } from '../../music/bundled';
import { failureCodeOf } from '../../shared/services/api';
import { reportFailure } from '../../shared/services/crash-reports';
import { isStorageFull } from '../../shared/services/files';
import { downloadOriginal, NotServed, readDownload } from '../../music/originals';
import { streamingLibrary } from '../../music/streaming-library';
import { whenNotLive } from '../liveGate';
import { findRecord } from './originalsCatalogue';
import { outsideLive } from './outsideLive';
import { recheckReadiness } from './readiness';
import { refreshDeviceQueries } from './useDeviceQuery';
import { editWedding } from '../weddings/weddingEdits';
import { getWeddings, useWeddings } from '../weddings/weddingsStore';

export type Downloadable = Pick<TrackRef, 'source' | 'sourceId' | 'title'>;

interface Download {
  /** From 0 to 1 while it waits or runs. */
  fraction?: number;
  /** True while it waits for a free download slot. */
  isQueued?: boolean;
  failure?: string;
}

/**
 * Decoders on different platforms measure a file slightly differently. Differences this small do not edit the
 * wedding.
 */
const SAME_AUDIO = { withinMs: 200, withinDb: 0.3 };
const AT_ONCE = 3;

const useDownloads = create<Record<string, Download | undefined>>(() => ({}));
const running = new Map<string, AbortController>();
const enqueue = pLimit(AT_ONCE);

export const useDownload = (track: Downloadable): Download =>
  useDownloads((downloads) => downloads[audioKey(track)]) ?? {};

/**
 * Updates the length and gain of the tracks that use this download. They may have been added before it was
 * measured, or its score may have changed.
 */
async function fitTracksToDownload(sourceId: string): Promise<void> {
  const download = await readDownload(sourceId);
  if (!download) return;
  const audio = { ...download, source: 'original', sourceId } as const;
  const differs = (track: TrackRef): boolean =>
    audioKey(track) === audioKey(audio) &&
    ((track.peakDbfs === null && audio.peakDbfs !== null) ||
      Math.abs(track.durationMs - audio.durationMs) > SAME_AUDIO.withinMs ||
      Math.abs(track.gainDb - audio.gainDb) > SAME_AUDIO.withinDb);
  for (const wedding of getWeddings()) {
    if (allTracks(wedding).some(differs))
      editWedding(wedding.id, replaceAudio(audio, audio), { kind: 'automatic' });
  }
}

/** Updates unmeasured tracks that Redo, a restore or sync adds after their download has finished. */
export const watchUnmeasuredOriginals = (): (() => void) =>
  useWeddings.subscribe(({ byId }, before) => {
    const unmeasured = Object.values(byId)
      .filter((wedding) => wedding !== before.byId[wedding.id])
      .flatMap((wedding) => changedRecords(wedding, before.byId[wedding.id] ?? { ...wedding, moments: [] }))
      .filter(isTrack)
      .filter(({ source, peakDbfs }) => source === 'original' && peakDbfs === null);
    for (const sourceId of new Set(unmeasured.map((track) => track.sourceId)))
      whenNotLive()
        .then(() => fitTracksToDownload(sourceId))
        .catch((error: unknown) => reportFailure('audio', error));
  });

async function fetchAudio(track: Downloadable, signal: AbortSignal): Promise<void> {
  const { source, sourceId } = track;
  await whenNotLive();
  if (signal.aborted) return;
  const onProgress = (fraction: number): void => {
    if (!signal.aborted) useDownloads.setState({ [audioKey(track)]: { fraction } });
  };
  onProgress(0);
  if (source === 'streaming') return streamingLibrary.download(sourceId);
  const demoId = demoAudio.idOf(sourceId);
  if (demoId) return demoAudio.keep(demoId);

  await downloadOriginal(await findRecord(sourceId), {
    signal,
    onProgress,
    schedule: (work) => outsideLive(work, signal),
  });
  await fitTracksToDownload(sourceId);
}

/** Undefined where the connection simply failed. */
export function describeKnownFailure({ title }: Downloadable, error: unknown): string | undefined {
  if (error instanceof NotServed) return text[error.reason](title);
  if (failureCodeOf(error) === 'sign_in_page') return text.signInPage(title);
  if (error instanceof ImportError)
    return error.reason === 'webPage' ? text.signInPage(title) : error.message;
  return isStorageFull(error) ? text.storageFull(title) : undefined;
}

/** Downloads an Original or a streaming track. It outlives the screen, and `useDownload` shows how it goes. */
export async function startDownload(track: Downloadable): Promise<void> {
  const key = audioKey(track);
  if (running.has(key)) return;
  const controller = new AbortController();
  running.set(key, controller);
  const isQueued = running.size > AT_ONCE;
  useDownloads.setState({ [key]: { fraction: 0, isQueued } });
  let failure: string | undefined;
  try {
    await enqueue(() => fetchAudio(track, controller.signal));
    refreshDeviceQueries();
    const users = getWeddings().filter((wedding) =>
      allTracks(wedding).some((used) => audioKey(used) === key),
    );
    await Promise.all(users.map(({ id }) => recheckReadiness(id)));
  } catch (error) {
    failure = describeKnownFailure(track, error) ?? text.downloadFailed(track.title);
  }
  if (controller.signal.aborted) return;
  running.delete(key);
  useDownloads.setState({ [key]: { failure } });
}

export function cancelDownload(track: Downloadable): void {
  const key = audioKey(track);
  running.get(key)?.abort();
  running.delete(key);
  useDownloads.setState({ [key]: undefined });
}

export const clearDownloadFailures = (): void =>
  useDownloads.setState(
    (downloads) => Object.fromEntries(Object.entries(downloads).filter(([key]) => running.has(key))),
    true,
  );
