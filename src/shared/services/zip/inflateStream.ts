import { Inflate } from 'fflate';

/**
 * A polyfill of `DecompressionStream` for Hermes. It handles only raw deflate, which is all that the zip reader
 * needs.
 */
function InflateStream(): TransformStream<Uint8Array, Uint8Array> {
  const inflate = new Inflate();
  return new TransformStream({
    start: (output) => void (inflate.ondata = (bytes) => output.enqueue(bytes)),
    transform: (bytes) => inflate.push(bytes),
    flush: () => inflate.push(new Uint8Array(0), true),
  });
}

if (typeof DecompressionStream === 'undefined') Reflect.set(globalThis, 'DecompressionStream', InflateStream);
