import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { liveRig, moment, PLATFORMS, tone } from '../../../__tests__/support/liveRig';

const MINUTE = 60_000;

const goLive = (os) => liveRig([moment('Entrance', [tone('A', 60)]), moment('Exit', [tone('B', 5)])], { os });
const isOpen = ({ device }) =>
  [...device.players].some((one) => one.loop && one.isRunning && one.volume === 1);

test('the signal is not zero in 16 bits, and lies under -80 dBFS', () => {
  const wav = readFileSync(join(__dirname, '../../../../assets/silence.wav'));
  expect(wav.readUInt16LE(34)).toBe(16);
  const samples = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  expect(20 * Math.log10(peak / 32768)).toBeLessThan(-80);
  expect(samples.filter((sample) => sample !== 0).length / samples.length).toBeGreaterThan(0.8);
});

describe.each(PLATFORMS)('on %s, the output', (os) => {
  test('is open before the first Play, in a pause and between moments', async () => {
    const rig = await goLive(os);
    const staysOpen = () => rig.wait(10_000, () => expect(isOpen(rig)).toBe(true));
    await staysOpen();
    await rig.tap('playPause', 2000);
    await rig.tap('playPause');
    await staysOpen();
    await rig.tap('playPause', 2000);
    await rig.tap('fadeOut');
    await staysOpen();
    expect([rig.status(), rig.levels()]).toEqual(['cued Exit', {}]);
  });

  test('closes after the last moment and on Exit, and opens again on going back', async () => {
    const rig = await goLive(os);
    await rig.tap('next');
    await rig.tap('playPause', 7000);
    expect([rig.status(), isOpen(rig)]).toEqual(['finished', false]);
    await rig.tap('previous', 100);
    expect(isOpen(rig)).toBe(true);
    await rig.tap('exit', 3000);
    expect(isOpen(rig)).toBe(false);
  });

  test('is open again after a call between moments', async () => {
    const rig = await goLive(os);
    rig.device.startCall();
    await rig.wait(5000);
    rig.device.endCall();
    await rig.wait(2000);
    expect([isOpen(rig), rig.status(), rig.seen.failures]).toEqual([true, 'cued Entrance', []]);
  });

  test('closes after an hour of silence only if the app is off screen', async () => {
    const rig = await goLive(os);
    await rig.wait(61 * MINUTE);
    expect(isOpen(rig)).toBe(true);
    rig.lock();
    await rig.wait(1000);
    expect(isOpen(rig)).toBe(false);
  });
});

test('on iOS, the output opens again after a speaker drops out, and the music stays paused', async () => {
  const rig = await goLive('ios');
  await rig.tap('playPause', 2000);
  rig.device.dropSpeaker();
  await rig.wait(2000);
  expect([isOpen(rig), rig.status(), rig.levels()]).toEqual([true, 'interrupted Entrance', {}]);
});
