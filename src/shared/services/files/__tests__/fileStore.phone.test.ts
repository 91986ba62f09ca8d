// The phone's own store, over the in-memory native module that expo-file-system ships for tests.
import { Directory, File, Paths } from 'expo-file-system';
import { isStorageFull } from '../errors';

const { files } = jest.requireActual('../fileStore');

async function* parts(...pieces) {
  for (const piece of pieces) {
    if (piece instanceof Error) throw piece;
    yield Uint8Array.from(piece);
  }
}

test('text is written, replaced, listed and removed', async () => {
  await files.write('notes/a.json', 'old');
  await files.write('notes/a.json', 'nëw');
  expect(await files.readText('notes/a.json')).toBe('nëw');
  expect(await files.list('notes')).toEqual(['notes/a.json']);
  await files.remove('notes/a.json');
  await files.remove('notes/a.json');
  expect(await files.exists('notes/a.json')).toBe(false);
  await expect(files.openUri('notes/a.json')).rejects.toThrow('No file at notes/a.json');
});

test('a file written in parts is read back in pieces', async () => {
  await files.write('parts/a.bin', parts([1, 2], [3, 4, 5]));
  const source = await files.openBytes('parts/a.bin');
  expect([...(await source.read(1, 3))]).toEqual([2, 3, 4]);
  expect([...(await source.read(4, 9))]).toEqual([5]);
});

test('an excerpt is a file of the same kind until it is closed', async () => {
  await files.write('parts/a.mp3', parts([1, 2, 3, 4, 5]));
  const { uri, close } = await files.openExcerpt('parts/a.mp3', Uint8Array.of(9), { start: 1, size: 3 });
  expect([uri.slice(-4), ...(await new File(uri).bytes())]).toEqual(['.mp3', 9, 2, 3, 4]);
  close();
  expect(new File(uri).exists).toBe(false);
});

test('a write that fails keeps the old content and leaves no draft', async () => {
  await files.write('full/a.bin', 'old');
  const error = await files
    .write('full/a.bin', parts([1], new Error('write failed: ENOSPC')))
    .catch((cause) => cause);
  expect(isStorageFull(error)).toBe(true);
  expect(await files.readText('full/a.bin')).toBe('old');
  expect(new Directory(Paths.document, '.drafts').list()).toEqual([]);
});

test('a replacement that was interrupted is finished by the next read', async () => {
  await files.write('killed/a.json', 'new');
  new File(Paths.document, 'killed/a.json').moveSync(new File(Paths.document, 'killed/a.json~new'));
  expect(await files.list('killed')).toEqual(['killed/a.json']);
  expect(await files.readText('killed/a.json')).toBe('new');
});

test('a picked file is copied in, and only a copy in the cache is discarded', async () => {
  const [cached, own] = [new File(Paths.cache, 'picked.mp3'), new File(Paths.document, 'own.mp3')];
  for (const file of [cached, own]) file.write('music');
  await files.copyIn('picked/a.mp3', { uri: cached.uri });
  for (const { uri } of [cached, own]) await files.discardOutside({ uri });
  expect([await files.readText('picked/a.mp3'), cached.exists, own.exists]).toEqual(['music', false, true]);
});

test.each(['../a', '/a', 'a/../../b', 'file:///a', ''])('the path "%s" is refused', async (path) => {
  await expect(files.write(path, 'x')).rejects.toThrow('Not a path in app storage');
});

test("AsyncStorage's own words on Android count as a full disk", () => {
  expect(isStorageFull(new Error('database or disk is full (code 13 SQLITE_FULL)'))).toBe(true);
});
