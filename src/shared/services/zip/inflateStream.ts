import { Inflate } from 'fflate';

/** Hermes has Expo's streams but no `DecompressionStream`, of which the zip reader needs raw deflate alone. */
function InflateStream(): TransformStream<Uint8Array, Uint8Array> {
  const inflate = new Inflate();
  return new TransformStream({
    start: (output) => void (inflate.ondata = (bytes) => output.enqueue(bytes)),
    transform: (bytes) => inflate.push(bytes),
    flush: () => inflate.push(new Uint8Array(0), true),
  });
}

if (typeof DecompressionStream === 'undefined') Reflect.set(globalThis, 'DecompressionStream', InflateStream);
