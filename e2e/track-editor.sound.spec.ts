import { findRamp, fullLevel, levelsOf, toDbfs } from './support/sound';
import { test } from './support/soundTest';
import { addMoment, button, createWedding, importFiles, row } from './support/steps';
import { expect } from './support/test';
import { wavTone } from './support/tones';

test("a preview sounds at its moment's Volume, and ramps down when it is stopped", async ({
  page,
  studio,
}) => {
  await createWedding(page);
  await addMoment(page, 'Dinner');
  await importFiles(page, [wavTone({ title: 'Tone', seconds: 60, hz: 1000, peakDbfs: -1 })]);
  await button(page, 'Quieter').click({ clickCount: 6 });
  await row(page, 'Tone').click();
  const recording = await studio.record(async () => {
    await page.getByTestId('scrubber').click();
    await page.waitForTimeout(2000);
    await button(page, 'Stop preview').click();
    await page.waitForTimeout(1000);
  });

  const levels = levelsOf(recording, 1000);
  expect(Math.abs(toDbfs(fullLevel(levels)) + 9)).toBeLessThan(0.3);
  const { lengthMs } = findRamp(levels, 'fade');
  expect(Math.abs(lengthMs - 300)).toBeLessThan(150);
});
