import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { wavTone } from '../../../e2e/support/tones';
import { allTracks } from '../../domain/wedding/records';
import { localFiles } from '../../shared/services/files/localFileStore';
import { getWeddings } from '../../stores/weddings/weddingsStore';
import { aMoment, aWedding } from './fixtures';
import { press, renderApp } from './renderApp';
import { standIn } from './standInServer';
import { storedApp } from './stored';
import { pass } from './tiers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    static downloadFileAsync = jest.fn();
  },
}));

export const downloadFile = jest.mocked(File.downloadFileAsync);

/** Each Original downloads as 6 s of a tone of its own, peaking at -9 dBFS, and takes 1 s to arrive. */
beforeEach(() => {
  downloadFile.mockReset().mockImplementation(async (url, draft, { onProgress, signal }) => {
    onProgress({ bytesWritten: 1, totalBytes: 2 });
    await new Promise((resolve) => setTimeout(resolve, 1000));
    if (standIn.failure || signal.aborted) throw new Error('Unable to download');
    const hz = 400 + 100 * standIn.catalogue.findIndex(({ fileUrl }) => fileUrl === url);
    const { buffer } = wavTone({ title: url, seconds: 6, hz, peakDbfs: -9 });
    return Object.assign(draft, { uri: localFiles.placeOutside('download', buffer) });
  });
});

export const tracksNow = () => getWeddings().flatMap(allTracks);

export function willPick(tone) {
  const { name, buffer } = wavTone(tone);
  const assets = [{ name, uri: localFiles.placeOutside(name, buffer) }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

/** From a launch to one tab of Add Tracks, for the empty moment "Entrance". */
export async function openSource(tab) {
  await renderApp(storedApp([aWedding({ moments: [aMoment({ fadeOutSec: 2 })] })]));
  await press(/^Entrance/);
  await press('Add Tracks');
  await press(tab, 'tab');
}

export async function download(title) {
  await press(`Download ${title}`);
  await pass(2000);
}

/** From Add Tracks to Readiness. */
export async function leaveForReadiness() {
  await press('Back');
  await press('Readiness', 'tab');
}

/** From any tab to the sound of the first moment. */
export async function playLive(moment = 'Entrance') {
  await press('Go Live', 'tab');
  await press('Start Live Mode');
  await pass(1000);
  await press(`Play ${moment}`);
  await pass(1000);
}

export const seeText = async (text) => expect(await screen.findByText(text)).toBeVisible();
