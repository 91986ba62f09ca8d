/** One array of samples per channel, with full scale at 1. */
export type Samples = Float32Array[];

/** The audio inside a file, whatever its format. */
export interface AudioStream {
  /** By content, whatever the file was called. */
  extension: 'mp3' | 'm4a' | 'aac' | 'wav' | 'aif';
  sampleRate: number;
  channelCount: number;
  /** Samples per channel, as far as is known before decoding. */
  length: number;
  /** How the players of every platform cope with the file itself. `roughly`: they may misjudge length, seeks or level. */
  plays: 'exactly' | 'roughly' | 'never';
  /** Decodes from the start, a bounded slice at a time. */
  decode: () => AsyncIterable<Samples>;
}

/** Where a piece of a file lies. */
export interface Span {
  start: number;
  size: number;
}
