import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { missingFileError } from './errors';
import { checkedPath } from './paths';
import type { ByteSource, FileContent, FileStore, OutsideFile } from './types';

/**
 * The suffix of a finished file that is about to replace another. A move deletes its target first, so if the app is
 * killed in between, `locate` completes the move.
 */
const REPLACEMENT_SUFFIX = '~new';
const PIECE_BYTES = 1024 ** 2;
let draftCount = 0;

function locate(path: string): File {
  const file = new File(Paths.document, checkedPath(path));
  if (!file.exists) {
    const replacement = new File(Paths.document, path + REPLACEMENT_SUFFIX);
    if (replacement.exists) replacement.moveSync(file);
  }
  return file;
}

function locateExisting(path: string): File {
  const file = locate(path);
  if (!file.exists) throw missingFileError(path);
  return file;
}

function locateOutside({ uri }: OutsideFile): File {
  if (uri === undefined) throw new Error('A phone reads outside files by their address');
  return new File(uri);
}

/**
 * Whether this is a temporary copy that the app may delete: the picker's, or the one that iOS puts in Inbox. It
 * matches anywhere in the URI, since iOS may add /private at the start.
 */
const isTemporaryCopy = ({ uri }: File): boolean =>
  [Paths.cache, new Directory(Paths.document, 'Inbox')].some((folder) =>
    uri.includes(folder.uri.replace('file://', '')),
  );

/** Local copies of Android's `content:` files, by URI. */
const fetched = new Map<string, Promise<File>>();

/** A `content:` file on Android may be a stream that cannot seek, so it is copied once, off the main thread. */
async function fetchOutside(outside: OutsideFile): Promise<File> {
  const file = locateOutside(outside);
  if (!file.uri.startsWith('content:')) return file;
  async function copy(): Promise<File> {
    const draft = newDraft();
    try {
      // `File.copy` trusts the source's size, which is 0 for a pipe. This reads the stream to its end.
      await copyAsync({ from: file.uri, to: draft.uri });
      return draft;
    } catch (error) {
      fetched.delete(file.uri);
      discard(draft);
      throw error;
    }
  }
  if (!fetched.has(file.uri)) fetched.set(file.uri, copy());
  return fetched.get(file.uri)!;
}

function newDraft(extension = ''): File {
  const drafts = new Directory(Paths.document, '.drafts');
  // Whatever is there at the first write was left by a run that was killed.
  if (draftCount === 0 && drafts.exists) drafts.delete();
  drafts.create({ idempotent: true });
  draftCount += 1;
  return new File(drafts, `${draftCount}${extension}`);
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

async function writeAtomically(path: string, fill: (draft: File) => Promise<void>): Promise<void> {
  const target = locate(path);
  const draft = newDraft();
  const draftUri = draft.uri;
  try {
    await fill(draft);
    target.parentDirectory.create({ idempotent: true, intermediates: true });
    draft.moveSync(new File(Paths.document, path + REPLACEMENT_SUFFIX), { overwrite: true });
    new File(Paths.document, path + REPLACEMENT_SUFFIX).moveSync(target, { overwrite: true });
  } finally {
    discard(new File(draftUri));
  }
}

async function fillWith(draft: File, content: FileContent): Promise<void> {
  draft.create();
  if (typeof content === 'string' || ArrayBuffer.isView(content)) return draft.write(content);
  const handle = draft.open(FileMode.WriteOnly);
  try {
    for await (const part of content) handle.writeBytes(part);
  } finally {
    handle.close();
  }
}

/**
 * Yields to the event loop, since file handles are synchronous and could hold up a fade. It awaits a file read, not
 * a timer, because timers stop on a locked Android.
 */
async function yieldToEventLoop(): Promise<void> {
  const empty = new File(Paths.cache, 'empty');
  if (!empty.exists) empty.create();
  await empty.text();
}

function bytesOf(file: File): ByteSource {
  const { size } = file;
  return {
    size,
    async read(start, length) {
      if (start >= size || length <= 0) return new Uint8Array(0);
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.min(length, size - start));
      } finally {
        handle.close();
      }
    },
  };
}

export const files: FileStore = {
  write: (path, content) => writeAtomically(path, (draft) => fillWith(draft, content)),
  copyIn: (path, file) => writeAtomically(path, async (draft) => (await fetchOutside(file)).copy(draft)),
  readText: async (path) => locateExisting(path).text(),
  readBytes: async (path) => locateExisting(path).bytes(),
  openBytes: async (path) => bytesOf(locateExisting(path)),
  async openOutsideBytes(outside) {
    const file = await fetchOutside(outside);
    if (!file.exists) throw missingFileError(file.uri);
    return bytesOf(file);
  },
  async discardOutside(outside) {
    const file = locateOutside(outside);
    const copying = fetched.get(file.uri);
    fetched.delete(file.uri);
    if (copying) discard(await copying);
    else if (isTemporaryCopy(file)) discard(file);
  },
  lend: async (path) => ({ uri: locateExisting(path).uri }),
  openUri: async (path) => ({ uri: locateExisting(path).uri, close: () => undefined }),
  async openExcerpt(path, head, { start, size }) {
    const { read } = bytesOf(locateExisting(path));
    async function* pieces(): AsyncIterable<Uint8Array> {
      yield head;
      for (let done = 0; done < size; done += PIECE_BYTES) {
        yield await read(start + done, Math.min(PIECE_BYTES, size - done));
        await yieldToEventLoop();
      }
    }
    // iOS tells a file's format by its extension.
    const excerpt = newDraft(path.slice(path.lastIndexOf('.')));
    try {
      await fillWith(excerpt, pieces());
    } catch (error) {
      discard(excerpt);
      throw error;
    }
    return { uri: excerpt.uri, close: () => discard(excerpt) };
  },
  exists: async (path) => locate(path).exists,
  async list(folder) {
    const directory = new Directory(Paths.document, checkedPath(folder));
    if (!directory.exists) return [];
    const entries = directory.list().filter((entry) => entry instanceof File);
    return [...new Set(entries.map(({ name }) => `${folder}/${name.replace(REPLACEMENT_SUFFIX, '')}`))];
  },
  async remove(path) {
    [locate(path), new File(Paths.document, path + REPLACEMENT_SUFFIX)].forEach(discard);
  },
};
