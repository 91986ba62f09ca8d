import { Zip, ZipPassThrough } from 'fflate';
import { files } from '../files';

const PIECE_BYTES = 1024 ** 2;
/** Info-ZIP takes the names in a zip from DOS, the default, for a DOS code page, even when they are marked UTF-8. */
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/** Text, or a file in app storage. */
export type ZipMember = { name: string; text: string } | { name: string; path: string };

/**
 * A zip in pieces, with nothing compressed, since music hardly shrinks. Where a stored file is a Blob, its pieces
 * are slices of that, so a browser holds none of the music in memory. `onPiece` may reject to stop the work.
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
    const entry = Object.assign(new ZipPassThrough(member.name), UNIX_FILE);
    zip.add(entry);
    if ('path' in member) {
      const file = await files.lend(member.path);
      const source = await files.openOutsideBytes(file);
      for (let start = 0; start < source.size; start += PIECE_BYTES) {
        const piece = await source.read(start, PIECE_BYTES);
        const slice = file.blob?.slice(start, start + piece.length);
        entry.push(piece);
        yield* written.splice(0).map((bytes) => (bytes === piece && slice ? slice : bytes));
        await onPiece(piece.length);
      }
    }
    entry.push(new TextEncoder().encode('text' in member ? member.text : ''), true);
  }
  zip.end();
  yield* written;
}
