import { liveRig, moment, tone } from '../../__tests__/support/liveRig';

test.each([
  ['Live Mode', false],
  ['a rehearsal', true],
])('%s updates the screen a few times a second, not on each tick', async (_name, isRehearsal) => {
  const rig = await liveRig([moment('Entrance', [tone('A', 100)])], { isRehearsal });
  const before = rig.seen.states.length;
  await rig.tap('playPause', 10_000);
  expect(rig.seen.states.length - before).toBeLessThan(30);
});
