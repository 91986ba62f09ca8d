import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import { missingFileError } from './errors';
import { checkedPath, isDirectlyInside } from './paths';
import type { ByteSource, FileContent, FileStore, OutsideFile } from './types';

/** Safari plays a Blob only if it has a type. */
const MEDIA_TYPES: Record<string, string | undefined> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  wav: 'audio/wav',
};

const database = createStore('wedding-music-files', 'files-v1');

const find = async (path: string): Promise<Blob | undefined> => get<Blob>(checkedPath(path), database);

async function findExisting(path: string): Promise<Blob> {
  const blob = await find(path);
  if (!blob) throw missingFileError(path);
  return blob;
}

async function put(path: string, blob: Blob): Promise<void> {
  await set(checkedPath(path), blob, database);
  // Otherwise a browser short of space may clear the music.
  void navigator.storage?.persist?.();
}

async function toBlob(content: FileContent): Promise<Blob> {
  if (typeof content === 'string' || ArrayBuffer.isView(content)) return new Blob([content as BlobPart]);
  const parts: Blob[] = [];
  for await (const part of content) parts.push(new Blob([part as BlobPart]));
  return new Blob(parts);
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

export const files: FileStore = {
  write: async (path, content) => put(path, await toBlob(content)),
  // Slicing drops the type that the browser guessed from the file's name.
  copyIn: async (path, file) => put(path, (await fetchOutside(file)).slice()),
  readText: async (path) => (await findExisting(path)).text(),
  readBytes: async (path) => new Uint8Array(await (await findExisting(path)).arrayBuffer()),
  openBytes: async (path) => bytesOf(await findExisting(path)),
  openOutsideBytes: async (file) => bytesOf(await fetchOutside(file)),
  discardOutside: async () => undefined,
  async openUri(path) {
    const blob = await findExisting(path);
    const uri = URL.createObjectURL(blob.slice(0, blob.size, MEDIA_TYPES[path.split('.').pop() ?? '']));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  exists: async (path) => (await find(path)) !== undefined,
  async list(folder) {
    const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    const paths = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
    return paths.map(String).filter((path) => isDirectlyInside(folder, path));
  },
  remove: async (path) => del(checkedPath(path), database),
};
