import { LIMITS } from '../../../domain/wedding/limits';
import { files } from '../../../shared/services/files';
import { newId } from '../../../shared/utils/newId';
import { createCheckpoint } from '../pacing';
import { refuseAsDamaged, Refusal } from '../refusal';
import type { IncomingFile, SongFile } from '../types';

export const UNPACKING_FOLDER = 'unpacking';

async function* paced(pieces: AsyncIterable<Uint8Array>, signal?: AbortSignal): AsyncIterable<Uint8Array> {
  const checkpoint = createCheckpoint({ signal });
  try {
    for await (const piece of pieces) {
      await checkpoint();
      yield piece;
    }
  } catch (error) {
    refuseAsDamaged(error);
  }
}

/** Calls `read` with the file. A zipped song is first unpacked to a temporary file, which is removed afterwards. */
export async function withUnzipped<Result>(
  file: SongFile,
  read: (file: IncomingFile) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (!('zipped' in file)) return read(file);
  if (file.zipped.size > LIMITS.audioFileBytes) throw new Refusal('tooLarge');
  const path = `${UNPACKING_FOLDER}/${newId()}`;
  try {
    // A wedding file's song skips the CRC, since import checks its content hash.
    await files.write(path, paced(file.zipped.pieces({ skipsChecksum: !!file.sent }), signal));
    return await read({ ...(await files.lend(path)), name: file.name, sent: file.sent });
  } finally {
    await files.remove(path).catch(() => undefined);
  }
}
