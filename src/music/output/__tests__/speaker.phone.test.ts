import { AudioManager } from 'react-native-audio-api';
import { audioLatency, audioOutput } from '..';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { MomentPlayer } from '../../../playback/momentPlayer';
import { hasExternalSpeaker } from '../speaker.android';

jest.mock('../../track-audio', () => ({
  openTrackAudio: async () => ({ uri: 'song', volume: 1, close: () => undefined }),
}));
jest.useFakeTimers();

async function play() {
  const stop = () => (player.dispose(), audioOutput.close());
  const onInterrupted = jest.fn(stop);
  const listener = { onInterrupted, onProgress: jest.fn(), onTrackFailed: jest.fn(), onEnd: jest.fn() };
  const player = new MomentPlayer(aMoment({ tracks: [aTrack()] }), null, audioOutput, audioLatency, listener);
  player.play();
  await jest.advanceTimersByTimeAsync(2000);
  return { onInterrupted, stop };
}

test('music stops when its speaker goes, and can be resumed on the phone’s own', async () => {
  const onSpeaker = await play();
  expect(audioDevice.sounding()).toHaveLength(1);
  audioDevice.dropSpeaker();
  await jest.advanceTimersByTimeAsync(200);
  expect([onSpeaker.onInterrupted.mock.calls.length, audioDevice.sounding()]).toEqual([1, []]);

  const onPhone = await play();
  audioDevice.isSpeakerConnected = true;
  await jest.advanceTimersByTimeAsync(2000);
  expect([onPhone.onInterrupted.mock.calls.length, audioDevice.sounding().length]).toEqual([0, 1]);
  onPhone.stop();
});

test.each([
  ['HDMI', 'Other (9)', true],
  ['a USB interface', 'Other (11)', true],
  ['LE Audio', 'Other (27)', true],
  ['a watch that takes calls', 'Bluetooth SCO', false],
  ['the phone’s own speaker at its safe level', 'Other (24)', false],
])('on Android, is %s an external speaker', async (_name, category, isExternal) => {
  jest.mocked(AudioManager.getDevicesInfo).mockResolvedValueOnce({ availableOutputs: [{ category }] });
  expect(await hasExternalSpeaker()).toBe(isExternal);
});
