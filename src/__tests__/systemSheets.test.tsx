// The share sheet and the file picker, on stand-ins that follow SharingModule and DocumentPickerModule.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { backupsText } from '../i18n/backups';
import { weddingFileText } from '../i18n/weddingFile';
import { aMoment, aWedding } from './support/fixtures';
import { press, renderApp } from './support/renderApp';
import { storedApp } from './support/stored';
import { openSetting, pass } from './support/tiers';

let mockSheet;

/** A call ends when the user closes the sheet, and a second call meanwhile is refused. */
const mockOpen = (request) =>
  new Promise((resolve, reject) => {
    if (mockSheet) reject(new Error('Another request is being processed now.'));
    else mockSheet = { request, resolve, reject };
  });

jest.mock('expo-sharing', () => ({ shareAsync: (uri, options) => mockOpen({ uri, ...options }) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: (options) => mockOpen(options) }));
jest.useFakeTimers();

async function closeSheet(result) {
  const { resolve, reject } = mockSheet;
  mockSheet = undefined;
  await act(async () => (result instanceof Error ? reject(result) : resolve(result)));
  await pass(500);
}

const openWedding = () => renderApp(storedApp([aWedding({ name: 'Ana & Bo', moments: [aMoment()] })]));

async function saveBackup() {
  await openWedding();
  await pass(3000);
  await openSetting('Backups');
  const [save] = await screen.findAllByRole('button', { name: 'Save to Files' });
  await act(async () => fireEvent.press(save));
  await pass(500);
}

beforeEach(() => (mockSheet = undefined));

test('the share sheet gets a whole backup with its type, which outlasts the sheet', async () => {
  await saveBackup();
  const { uri, ...types } = mockSheet.request;
  expect([uri, types]).toEqual([
    expect.stringMatching(/^file:.*\.json$/),
    { mimeType: 'application/json', UTI: 'public.json' },
  ]);
  expect(JSON.stringify(JSON.parse(await new File(uri).text()))).toContain('Ana & Bo');
  await closeSheet(null);
  expect(new File(uri).exists).toBe(true);
  expect(screen.queryByText(backupsText.saveFailed)).toBeNull();
});

test('a share sheet that fails says so', async () => {
  await saveBackup();
  await closeSheet(new Error('Failed to share the file'));
  expect(screen.getByText(backupsText.saveFailed)).toBeVisible();
});

test('the share sheet gets a wedding file as a zip, and can be opened again', async () => {
  await openWedding();
  await press('Share');
  await pass(500);
  await press(/^Send with music/);
  await pass(1000);
  const { uri, ...types } = mockSheet.request;
  expect(types).toEqual({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  expect(String.fromCharCode(...(await new File(uri).bytes()).subarray(0, 2))).toBe('PK');
  await closeSheet(null);
  await press(weddingFileText.send.again);
  await pass(1000);
  expect(new File(mockSheet.request.uri).exists).toBe(true);
});

test('the picker offers every file; backing out is no error, and a failure is', async () => {
  const { choose } = weddingFileText.open;
  const unreadable = /^The file could not be read/;
  await renderApp();
  await press('Open a wedding file');
  expect(mockSheet.request).toEqual({ base64: false, copyToCacheDirectory: Platform.OS === 'ios' });
  await closeSheet({ canceled: true, assets: null });
  expect(screen.queryByText(unreadable)).toBeNull();
  await press(choose);
  await closeSheet(new Error('Failed to read the selected document'));
  expect(screen.getByText(unreadable)).toBeVisible();
});
