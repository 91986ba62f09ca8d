import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeAudioData } from 'react-native-audio-api';
import { findFfmpeg } from '../../../../scripts/support/programs';
import { files } from '../../../shared/services/files';
import { openAudio } from '../formats/openAudio';

const folder = mkdtempSync(join(tmpdir(), 'wedding-lossless-'));
afterAll(() => rmSync(folder, { recursive: true }));

const ffmpeg = (args) =>
  execFileSync(findFfmpeg(), `-v error -y ${args}`.split(' '), { cwd: folder, maxBuffer: Infinity });
const channelOf = (name, channel) => ffmpeg(`-i ${name} -af pan=mono|c0=c${channel} -f f32le -`);

/** react-native-audio-api hands whatever starts with an `ftyp` box to FFmpeg. */
async function decodeAsPhone(buffer) {
  expect(Buffer.from(buffer, 4, 4).toString()).toBe('ftyp');
  writeFileSync(join(folder, 'slice.m4a'), Buffer.from(buffer));
  const channels = [0, 1].map(
    (index) => new Float32Array(new Uint8Array(channelOf('slice.m4a', index)).buffer),
  );
  return { numberOfChannels: 2, getChannelData: (index) => channels[index] };
}

(findFfmpeg() ? test : test.skip).each([
  ['16-bit M4A', '-ar 44100 -sample_fmt s16p -f ipod'],
  ['24-bit QuickTime', '-ar 48000 -sample_fmt s32p -f mov'],
])('the system decodes Apple Lossless in slices, sample for sample: %s', async (_, format) => {
  ffmpeg(`-f lavfi -i aevalsrc=random(0)/2|sin(900*t)/3:d=7 -c:a alac -bitexact ${format} song`);
  decodeAudioData.mockClear().mockImplementation(decodeAsPhone);
  await files.write('song.m4a', new Uint8Array(readFileSync(join(folder, 'song'))));
  const slices = [];
  for await (const slice of (await openAudio(await files.openBytes('song.m4a'))).decode()) slices.push(slice);
  expect(decodeAudioData).toHaveBeenCalledTimes(2);
  for (const index of [0, 1]) {
    const parts = slices.map(({ [index]: part }) =>
      Buffer.from(part.buffer, part.byteOffset, part.byteLength),
    );
    expect(Buffer.concat(parts).equals(channelOf('song', index))).toBe(true);
  }
});
