import { buildWedding } from './support/liveSteps';
import { measureQuiet } from './support/quiet';
import { SLACK_MS, test } from './support/soundTest';
import { answerDialog, button, goLive } from './support/steps';
import { expect } from './support/test';
import { wavTone } from './support/tones';

test('Live Mode’s silences carry a signal that is not zero in 16 bits and lies under -80 dBFS', async ({
  page,
  studio,
}) => {
  const files = [wavTone({ title: 'Tone', seconds: 1.5 })];
  await buildWedding(
    page,
    ['Entrance', 'Signing'].map((name) => ({ name, files })),
  );
  const listen = async () => measureQuiet(await studio.record(() => page.waitForTimeout(1000)));
  const expectSignal = () =>
    expect(async () => {
      const { peakDbfs, longestZerosMs } = await listen();
      expect(peakDbfs).toBeLessThan(-80);
      expect(longestZerosMs).toBeLessThan(SLACK_MS);
    }).toPass({ timeout: 6000 });

  await goLive(page);
  await expectSignal();
  await button(page, 'Play Entrance').click();
  await expect(button(page, 'Play Signing')).toBeEnabled();
  await expectSignal();
  await button(page, 'Exit').click();
  await answerDialog(page, 'Exit');
  await expect.poll(async () => (await listen()).longestZerosMs).toBeGreaterThan(1000);
});
