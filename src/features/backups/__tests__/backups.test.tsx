import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { App } from '../../../../App';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, launchApp, press } from '../../../__tests__/support/renderApp';
import { addTracks, updateWedding } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { copyDisk, failWrites, mendStorage, openWith } from '../../../stores/__tests__/support/device';
import { backUpWedding } from '../../../stores/persistence/backupFiles';
import { useIsLive } from '../../../stores/liveGate';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import { getWeddings, putWedding } from '../../../stores/weddings/weddingsStore';
import { saveNow } from '../../../stores/persistence/writeQueue';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const wedding = aWedding({
  name: 'Zoë / Sam',
  moments: [
    aMoment({ name: 'Entrance', tracks: [aTrack({ offlineState: 'missing' })] }),
    aMoment({ name: 'Signing' }),
  ],
});
const KEY = `wedding:${wedding.id}`;
const names = () => getWeddings().map(({ name }) => name);

async function openBackups() {
  await press('Settings', 'tab');
  await press('Backups');
}

async function pressIn(trigger: string, name: string) {
  const card = await screen.findByTestId(`backup-${trigger}`);
  await act(async () => fireEvent.press(within(card).getByRole('button', { name })));
}

async function restoreFromFile(bytes: Uint8Array) {
  const asset = { uri: localFiles.placeOutside('backup.json', bytes), name: 'backup.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await press('Restore from a file');
}

async function saveToFiles(trigger = 'daily') {
  await pressIn(trigger, 'Save to Files');
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return { uri: decodeURI(uri), text: await new File(uri).text() };
}

beforeEach(async () => {
  await openWith(wedding);
  updateSettings({ activeWeddingId: wedding.id, demoSeen: true });
  await saveNow();
});

test('deleting a moment adds a preDeleteMoment backup, which restores as a copy with both moments', async () => {
  await launchApp();
  await press(/^Signing/);
  await press('Delete moment');
  await answerDialog('Delete moment');
  await openBackups();
  expect(await screen.findByText('preDeleteMoment')).toBeVisible();

  await pressIn('preDeleteMoment', 'Restore as copy');
  await answerDialog('Cancel');
  expect(await screen.findByRole('button', { name: /^Zoë \/ Sam, 1 moment,/ })).toBeVisible();
  await press(/^Zoë \/ Sam \(restored\)/);
  expect(await screen.findByRole('button', { name: /^Entrance/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Signing/ })).toBeVisible();
});

test("a deleted wedding's backups stay listed and restore", async () => {
  await launchApp();
  await press('Weddings', 'tab');
  await press(/^Options for Zoë/);
  await press('Delete');
  await answerDialog('Delete wedding');
  await openBackups();
  expect(await screen.findByRole('button', { name: 'Backups of Zoë / Sam, deleted' })).toBeVisible();
  await pressIn('preDeleteWedding', 'Restore as copy');
  expect(names()).toEqual(['Zoë / Sam (restored)']);
});

test.each([
  ['as it was saved', (text: string) => Buffer.from(text)],
  ['with a byte order mark and CRLF', (text: string) => Buffer.from(`\uFEFF${text.replace(/\n/g, '\r\n')}`)],
  ['as UTF-16', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['reformatted', (text: string) => Buffer.from(JSON.stringify(JSON.parse(text), null, '\t'))],
])('a backup saved to Files restores from its file %s', async (_, resave) => {
  await launchApp();
  await openBackups();
  const { uri, text } = await saveToFiles();
  expect(uri).toMatch(/\/Zoë Sam backup \d{4}-\d\d-\d\d \d{4}\.json$/);
  await restoreFromFile(resave(text));
  expect(names()).toEqual(['Zoë / Sam', 'Zoë / Sam (restored)']);
});

test('a file that is not a backup, has lost its accents or is too large changes nothing', async () => {
  await launchApp();
  await openBackups();
  const { text } = await saveToFiles();
  for (const [bytes, message] of [
    [Buffer.from('{"version":1}'), "This backup can't be read."],
    [Buffer.from(JSON.stringify(JSON.parse(text)), 'latin1'), "This backup can't be read."],
    [Buffer.from(text.padEnd(10 * 1024 ** 2 + 1)), /at most 10 MB/],
  ] as const) {
    await restoreFromFile(bytes);
    expect(await screen.findByText(message)).toBeVisible();
  }
  expect(getWeddings()).toEqual([wedding]);
});

test('the top entry is current as soon as Backups opens, and "Back up now" adds one', async () => {
  await launchApp();
  await act(async () =>
    editWedding(wedding.id, addTracks(wedding.moments[1].id, [aTrack({ title: 'Just added' })])),
  );
  await openBackups();
  expect((await saveToFiles('change')).text).toContain('Just added');
  await press('Back up now');
  expect((await saveToFiles('manual')).text).toContain('Just added');
});

test("the longest name leaves a saved backup's time whole", async () => {
  await openWith({ ...wedding, name: '曲'.repeat(60) });
  await launchApp();
  await openBackups();
  expect((await saveToFiles()).uri).toMatch(/\/曲{60} backup \d{4}-\d\d-\d\d \d{4}\.json$/);
});

test('a file past a limit is refused, and the limit is named', async () => {
  await launchApp();
  await openBackups();
  const backup = JSON.parse((await saveToFiles()).text);
  const [moment] = backup.payload.moments;
  const holding = (count) => ({ ...moment, tracks: Array(count).fill(moment.tracks[0]) });
  for (const [moments, message] of [
    [Array(101).fill(moment), /up to 100 moments/],
    [Array(5).fill(holding(3000)), /up to 3,000 tracks/],
    [[holding(3001)], /up to 3,000 tracks/],
  ] as const) {
    await restoreFromFile(
      Buffer.from(JSON.stringify({ ...backup, payload: { ...backup.payload, moments } })),
    );
    expect(await screen.findByText(message)).toBeVisible();
  }
  expect(getWeddings()).toEqual([wedding]);
});

test('a corrupt backup says so and changes nothing', async () => {
  await backUpWedding(wedding, 'daily');
  await localFiles.write((await localFiles.list(`backups/${wedding.id}`))[0] ?? '', '{"version":1,"pay');
  await launchApp();
  await openBackups();
  const before = copyDisk();
  await pressIn('daily', 'Restore as copy');
  expect(screen.getByText("This backup can't be read.")).toBeVisible();
  expect(copyDisk()).toEqual(before);
});

test('a failed write shows a banner, except in Live Mode, until it is saved', async () => {
  const BANNER = 'Your last change is not saved yet';
  await launchApp();
  failWrites();
  await act(async () => editWedding(wedding.id, updateWedding({ name: 'Renamed' })));
  expect(await screen.findByText(BANNER)).toBeVisible();

  act(() => useIsLive.setState(true));
  expect(screen.queryByText(BANNER)).toBeNull();
  act(() => useIsLive.setState(false));
  mendStorage();
  await press('Try again');
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(await AsyncStorage.getItem(KEY)).toContain('Renamed');
});

test('a damaged wedding offers its latest backup, and its data is kept', async () => {
  await backUpWedding(wedding, 'daily');
  await AsyncStorage.setItem(KEY, 'damaged');
  await launchApp();
  expect(await screen.findByText("“Zoë / Sam” can't be read")).toBeVisible();
  await press('Restore latest backup');
  expect(await screen.findByRole('button', { name: /^Signing/ })).toBeVisible();
  expect(screen.queryByText(/can't be read/)).toBeNull();
  expect(await Promise.all((await localFiles.list('set-aside')).map(localFiles.readText))).toEqual([
    'damaged',
  ]);
});

test('a damaged wedding that comes back, as by sync, says that it is unsaved until the damage is set aside', async () => {
  await AsyncStorage.setItem(KEY, 'damaged');
  await launchApp();
  await press('Not now');
  await act(async () => putWedding(wedding));
  expect(await screen.findByText(/are not being saved/)).toBeVisible();
  await press('Set it aside');
  expect(await AsyncStorage.getItem(KEY)).toContain('Signing');
});

test("a newer version's wedding stays where it is when its backup is restored", async () => {
  await backUpWedding(wedding, 'daily');
  await AsyncStorage.setItem(KEY, '{"version":999}');
  await launchApp();
  expect(await screen.findByText(/Update the app/)).toBeVisible();
  await press('Restore latest backup');
  expect(names()).toEqual(['Zoë / Sam (restored)']);
  expect(await AsyncStorage.getItem(KEY)).toBe('{"version":999}');
});

test('storage that cannot be read at launch shows an error with a retry', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));
  render(<App />);
  expect(await screen.findByText('Your weddings could not be opened')).toBeVisible();
  await press('Try again');
  expect(await screen.findByRole('button', { name: /^Signing/ })).toBeVisible();
});
