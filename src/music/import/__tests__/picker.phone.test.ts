// The phone's own file store, over the in-memory native module that expo-file-system ships for tests.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { files } from '../../../shared/services/files';
import { importAudioFile, pickAudioFiles, readTrackPlace } from '..';
import { wav } from './makeAudio';

jest.mock('../../../shared/services/files/fileStore', () =>
  jest.requireActual('../../../shared/services/files/fileStore'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const PROVIDED = 'content://com.android.providers.media.documents/document/audio%3A17';
const drafts = () => new Directory(Paths.document, '.drafts').list();

/** As DocumentPickerModule.kt and its Swift twin: a copy is made before the picker answers, or there is none. */
function offer(bytes) {
  const picker = { copiesMade: 0 };
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const file = copyToCacheDirectory ? new File(Paths.cache, 'picked.wav') : new File(PROVIDED);
    picker.copiesMade += copyToCacheDirectory ? 1 : 0;
    file.write(bytes);
    return { assets: [{ name: 'Air.wav', uri: file.uri }] };
  });
  return picker;
}

beforeAll(() => new File(PROVIDED).create({ intermediates: true }));

test('Android’s picker copies nothing on the main thread, and what it provides is never asked to seek', async () => {
  const picker = offer(wav());
  const open = jest.spyOn(File.prototype, 'open');
  const [file] = await pickAudioFiles({ multiple: true });
  expect(picker.copiesMade).toBe(Platform.OS === 'android' ? 0 : 1);
  await readTrackPlace(file);
  const { sourceId, durationMs } = await importAudioFile(file);
  await files.discardOutside(file);
  expect([durationMs, (await files.readBytes(sourceId)).length]).toEqual([2000, wav().length]);
  expect(open.mock.contexts.map(({ uri }) => uri)).not.toContain(PROVIDED);
  expect(drafts()).toEqual([]);
  expect(new File(file.uri).exists).toBe(Platform.OS === 'android');
});

test('a provided file that does not fit is refused for the storage, and can be tried again', async () => {
  const file = { name: 'Air.wav', uri: PROVIDED };
  new File(PROVIDED).write(wav());
  copyAsync.mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await expect(importAudioFile(file)).rejects.toMatchObject({ reason: 'storageFull' });
  expect((await importAudioFile(file)).durationMs).toBe(2000);
  await files.discardOutside(file);
});

test('the screen stays on for as long as an import runs, whatever comes of it', async () => {
  offer(Buffer.from('not audio'));
  const [file] = await pickAudioFiles({ multiple: false });
  activateKeepAwakeAsync.mockClear();
  const importing = importAudioFile(file);
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
  await expect(importing).rejects.toThrow('is not audio');
  await files.discardOutside(file);
  await new Promise((resolve) => setTimeout(resolve));
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
