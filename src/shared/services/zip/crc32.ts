const POLYNOMIAL = 0xedb88320;

const BYTE_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  return crc;
});
const shiftByte = (crc: number): number => (crc >>> 8) ^ BYTE_TABLE[crc & 0xff]!;
const HIGH_TABLE = Int32Array.from({ length: 2 ** 16 }, (_, half) => shiftByte(shiftByte(half)));
const LOW_TABLE = HIGH_TABLE.map((crc) => shiftByte(shiftByte(crc)));

/**
 * CRC-32, continued from `previous`. Hermes has no JIT, so this takes four bytes a step, with a table for each half
 * of the word. Libraries that take one byte a step are two to six times slower there.
 */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);
  const low = LOW_TABLE;
  const high = HIGH_TABLE;
  let crc = ~previous;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index]!;
    crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = shiftByte(crc ^ byte);
  return ~crc >>> 0;
}
