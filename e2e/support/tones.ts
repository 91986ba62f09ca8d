import { readFileSync } from 'node:fs';
import { createEncoder } from 'wasm-media-encoders';

const RATE = 48_000;
const WAV_HEADER_BYTES = 44;
/** An MP3's tone swells in and out over this long, or the encoder would overshoot at its edges. */
const EDGE_SAMPLES = RATE / 200;
/** At this bit rate the encoder keeps the level; below it, it lowers it. */
const MP3_KBITS = 320;

export interface Tone {
  /** The file's name without its extension, and so the track's title. */
  title: string;
  seconds: number;
  hz?: number;
  peakDbfs?: number;
  /** The pitch of the second half, so that a loop's seam can be heard. */
  endHz?: number;
  rate?: number;
  /** For WAV only. */
  channels?: number;
}

/** The shape that Playwright's file chooser takes. */
export interface ToneFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function sine(
  { seconds, hz = 1000, endHz = hz, peakDbfs = -6, rate = RATE }: Tone,
  edgeSamples = 0,
): Float32Array {
  const samples = new Float32Array(Math.round(seconds * rate));
  const peak = 10 ** (peakDbfs / 20);
  return samples.map((_, index) => {
    const edge = Math.min(1, (index + 1) / edgeSamples, (samples.length - index) / edgeSamples);
    return peak * edge * Math.sin((2 * Math.PI * (index < samples.length / 2 ? hz : endHz) * index) / rate);
  });
}

/** 16-bit, and mono unless told otherwise. */
export function wavFile(tone: Pick<Tone, 'title' | 'rate' | 'channels'>, samples: Float32Array): ToneFile {
  const { rate = RATE, channels = 1 } = tone;
  const frames = new Int16Array(samples.length * channels);
  const pcm = Buffer.from(
    frames.map((_, at) => Math.round(samples[Math.floor(at / channels)] * 32767)).buffer,
  );
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * channels * 2, 28); // bytes a second
  header.writeUInt16LE(channels * 2, 32); // bytes a frame
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return { name: `${tone.title}.wav`, mimeType: 'audio/wav', buffer: Buffer.concat([header, pcm]) };
}

export const wavTone = (tone: Tone): ToneFile => wavFile(tone, sine(tone));

/** From the file, because the package's own loader uses `fetch`, which jest-expo replaces. */
export const newMp3Encoder = () =>
  createEncoder('audio/mpeg', readFileSync(require.resolve('wasm-media-encoders/wasm/mp3')));

/** Constant bit rate, mono. The encoder pads it with about 25 ms of silence at each end. */
export async function mp3Tone(tone: Tone): Promise<ToneFile> {
  const encoder = await newMp3Encoder();
  encoder.configure({ sampleRate: tone.rate ?? RATE, channels: 1, bitrate: MP3_KBITS });
  const body = Buffer.from(encoder.encode([sine(tone, EDGE_SAMPLES)]));
  return {
    name: `${tone.title}.mp3`,
    mimeType: 'audio/mpeg',
    buffer: Buffer.concat([body, encoder.finalize()]),
  };
}
