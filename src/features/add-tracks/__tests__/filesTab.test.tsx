import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { mp3Tone, wavTone } from '../../../../e2e/support/tones';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { buttonNames, press, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { removeMoment } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { useIsLive } from '../../../stores/liveGate';
import { importFiles, stopImport, useFileImport } from '../../../stores/music/fileImport';
import { startDemo } from '../../../stores/weddings/demo';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The editor beneath reads each new track's waveform, on a real timer that may fire between a test's steps.
notifyManager.setNotifyFunction((notify) => void act(notify));

const SLOW = { timeout: 30_000 };
const titles = () => getWeddings()[0].moments[0].tracks.map((track) => track.title);

async function openFilesTab(otherWeddings = []) {
  await renderApp(storedApp([aWedding({ moments: [aMoment()] }), ...otherWeddings]));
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

describe('with the second of three files under way', () => {
  let finishReading;

  beforeEach(async () => {
    await openFilesTab();
    const { openOutsideBytes } = localFiles;
    const reading = new Promise((resolve) => (finishReading = resolve));
    jest.spyOn(localFiles, 'openOutsideBytes').mockImplementation(async (file) => {
      if (file.name === 'Bell.wav') await reading;
      return openOutsideBytes(file);
    });
    await choose(['Canon', 'Air', 'Bell'].map((title, index) => wavTone({ title, seconds: 2 + index })));
    await screen.findByText('Adding file 2 of 3', {}, SLOW);
  });
  afterEach(() => localFiles.openOutsideBytes.mockRestore());

  test('Stop keeps the files that are in and adds no more', async () => {
    await press('Stop');
    finishReading();
    expect(await screen.findByText('Import stopped. Added 1 track.')).toBeVisible();
    expect(titles()).toEqual(['Air']);
    const recordings = (await localFiles.list('audio')).map((path) => path.split('.')[0]);
    expect(new Set(recordings).size).toBe(1);
  });

  test('the import carries on when its screen is left, and one Undo takes it back', async () => {
    await press('Back');
    expect(screen.getByRole('button', { name: 'Adding file 2 of 3' })).toBeVisible();
    finishReading();
    expect(await screen.findByText('Added 3 tracks to “Entrance”.', {}, SLOW)).toBeVisible();
    expect(titles()).toEqual(['Air', 'Bell', 'Canon']);
    await press('Undo');
    expect(titles()).toEqual([]);
  });

  test('after Undo, the report counts only the tracks that are there', async () => {
    await press('Back');
    await press('Undo');
    finishReading();
    await screen.findByText('Added 2 tracks to “Entrance”.', {}, SLOW);
    expect(titles()).toEqual(['Bell', 'Canon']);
  });

  test('Send with music waits for the rest', async () => {
    await press('Back');
    await press('Back');
    await press('Share');
    await press('Send with music');
    expect(screen.getByRole('progressbar', { name: 'Waiting for your songs to come in' })).toBeVisible();
    finishReading();
    await screen.findByText(/^The running order and 3 songs.*Pass it/, {}, SLOW);
  });

  test('Exit demo asks while a file is still on its way there', async () => {
    await press('Back');
    await press('Back');
    await act(async () => {
      startDemo();
      const { id, moments } = getWeddings().find(({ isDemo }) => isDemo);
      void importFiles({ weddingId: id, momentId: moments[0].id, picked: [{ name: 'Ours.wav', uri: '' }] });
    });
    await press('Exit demo');
    expect(screen.getByText('Keep your work?')).toBeVisible();
    stopImport();
    finishReading();
    await waitFor(() => expect(useFileImport.getState().progress).toBeNull(), SLOW);
  });

  test('the rest waits for Live Mode to end', async () => {
    await act(async () => useIsLive.setState(true, true));
    finishReading();
    await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    expect(titles()).toEqual(['Air']);
    await act(async () => useIsLive.setState(false, true));
    await screen.findByText('Added 3 tracks to “Entrance”.', {}, SLOW);
  });

  test('files whose moment has gone are named in a report that waits to be read', async () => {
    await press('Back');
    await press('Back');
    const [{ id, moments }] = getWeddings();
    await act(async () => void editWedding(id, removeMoment(moments[0].id)));
    finishReading();
    await screen.findByText('2 files did not come in', {}, SLOW);
    await press('2 files did not come in');
    expect(screen.getByText('“Canon.wav” was not added. Its moment has been deleted.')).toBeVisible();
    await press('Done');
    expect(screen.queryByText('2 files did not come in')).toBeNull();
  });
});

test("another wedding's music is added whole, with no picker", async () => {
  const canon = aTrack({ trimStartMs: 45_000 });
  const tracks = [
    canon,
    aTrack({ title: 'Air' }),
    aTrack(),
    aTrack({ title: 'Lost', offlineState: 'missing' }),
  ];
  await openFilesTab([aWedding({ name: 'Last June', moments: [aMoment({ tracks })] })]);
  await typeInto('Search this device', 'june');
  expect(buttonNames(/^Add (Air|Canon|Lost)/)).toEqual(['Add Air', 'Add Canon']);
  await press('Add Canon');
  expect(getWeddings()[0].moments[0].tracks).toMatchObject([{ sourceId: canon.sourceId, trimStartMs: 0 }]);
});

test('backing out of the picker stays on the screen', async () => {
  await openFilesTab();
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose files');
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});
