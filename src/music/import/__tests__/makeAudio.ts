// Writes audio files from the formats' specifications, sharing no code with the readers under test.

export const RATE = 8000;

const text = (value) => Buffer.from(value, 'latin1');
const padded = (body) => (body.length % 2 ? Buffer.concat([body, Buffer.alloc(1)]) : body);

function number(value, size, order = 'BE') {
  const bytes = Buffer.alloc(size);
  bytes[`writeUInt${order}`](value, 0, size);
  return bytes;
}

export const chunk = (id, body, order = 'LE') =>
  Buffer.concat([text(id), number(body.length, 4, order), padded(body)]);

/** A quiet stereo tone, interleaved, whose peak is one negative sample in the right channel near the end. */
export function music({ seconds = 2, peak = 0.5 } = {}) {
  const samples = Array.from(
    { length: Math.round(seconds * RATE) * 2 },
    (_, index) => (peak / 4) * Math.sin(index / 7),
  );
  samples[samples.length - 11] = -peak;
  return samples;
}

function encode(samples, { width, float, order, unsigned }) {
  const bytes = Buffer.alloc(samples.length * width);
  const write = bytes[`write${!float ? 'Int' : width === 4 ? 'Float' : 'Double'}${order}`].bind(bytes);
  const fullScale = 2 ** (width * 8 - 1);
  samples.forEach((sample, index) => {
    if (float) write(sample, index * width);
    else if (unsigned) bytes[index] = Math.round(sample * 128) + 128;
    else write(Math.round(sample * fullScale), index * width, width);
  });
  return bytes;
}

export function wav(samples = music(), options = {}) {
  const {
    width = 2,
    float = false,
    order = 'LE',
    depth = width * 8,
    before = [],
    after = [],
    statedSize,
  } = options;
  const field = (value, size) => number(value, size, order);
  const format = [
    field(options.codec ?? (float ? 3 : 1), 2),
    field(2, 2),
    field(RATE, 4),
    field(RATE * 2 * width, 4),
    field(2 * width, 2),
    field(depth, 2),
  ];
  const data = chunk('data', encode(samples, { width, float, order, unsigned: width === 1 }), order);
  if (statedSize !== undefined) field(statedSize, 4).copy(data, 4);
  const body = Buffer.concat([
    text('WAVE'),
    chunk('fmt ', Buffer.concat(format), order),
    ...before,
    data,
    ...after,
  ]);
  return chunk(order === 'LE' ? 'RIFF' : 'RIFX', body, order);
}

export function aiff(
  samples = music(),
  { width = 2, compression, float, order = 'BE', soundFirst, extra = [] } = {},
) {
  const rate = Buffer.concat([number(16383 + 12, 2), number(RATE * 2 ** 19, 4), Buffer.alloc(4)]);
  const fields = [
    number(2, 2),
    number(samples.length / 2, 4),
    number(width * 8, 2),
    rate,
    text(compression ? `${compression}\0\0` : ''),
  ];
  const sound = Buffer.concat([Buffer.alloc(8), encode(samples, { width, float, order })]);
  const chunks = [chunk('COMM', Buffer.concat(fields), 'BE'), chunk('SSND', sound, 'BE')];
  return chunk(
    'FORM',
    Buffer.concat([
      text(compression ? 'AIFC' : 'AIFF'),
      ...(soundFirst ? chunks.reverse() : chunks),
      ...extra,
    ]),
    'BE',
  );
}

/** An ID3v2.3 tag with UTF-16 text, from frame names to values. */
export function id3(frames) {
  const body = Buffer.concat(
    Object.entries(frames).flatMap(([id, value]) => {
      const content = Buffer.concat([Buffer.of(1), Buffer.from(`\ufeff${value}`, 'utf16le')]);
      return [text(id), number(content.length, 4), Buffer.alloc(2), content];
    }),
  );
  return Buffer.concat([text('ID3\x03\0\0\0\0'), Buffer.of(body.length >> 7, body.length & 0x7f), body]);
}

export const wavInfo = (title) =>
  chunk('LIST', Buffer.concat([text('INFO'), chunk('INAM', Buffer.concat([title, Buffer.alloc(1)]))]));

/** The same bytes every time, with no pattern. */
export function noise(length) {
  let state = 1;
  return Buffer.from(Array.from({ length }, () => (state = (state * 48271) % 2147483647) >> 8));
}
