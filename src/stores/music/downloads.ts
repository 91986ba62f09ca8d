import pLimit from 'p-limit';
import { create } from 'zustand';
import { allTracks } from '../../domain/records';
import { audioKey, replaceAudio } from '../../domain/replaceAudio';
import type { TrackRef } from '../../domain/schemas';
import { sourcesText as text } from '../../i18n/sources';
import { ImportError } from '../../music/import';
import { demoAudio } from '../../music/bundled';
import { isStorageFull } from '../../shared/services/files';
import { downloadOriginal, readCachedCatalogue, readDownload } from '../../music/originals';
import { streamingLibrary } from '../../music/streaming-library';
import { whenNotLive } from '../live/liveGate';
import { refreshCatalogue } from './originalsCatalogue';
import { recheckReadiness } from './readiness';
import { refreshDeviceQueries } from './useDeviceQuery';
import { editWedding } from '../weddings/weddingEdits';
import { getWeddings } from '../weddings/weddingsStore';

export type Downloadable = Pick<TrackRef, 'source' | 'sourceId' | 'title'>;

interface Download {
  /** From 0 to 1 while it waits or runs. */
  fraction?: number;
  failure?: string;
}

/** Two platforms' decoders measure one file slightly differently, which is no reason to edit a wedding. */
const SAME_AUDIO = { withinMs: 200, withinDb: 0.3 };

const useDownloads = create<Record<string, Download | undefined>>(() => ({}));
const running = new Map<string, AbortController>();
const threeAtATime = pLimit(3);

export const useDownload = (track: Downloadable): Download =>
  useDownloads((downloads) => downloads[audioKey(track)]) ?? {};

class Withdrawn extends Error {}

/** A score may have been revised since a track was added, on this device or another. */
async function fitTracksToDownload(sourceId: string): Promise<void> {
  const download = await readDownload(sourceId);
  if (!download) return;
  const audio = { ...download, source: 'original', sourceId } as const;
  const differs = (track: TrackRef): boolean =>
    audioKey(track) === audioKey(audio) &&
    (Math.abs(track.durationMs - audio.durationMs) > SAME_AUDIO.withinMs ||
      Math.abs(track.gainDb - audio.gainDb) > SAME_AUDIO.withinDb);
  for (const wedding of getWeddings()) {
    if (allTracks(wedding).some(differs))
      editWedding(wedding.id, replaceAudio(audio, audio), { kind: 'upkeep' });
  }
}

async function fetchAudio(track: Downloadable, signal: AbortSignal): Promise<void> {
  const { source, sourceId } = track;
  await whenNotLive();
  if (signal.aborted) return;
  if (source === 'streaming') return streamingLibrary.download(sourceId);
  const demoId = demoAudio.idOf(sourceId);
  if (demoId) return demoAudio.keep(demoId);

  const isWanted = ({ id }: { id: string }): boolean => id === sourceId;
  const record = (await readCachedCatalogue()).find(isWanted) ?? (await refreshCatalogue()).find(isWanted);
  if (!record) throw new Withdrawn();
  const onProgress = (fraction: number): void => {
    if (!signal.aborted) useDownloads.setState({ [audioKey(track)]: { fraction } });
  };
  await downloadOriginal(record, { signal, onProgress, beforeImport: whenNotLive });
  await fitTracksToDownload(sourceId);
}

function describeFailure({ title }: Downloadable, error: unknown): string {
  if (error instanceof ImportError) return error.message;
  if (error instanceof Withdrawn) return text.withdrawn(title);
  return isStorageFull(error) ? text.storageFull(title) : text.downloadFailed(title);
}

/** Downloads an Original or a streaming track. It outlives the screen, and `useDownload` shows how it goes. */
export async function startDownload(track: Downloadable): Promise<void> {
  const key = audioKey(track);
  if (running.has(key)) return;
  const controller = new AbortController();
  running.set(key, controller);
  useDownloads.setState({ [key]: { fraction: 0 } });
  let failure: string | undefined;
  try {
    await threeAtATime(() => fetchAudio(track, controller.signal));
    refreshDeviceQueries();
    const users = getWeddings().filter((wedding) =>
      allTracks(wedding).some((used) => audioKey(used) === key),
    );
    await Promise.all(users.map(({ id }) => recheckReadiness(id)));
  } catch (error) {
    failure = describeFailure(track, error);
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
