import { Zip, type ZipInputFile } from 'fflate';
import { files } from '../files';
import { crc32 } from './crc32';

const PIECE_BYTES = 1024 ** 2;
/**
 * Marks entries as made on Unix. With the default, DOS, Info-ZIP reads names in a DOS code page even if they are
 * flagged as UTF-8.
 */
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/** Text, or a file in app storage. */
export type ZipMember = { name: string; text: string } | { name: string; path: string };

/** Like fflate's `ZipPassThrough`, with a faster checksum. Returns the function that appends data to the entry. */
function addEntry(zip: Zip, filename: string): (piece: Uint8Array, isLast?: boolean) => void {
  const entry: ZipInputFile = { filename, size: 0, crc: 0, compression: 0, ...UNIX_FILE };
  zip.add(entry);
  return (piece, isLast = false) => {
    entry.size += piece.length;
    entry.crc = crc32(piece, entry.crc);
    entry.ondata?.(null, piece as Uint8Array<ArrayBuffer>, isLast);
  };
}

/**
 * Streams a zip, uncompressed since music hardly shrinks. In a browser the pieces are slices of the stored Blobs,
 * so the music is not kept in memory. `onPiece` may reject to stop the work.
 */
export async function* writeZip(
  members: ZipMember[],
  onPiece: (bytes: number) => Promise<void>,
): AsyncIterable<Uint8Array | Blob> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written.push(bytes);
  });
  for (const member of members) {
    const push = addEntry(zip, member.name);
    if ('path' in member) {
      const file = await files.lend(member.path);
      const source = await files.openOutsideBytes(file);
      for (let start = 0; start < source.size; start += PIECE_BYTES) {
        const piece = await source.read(start, PIECE_BYTES);
        const slice = file.blob?.slice(start, start + piece.length);
        push(piece);
        yield* written.splice(0).map((bytes) => (bytes === piece && slice ? slice : bytes));
        await onPiece(piece.length);
      }
    }
    push(new TextEncoder().encode('text' in member ? member.text : ''), true);
  }
  zip.end();
  yield* written;
}
