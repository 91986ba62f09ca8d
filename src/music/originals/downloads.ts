import { z } from 'zod';
import { catalogueRecordSchema, type CatalogueRecord } from '../../domain/api/api';
import { soundSchema } from '../../domain/audio/sound';
import { encodeEnvelope } from '../../domain/formats/storedFormat';
import { withCleanUpPaused, importAudioFile } from '../import';
import { files } from '../../shared/services/files';
import { readAudioLink } from '../stored-files';
import { fetchServed } from './serverAudio';
import type { FetchOptions } from './types';

const FOLDER = 'originals';
const FETCHING_SHARE = 0.7;

/** Ties a catalogue id to its imported audio. It is written last, so it never describes half a download. */
const downloadSchema = z.object({
  id: z.string(),
  path: z.string(),
  durationMs: z.int().positive(),
  peakDbfs: z.number().nullable(),
  gainDb: z.number(),
  sound: soundSchema.nullable().default(null),
});
export type DownloadedAudio = z.infer<typeof downloadSchema>;

const pathOf = (id: string): string => `${FOLDER}/${id}.json`;

/** Null unless the audio is on this device. The id may come from a backup, so it is not trusted as a path. */
export const readDownload = async (id: string): Promise<DownloadedAudio | null> =>
  catalogueRecordSchema.shape.id.safeParse(id).success ? readAudioLink(pathOf(id), downloadSchema) : null;

export async function listDownloads(): Promise<DownloadedAudio[]> {
  const paths = await files.list(FOLDER);
  const downloads = await Promise.all(paths.map((path) => readAudioLink(path, downloadSchema)));
  return downloads.filter((download) => download !== null);
}

interface DownloadOptions extends FetchOptions {
  /** Runs the import when there is time for it. It may abort the work and run it again. */
  schedule: (work: (signal: AbortSignal) => Promise<void>) => Promise<void>;
}

/** Fetches a track, then measures and stores it as any imported file. */
export async function downloadOriginal(
  { id, title, fileUrl }: CatalogueRecord,
  { onProgress, signal, schedule }: DownloadOptions,
): Promise<void> {
  const file = await fetchServed(fileUrl, {
    signal,
    onProgress: (done) => onProgress(done * FETCHING_SHARE),
  });
  try {
    await schedule((attempt) =>
      withCleanUpPaused(async () => {
        const { sourceId, durationMs, peakDbfs, gainDb, sound } = await importAudioFile(
          { ...file, name: title },
          { signal: attempt, onProgress: (done) => onProgress(FETCHING_SHARE + done * (1 - FETCHING_SHARE)) },
        );
        await files.write(
          pathOf(id),
          encodeEnvelope({ id, path: sourceId, durationMs, peakDbfs, gainDb, sound }),
        );
      }),
    );
  } finally {
    await files.discardOutside(file).catch(() => undefined);
  }
}
