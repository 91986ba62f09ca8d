import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileNameFrom, pickTextDocument, prepareDocument, saveJsonDocument } from '..';
import { localFiles } from '../../files/localFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a saved file's address holds only what java.net.URI accepts, whatever its title", async () => {
  await saveJsonDocument(
    fileNameFrom(`Zoë ${String.fromCharCode(...Array(128).keys()).replace(/\w/g, '')}`, '.json'),
    '{}',
  );
  const [uri] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(uri).toMatch(/^file:(%[0-9A-F]{2}|[\w!$&'()*+,./;=@~-])+\.json$/);
});

test('a document that fails part-way leaves nothing in the cache', async () => {
  async function* pieces() {
    yield Uint8Array.of(1);
    throw new Error('Stopped');
  }
  await expect(
    prepareDocument({ name: 'a.zip', mimeType: '', UTI: 'zip', pieces: pieces() }),
  ).rejects.toThrow('Stopped');
  expect(new Directory(Paths.cache, 'outgoing', 'zip').exists).toBe(false);
});

test.each([
  [100, { kind: 'text', text: '{}' }],
  [1, { kind: 'tooLarge' }],
])("the picker's copy is discarded under a limit of %d bytes", async (maxBytes, picked) => {
  const uri = localFiles.placeOutside('backup.json', new TextEncoder().encode('{}'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri }] } as never);
  expect(await pickTextDocument(maxBytes)).toEqual(picked);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    base64: false,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  await expect(localFiles.openOutsideBytes({ uri })).rejects.toThrow('No file');
});
