import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { joinBytes, type ByteSource } from '../files';
import type { Checkpoint } from './pacing';

const PIECE_BYTES = 2 * 1024 ** 2;
const HASH_BYTES = 16;

const sha256 = async (bytes: Uint8Array): Promise<Uint8Array> =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));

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
