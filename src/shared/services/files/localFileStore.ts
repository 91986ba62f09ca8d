import { joinBytes } from './joinBytes';
import { missingFileError } from './errors';
import { checkedPath, isDirectlyInside } from './paths';
import type { ByteSource, FileContent, FileStore, OutsideFile } from './types';

interface LocalFileStore extends FileStore {
  /** Every file in app storage, by path. */
  stored: Map<string, Uint8Array>;
  /** Puts a file where a picker or a download would leave it, and gives its address. */
  placeOutside: (name: string, bytes: Uint8Array) => string;
  /** Makes writes fail as on a full disk: all of them, those whose path matches, or (null) none. */
  failWrites: (paths?: RegExp | null) => void;
  reset: () => void;
}

const stored = new Map<string, Uint8Array>();
const outside = new Map<string, Uint8Array>();
let placedCount = 0;
let failingPaths: RegExp | null = null;

function readFrom(place: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = place.get(key);
  if (!bytes) throw missingFileError(key);
  return bytes;
}

const read = (path: string): Uint8Array => readFrom(stored, checkedPath(path));

const readOutside = async (file: OutsideFile): Promise<Uint8Array> =>
  file.blob ? new Uint8Array(await file.blob.arrayBuffer()) : readFrom(outside, file.uri);

async function collect(content: FileContent): Promise<Uint8Array> {
  if (typeof content === 'string') return new TextEncoder().encode(content);
  if (ArrayBuffer.isView(content)) return Uint8Array.from(content);
  const parts: Uint8Array[] = [];
  for await (const part of content) parts.push(part);
  return joinBytes(parts);
}

async function write(path: string, content: FileContent): Promise<void> {
  const bytes = await collect(content);
  if (failingPaths?.test(path)) throw new Error('ENOSPC: no space left on device');
  stored.set(checkedPath(path), bytes);
}

/** App storage in memory, for tests. */
export const localFiles: LocalFileStore = {
  stored,
  write,
  copyIn: async (path, file) => write(path, await readOutside(file)),
  readText: async (path) => new TextDecoder().decode(read(path)),
  readBytes: async (path) => read(path).slice(),
  openBytes: async (path) => bytesInMemory(read(path)),
  openOutsideBytes: async (file) => bytesInMemory(await readOutside(file)),
  discardOutside: async ({ uri = '' }) => void outside.delete(uri),
  lend: async (path) => ({ uri: localFiles.placeOutside(path, read(path)) }),
  async openUri(path) {
    read(path);
    return { uri: `memory:///${path}`, close: () => undefined };
  },
  async openExcerpt(path, head, { start, size }) {
    const excerpt = `excerpts/${(placedCount += 1)}/${path}`;
    await write(excerpt, joinBytes([head, read(path).subarray(start, start + size)]));
    return { uri: `memory:///${excerpt}`, close: () => void stored.delete(excerpt) };
  },
  exists: async (path) => stored.has(checkedPath(path)),
  list: async (folder) => [...stored.keys()].filter((path) => isDirectlyInside(folder, path)),
  remove: async (path) => void stored.delete(checkedPath(path)),
  placeOutside(name, bytes) {
    const uri = `file:///outside/${(placedCount += 1)}/${encodeURIComponent(name)}`;
    outside.set(uri, bytes);
    return uri;
  },
  failWrites(paths = /./) {
    failingPaths = paths;
  },
  reset() {
    stored.clear();
    outside.clear();
    failingPaths = null;
  },
};

function bytesInMemory(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
  };
}
