import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { mp3Tone, wavTone } from '../../../../e2e/support/tones';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { buttonNames, press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const SLOW = { timeout: 30_000 };
const titles = () => getWeddings()[0].moments[0].tracks.map((track) => track.title);

async function openFilesTab() {
  await renderApp(storedApp([aWedding({ moments: [aMoment()] })]));
  await press(/^Entrance/);
  await press('Add Tracks');
  await press('Files', 'tab');
}

async function choose(files) {
  const assets = files.map(({ name, buffer }) => ({ name, uri: localFiles.placeOutside(name, buffer) }));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Choose files');
}

test('a WAV and an MP3 are listed with their durations and the gain that brings each to -3 dBFS', async () => {
  const files = [
    wavTone({ title: 'Air', seconds: 7, peakDbfs: -9 }),
    await mp3Tone({ title: 'Canon', seconds: 6, peakDbfs: -1 }),
  ];
  await openFilesTab();
  await choose(files);
  await screen.findByRole('button', { name: /^Canon/ }, SLOW);
  expect(buttonNames(/ dB/)).toEqual(['Air, 0:07, +6.0 dB', 'Canon, 0:06, -2.0 dB']);
});

test('one bad file is named, and the rest go in', async () => {
  await openFilesTab();
  await choose([
    wavTone({ title: 'Air', seconds: 2 }),
    { name: 'Lost.mp3', buffer: Buffer.alloc(0) },
    wavTone({ title: 'Bell', seconds: 3 }),
  ]);
  expect(await screen.findByRole('alert', {}, SLOW)).toHaveTextContent(/“Lost.mp3” is empty/);
  expect(screen.getByText('Added 2 tracks.')).toBeVisible();
  expect(titles()).toEqual(['Air', 'Bell']);
});

test('Stop keeps the files that are in and adds no more', async () => {
  await openFilesTab();
  let finishReading;
  const { openOutsideBytes } = localFiles;
  jest
    .spyOn(localFiles, 'openOutsideBytes')
    .mockImplementationOnce(openOutsideBytes)
    .mockImplementationOnce(
      (file) => new Promise((resolve) => (finishReading = () => resolve(openOutsideBytes(file)))),
    );
  await choose(['Air', 'Bell', 'Canon'].map((title, index) => wavTone({ title, seconds: 2 + index })));
  await screen.findByText('Adding file 2 of 3', {}, SLOW);
  await press('Stop');
  finishReading();
  expect(await screen.findByText('Import stopped. Added 1 track.')).toBeVisible();
  expect(titles()).toEqual(['Air']);
  expect(await localFiles.list('audio')).toHaveLength(3);
});

test('backing out of the picker stays on the screen', async () => {
  await openFilesTab();
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose files');
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});
