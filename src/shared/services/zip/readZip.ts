import { unzipRaw, type ZipEntry } from 'unzipit';
import { joinBytes, type ByteSource } from '../files';
import { crc32 } from './crc32';
import './inflateStream';

const PIECE_BYTES = 1024 ** 2;
/** Limits the central directory, which is read in one piece. A wedding file's is far smaller. */
const LONGEST_READ_BYTES = 16 * 1024 ** 2;
const METHODS = { stored: 0, deflated: 8 };

export interface ZippedFile {
  name: string;
  size: number;
  /** False if it is encrypted, or compressed with anything but deflate. */
  isReadable: boolean;
  /** Rejects if the file is not exactly `size` long, or fails its checksum. A caller with a stronger check can skip that. */
  pieces: (options?: { skipsChecksum: boolean }) => AsyncIterable<Uint8Array>;
  /** All of a small file. */
  bytes: () => Promise<Uint8Array>;
}

async function* piecesOf(entry: ZipEntry, skipsChecksum = false): AsyncIterable<Uint8Array> {
  const reader = (await entry.stream({ chunkSize: PIECE_BYTES })).getReader();
  // The library reads the checksum, but neither checks it nor makes it public.
  const listed: { crc32: number } = entry['_rawEntry'];
  let checksum = 0;
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      if (!skipsChecksum) checksum = crc32(next.value, checksum);
      yield next.value;
    }
    if (!skipsChecksum && checksum !== listed.crc32) throw new Error('The checksum is wrong');
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}

export async function startsAsZip(source: ByteSource): Promise<boolean> {
  return String.fromCharCode(...(await source.read(0, 2))) === 'PK';
}

/** The files in a zip's central directory. Rejects if that is missing or damaged. */
export async function readZip(source: ByteSource): Promise<ZippedFile[]> {
  const { entries } = await unzipRaw({
    getLength: async () => source.size,
    async read(start, length) {
      if (length > LONGEST_READ_BYTES) throw new Error('The list of files is too long');
      return (await source.read(start, length)) as Uint8Array<ArrayBuffer>;
    },
  });
  return entries.map((entry) => ({
    name: entry.name,
    size: entry.size,
    isReadable: !entry.encrypted && Object.values(METHODS).includes(entry.compressionMethod),
    pieces: (options) => piecesOf(entry, options?.skipsChecksum),
    async bytes() {
      const pieces: Uint8Array[] = [];
      for await (const piece of piecesOf(entry)) pieces.push(piece);
      return joinBytes(pieces);
    },
  }));
}
