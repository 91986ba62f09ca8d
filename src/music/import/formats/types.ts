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
  /** For MP3 that keeps to one rate and layout, which can be boosted and cut without decoding. */
  mp3?: Mp3Frames;
}

/** One frame of MP3 or AAC. */
export interface Frame extends Span {
  sampleRate: number;
  channelCount: number;
  /** Samples per channel. */
  length: number;
}

export interface Mp3Frames {
  frames: Frame[];
  read: (frames: Frame[]) => Promise<Uint8Array>;
  /** The four bytes that open the first frame. */
  header: number[];
  /** The samples that the encoder put before the music. */
  skip: number;
  /** Where the frames begin in the file. Null if other bytes lie between them. */
  start: number | null;
}

/** Where a piece of a file lies. */
export interface Span {
  start: number;
  size: number;
}
