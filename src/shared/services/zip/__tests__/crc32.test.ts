import fc from 'fast-check';
import * as zlib from 'node:zlib';
import { crc32 } from '../crc32';

test('the checksum is zlib’s, wherever the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), fc.nat(500), (bytes, split) => {
      expect(crc32(bytes.subarray(split), crc32(bytes.subarray(0, split)))).toBe(zlib.crc32(bytes));
    }),
    { seed: 32 },
  );
});
