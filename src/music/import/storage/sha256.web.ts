import { sha256 as sha256InScript } from '@noble/hashes/sha2';

export async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
  // A browser withholds its own, far faster one from a page served over plain HTTP on the local network.
  if (!isSecureContext) return sha256InScript(bytes);
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
}
