/** A file from outside app storage: picked, downloaded or bundled. A browser may hand over its Blob. */
export type OutsideFile = { uri: string; blob?: undefined } | { blob: Blob; uri?: undefined };

/** Reads a file of any size piece by piece. A read past the end comes back short. */
export interface ByteSource {
  size: number;
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** Text, bytes, or the pieces of a file too large to hold at once. */
export type FileContent = string | Uint8Array | AsyncIterable<Uint8Array>;

export interface OpenedUri {
  uri: string;
  close: () => void;
}

/** App storage, by relative path ("audio/ab12.mp3"). Reading a file that is not there rejects. */
export interface FileStore {
  /** Atomic: a reader finds the old content or the new, and a failed write leaves nothing behind. */
  write: (path: string, content: FileContent) => Promise<void>;
  /** Atomic, like `write`. */
  copyIn: (path: string, file: OutsideFile) => Promise<void>;
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  openBytes: (path: string) => Promise<ByteSource>;
  openOutsideBytes: (file: OutsideFile) => Promise<ByteSource>;
  /** Deletes the temporary copy that a picker or a download left in the cache. Any other file is left alone. */
  discardOutside: (file: OutsideFile) => Promise<void>;
  /** Presents a stored file as an `OutsideFile`, without copying it. It is valid until the file is removed. */
  lend: (path: string) => Promise<OutsideFile>;
  /** An address that a player or the share sheet can use until it is closed. */
  openUri: (path: string) => Promise<OpenedUri>;
  /** As `openUri`, for `head` followed by one span of the file. */
  openExcerpt: (path: string, head: Uint8Array, span: { start: number; size: number }) => Promise<OpenedUri>;
  exists: (path: string) => Promise<boolean>;
  /** The paths of the files directly inside a folder. */
  list: (folder: string) => Promise<string[]>;
  /** Removing a file that is not there succeeds. */
  remove: (path: string) => Promise<void>;
}
