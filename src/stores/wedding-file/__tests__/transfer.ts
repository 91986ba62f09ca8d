import { wavTone, type Tone } from '../../../../e2e/support/tones';
import { aTrack } from '../../../__tests__/support/fixtures';
import type { Wedding } from '../../../domain/wedding/schemas';
import { importAudioFile } from '../../../music/import';
import * as documents from '../../../shared/services/documents/prepareDocument';
import { joinBytes } from '../../../shared/services/files';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { openWeddingFile } from '../open';
import { readWeddingFile } from '../read';
import { packWeddingFile, planWeddingFile } from '../send';

/** A track whose audio has been imported on this device. */
export async function importedTrack(tone: Partial<Tone> & { title: string }, fields = {}) {
  const { name, buffer } = wavTone({ seconds: 1.2, rate: 8000, peakDbfs: -9, ...tone });
  const { sourceId, durationMs, peakDbfs, gainDb } = await importAudioFile({
    name,
    uri: localFiles.placeOutside(name, Uint8Array.from(buffer)),
  });
  return aTrack({ title: tone.title, sourceId, durationMs, peakDbfs, gainDb, ...fields });
}

/** The bytes of the file that "Send with music" makes. */
export async function sent(wedding: Wedding): Promise<Uint8Array> {
  const parts = [];
  jest.spyOn(documents, 'prepareDocument').mockImplementationOnce(async ({ pieces }) => {
    for await (const piece of pieces) parts.push(piece);
    return async () => undefined;
  });
  await packWeddingFile(await planWeddingFile(wedding), {});
  return joinBytes(parts);
}

export const read = (zip: Uint8Array) =>
  readWeddingFile({ uri: localFiles.placeOutside('wedding.zip', zip) });

export async function open(zip: Uint8Array, { replaces = false, ...options } = {}) {
  const work = {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirmCopies: () => Promise.reject(new Error('It asked about copies')),
    ...options,
  };
  return openWeddingFile(await read(zip), replaces, work);
}
