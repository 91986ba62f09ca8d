import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { pass } from '../../../__tests__/support/tiers';
import { allTracks } from '../../../domain/wedding/records';
import { navigationRef } from '../../../navigation/navigationRef';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { importFiles } from '../../../stores/music/fileImport';
import { sent } from '../../../stores/wedding-file/__tests__/transfer';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

function willPick(bytes: Uint8Array) {
  const assets = [{ uri: localFiles.placeOutside('wedding.zip', bytes) }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets } as never);
}

test('a wedding goes through the share sheet, and opens from Welcome after a bad copy', async () => {
  const tracks = [aTrack({ title: 'March', source: 'streaming', sourceId: 'sample-library:wedding-march' })];
  await renderApp(storedApp([aWedding({ name: 'Zoë / Sam', moments: [aMoment({ tracks })] })]));
  await press('Share');
  await press('Send with music');
  expect(await screen.findByText('1 track cannot travel')).toBeVisible();
  expect(shareAsync).not.toHaveBeenCalled();
  await press('Send without them');
  expect(await screen.findByText('The wedding file is ready')).toBeVisible();
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Zoë Sam - wedding\.zip$/);
  expect(options).toMatchObject({ mimeType: 'application/zip' });
  const zip = await new File(uri).bytes();

  screen.unmount();
  await renderApp();
  willPick(zip.slice(0, -10));
  await press('Open a wedding file');
  expect(await screen.findByText(/its end was cut off/)).toBeVisible();
  willPick(zip);
  await press('Choose a file');
  await pass(1000);
  expect(await screen.findByText('1 problem to fix')).toBeVisible();
  expect(getWeddings().flatMap(allTracks)).toMatchObject([{ title: 'March' }]);
});

test('sending warns only of the files that did not come into this wedding', async () => {
  const [ours, other] = ['Ours', 'Other'].map((name) => aWedding({ name, moments: [aMoment()] }));
  await renderApp(storedApp([ours, other], { tier: 'pro' }));
  const importText = ({ id, moments }, names) =>
    importFiles({
      weddingId: id,
      momentId: moments[0].id,
      picked: names.map((name) => ({ name, uri: localFiles.placeOutside(name, Buffer.from('Not a song')) })),
    });
  await act(async () => void [importText(other, ['a.mp3', 'b.mp3']), importText(ours, ['c.mp3'])]);
  await pass(1000);
  await press('Share');
  await press('Send with music');
  expect(await screen.findByText('The wedding file is ready')).toBeVisible();
  expect(screen.getByText(/did not come in/)).toHaveTextContent('1 file did not come in');
});

test('each file that another app hands over is opened, with no picker', async () => {
  const zip = await sent(aWedding({ name: 'Handed over' }));
  await renderApp();
  jest.mocked(getDocumentAsync).mockClear();
  async function hand(bytes) {
    const uri = localFiles.placeOutside('wedding.zip', bytes);
    await act(async () => navigationRef.navigate('OpenWeddingFile', { uri }));
    await pass(1000);
  }
  await hand(zip.slice(0, -10));
  expect(screen.getByText(/its end was cut off/)).toBeVisible();
  await hand(zip);
  expect(getWeddings()).toMatchObject([{ name: 'Handed over' }]);
  expect(getDocumentAsync).not.toHaveBeenCalled();
});
