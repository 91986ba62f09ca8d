import { liveRig, moment, tone } from '../../../__tests__/support/liveRig';
import { rulesText } from '../../../i18n/rules';
import { isAvailable } from '../../../playback/live/state';
import { dialogWords } from '../utils/dialogWords';
import { describeIgnoredPress, closingWords, troubleOf } from '../utils/liveWords';

test.each([
  ['needsDownload', true],
  ['missing', false],
])('a song that fails as %s is said to need a download: %s', async (offlineState, isSaid) => {
  const rig = await liveRig([moment('Entrance', [tone('A', 20, { offlineState }), tone('B', 20)])], {
    broken: ['A'],
  });
  expect(troubleOf(rig.wedding.moments, rig.session.state).includes(rulesText.downloadToPlay)).toBe(isSaid);
});

test('a false start, Restart and Next Moment do not end in "All moments played"', async () => {
  const rig = await liveRig([moment('Entrance', [tone('A', 20)])]);
  for (const control of ['playPause', 'restart', 'next'] as const) await rig.tap(control, 3000);
  expect(closingWords(rig.wedding.moments, rig.session.state).note).toMatch(/^Not played: “Entrance”/);
});

test('in a swap, only a moment that would be left out is said not to have played', async () => {
  const rig = await liveRig(['Signing', 'Exit', 'Drinks'].map((name) => moment(name, [tone(name, 60)])));
  async function choose(momentIndex: number) {
    rig.session.press('choose', { momentIndex });
    const { message } = dialogWords('choose', rig.wedding.moments, rig.session.state);
    await rig.wait(1100);
    rig.session.confirm();
    await rig.wait(1100);
    return message;
  }
  expect(await choose(1)).toMatch(/^“Signing” has not played yet/);
  for (const control of ['playPause', 'fadeOut'] as const) await rig.tap(control, 12_000);
  expect(await choose(0)).toBe(
    '“Signing” will be cued and wait for Play. Then “Drinks” is next, from its start.',
  );
});

test('in every state, a press on each dimmed button is answered', async () => {
  const rig = await liveRig([moment('Entrance', [tone('A', 60)])]);
  const answers = new Set<string>();
  for (const step of ['playPause', 'playPause', 'playPause', 'fadeOut', 'silenceNow', 'exit'] as const) {
    for (const control of [
      'playPause',
      'fadeOut',
      'next',
      'previous',
      'lower',
      'restart',
      'runningOrder',
    ] as const) {
      if (isAvailable(control, rig.session.state, rig.wedding.moments)) continue;
      rig.session.press(control);
      answers.add(`${rig.session.state.phase}: ${describeIgnoredPress(rig.session.state)}`);
    }
    await rig.tap(step, 1100);
  }
  expect([...answers]).toEqual([
    'cued: Nothing is playing yet. Press Play first.',
    'cued: This is the first moment.',
    'playing: This is the first moment.',
    'paused: The music is paused. Press Resume, or Next Moment.',
    'paused: This is the first moment.',
    'fading: Still fading. Wait for 0, or press Silence now.',
    'finished: Nothing is left to play. Go back, or press Exit.',
  ]);
});
