import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { pickTextDocument, saveJsonDocument } from '..';
import { localFiles } from '../../files/localFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a saved file's address holds only what java.net.URI accepts, whatever its title", async () => {
  await saveJsonDocument(`Zoë ${String.fromCharCode(...Array(128).keys()).replace(/\w/g, '')}`, '{}');
  const [uri] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(uri).toMatch(/^file:(%[0-9A-F]{2}|[\w!$&'()*+,./;=@~-])+\.json$/);
});

test.each([
  [100, { kind: 'text', text: '{}' }],
  [1, { kind: 'tooLarge' }],
])("the picker's copy is discarded under a limit of %d bytes", async (maxBytes, picked) => {
  const uri = localFiles.placeOutside('backup.json', new TextEncoder().encode('{}'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri }] } as never);
  expect(await pickTextDocument(maxBytes)).toEqual(picked);
  await expect(localFiles.openOutsideBytes({ uri })).rejects.toThrow('No file');
});
