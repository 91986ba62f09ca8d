import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import { playableUri } from '../offline-app/blobRelay';
import { isStorageFull, missingFileError } from './errors';
import { checkedPath, isDirectlyInside } from './paths';
import type { ByteSource, FileStore, OpenedUri, OutsideFile } from './types';

/** Safari plays a Blob only if it has a type. */
const MEDIA_TYPES: Record<string, string | undefined> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  wav: 'audio/wav',
};

const SECTION_BYTES = 64 * 1024 ** 2;

const database = createStore('wedding-music-files', 'files-v1');

async function findExisting(path: string): Promise<Blob> {
  const stored = await get<Blob | ArrayBuffer>(checkedPath(path), database);
  if (!stored) throw missingFileError(path);
  return stored instanceof Blob ? stored : new Blob([stored]);
}

async function put(path: string, blob: Blob): Promise<void> {
  await set(checkedPath(path), blob, database).catch(async (error: unknown) => {
    if (isStorageFull(error)) throw error;
    // A private WebKit window can store an ArrayBuffer but not a Blob.
    await set(path, await blob.arrayBuffer(), database);
  });
  // Otherwise a browser short of space may clear the music.
  void navigator.storage?.persist?.();
}

/**
 * A new Blob is held in memory, but one read from IndexedDB stays on disk. So a long file is stored in sections,
 * which are then joined.
 */
async function writeParts(path: string, parts: AsyncIterable<Uint8Array>): Promise<void> {
  const storedSections: Blob[] = [];
  const sectionPath = (index: number): string => `${path}.section-${index}`;
  let section = new Blob();
  try {
    for await (const part of parts) {
      section = new Blob([section, part as BlobPart]);
      if (section.size < SECTION_BYTES) continue;
      await put(sectionPath(storedSections.length), section);
      storedSections.push(await findExisting(sectionPath(storedSections.length)));
      section = new Blob();
    }
    await put(path, new Blob([...storedSections, section]));
  } finally {
    await Promise.all(storedSections.map((_, index) => del(sectionPath(index), database)));
  }
}

async function fetchOutside(file: OutsideFile): Promise<Blob> {
  if (file.blob) return file.blob;
  const response = await fetch(file.uri);
  if (!response.ok) throw missingFileError(file.uri);
  return response.blob();
}

const bytesOf = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
});

function openBlob(path: string, blob: Blob): OpenedUri {
  const uri = URL.createObjectURL(blob.slice(0, blob.size, MEDIA_TYPES[path.split('.').pop() ?? '']));
  return { uri: playableUri(uri), close: () => URL.revokeObjectURL(uri) };
}

export const files: FileStore = {
  write: async (path, content) =>
    typeof content === 'string' || ArrayBuffer.isView(content)
      ? put(path, new Blob([content as BlobPart]))
      : writeParts(path, content),
  // Slicing drops the type that the browser guessed from the file's name.
  copyIn: async (path, file) => put(path, (await fetchOutside(file)).slice()),
  readText: async (path) => (await findExisting(path)).text(),
  readBytes: async (path) => new Uint8Array(await (await findExisting(path)).arrayBuffer()),
  openBytes: async (path) => bytesOf(await findExisting(path)),
  openOutsideBytes: async (file) => bytesOf(await fetchOutside(file)),
  discardOutside: async () => undefined,
  lend: async (path) => ({ blob: await findExisting(path) }),
  openUri: async (path) => openBlob(path, await findExisting(path)),
  openExcerpt: async (path, head, { start, size }) =>
    openBlob(path, new Blob([head as BlobPart, (await findExisting(path)).slice(start, start + size)])),
  exists: async (path) =>
    (await database('readonly', (store) => promisifyRequest(store.count(checkedPath(path))))) > 0,
  async list(folder) {
    const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    const paths = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
    return paths.map(String).filter((path) => isDirectlyInside(folder, path));
  },
  remove: async (path) => del(checkedPath(path), database),
};
