import { joinBytes, type ByteSource } from '../../../shared/services/files';
import type { Checkpoint } from '../pacing';
import { sha256 } from './sha256';

const PIECE_BYTES = 2 * 1024 ** 2;
const HASH_BYTES = 16;

/** 32 hex digits. The platform hashes only whole buffers, so this is the hash of the pieces' hashes. */
export async function contentHash(source: ByteSource, checkpoint: Checkpoint): Promise<string> {
  const hashes: Uint8Array[] = [];
  for (let start = 0; start < source.size; start += PIECE_BYTES) {
    await checkpoint(start / source.size);
    hashes.push(await sha256(await source.read(start, PIECE_BYTES)));
  }
  const hash = (await sha256(joinBytes(hashes))).subarray(0, HASH_BYTES);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
