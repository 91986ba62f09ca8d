// The two loops that touch every sample. Phones interpret them, so they use locals and plain indexing only.

/** The largest absolute value from `start` up to `end`. */
export function peakBetween(samples: Float32Array, start: number, end: number): number {
  let highest = 0;
  let lowest = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index]!;
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
}

/** Interleaved 16-bit samples, multiplied by `amplitude`, which must not take any past full scale. */
export function toPcm16(channels: Float32Array[], amplitude: number): Uint8Array {
  const stride = channels.length;
  const length = channels[0]?.length ?? 0;
  const output = new Int16Array(length * stride);
  const scale = amplitude * 32767;
  for (let channel = 0; channel < stride; channel++) {
    const samples = channels[channel]!;
    // Storing truncates and wraps at 65536, so this offset rounds to the nearest without a call.
    for (let index = 0, slot = channel; index < length; index++, slot += stride)
      output[slot] = samples[index]! * scale + 65536.5;
  }
  return new Uint8Array(output.buffer);
}
