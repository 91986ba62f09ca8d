import * as fc from 'fast-check';
import { mp3Tone } from '../../../../e2e/support/tones';
import { gainKind, heardGainDb } from '../../../domain/audio/gain';
import { aTrack } from '../../../__tests__/support/fixtures';
import { AudioManager, decodeAudioData } from '../../../__tests__/support/nativeDecoder';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { checkTrackAudio, openTrackAudio, readTrackWaveform } from '../../track-audio';
import { readTrackPlace } from '..';
import { openAudio } from '../formats/openAudio';
import { DecoderUnavailable } from '../refusal';
import { heard, importBytes, importTrack, peakDbfs, storedPaths } from './importing';
import { aiff, chunk, id3, music, noise, RATE, wav, wavInfo } from './makeAudio';

const mp3 = async (tone) => (await mp3Tone({ title: 'Tone', seconds: 3, ...tone })).buffer;

beforeEach(() => localFiles.reset());

describe('uncompressed audio', () => {
  const odd = [Buffer.from('note\x03\0\0\0abc', 'latin1')];
  test.each([
    ['8-bit WAV', wav(music(), { width: 1 })],
    ['16-bit WAV', wav()],
    ['20-bit WAV in 24', wav(music(), { width: 3, depth: 20 })],
    ['32-bit WAV', wav(music(), { width: 4 })],
    ['64-bit float WAV', wav(music(), { width: 8, float: true })],
    ['big-endian WAV', wav(music(), { width: 3, order: 'BE' })],
    ['WAV whose size was never filled in', wav(music(), { statedSize: 0 })],
    ['WAV written to a pipe', wav(music(), { statedSize: 0xffffffff })],
    ['WAV with a chunk of odd size', wav(music(), { before: [chunk('note', Buffer.from('abc'))] })],
    ['WAV with an unpadded chunk', wav(music(), { before: odd })],
    ['WAV with a loud-looking chunk after the audio', wav(music(), { after: [chunk('pict', noise(4000))] })],
    ['WAV behind an ID3 tag', Buffer.concat([id3({ TIT2: 'Air' }), wav()])],
    ['8-bit AIFF', aiff(music(), { width: 1 })],
    ['24-bit AIFF', aiff(music(), { width: 3 })],
    ['AIFF with its sound before its header', aiff(music(), { soundFirst: true })],
    ['little-endian AIFF-C', aiff(music(), { compression: 'sowt', order: 'LE' })],
    ['float AIFF-C', aiff(music(), { compression: 'FL32', width: 4, float: true })],
  ])('%s plays the same music, boosted to -3 dBFS', async (_kind, bytes) => {
    const track = aTrack(await importBytes(bytes, 'misnamed.mp3'));
    expect(track).toMatchObject({ durationMs: 2000, peakDbfs: -6.02, gainDb: 3.02 });
    const samples = await heard(track);
    expect(samples).toHaveLength(music().length);
    expect(
      peakDbfs(music().map((sample, index) => sample * 10 ** (3.02 / 20) - samples[index])),
    ).toBeLessThan(-44);
  });

  test('the peak heard is -3 dBFS for any peak within reach, over full scale too', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: -149, max: 169 }), async (tenths) => {
        const track = await importTrack(
          wav(music({ seconds: 1, peak: 10 ** (tenths / 200) }), { width: 4, float: true }),
        );
        expect(peakDbfs(await heard(track))).toBeCloseTo(-3, 1);
      }),
      { seed: 1, numRuns: 12 },
    ));

  test('a loud plain file is stored once and turned down by the player', async () => {
    const track = await importTrack(wav(music({ peak: 0.9 })));
    expect(storedPaths().filter((path) => path.endsWith('.wav'))).toEqual([track.sourceId]);
    expect(peakDbfs(await heard(track))).toBeCloseTo(-3, 1);
  });

  test('a very quiet file gets +12 dB, and a silent one 0 dB', async () => {
    expect((await importBytes(wav(music({ peak: 0.01 })))).gainDb).toBe(12);
    expect((await importBytes(wav(music({ peak: 0 })))).gainDb).toBe(0);
  });

  test('the waveform shows where the music is loud', async () => {
    const bars = await readTrackWaveform(await importTrack(wav()));
    expect([bars.length, bars[0], bars[38], bars[39]]).toEqual([40, 25, 25, 100]);
  });

  test('a file whose copy does not fit plays without it, unless it cannot', async () => {
    localFiles.failWrites(/\.play\./);
    const track = await importTrack(wav());
    expect([track.sound.lacks, heardGainDb(track), gainKind(track)]).toEqual(['boost', 0, 'unboosted']);
    expect(peakDbfs(await heard(track))).toBeCloseTo(-6, 1);
    expect((await importBytes(wav(music({ peak: 0.9 }), { width: 4 }))).sound.lacks).toBe('exactness');
    await expect(importBytes(aiff())).rejects.toThrow('the storage is full');
  });
});

describe('MP3', () => {
  test('junk before, between and after the frames changes nothing', async () => {
    const clean = await mp3();
    const frameBytes = 960;
    const [head, tail] = [clean.subarray(0, frameBytes * 50), clean.subarray(frameBytes * 50)];
    const dirty = Buffer.concat([id3({}), noise(70_000), head, Buffer.alloc(333), tail, noise(9000)]);
    const [one, other] = [await importTrack(clean), await importTrack(dirty)];
    expect(one.gainDb).toBeCloseTo(3, 0);
    expect(other.durationMs).toBe(one.durationMs);
    expect(await heard(other)).toEqual(await heard(one));
    expect(AudioManager.disableSessionManagement).toHaveBeenCalledTimes(1);
  });

  test('a long file is decoded in slices that join without a click', async () => {
    const bytes = await mp3({ seconds: 42, hz: 100 });
    decodeAudioData.mockClear();
    const stream = await openAudio(
      await localFiles.openOutsideBytes({ uri: localFiles.placeOutside('a', bytes) }),
    );
    let samples = [];
    for await (const [left] of stream.decode()) samples = samples.concat(Array.from(left));
    expect(decodeAudioData).toHaveBeenCalledTimes(3);
    // A 100 Hz tone at -6 dBFS moves by under 0.01 a sample.
    const steps = samples.slice(9600, -9600).map((sample, index) => sample - samples[index + 9599]);
    expect(10 ** (peakDbfs(steps) / 20)).toBeLessThan(0.01);
  });

  test('with no decoder it comes in unmeasured, at 0 dB, with its true length', async () => {
    const bytes = await mp3();
    const { durationMs } = await importBytes(bytes);
    localFiles.reset();
    decodeAudioData.mockRejectedValueOnce(new DecoderUnavailable());
    expect(await importBytes(bytes)).toMatchObject({ durationMs, peakDbfs: null, gainDb: 0 });
  });
});

describe('titles', () => {
  test.each([
    [
      'ID3, slashes and all',
      async () => Buffer.concat([id3({ TIT2: ' Prélude\n婚礼 ', TPE1: 'AC/DC' }), await mp3()]),
      'Prélude 婚礼',
      'AC/DC',
    ],
    [
      'a WAV’s own name',
      () => wav(music(), { before: [wavInfo(Buffer.from('Prélude 婚礼'))] }),
      'Prélude 婚礼',
      '',
    ],
    [
      'an AIFF’s own name',
      () => aiff(music(), { extra: [chunk('NAME', Buffer.from('Été'), 'BE')] }),
      'Été',
      '',
    ],
    [
      'ID3 before a WAV’s own name',
      () => wav(music(), { after: [wavInfo(Buffer.from('Old')), chunk('id3 ', id3({ TIT2: 'New' }))] }),
      'New',
      '',
    ],
    [
      'the file name, for a blank tag',
      async () => Buffer.concat([id3({ TIT2: '  ' }), await mp3()]),
      'No. 1 💍',
      '',
    ],
    [
      'the file name, for a name that is not UTF-8',
      () => wav(music(), { before: [wavInfo(Buffer.from('Été', 'latin1'))] }),
      'No. 1 💍',
      '',
    ],
    [
      'the file name, for a broken tag',
      () => wav(music(), { after: [chunk('id3 ', noise(90))] }),
      'No. 1 💍',
      '',
    ],
  ])('come from %s', async (_source, make, title, artist) => {
    expect(await importBytes(await make(), 'No. 1 💍.MP3')).toMatchObject({ title, artist });
  });
});

test('a file’s place on its album is read from its tags, if they give one', async () => {
  const placeOf = (bytes) => readTrackPlace({ name: 'a', uri: localFiles.placeOutside('a', bytes) });
  const tag = id3({ TRCK: '07/12', TPOS: '2' });
  expect(await placeOf(Buffer.concat([tag, await mp3()]))).toEqual({ disc: 2, track: 7 });
  expect(await placeOf(wav(music(), { after: [chunk('id3 ', tag)] }))).toEqual({ disc: 2, track: 7 });
  expect(await placeOf(Buffer.alloc(0))).toEqual({ disc: null, track: null });
});

describe('refusals', () => {
  test.each([
    ['is empty', Buffer.alloc(0)],
    ['is a web page, not audio', Buffer.from('\n<!DOCTYPE html><title>404</title>')],
    ['is not audio', noise(200_000)],
    ['is too short', wav(music({ seconds: 0.99 }))],
    ['is incomplete', wav().subarray(0, RATE * 5)],
    ['is incomplete', wav().subarray(0, 30)],
    ['is incomplete', aiff().subarray(0, RATE * 5)],
    ['is incomplete', Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0\0\x10\0\0mdat and then nothing', 'latin1')],
    ['is in a format that is not supported (FLAC)', Buffer.concat([id3({}), Buffer.from('fLaC'), noise(99)])],
    ['is in a format that is not supported (compressed WAV)', wav(music(), { codec: 0x31 })],
  ])('a file that %s is named, and leaves nothing behind', async (cause, bytes) => {
    await expect(importBytes(bytes, 'Bad.mp3')).rejects.toThrow(`“Bad.mp3” ${cause}`);
    expect(storedPaths()).toEqual([]);
  });

  test('a file over 1 GB is refused without being read', async () => {
    const read = jest.fn();
    jest.spyOn(localFiles, 'openOutsideBytes').mockResolvedValueOnce({ size: 1024 ** 3 + 1, read });
    await expect(importBytes(wav())).rejects.toThrow('The limit is 1 GB');
    expect(read).not.toHaveBeenCalled();
  });

  test.each([/bars$/, /json$/, /[0-9a-f]{32}\.wav$/])(
    'a disk that fills at %s leaves nothing behind',
    async (path) => {
      localFiles.failWrites(path);
      await expect(importBytes(wav())).rejects.toThrow(
        '“Song.wav” could not be saved because the storage is full',
      );
      expect(storedPaths()).toEqual([]);
    },
  );

  test.each(['write', 'copyIn', 'exists'])(
    'storage that fails to %s is not blamed on the file',
    async (call) => {
      const failing = jest
        .spyOn(localFiles, call)
        .mockRejectedValue(new Error('UnknownError: Error preparing Blob'));
      await expect(importBytes(wav())).rejects.toMatchObject({ reason: 'storageFailed' });
      failing.mockRestore();
      expect(storedPaths()).toEqual([]);
    },
  );

  test('a header damaged anywhere gives a playable track or a refusal, never a hang', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(wav, aiff),
        fc.nat(53),
        fc.constantFrom(0, 1, 0x7f, 0xff),
        async (make, index, byte) => {
          localFiles.reset();
          const bytes = make(music({ seconds: 1 }));
          bytes[index] = byte;
          const track = await importTrack(bytes).catch((error) =>
            expect(error.message).toMatch(/^“Song.wav” is /),
          );
          if (track) expect(await checkTrackAudio(track)).toBe('ready');
          else expect(storedPaths()).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 100 },
    ));
});

describe('stored audio', () => {
  test('the same audio under two names is stored once', async () => {
    const [one, other] = await Promise.all([importBytes(wav(), 'One.wav'), importBytes(wav(), 'Other.wav')]);
    expect(one.sourceId).toMatch(/^audio\/[0-9a-f]{32}\.wav$/);
    expect(other).toEqual({ ...one, title: 'Other', fileName: 'Other.wav' });
    expect(storedPaths()).toHaveLength(4);
  });

  test('a lost playback copy falls back to the original until the check rebuilds it', async () => {
    const track = await importTrack(wav());
    await localFiles.remove(storedPaths().find((path) => path.includes('play')));
    expect(peakDbfs(await heard(track))).toBeCloseTo(-6, 1);
    expect(await checkTrackAudio(track)).toBe('ready');
    expect(peakDbfs(await heard(track))).toBeCloseTo(-3, 1);
  });

  test.each([`audio/${'0'.repeat(32)}.mp3`, '../elsewhere.mp3', 'backups/one.json'])(
    '%s is missing and cannot be opened',
    async (sourceId) => {
      await localFiles.write('backups/one.json', '{}');
      expect(await checkTrackAudio(aTrack({ sourceId }))).toBe('missing');
      await expect(openTrackAudio(aTrack({ sourceId }))).rejects.toThrow();
    },
  );
});
