import { decodeAudioData } from 'react-native-audio-api';
import { files } from '../../../shared/services/files';
import { openAudio } from '../formats/openAudio';

const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer).swap32();
const box = (type, ...parts) => {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([numbers(body.length + 8), Buffer.from(type), body]);
};

/** One packet of 44.1 kHz stereo AAC, behind `opening`. */
function m4a(opening) {
  const descriptors = [3, 22, 0, 1, 0, 4, 17, 0x40, 0x15, ...Array(11).fill(0), 5, 2, 0x12, 0x10];
  const layout = numbers(0, 1, 0, 0, 0x20010, 0, 44100 * 0x10000);
  const table = [
    box('stsd', numbers(0, 1), box('mp4a', layout, box('esds', numbers(0), descriptors))),
    box('stts', numbers(0, 1, 1, 1024)),
    box('stsc', numbers(0, 1, 1, 1, 1)),
    box('stsz', numbers(0, 0, 1, 16)),
    box('stco', numbers(0, 1, opening.length + 8)),
  ];
  const media = [
    box('mdhd', numbers(0, 0, 0, 44100, 1024, 0)),
    box('hdlr', numbers(0, 0), 'soun', numbers(0, 0, 0), [0]),
    box('minf', box('stbl', ...table)),
  ];
  const track = box('trak', box('tkhd', numbers(0, 0, 0, 1), Buffer.alloc(68)), box('mdia', ...media));
  const header = box('mvhd', numbers(0, 0, 0, 44100, 1024), Buffer.alloc(80));
  return Buffer.concat([opening, box('mdat', Buffer.alloc(16)), box('moov', header, track)]);
}

test.each([
  ['an M4A goes to the decoder whole', box('ftyp', 'M4A ', numbers(0)), [0, 0]],
  ['a QuickTime file goes to the decoder as bare AAC', box('ftyp', 'qt  ', numbers(0)), [0xff, 0xf1]],
  ['a file with no brand goes to the decoder as bare AAC', Buffer.alloc(0), [0xff, 0xf1]],
])('%s', async (_, opening, firstBytes) => {
  const decode = jest.mocked(decodeAudioData);
  decode.mockResolvedValue({ numberOfChannels: 2, getChannelData: () => new Float32Array(1024) } as never);
  await files.write('a.m4a', Uint8Array.from(m4a(opening)));
  const stream = await openAudio(await files.openBytes('a.m4a'));
  for await (const [left] of stream.decode()) expect(left).toHaveLength(1024);
  expect([...new Uint8Array(decode.mock.lastCall?.[0] as ArrayBuffer, 0, 2)]).toEqual(firstBytes);
});
